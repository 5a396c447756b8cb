import type { RoadGraph } from '../graph/road-graph';
import type { EdgePath, RouteDescription } from '../route-builder';
import { estimateTravelTime } from './estimate-travel-time';
import { extractManoeuvres } from './extract-manoeuvres';
import { getRouteFacts } from './route-facts';
import { createRouteTrace } from './route-trace';

const LEARNER_PACE_FACTOR = 1.1;
const SECONDS_PER_MINUTE = 60;

export function describeRoute(graph: RoadGraph, path: EdgePath): RouteDescription {
  const trace = createRouteTrace(graph, path);
  const points = extractManoeuvres(trace);
  return {
    geometry: trace.geometry,
    distanceM: Math.round(trace.path.lengthM),
    durationS: getLearnerDurationS(estimateTravelTime(trace, points)),
    points,
    facts: getRouteFacts(trace, points),
  };
}

/** Adds the learner allowance to `travelTimeS` and rounds to the nearest minute, with a minimum of one minute. */
export function getLearnerDurationS(travelTimeS: number): number {
  return Math.max(1, Math.round((travelTimeS * LEARNER_PACE_FACTOR) / SECONDS_PER_MINUTE)) * SECONDS_PER_MINUTE;
}
