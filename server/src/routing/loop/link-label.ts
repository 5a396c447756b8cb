import type { Link, Transition } from './loop-network';
import type { LoopSearch } from './loop-search';
import { FINISH_CLEARANCE_M, START_CLEARANCE_M } from './loop-starts';

export const REPEATED_ROAD_PENALTY_RATE = 4;
/** The feature amount of one point, which makes amount per metre of loop equal to points per kilometre. */
export const POINT_FEATURE_AMOUNT = 1000;
/** The score that a point adds when it cannot be announced in time. It outweighs length, skill and repetition. */
export const UNANNOUNCEABLE_POINT_SCORE = 1;

/** Predicted points this close together are parts of one junction, such as the two halves of a divided road. */
const MAX_JUNCTION_EXTENT_M = 20;
const CHAINED_POINT_PENALTY = 120;
/** A search cannot reward a feature with a negative cost, so it discounts the road after the feature instead. */
const FEATURE_DISCOUNT_LENGTH_M = 400;
const FEATURE_DISCOUNT_RATE = 0.6;

export type SearchDirection = 'forward' | 'backward';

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
  featureAmount: number;
  /** The signed area that the path sweeps around the requested start, in hectares. */
  sweptAreaHa: number;
  /** Distance since the last predicted point. */
  pointGapM: number;
  /** Distance since the last point that practises the skill. */
  featureGapM: number;
  /** The last point is too close to the one before it for a prompt of its own. */
  isChained: boolean;
}

export function createRootLabel(link: Link): LinkLabel {
  return {
    link,
    parent: null,
    transition: null,
    cost: 0,
    lengthM: link.lengthM,
    penalty: link.penalty,
    featureAmount: link.featureLengthM,
    sweptAreaHa: getSweptAreaHa(link),
    pointGapM: link.lengthM,
    featureGapM: FEATURE_DISCOUNT_LENGTH_M,
    isChained: false,
  };
}

/** Returns the label for the path of `parent` continued through `transition`. */
export function extendLabel(
  search: LoopSearch,
  parent: LinkLabel,
  transition: Transition,
  direction: SearchDirection,
  isRepeated: boolean,
): LinkLabel {
  const link = direction === 'forward' ? transition.to : transition.from;
  let { pointGapM, featureGapM, featureAmount, isChained } = parent;
  let penalty = transition.penalty + link.penalty;

  if (transition.isPoint) {
    const clearanceM = direction === 'forward' ? START_CLEARANCE_M : FINISH_CLEARANCE_M;
    const faultPenalty = UNANNOUNCEABLE_POINT_SCORE * search.targetLengthM;
    if (parent.lengthM < clearanceM) penalty += Math.round(faultPenalty * (1 - parent.lengthM / clearanceM));
    if (pointGapM > MAX_JUNCTION_EXTENT_M) {
      const isTooClose = pointGapM < parent.link.minPromptGapM;
      if (isTooClose) penalty += isChained ? faultPenalty : CHAINED_POINT_PENALTY;
      isChained = isTooClose;
    }
    if (transition.isFeature && !isRepeated && pointGapM >= search.preference.minPointGapM) {
      featureAmount += POINT_FEATURE_AMOUNT;
      featureGapM = 0;
    }
    pointGapM = 0;
  }

  if (isRepeated) penalty += link.lengthM * REPEATED_ROAD_PENALTY_RATE;
  else featureAmount += link.featureLengthM;
  const discountedLengthM = Math.max(
    link.featureLengthM,
    Math.min(link.lengthM, FEATURE_DISCOUNT_LENGTH_M - featureGapM),
  );
  const discount = Math.floor(discountedLengthM * FEATURE_DISCOUNT_RATE);
  return {
    link,
    parent,
    transition,
    cost: parent.cost + link.lengthM - discount + penalty + transition.banCost,
    lengthM: parent.lengthM + link.lengthM,
    penalty: parent.penalty + penalty,
    featureAmount,
    sweptAreaHa: parent.sweptAreaHa + getSweptAreaHa(link),
    pointGapM: link.isRoundabout ? pointGapM : pointGapM + link.lengthM,
    featureGapM: featureGapM + link.lengthM,
    isChained,
  };
}

/** One term of the shoelace formula. */
function getSweptAreaHa({ startEastM, startNorthM, endEastM, endNorthM }: Link): number {
  return (startEastM * endNorthM - endEastM * startNorthM) / 20_000;
}
