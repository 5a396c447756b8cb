import { describeRoute } from '../description/describe-route';
import type { RoadGraph } from '../graph/road-graph';
import type { EdgePath, LoopRequest, RouteDescription } from '../route-builder';
import { createInitialLoop, improveLoop, replaceSection, type SearchBudget } from './improve-loop';
import { UNANNOUNCEABLE_POINT_SCORE } from './link-label';
import { evaluateLoop, getLengthError, getLoopPath, LENGTH_TOLERANCE, MAX_LENGTH_ERROR, type Loop } from './loop-score';
import { createLoopSearch, type LoopSearch } from './loop-search';
import { findLoopStarts, type LoopStart } from './loop-starts';
import { findUnannounceablePoints } from './unannounceable-points';

const ATTEMPT_BUDGET: SearchBudget = { stepCount: 14, labelCount: 25_000 };
/** Further attempts are made until this much work is done, or until the second figure while the best loop is poor. */
const NORMAL_LABEL_COUNT = 15_000;
const MAX_LABEL_COUNT = 80_000;
const MAX_ATTEMPT_COUNT = 12;
const MAX_REPAIR_COUNT = 6;
const GOOD_REPEATED_RATIO = 0.05;
/** Driving out to a roundabout and back repeats just under half of the length. More than that is a second lap. */
const MAX_REPEATED_RATIO = 0.5;

export interface DescribedLoop {
  path: EdgePath;
  description: RouteDescription;
}

/** Returns the best loop that a bounded search finds, or null when none is within 20% of the requested length. */
export function findLoop(graph: RoadGraph, request: LoopRequest): DescribedLoop | null {
  const starts = findLoopStarts(graph, request);
  if (starts.length === 0) return null;
  const search = createLoopSearch(graph, request, starts);
  const loop = findBestLoop(search, starts);
  return loop && repairLoop(search, loop);
}

function findBestLoop(search: LoopSearch, starts: readonly LoopStart[]): Loop | null {
  let bestLoop: Loop | null = null;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    if (search.labelCount >= (bestLoop && isGood(search, bestLoop) ? NORMAL_LABEL_COUNT : MAX_LABEL_COUNT)) break;
    const initialLoop = createInitialLoop(search, starts[attempt % starts.length]!);
    if (!initialLoop) continue;
    const loop = improveLoop(search, initialLoop, ATTEMPT_BUDGET);
    if (isAcceptable(search, loop) && loop.score < (bestLoop?.score ?? Infinity)) bestLoop = loop;
  }
  return bestLoop;
}

/**
 * The search only predicts route points. This extracts the real ones, and routes around those that cannot be announced
 * in time. It returns the version with the fewest of them.
 */
function repairLoop(search: LoopSearch, initialLoop: Loop): DescribedLoop {
  const versions: (DescribedLoop & { faultCount: number })[] = [];
  let loop = initialLoop;
  while (versions.length <= MAX_REPAIR_COUNT && isAcceptable(search, loop)) {
    const path = getLoopPath(search, loop);
    const description = describeRoute(search.graph, path);
    const faultOffsetsM = findUnannounceablePoints(description.points).map(({ offsetM }) => offsetM);
    versions.push({ path, description, faultCount: faultOffsetsM.length });
    if (faultOffsetsM.length === 0) break;
    loop = penaliseTransitions(search, loop, faultOffsetsM);
    for (const offsetM of faultOffsetsM) loop = replaceSection(search, loop, Math.min(offsetM, loop.lengthM));
    if (!isGood(search, loop)) loop = improveLoop(search, loop, ATTEMPT_BUDGET);
  }
  return versions.reduce((best, version) => (version.faultCount < best.faultCount ? version : best));
}

/** Penalises the transition nearest to each offset, and returns the loop with its new score. */
function penaliseTransitions(search: LoopSearch, loop: Loop, offsetsM: readonly number[]): Loop {
  const { ends, labels, transitions } = loop;
  for (const offsetM of offsetsM) {
    const distancesM = transitions.map((_, index) => Math.abs(labels[index]!.lengthM - offsetM));
    transitions[distancesM.indexOf(Math.min(...distancesM))]!.penalty +=
      UNANNOUNCEABLE_POINT_SCORE * search.targetLengthM;
  }
  return evaluateLoop(search, ends, transitions, labels.at(-1)!.link);
}

function isGood(search: LoopSearch, { lengthM, repeatedLengthM }: Loop): boolean {
  return getLengthError(search, lengthM) <= LENGTH_TOLERANCE && repeatedLengthM <= lengthM * GOOD_REPEATED_RATIO;
}

function isAcceptable(search: LoopSearch, { lengthM, repeatedLengthM }: Loop): boolean {
  return getLengthError(search, lengthM) <= MAX_LENGTH_ERROR && repeatedLengthM < lengthM * MAX_REPEATED_RATIO;
}
