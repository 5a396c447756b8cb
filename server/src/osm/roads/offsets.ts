/** Returns the prefix sums of `counts`, from 0 to their total. */
export function createOffsets(counts: ArrayLike<number>): Uint32Array {
  const offsets = new Uint32Array(counts.length + 1);
  for (let index = 0; index < counts.length; index += 1) offsets[index + 1] = offsets[index]! + counts[index]!;
  return offsets;
}
