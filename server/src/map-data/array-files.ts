import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

export type NumericArray = Uint8Array | Uint16Array | Int32Array | Uint32Array | Float32Array | Float64Array;

export interface NumericArrayConstructor<T extends NumericArray> {
  new (length: number): T;
  new (buffer: SharedArrayBuffer): T;
}

/** Maps the name of each array to its constructor. */
export type ArrayLayout<T extends Record<keyof T, NumericArray>> = {
  [Name in keyof T]: NumericArrayConstructor<T[Name]>;
};

/** Writes each array to `<outputDirectory>/<name>.bin`. */
export async function writeArrayFiles<T extends Record<keyof T, NumericArray>>(
  outputDirectory: string,
  arrays: T,
): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  for (const [name, array] of Object.entries<NumericArray>(arrays)) {
    await writeFile(path.join(outputDirectory, `${name}.bin`), array, { flush: true });
  }
}

/** Reads the files of `writeArrayFiles` into SharedArrayBuffers, which worker threads receive without a copy. */
export async function readArrayFiles<T extends Record<keyof T, NumericArray>>(
  directory: string,
  layout: ArrayLayout<T>,
): Promise<T> {
  const arrays: Record<string, NumericArray> = {};
  for (const [name, ArrayType] of Object.entries<NumericArrayConstructor<NumericArray>>(layout)) {
    const bytes = await readFile(path.join(directory, `${name}.bin`));
    const buffer = new SharedArrayBuffer(bytes.length);
    bytes.copy(new Uint8Array(buffer));
    arrays[name] = new ArrayType(buffer);
  }
  return arrays as T;
}
