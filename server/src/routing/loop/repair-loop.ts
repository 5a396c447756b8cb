import { findUnannounceablePoints } from '@third-exit/core/guidance';
import { describeRoute } from '../description/describe-route';
import type { EdgePath, RouteDescription } from '../route-builder';
import { findBestLoop } from './find-best-loop';
import { replaceSection } from './improve-loop';
import { canReturnLoop, meetsLengthAndPromptTargets } from './loop-requirements';
import { evaluateLoop, getLoopPath, getRequestScore, type Loop } from './loop-score';
import type { LoopSearch } from './loop-search';
import type { LoopStart } from './loop-starts';

const MAX_REPAIR_COUNT = 5;

export interface DescribedLoop {
  path: EdgePath;
  description: RouteDescription;
  /** The number of points that cannot be announced in time. */
  unannounceableCount: number;
  /** The result of `getRequestScore`. */
  requestScore: number;
}

/** Leaves skill out, so that a distant start from the wider pass wins only when it corrects the prompts or the length. */
export function compareLoops(first: DescribedLoop, second: DescribedLoop): number {
  return first.unannounceableCount - second.unannounceableCount || first.requestScore - second.requestScore;
}

/**
 * The search only predicts route points. This extracts the real ones, and routes around those that cannot be announced
 * in time. It returns the version with the fewest of them.
 */
export function repairLoop(search: LoopSearch, starts: readonly LoopStart[], initialLoop: Loop): DescribedLoop {
  const versions: DescribedLoop[] = [];
  let loop = initialLoop;
  while (versions.length <= MAX_REPAIR_COUNT && canReturnLoop(search, loop)) {
    const path = getLoopPath(search, loop);
    const description = describeRoute(search.graph, path);
    const unannounceableOffsetsM = findUnannounceablePoints(description.points).map(({ offsetM }) => offsetM);
    const requestScore = getRequestScore(search, loop.ends, description.distanceM);
    versions.push({ path, description, unannounceableCount: unannounceableOffsetsM.length, requestScore });
    if (unannounceableOffsetsM.length === 0) break;
    loop = markUnannounceable(search, loop, unannounceableOffsetsM);
    // The last offset is first, because a replacement shifts the offsets after it.
    for (const offsetM of unannounceableOffsetsM.reverse())
      loop = replaceSection(search, loop, Math.min(offsetM, loop.lengthM));
    if (!meetsLengthAndPromptTargets(search, loop)) loop = findBestLoop(search, starts) ?? loop;
  }
  return versions.sort(compareLoops)[0]!;
}

/** Marks the transition nearest to each offset, and returns the loop with its new score. */
function markUnannounceable(search: LoopSearch, loop: Loop, offsetsM: readonly number[]): Loop {
  const { ends, labels, transitions } = loop;
  for (const offsetM of offsetsM) {
    const distancesM = transitions.map((_, index) => Math.abs(labels[index]!.lengthM - offsetM));
    transitions[distancesM.indexOf(Math.min(...distancesM))]!.isUnannounceable = true;
  }
  return evaluateLoop(search, ends, transitions, labels.at(-1)!.link);
}
