import { describeRoute } from '../description/describe-route';
import type { RoadGraph } from '../graph/road-graph';
import type { EdgePath, LoopRequest, RouteDescription } from '../route-builder';
import { createInitialLoop, improveLoop, replaceSection } from './improve-loop';
import { evaluateLoop, getLengthError, getLoopPath, LENGTH_TOLERANCE, MAX_LENGTH_ERROR, type Loop } from './loop-score';
import { createLoopSearch, type LoopSearch } from './loop-search';
import { findLoopStarts, type LoopStart } from './loop-starts';
import { SEARCH_SCOPES } from './search-scope';
import { findUnannounceablePoints } from './unannounceable-points';

/** The work spent on comparing the initial loops of several starts before the best one is improved. */
const START_COMPARISON_LABEL_COUNT = 2500;
/** An attempt that ends before this much work is followed by another. */
const RETRY_LABEL_COUNT = 6000;
/** While the best loop is poor, attempts continue up to this much work. */
const MAX_LABEL_COUNT = 60_000;
const ATTEMPTS_PER_START = 2;
const MAX_REPAIR_COUNT = 5;
const PROMISED_LENGTH_TOLERANCE = 0.05;
const GOOD_DUPLICATION = 0.8;
const GOOD_REPEATED_RATIO = 0.1;
/** Driving out to a roundabout and back repeats just under half of the length. More than that is a second lap. */
const MAX_REPEATED_RATIO = 0.5;

export interface DescribedLoop {
  path: EdgePath;
  description: RouteDescription;
  /** The number of points that cannot be announced in time. */
  faultCount: number;
  score: number;
}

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
    const { faultCount, description } = repairedLoop;
    if (faultCount === 0 && getLengthError(search, description.distanceM) <= PROMISED_LENGTH_TOLERANCE) break;
  }
  return loops.sort(compareLoops)[0] ?? null;
}

function compareLoops(first: DescribedLoop, second: DescribedLoop): number {
  return first.faultCount - second.faultCount || first.score - second.score;
}

function findBestLoop(search: LoopSearch, starts: readonly LoopStart[]): Loop | null {
  const initialLabelCount = search.labelCount;
  let bestLoop: Loop | null = null;
  for (const initialLoop of generateInitialLoops(search, starts)) {
    const loop = improveLoop(search, initialLoop);
    if (isAcceptable(search, loop) && loop.score < (bestLoop?.score ?? Infinity)) bestLoop = loop;
    const budget = bestLoop && isGood(search, bestLoop) ? RETRY_LABEL_COUNT : MAX_LABEL_COUNT;
    if (search.labelCount - initialLabelCount >= budget) break;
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

/**
 * The search only predicts route points. This extracts the real ones, and routes around those that cannot be announced
 * in time. It returns the version with the fewest of them.
 */
function repairLoop(search: LoopSearch, starts: readonly LoopStart[], initialLoop: Loop): DescribedLoop {
  const versions: DescribedLoop[] = [];
  let loop = initialLoop;
  while (versions.length <= MAX_REPAIR_COUNT && isAcceptable(search, loop)) {
    const path = getLoopPath(search, loop);
    const description = describeRoute(search.graph, path);
    const faultOffsetsM = findUnannounceablePoints(description.points).map(({ offsetM }) => offsetM);
    versions.push({ path, description, faultCount: faultOffsetsM.length, score: loop.score });
    if (faultOffsetsM.length === 0) break;
    loop = markUnannounceable(search, loop, faultOffsetsM);
    // The last fault is first, because a replacement shifts the offsets after it.
    for (const offsetM of faultOffsetsM.reverse()) loop = replaceSection(search, loop, Math.min(offsetM, loop.lengthM));
    if (!meetsRequirements(search, loop)) loop = findBestLoop(search, starts) ?? loop;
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

function meetsRequirements(search: LoopSearch, { lengthM, labels }: Loop): boolean {
  return getLengthError(search, lengthM) <= LENGTH_TOLERANCE && labels.at(-1)!.faultCount === 0;
}

function isGood(search: LoopSearch, loop: Loop): boolean {
  return (
    meetsRequirements(search, loop) &&
    loop.duplication <= GOOD_DUPLICATION &&
    loop.repeatedLengthM <= loop.lengthM * GOOD_REPEATED_RATIO
  );
}

function isAcceptable(search: LoopSearch, { lengthM, repeatedLengthM }: Loop): boolean {
  return getLengthError(search, lengthM) <= MAX_LENGTH_ERROR && repeatedLengthM < lengthM * MAX_REPEATED_RATIO;
}
