import type { NumericArray, NumericArrayConstructor } from './array-files';

const INITIAL_CAPACITY = 1024;

/** An append-only typed array. Its elements are stored outside the JavaScript heap, whose size is limited. */
export class GrowableArray<T extends NumericArray> {
  length = 0;
  private elements: T;

  constructor(private readonly ArrayType: NumericArrayConstructor<T>) {
    this.elements = new ArrayType(INITIAL_CAPACITY);
  }

  push(value: number): void {
    if (this.length === this.elements.length) {
      const elements = new this.ArrayType(this.length * 2);
      elements.set(this.elements);
      this.elements = elements;
    }
    this.elements[this.length] = value;
    this.length += 1;
  }

  get(index: number): number {
    return this.elements[index]!;
  }

  /** Returns a view of the elements, valid until the next `push`. */
  toArray(): T {
    return this.elements.subarray(0, this.length) as T;
  }
}
