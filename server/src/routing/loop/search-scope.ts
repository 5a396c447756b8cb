/** How far from the requested start one pass of the search looks. */
export interface SearchScope {
  /** Radii in which to look for starts. Each is tried only when the previous one holds no good start. */
  startRadiiM: readonly number[];
  startCount: number;
  startSeparationM: number;
  /** How much farther away than the best start another start may be. It limits moves for skill or variety. */
  maxExtraStartDistanceM: number;
  /** Multiplies the limit on links and the radius within which a loop may use residential streets. */
  areaFactor: number;
  /** The distance driven to a road plus the straight line back from it, as a share of the requested length. */
  maxReachShare: number;
  /** Multiplies the scores for prompts, length, start and copies, against those for skill, repetition and shape. */
  requirementWeight: number;
}

export const MAX_START_DISTANCE_M = 2000;

/**
 * The second scope is searched only when the first one gives no loop of the right length with room for its prompts.
 * The first has the lower `requirementWeight`, because a loop improves more when its length is free to drift.
 */
export const SEARCH_SCOPES: readonly SearchScope[] = [
  {
    startRadiiM: [250, 500, MAX_START_DISTANCE_M],
    startCount: 5,
    startSeparationM: 120,
    maxExtraStartDistanceM: 200,
    areaFactor: 1,
    maxReachShare: 0.8,
    requirementWeight: 1,
  },
  {
    startRadiiM: [MAX_START_DISTANCE_M],
    startCount: 16,
    startSeparationM: 400,
    maxExtraStartDistanceM: Infinity,
    areaFactor: 3,
    maxReachShare: 1.2,
    requirementWeight: 4,
  },
];
