import type { Loop } from './loop-score';
import type { LoopSearch } from './loop-search';

export const PROMISED_LENGTH_TOLERANCE = 0.05;
/** The search keeps slightly inside the promised 5% and 20%, because the lengths of links are rounded. */
export const LENGTH_TOLERANCE = 0.047;
export const MAX_LENGTH_ERROR = 0.195;
const TARGET_DUPLICATION = 0.8;
const TARGET_REPEATED_RATIO = 0.1;
/** Driving out to a roundabout and back repeats just under half of the length. More than that is a second lap. */
const MAX_REPEATED_RATIO = 0.5;

export function getLengthError({ targetLengthM }: LoopSearch, lengthM: number): number {
  return Math.abs(lengthM / targetLengthM - 1);
}

/** A request fails rather than return a loop for which this is false. */
export function canReturnLoop(search: LoopSearch, { lengthM, repeatedLengthM }: Loop): boolean {
  return getLengthError(search, lengthM) <= MAX_LENGTH_ERROR && repeatedLengthM < lengthM * MAX_REPEATED_RATIO;
}

export function meetsLengthAndPromptTargets(search: LoopSearch, { lengthM, labels }: Loop): boolean {
  return getLengthError(search, lengthM) <= LENGTH_TOLERANCE && labels.at(-1)!.unannounceableCount === 0;
}

export function meetsAllTargets(search: LoopSearch, loop: Loop): boolean {
  return (
    meetsLengthAndPromptTargets(search, loop) &&
    loop.duplication <= TARGET_DUPLICATION &&
    loop.repeatedLengthM <= loop.lengthM * TARGET_REPEATED_RATIO
  );
}
