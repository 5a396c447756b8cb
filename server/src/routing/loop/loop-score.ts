import type { EdgePath } from '../route-builder';
import { createStartLabel, extendLabel, type LinkLabel } from './link-label';
import type { LoopEnds } from './loop-ends';
import type { Link, Transition } from './loop-network';
import type { LoopSearch } from './loop-search';
import { getShapePenalty } from './loop-shape';
import { getDuplication } from './loop-variety';

/** Slightly inside the promised 5% and 20%, because the lengths of links are rounded. */
export const LENGTH_TOLERANCE = 0.047;
export const MAX_LENGTH_ERROR = 0.195;

// A score is a penalty per metre of loop. The lowest score wins.
const SCORE_PER_LENGTH_ERROR = 1;
const OUT_OF_TOLERANCE_SCORE = 2.5;
const SCORE_PER_EXCESS_LENGTH_ERROR = 6;
const ROUNDNESS_WEIGHT = 0.4;
/** A copy of a previous loop is worse than a wrong length. Its reverse, or a partial copy, is not. */
const DUPLICATE_SCORE = 4.5;
/** The score of a start grows faster than its cost: moving 100 m matters little, and 1 km outweighs the length. */
const START_COST_SCALE = 750;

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

export function getLengthError({ targetLengthM }: LoopSearch, lengthM: number): number {
  return Math.abs(lengthM / targetLengthM - 1);
}

/** Returns the part of the score that follows from sums over links. `evaluateLoop` only adds to it. */
export function getScore(search: LoopSearch, ends: LoopEnds, totals: LoopTotals): number {
  const { weight, saturationRate } = search.preference;
  const lengthError = getLengthError(search, totals.lengthM);
  const excessError = lengthError - LENGTH_TOLERANCE;
  const lengthScore =
    lengthError * SCORE_PER_LENGTH_ERROR +
    (excessError > 0 ? OUT_OF_TOLERANCE_SCORE + excessError * SCORE_PER_EXCESS_LENGTH_ERROR : 0);
  const lengthM = Math.max(totals.lengthM, search.targetLengthM);
  const featureRate = totals.featureAmount / lengthM;
  const skillReward = (weight * featureRate) / (featureRate + saturationRate);
  const roundness = (4 * Math.PI * Math.abs(totals.sweptAreaM2)) / (lengthM * lengthM);
  const startCost = ends.start.cost / START_COST_SCALE;
  const startScore = startCost * (1 + startCost);
  return lengthScore + startScore + totals.penalty / search.targetLengthM - skillReward - roundness * ROUNDNESS_WEIGHT;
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
  const score =
    getScore(search, ends, label) + getShapePenalty(labels) / search.targetLengthM + duplication ** 2 * DUPLICATE_SCORE;
  return { ends, labels, transitions, lengthM: label.lengthM, repeatedLengthM, duplication, score };
}

export function getLoopPath({ graph }: LoopSearch, { ends: { start }, labels }: Loop): EdgePath {
  const edges: number[] = [];
  for (const { link } of labels) edges.push(...link.edges);
  const endOffsetM = edges.at(-1) === start.edge ? start.offsetM : graph.getLengthM(start.edge) - start.offsetM;
  return { edges, startOffsetM: start.offsetM, endOffsetM };
}
