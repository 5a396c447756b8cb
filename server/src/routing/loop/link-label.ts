import type { Link, Transition } from './loop-network';
import type { LoopSearch } from './loop-search';
import { completesTinyDetour, TINY_DETOUR_PENALTY } from './loop-shape';
import { FINISH_CLEARANCE_M, START_CLEARANCE_M } from './start-clearance';

export const REPEATED_ROAD_PENALTY_RATE = 17;
/** The feature amount of one point, which makes amount per metre of loop equal to points per kilometre. */
export const POINT_FEATURE_AMOUNT = 1000;
/** The score that a point adds when it cannot be announced in time. It outweighs length, skill and repetition. */
const UNANNOUNCEABLE_POINT_SCORE = 7;

/** Predicted points this close together are parts of one junction, such as the two halves of a divided road. */
const MAX_JUNCTION_EXTENT_M = 20;
const CHAINED_POINT_PENALTY = 120;
/** Dijkstra's algorithm allows no negative cost, so a feature instead discounts the road after it by this share. */
const MAX_DISCOUNT_SHARE = 0.92;

/** A path from the start to the end of `link` (forward), or from the beginning of `link` to the finish (backward). */
export interface LinkLabel {
  link: Link;
  parent: LinkLabel | null;
  /** Joins `link` to the parent's link. */
  transition: Transition | null;
  /** What the search tree minimises. Loops are compared by `getScore` instead. */
  cost: number;
  lengthM: number;
  /** The path's drawbacks, in metres of extra driving that would be worth avoiding them. */
  penalty: number;
  /** The number of points that cannot be announced in time. */
  unannounceableCount: number;
  /** Metres of the skill's type of road, or `POINT_FEATURE_AMOUNT` for each of its points. */
  featureAmount: number;
  /** The signed area that the path sweeps around the requested start. */
  sweptAreaM2: number;
  /** Distance since the last predicted point, or since the exit when that point is a roundabout. */
  pointGapM: number;
  /** The part of the last feature's `featureDiscount` that has not yet been deducted from `cost`. */
  unusedDiscount: number;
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
    unannounceableCount: 0,
    featureAmount: link.featureLengthM,
    sweptAreaM2: getSweptAreaM2(link),
    pointGapM: link.lengthM,
    unusedDiscount: 0,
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
  const { minPointGapM, featureDiscount } = search.preference;
  const entersJunction = transition.isPoint && parent.pointGapM > MAX_JUNCTION_EXTENT_M;
  const isChained = entersJunction && parent.pointGapM < parent.link.minPromptGapM;
  // One prompt chains at most two points.
  const isUnannounceable = transition.isUnannounceable || (isChained && parent.isChained);
  const earnsFeature = transition.isFeature && !isRepeated && parent.pointGapM >= minPointGapM;

  let penalty = transition.penalty + link.penalty;
  if (transition.isPoint) penalty += getClearancePenalty(search, parent);
  if (transition.isPoint && completesTinyDetour(parent, transition)) penalty += TINY_DETOUR_PENALTY;
  if (isChained) penalty += CHAINED_POINT_PENALTY;
  if (isUnannounceable) penalty += getUnannounceablePenalty(search);
  if (isRepeated) penalty += link.lengthM * REPEATED_ROAD_PENALTY_RATE;

  const featureAmount = (earnsFeature ? POINT_FEATURE_AMOUNT : 0) + (isRepeated ? 0 : link.featureLengthM);
  const availableDiscount = earnsFeature ? featureDiscount : parent.unusedDiscount;
  const maxDiscount = Math.floor((link.lengthM + link.penalty) * MAX_DISCOUNT_SHARE);
  const discount = Math.min(availableDiscount + link.featureLengthM, maxDiscount);
  return {
    link,
    parent,
    transition,
    cost: parent.cost + link.lengthM - discount + penalty + transition.banCost,
    lengthM: parent.lengthM + link.lengthM,
    penalty: parent.penalty + penalty,
    unannounceableCount: parent.unannounceableCount + Number(isUnannounceable),
    featureAmount: parent.featureAmount + featureAmount,
    sweptAreaM2: parent.sweptAreaM2 + getSweptAreaM2(link),
    pointGapM: (transition.isPoint ? 0 : parent.pointGapM) + (link.isRoundabout ? 0 : link.lengthM),
    unusedDiscount: Math.max(0, availableDiscount - discount),
    isChained: entersJunction ? isChained : parent.isChained,
    clearanceM: parent.clearanceM,
  };
}

function getUnannounceablePenalty({ targetLengthM, requirementWeight }: LoopSearch): number {
  return UNANNOUNCEABLE_POINT_SCORE * requirementWeight * targetLengthM;
}

/** Returns the penalty for a point at the end of a path that is still within the clearance of its root. */
function getClearancePenalty(search: LoopSearch, { lengthM, clearanceM }: LinkLabel): number {
  return lengthM < clearanceM ? Math.round(getUnannounceablePenalty(search) * (1 - lengthM / clearanceM)) : 0;
}

/** One term of the shoelace formula. V8 stores an integer field without a separate allocation. */
function getSweptAreaM2({ startEastM, startNorthM, endEastM, endNorthM }: Link): number {
  return ((startEastM * endNorthM - endEastM * startNorthM) / 2) | 0;
}
