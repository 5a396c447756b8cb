import { SKILLS, type Skill } from '@third-exit/core/api';
import type { RouteDescription } from './route-builder';

type MeasuredRoute = Pick<RouteDescription, 'distanceM' | 'facts' | 'points'>;

/** The lowest `getSkillRate` at which a route counts as practice for a skill. */
const MIN_SKILL_RATES: Record<Skill, number> = {
  roundabouts: 0.15,
  junctions: 1,
  right_turns: 0.5,
  left_turns: 0.5,
  traffic_lights: 0.25,
  dual_carriageways: 0.1,
  country_roads: 0.25,
  quiet_roads: 0.2,
};

/** Returns the amount of a skill's feature per kilometre of route: a count, or kilometres for a type of road. */
export function getSkillRate({ distanceM, facts, points }: MeasuredRoute, skill: Skill): number {
  const amounts: Record<Skill, number> = {
    roundabouts: facts.roundaboutCount,
    junctions: points.filter(({ kind }) => kind !== 'roundabout' && kind !== 'finish').length,
    right_turns: facts.rightTurnCount,
    left_turns: facts.leftTurnCount,
    traffic_lights: facts.trafficLightCount,
    dual_carriageways: facts.distanceByRoadTypeM.dual_carriageway / 1000,
    country_roads: facts.distanceByRoadTypeM.country / 1000,
    quiet_roads: facts.distanceByRoadTypeM.residential / 1000,
  };
  return amounts[skill] / (distanceM / 1000);
}

/** Returns the skills that the route measurably contains: `requestedSkill` first, then the most prominent. */
export function findRouteSkills(route: MeasuredRoute, requestedSkill: Skill | null): Skill[] {
  const getProminence = (skill: Skill) => getSkillRate(route, skill) / MIN_SKILL_RATES[skill];
  return SKILLS.filter((skill) => getProminence(skill) >= 1).sort(
    (first, second) =>
      Number(second === requestedSkill) - Number(first === requestedSkill) ||
      getProminence(second) - getProminence(first),
  );
}
