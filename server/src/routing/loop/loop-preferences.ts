import type { RoadType, Skill } from '@third-exit/core/api';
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
const LIVING_STREET_PENALTY_RATE = 3;
const RURAL_LANE_PENALTY_RATE = 0.3;
const HIGH_SPEED_PENALTY_RATE = 4;
const HIGH_SPEED_LIMIT_KMH = 100;
const ESTATE_POINT_PENALTY = 60;
const SHARP_TURN_PENALTY = 550;

/** How the search values the feature of a skill. */
export interface SkillPreference {
  /** The type of road whose length counts as the feature. */
  roadType: RoadType | null;
  isFeature: (point: PredictedPoint) => boolean;
  /** A point counts only this far after the previous point, so that a zigzag earns nothing. */
  minPointGapM: number;
  /** The greatest reduction of the score. */
  weight: number;
  /** The feature amount per kilometre that earns half of `weight`. Further amounts earn less and less. */
  saturationRate: number;
  /**
   * The cost that a search tree deducts from the road after a feature. It is near the distance between features on a
   * good loop: a much larger value makes every road equally cheap.
   */
  featureDiscount: number;
  /** The penalty for a point that is not a feature. */
  pointPenalty: number;
  /** Beyond this distance from the start, the loop keeps to through roads. */
  residentialRadiusM: number;
  /** Multiplies `labelLimit`. A loop gains common features a few at a time, which takes more steps. */
  labelLimitFactor: number;
  /** Limits the network per kilometre of loop. A feature that is found on most streets needs no distant roads. */
  maxLinksPerKm: number;
}

const BASE_PREFERENCE: SkillPreference = {
  roadType: null,
  isFeature: () => false,
  minPointGapM: 0,
  weight: 0,
  saturationRate: 1,
  featureDiscount: 0,
  residentialRadiusM: 800,
  pointPenalty: 450,
  labelLimitFactor: 1,
  maxLinksPerKm: 200,
};

/** A general loop should meet a mix of junctions, so it does little to avoid them. */
const NO_SKILL_PREFERENCE = { ...BASE_PREFERENCE, pointPenalty: 50 };

const TURN_PREFERENCE = {
  ...BASE_PREFERENCE,
  minPointGapM: 60,
  weight: 20,
  saturationRate: 10,
  featureDiscount: 500,
  pointPenalty: 800,
  residentialRadiusM: 1500,
  labelLimitFactor: 1.5,
  maxLinksPerKm: 45,
};

const SKILL_PREFERENCES: Record<Skill, SkillPreference> = {
  roundabouts: {
    ...BASE_PREFERENCE,
    isFeature: ({ kind }) => kind === 'roundabout',
    weight: 15,
    saturationRate: 3.5,
    featureDiscount: 800,
    labelLimitFactor: 1.3,
  },
  junctions: {
    ...TURN_PREFERENCE,
    isFeature: ({ kind, isInEstate }) => kind !== 'roundabout' && !isInEstate,
    minPointGapM: 30,
    weight: 36,
    saturationRate: 15,
    featureDiscount: 220,
    pointPenalty: 100,
    residentialRadiusM: 2200,
  },
  right_turns: { ...TURN_PREFERENCE, isFeature: ({ kind, isInEstate }) => kind === 'right' && !isInEstate },
  left_turns: { ...TURN_PREFERENCE, isFeature: ({ kind, isInEstate }) => kind === 'left' && !isInEstate },
  traffic_lights: {
    ...BASE_PREFERENCE,
    isFeature: ({ hasLights }) => hasLights,
    minPointGapM: 30,
    weight: 26,
    saturationRate: 15,
    featureDiscount: 300,
    pointPenalty: 900,
    labelLimitFactor: 1.5,
    maxLinksPerKm: 50,
  },
  dual_carriageways: { ...BASE_PREFERENCE, roadType: 'dual_carriageway', weight: 3.5, saturationRate: 0.5 },
  country_roads: { ...BASE_PREFERENCE, roadType: 'country', weight: 6 },
  quiet_roads: {
    ...BASE_PREFERENCE,
    roadType: 'residential',
    weight: 9,
    pointPenalty: 350,
    residentialRadiusM: Infinity,
  },
};

export function getSkillPreference(skill: Skill | null): SkillPreference {
  return skill ? SKILL_PREFERENCES[skill] : NO_SKILL_PREFERENCE;
}

export function getRoadPenaltyRate(
  graph: RoadGraph,
  edge: number,
  roadType: RoadType,
  preference: SkillPreference,
): number {
  const roadClass = graph.getRoadClass(edge);
  const isPractised = roadType === preference.roadType;
  let rate = isPractised ? 0 : ROAD_TYPE_PENALTY_RATES[roadType];
  if (roadClass === RoadClass.LivingStreet) rate += LIVING_STREET_PENALTY_RATE;
  if (roadClass === RoadClass.Unclassified && !graph.hasFlag(edge, EdgeFlag.BuiltUp)) rate += RURAL_LANE_PENALTY_RATE;
  const isSpeedPractised = isPractised && roadType === 'dual_carriageway';
  if (graph.getSpeedLimitKmh(edge) >= HIGH_SPEED_LIMIT_KMH && !isSpeedPractised) rate += HIGH_SPEED_PENALTY_RATE;
  return rate;
}

export function getPointPenalty({ isSharp, isInEstate }: PredictedPoint, { pointPenalty }: SkillPreference): number {
  return pointPenalty + (isSharp ? SHARP_TURN_PENALTY : 0) + (isInEstate ? ESTATE_POINT_PENALTY : 0);
}
