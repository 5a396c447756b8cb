import type { EdgePath } from '../route-builder';
import { createStartLabel, extendLabel, type LinkLabel } from './link-label';
import type { LoopEnds } from './loop-ends';
import type { Link, Transition } from './loop-network';
import { getLengthError, LENGTH_TOLERANCE } from './loop-requirements';
import type { LoopSearch } from './loop-search';
import { getShapePenalty } from './loop-shape';
import { getDuplication } from './loop-variety';

// A score is a penalty per metre of loop. The lowest score wins.
const SCORE_PER_LENGTH_ERROR = 1;
const OUT_OF_TOLERANCE_SCORE = 3;
const SCORE_PER_EXCESS_LENGTH_ERROR = 7;
const ROUNDNESS_WEIGHT = 0.4;
/** A copy of a previous loop is worse than a wrong length. Its reverse, or a partial copy, is not. */
const DUPLICATE_SCORE = 5;

export type LoopTotals = Pick<LinkLabel, 'lengthM' | 'penalty' | 'featureAmount' | 'sweptAreaM2'>;

export interface Loop {
  ends: LoopEnds;
  /** The forward label of each link, from the start to the finish. */
  labels: LinkLabel[];
  /** `transitions[i]` leads from the link of `labels[i]` to the next one. */
  transitions: Transition[];
  lengthM: number;
  repeatedLengthM: number;
  /** The result of `getDuplication`. */
  duplication: number;
  score: number;
}

/** Returns the part of the score that measures how far a loop is from the requested length and start. */
export function getRequestScore(search: LoopSearch, ends: LoopEnds, lengthM: number): number {
  const lengthError = getLengthError(search, lengthM);
  const excessError = lengthError - LENGTH_TOLERANCE;
  const excessScore = excessError > 0 ? OUT_OF_TOLERANCE_SCORE + excessError * SCORE_PER_EXCESS_LENGTH_ERROR : 0;
  return lengthError * SCORE_PER_LENGTH_ERROR + excessScore + ends.startScore;
}

/** Returns the part of the score that follows from sums over links. `evaluateLoop` only adds to it. */
export function getScore(search: LoopSearch, ends: LoopEnds, totals: LoopTotals): number {
  const { weight, saturationRate } = search.preference;
  // A loop that is too short gains no feature rate or roundness by it.
  const lengthM = Math.max(totals.lengthM, search.targetLengthM);
  const featureRate = totals.featureAmount / lengthM;
  const skillReward = (weight * featureRate) / (featureRate + saturationRate);
  // 1 for a circle, and 0 for a drive out and back.
  const roundness = (4 * Math.PI * Math.abs(totals.sweptAreaM2)) / (lengthM * lengthM);
  const requestScore = getRequestScore(search, ends, totals.lengthM) * search.requirementWeight;
  return requestScore + totals.penalty / search.targetLengthM - skillReward - roundness * ROUNDNESS_WEIGHT;
}

/** Scores the loop that leaves by `ends.startLink`, takes `transitions` and arrives by `finishLink`. */
export function evaluateLoop(search: LoopSearch, ends: LoopEnds, transitions: Transition[], finishLink: Link): Loop {
  const { usedRoads } = search;
  let label = createStartLabel(ends.startLink);
  const labels = [label];
  let repeatedLengthM = 0;
  usedRoads.clear();
  transitions.forEach((transition, index) => {
    usedRoads.add(label.link);
    const isLast = index === transitions.length - 1;
    const link = isLast ? finishLink : transition.to;
    // A start and a finish in the same direction are different parts of one link.
    const isRepeated = usedRoads.has(link) && !(isLast && link.index === ends.startLink.index);
    if (isRepeated) repeatedLengthM += link.lengthM;
    label = extendLabel(search, label, transition, link, isRepeated);
    labels.push(label);
  });
  search.labelCount += labels.length;

  const duplication = getDuplication(
    labels.map(({ link }) => link),
    label.lengthM,
    search.previousLoops,
  );
  const duplicateScore = duplication ** 2 * DUPLICATE_SCORE * search.requirementWeight;
  const score = getScore(search, ends, label) + getShapePenalty(labels) / search.targetLengthM + duplicateScore;
  return { ends, labels, transitions, lengthM: label.lengthM, repeatedLengthM, duplication, score };
}

export function getLoopPath({ graph }: LoopSearch, { ends: { start }, labels }: Loop): EdgePath {
  const edges: number[] = [];
  for (const { link } of labels) edges.push(...link.edges);
  const endOffsetM = edges.at(-1) === start.edge ? start.offsetM : graph.getLengthM(start.edge) - start.offsetM;
  return { edges, startOffsetM: start.offsetM, endOffsetM };
}
