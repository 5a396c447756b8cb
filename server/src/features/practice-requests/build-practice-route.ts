import type { PracticeRequest } from '@third-exit/core/api';
import { clampDistanceKm } from '@third-exit/core/practice';
import { ApiError } from '../../http/api-error';
import type { BuiltRoute, LoopRequest, RouteBuilder, RouteBuildResult } from '../../routing/route-builder';
import { formatRouteTitle, listResultNotices } from './describe-result';
import type { PracticePlan } from './plan-practice-request';

/** A loop whose duration is further than this from the request is searched for again. */
const MAX_DURATION_ERROR_RATIO = 0.1;

export interface PracticeResult extends Pick<PracticeRequest, 'parsed' | 'notices'> {
  route: BuiltRoute;
  title: string;
}

/** A loop, and the distance that the search was given. */
interface LoopCandidate {
  route: BuiltRoute;
  distanceKm: number;
}

/** Searches for the loop that `plan` describes. It throws `outside_map` or `route_not_built` when there is none. */
export async function buildPracticeRoute(
  routeBuilder: RouteBuilder,
  plan: PracticePlan,
  variation: Pick<LoopRequest, 'seed' | 'previousGeometries'>,
): Promise<PracticeResult> {
  const { start } = plan;
  const { place, skill, distanceKm, durationMin, avoid } = plan.parsed;
  const buildLoop = (targetKm: number) =>
    routeBuilder.buildLoop({
      start: start.coordinate,
      distanceM: Math.round(targetKm * 1000),
      skill,
      avoid,
      ...variation,
    });

  const result = await buildLoop(distanceKm);
  if (result.status === 'outside_map') {
    throw new ApiError('outside_map', 'The start is outside the imported map', start.isUserPosition ? {} : { place });
  }
  if (result.status !== 'built') {
    throw new ApiError('route_not_built', `No legal loop from the start matches distanceKm ${distanceKm}`);
  }

  const firstCandidate = { route: result.route, distanceKm };
  const candidate = durationMin ? await correctDuration(firstCandidate, durationMin * 60, buildLoop) : firstCandidate;
  const { route } = candidate;
  const parsed = { ...plan.parsed, distanceKm: candidate.distanceKm };
  return {
    route,
    parsed,
    title: formatRouteTitle(route, skill, start),
    notices: [...plan.notices, ...listResultNotices(route, parsed, start)],
  };
}

/** Searches again at the mean speed of `candidate`, and returns the loop whose duration is nearer to `durationS`. */
async function correctDuration(
  candidate: LoopCandidate,
  durationS: number,
  buildLoop: (distanceKm: number) => Promise<RouteBuildResult>,
): Promise<LoopCandidate> {
  const getErrorS = (route: BuiltRoute) => Math.abs(route.durationS - durationS);
  if (getErrorS(candidate.route) <= durationS * MAX_DURATION_ERROR_RATIO) return candidate;

  const speedMps = candidate.route.distanceM / candidate.route.durationS;
  const distanceKm = clampDistanceKm(Math.round((speedMps * durationS) / 100) / 10);
  const result = await buildLoop(distanceKm);
  const isImproved = result.status === 'built' && getErrorS(result.route) < getErrorS(candidate.route);
  return isImproved ? { route: result.route, distanceKm } : candidate;
}
