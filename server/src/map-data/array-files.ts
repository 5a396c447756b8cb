import { mkdir, open, writeFile } from 'node:fs/promises';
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
    arrays[name] = new ArrayType(await readSharedBuffer(path.join(directory, `${name}.bin`)));
  }
  return arrays as T;
}

async function readSharedBuffer(filePath: string): Promise<SharedArrayBuffer> {
  const file = await open(filePath);
  try {
    const buffer = new SharedArrayBuffer((await file.stat()).size);
    const { bytesRead } = await file.read(new Uint8Array(buffer), 0, buffer.byteLength);
    if (bytesRead !== buffer.byteLength)
      throw new Error(`read ${bytesRead} of ${buffer.byteLength} bytes from ${filePath}`);
    return buffer;
  } finally {
    await file.close();
  }
}
