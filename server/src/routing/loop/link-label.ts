import type { Link, Transition } from './loop-network';
import type { LoopSearch } from './loop-search';
import { FINISH_CLEARANCE_M, START_CLEARANCE_M } from './start-clearance';

export const REPEATED_ROAD_PENALTY_RATE = 8;
/** The feature amount of one point, which makes amount per metre of loop equal to points per kilometre. */
export const POINT_FEATURE_AMOUNT = 1000;
/** The score that a point adds when it cannot be announced in time. It outweighs length, skill and repetition. */
const UNANNOUNCEABLE_POINT_SCORE = 5;

/** Predicted points this close together are parts of one junction, such as the two halves of a divided road. */
const MAX_JUNCTION_EXTENT_M = 20;
const CHAINED_POINT_PENALTY = 120;
/** Costs cannot be negative, so a feature earns credit that pays for up to this share of the road from there on. */
const MAX_DISCOUNT_SHARE = 0.92;
/** The share of the first feature's worth that each feature earns as credit. */
const CREDIT_SHARE = 0.55;

/** A path from the start to the end of `link` (forward), or from the beginning of `link` to the finish (backward). */
export interface LinkLabel {
  link: Link;
  parent: LinkLabel | null;
  /** Joins `link` to the parent's link. */
  transition: Transition | null;
  /** What the search tree minimises. Loops are compared by `getScore` instead. */
  cost: number;
  lengthM: number;
  penalty: number;
  /** The number of points that cannot be announced in time. */
  faultCount: number;
  featureAmount: number;
  /** The signed area that the path sweeps around the requested start. */
  sweptAreaM2: number;
  /** Distance since the last predicted point. */
  pointGapM: number;
  /** The discount that features have earned and that `cost` has not yet received. */
  credit: number;
  /** The last point is too close to the one before it for a prompt of its own. */
  isChained: boolean;
  /** The distance from the root within which there should be no point. */
  clearanceM: number;
}

export function createStartLabel(link: Link): LinkLabel {
  return createRootLabel(link, START_CLEARANCE_M);
}

export function createFinishLabel(link: Link): LinkLabel {
  return createRootLabel(link, FINISH_CLEARANCE_M);
}

function createRootLabel(link: Link, clearanceM: number): LinkLabel {
  return {
    link,
    parent: null,
    transition: null,
    cost: 0,
    lengthM: link.lengthM,
    penalty: link.penalty,
    faultCount: 0,
    featureAmount: link.featureLengthM,
    sweptAreaM2: getSweptAreaM2(link),
    pointGapM: link.lengthM,
    credit: 0,
    isChained: false,
    clearanceM,
  };
}

/** Returns the label for the path of `parent` continued through `transition` along `link`. */
export function extendLabel(
  search: LoopSearch,
  parent: LinkLabel,
  transition: Transition,
  link: Link,
  isRepeated: boolean,
): LinkLabel {
  const { clearanceM } = parent;
  let { pointGapM, featureAmount, credit, isChained } = parent;
  let penalty = transition.penalty + link.penalty;
  let isFault = transition.isUnannounceable;
  const faultPenalty = UNANNOUNCEABLE_POINT_SCORE * search.targetLengthM;

  if (transition.isPoint) {
    const { minPointGapM, weight, saturationRate } = search.preference;
    if (parent.lengthM < clearanceM) penalty += Math.round(faultPenalty * (1 - parent.lengthM / clearanceM));
    if (pointGapM > MAX_JUNCTION_EXTENT_M) {
      const isTooClose = pointGapM < parent.link.minPromptGapM;
      if (isTooClose) penalty += CHAINED_POINT_PENALTY;
      if (isTooClose && isChained) isFault = true;
      isChained = isTooClose;
    }
    if (transition.isFeature && !isRepeated && pointGapM >= minPointGapM) {
      featureAmount += POINT_FEATURE_AMOUNT;
      credit += Math.floor((CREDIT_SHARE * POINT_FEATURE_AMOUNT * weight) / saturationRate);
    }
    pointGapM = 0;
  }

  if (isFault) penalty += faultPenalty;
  if (isRepeated) penalty += link.lengthM * REPEATED_ROAD_PENALTY_RATE;
  else featureAmount += link.featureLengthM;
  const discount = Math.min(
    credit + link.featureLengthM,
    Math.floor((link.lengthM + link.penalty) * MAX_DISCOUNT_SHARE),
  );
  return {
    link,
    parent,
    transition,
    cost: parent.cost + link.lengthM - discount + penalty + transition.banCost,
    lengthM: parent.lengthM + link.lengthM,
    penalty: parent.penalty + penalty,
    faultCount: parent.faultCount + Number(isFault),
    featureAmount,
    sweptAreaM2: parent.sweptAreaM2 + getSweptAreaM2(link),
    pointGapM: link.isRoundabout ? pointGapM : pointGapM + link.lengthM,
    credit: Math.max(0, credit - discount),
    isChained,
    clearanceM,
  };
}

/** One term of the shoelace formula. V8 stores an integer field without a separate allocation. */
function getSweptAreaM2({ startEastM, startNorthM, endEastM, endNorthM }: Link): number {
  return ((startEastM * endNorthM - endEastM * startNorthM) / 2) | 0;
}
