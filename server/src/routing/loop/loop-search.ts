import { createRandomSource, type RandomSource } from '@third-exit/core/random';
import type { RoadGraph } from '../graph/road-graph';
import type { LoopRequest } from '../route-builder';
import { createLoopNetwork, type LoopNetwork } from './loop-network';
import { getSkillPreference, type SkillPreference } from './loop-preferences';
import type { LoopStart } from './loop-starts';
import { addVarietyPenalties, findPreviousLoops, type PreviousLoop } from './loop-variety';
import { RoadSet } from './road-set';
import { SearchArea } from './search-area';
import type { SearchScope } from './search-scope';

const BASE_LABEL_LIMIT = 5000;
const LABEL_LIMIT_PER_M = 0.2;

/** The state of one request's search. */
export interface LoopSearch {
  graph: RoadGraph;
  network: LoopNetwork;
  targetLengthM: number;
  requirementWeight: number;
  preference: SkillPreference;
  previousLoops: PreviousLoop[];
  random: RandomSource;
  /** Scratch space for any step that looks for repeated road. */
  usedRoads: RoadSet;
  /** The work done so far. Limits count labels and not time, so that a seed always gives the same loop. */
  labelCount: number;
  /** The work that one attempt may spend on improving its loop. */
  labelLimit: number;
}

export function createLoopSearch(
  graph: RoadGraph,
  request: LoopRequest,
  starts: readonly LoopStart[],
  scope: SearchScope,
): LoopSearch {
  const preference = getSkillPreference(request.skill);
  const area = new SearchArea(graph, request, starts, scope);
  const network = createLoopNetwork(
    graph,
    area,
    starts.map(({ edge }) => edge),
    preference,
  );
  const random = createRandomSource(request.seed);
  const previousLoops = findPreviousLoops(graph, network, request);
  addVarietyPenalties(network, previousLoops, random);
  const usedRoads = new RoadSet(network.links.length);
  return {
    graph,
    network,
    targetLengthM: Math.round(request.distanceM),
    requirementWeight: scope.requirementWeight,
    preference,
    previousLoops,
    random,
    usedRoads,
    labelCount: 0,
    labelLimit: Math.round((BASE_LABEL_LIMIT + LABEL_LIMIT_PER_M * request.distanceM) * preference.labelLimitFactor),
  };
}
