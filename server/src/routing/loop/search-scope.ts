/** How far from the requested start one pass of the search looks. */
export interface SearchScope {
  /** Radii in which to look for starts. Each is tried only when the previous one holds no good start. */
  startRadiiM: readonly number[];
  startCount: number;
  startSeparationM: number;
  /** Multiplies the radius within which the skill lets a loop use residential streets. */
  residentialRadiusFactor: number;
  /** The distance driven to a road plus the straight line back from it, as a share of the requested length. */
  maxReachShare: number;
  /** Bounds time and memory, whatever the size of the graph. */
  maxLinkCount: number;
}

export const MAX_START_DISTANCE_M = 2000;

/** The second scope is searched only when the first one gives no loop of the right length with room for its prompts. */
export const SEARCH_SCOPES: readonly SearchScope[] = [
  {
    startRadiiM: [150, 300, 500, MAX_START_DISTANCE_M],
    startCount: 5,
    startSeparationM: 120,
    residentialRadiusFactor: 1,
    maxReachShare: 0.8,
    maxLinkCount: 4000,
  },
  {
    startRadiiM: [MAX_START_DISTANCE_M],
    startCount: 16,
    startSeparationM: 400,
    residentialRadiusFactor: 3,
    maxReachShare: 1.2,
    maxLinkCount: 12_000,
  },
];
