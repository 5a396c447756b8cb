import { MAX_ROUTE_TITLE_LENGTH, type Notice, type PracticeRequest, type Skill } from '@third-exit/core/api';
import { getDistanceM } from '@third-exit/core/geo';
import { SKILL_LABELS } from '@third-exit/core/practice';
import type { BuiltRoute } from '../../routing/route-builder';
import type { LoopStart } from './resolve-start';

const DISTANCE_TOLERANCE_RATIO = 0.1;
const DURATION_TOLERANCE_RATIO = 0.2;
const POSITION_TOLERANCE_M = 200;
const PLACE_TOLERANCE_M = 1_500;

/** Returns a title such as "Roundabouts near Douglas". It names the skill only when the route contains it. */
export function formatRouteTitle(route: BuiltRoute, skill: Skill | null, { areaName }: LoopStart): string {
  const subject = skill !== null && route.skills.includes(skill) ? SKILL_LABELS[skill] : 'Practice';
  const title = `${subject} near ${areaName}`;
  return areaName !== null && title.length <= MAX_ROUTE_TITLE_LENGTH ? title : `${subject} route`;
}

/** Returns a notice, in the user's words, for each way in which the route differs from the request. */
export function listResultNotices(route: BuiltRoute, parsed: PracticeRequest['parsed'], start: LoopStart): Notice[] {
  const { skill } = parsed;
  const notices: Notice[] = [];
  if (start.approximatedArea !== undefined) {
    const message = `The closest match we found for “${start.approximatedArea}” is ${start.place}.`;
    notices.push({ code: 'start_moved', message });
  }

  if (skill !== null && !route.skills.includes(skill)) {
    const message = `We couldn't find enough ${SKILL_LABELS[skill].toLowerCase()} near here, so this is a general practice route.`;
    notices.push({ code: 'skill_unavailable', message });
  }

  const difference = describeLengthDifference(route, parsed);
  if (difference) {
    const message = `The closest we could get to ${difference.requested} on these roads is ${difference.actual}.`;
    notices.push({ code: 'distance_differs', message });
  }

  const startDistanceM = getDistanceM(start.coordinate, route.waypoints[0]!);
  if (startDistanceM > (start.isUserPosition ? POSITION_TOLERANCE_M : PLACE_TOLERANCE_M)) {
    const origin = start.isUserPosition ? start.place.toLowerCase() : start.place;
    const message = `This route starts ${formatKilometres(startDistanceM)} from ${origin}. We couldn't find a suitable start any closer.`;
    notices.push({ code: 'start_moved', message });
  }
  return notices;
}

/** Returns both lengths in the unit of the request, or null when they are within the tolerance. */
function describeLengthDifference(
  route: BuiltRoute,
  { distanceKm, durationMin }: PracticeRequest['parsed'],
): { requested: string; actual: string } | null {
  if (durationMin !== undefined) {
    const routeDurationMin = route.durationS / 60;
    if (Math.abs(routeDurationMin - durationMin) <= durationMin * DURATION_TOLERANCE_RATIO) return null;
    return { requested: `${durationMin} min`, actual: `${routeDurationMin} min` };
  }
  const distanceM = distanceKm * 1000;
  if (Math.abs(route.distanceM - distanceM) <= distanceM * DISTANCE_TOLERANCE_RATIO) return null;
  return { requested: formatKilometres(distanceM), actual: formatKilometres(route.distanceM) };
}

function formatKilometres(distanceM: number): string {
  return `${Math.round(distanceM / 100) / 10} km`;
}
