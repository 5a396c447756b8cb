import type { RoadType, Skill } from '@third-exit/core/api';
import { getRoadType } from '../description/route-facts';
import { EdgeFlag, RoadClass, type RoadGraph } from '../graph/road-graph';
import type { PredictedPoint } from './predict-point';

// What an instructor avoids. A penalty is in metres, and a penalty rate is in metres per metre of road.
const ROAD_TYPE_PENALTY_RATES: Record<RoadType, number> = {
  town: 0,
  main: 0.05,
  country: 0.15,
  dual_carriageway: 0.2,
  residential: 0.4,
};
const LIVING_STREET_PENALTY_RATE = 1.5;
const RURAL_LANE_PENALTY_RATE = 0.3;
const HIGH_SPEED_PENALTY_RATE = 2;
const HIGH_SPEED_LIMIT_KMH = 100;
const TURN_PENALTY = 70;
const ESTATE_TURN_PENALTY = 130;
const SHARP_TURN_PENALTY = 400;
const CROSSING_PENALTY = 25;

/** How the search values the feature of a skill. */
export interface SkillPreference {
  /** The type of road whose length counts as the feature. */
  roadType?: RoadType;
  isFeature?: (point: PredictedPoint) => boolean;
  /** A point counts only this far after the previous point, so that a zigzag earns nothing. */
  minPointGapM: number;
  /** The greatest reduction of the score. */
  weight: number;
  /** The feature amount per kilometre that earns half of `weight`. Further amounts earn less and less. */
  saturationRate: number;
}

const SKILL_PREFERENCES: Record<Skill, SkillPreference> = {
  roundabouts: { isFeature: ({ kind }) => kind === 'roundabout', minPointGapM: 0, weight: 3, saturationRate: 2 },
  junctions: {
    isFeature: ({ kind, isInEstate }) => kind !== 'roundabout' && !isInEstate,
    minPointGapM: 100,
    weight: 2.4,
    saturationRate: 4,
  },
  right_turns: {
    isFeature: ({ kind, isInEstate }) => kind === 'right' && !isInEstate,
    minPointGapM: 100,
    weight: 2,
    saturationRate: 2,
  },
  left_turns: {
    isFeature: ({ kind, isInEstate }) => kind === 'left' && !isInEstate,
    minPointGapM: 100,
    weight: 2,
    saturationRate: 2,
  },
  traffic_lights: { isFeature: ({ hasLights }) => hasLights, minPointGapM: 60, weight: 2, saturationRate: 2.5 },
  dual_carriageways: { roadType: 'dual_carriageway', minPointGapM: 0, weight: 1.5, saturationRate: 0.6 },
  country_roads: { roadType: 'country', minPointGapM: 0, weight: 2, saturationRate: 1 },
  quiet_roads: { roadType: 'residential', minPointGapM: 0, weight: 2, saturationRate: 1 },
};
const NO_SKILL_PREFERENCE: SkillPreference = { minPointGapM: 0, weight: 0, saturationRate: 1 };

export function getSkillPreference(skill: Skill | null): SkillPreference {
  return skill ? SKILL_PREFERENCES[skill] : NO_SKILL_PREFERENCE;
}

export function getRoadPenaltyRate(graph: RoadGraph, edge: number, preference: SkillPreference): number {
  const roadType = getRoadType(graph, edge);
  const roadClass = graph.getRoadClass(edge);
  const isPractised = roadType === preference.roadType;
  let rate = isPractised ? 0 : ROAD_TYPE_PENALTY_RATES[roadType];
  if (roadClass === RoadClass.LivingStreet) rate += LIVING_STREET_PENALTY_RATE;
  if (roadClass === RoadClass.Unclassified && !graph.hasFlag(edge, EdgeFlag.BuiltUp)) rate += RURAL_LANE_PENALTY_RATE;
  const isSpeedPractised = isPractised && roadType === 'dual_carriageway';
  if (graph.getSpeedLimitKmh(edge) >= HIGH_SPEED_LIMIT_KMH && !isSpeedPractised) rate += HIGH_SPEED_PENALTY_RATE;
  return rate;
}

export function getPointPenalty({ kind, isSharp, isInEstate }: PredictedPoint): number {
  if (isSharp) return SHARP_TURN_PENALTY;
  if (kind === 'ahead' || kind === 'roundabout') return CROSSING_PENALTY;
  return isInEstate ? ESTATE_TURN_PENALTY : TURN_PENALTY;
}
