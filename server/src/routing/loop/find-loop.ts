// The entry point of the loop search, which docs/routing.md describes. One pass runs these steps:
//   1. loop-starts.ts chooses a few positions from which a learner can move off.
//   2. loop-network.ts contracts the roads around them into links, with the penalties of loop-preferences.ts.
//   3. find-best-loop.ts builds loops with close-loop.ts and improves them with improve-loop.ts, by loop-score.ts.
//   4. repair-loop.ts extracts the real route points, and routes around any that cannot be announced in time.

import type { RoadGraph } from '../graph/road-graph';
import type { LoopRequest } from '../route-builder';
import { findBestLoop } from './find-best-loop';
import { getLengthError, PROMISED_LENGTH_TOLERANCE } from './loop-requirements';
import { createLoopSearch } from './loop-search';
import { findLoopStarts } from './loop-starts';
import { compareLoops, repairLoop, type DescribedLoop } from './repair-loop';
import { SEARCH_SCOPES } from './search-scope';

/** Returns the best loop that a bounded search finds, or null when none is within 20% of the requested length. */
export function findLoop(graph: RoadGraph, request: LoopRequest): DescribedLoop | null {
  const loops: DescribedLoop[] = [];
  for (const scope of SEARCH_SCOPES) {
    const starts = findLoopStarts(graph, request, scope);
    if (starts.length === 0) break;
    const search = createLoopSearch(graph, request, starts, scope);
    const loop = findBestLoop(search, starts);
    if (!loop) continue;
    const repairedLoop = repairLoop(search, starts, loop);
    loops.push(repairedLoop);
    const { unannounceableCount, description } = repairedLoop;
    if (unannounceableCount === 0 && getLengthError(search, description.distanceM) <= PROMISED_LENGTH_TOLERANCE) break;
  }
  return loops.sort(compareLoops)[0] ?? null;
}
