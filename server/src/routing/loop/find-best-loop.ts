import { createInitialLoop, improveLoop } from './improve-loop';
import { canReturnLoop, meetsAllTargets } from './loop-requirements';
import type { Loop } from './loop-score';
import type { LoopSearch } from './loop-search';
import type { LoopStart } from './loop-starts';

/** The work spent on comparing the initial loops of several starts before the best one is improved. */
const START_COMPARISON_LABEL_COUNT = 2500;
/** An attempt that ends before this much work is followed by another. */
const RETRY_LABEL_COUNT = 6000;
/** While the best loop misses a target, attempts continue up to this much work. */
const MAX_LABEL_COUNT = 60_000;
const ATTEMPTS_PER_START = 2;

/** Improves one initial loop after another until the label limit is reached. Returns null when none can be returned. */
export function findBestLoop(search: LoopSearch, starts: readonly LoopStart[]): Loop | null {
  const initialLabelCount = search.labelCount;
  let bestLoop: Loop | null = null;
  for (const initialLoop of generateInitialLoops(search, starts)) {
    const loop = improveLoop(search, initialLoop);
    if (canReturnLoop(search, loop) && loop.score < (bestLoop?.score ?? Infinity)) bestLoop = loop;
    const labelLimit = bestLoop && meetsAllTargets(search, bestLoop) ? RETRY_LABEL_COUNT : MAX_LABEL_COUNT;
    if (search.labelCount - initialLabelCount >= labelLimit) break;
  }
  return bestLoop;
}

/** Builds the initial loops in batches, and yields each batch best first. */
function* generateInitialLoops(search: LoopSearch, starts: readonly LoopStart[]): Generator<Loop> {
  for (let round = 0; round < ATTEMPTS_PER_START; round += 1) {
    const pendingStarts = [...starts];
    while (pendingStarts.length > 0) {
      const maxLabelCount = search.labelCount + START_COMPARISON_LABEL_COUNT;
      const loops: Loop[] = [];
      while (pendingStarts.length > 0 && search.labelCount < maxLabelCount) {
        const loop = createInitialLoop(search, pendingStarts.shift()!);
        if (loop) loops.push(loop);
      }
      yield* loops.sort((first, second) => first.score - second.score);
    }
  }
}
