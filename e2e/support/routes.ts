import type { Route } from '@third-exit/core/api';
import { createPath, decodePolyline, getCoordinateAt, type Coordinate } from '@third-exit/core/geo';
import { SAMPLE_TOWN } from '@third-exit/dev/sample-town/index';
import { FIRST_REVIEWER, logInToApi, ROUTE_AUTHOR, SECOND_REVIEWER, type Account } from './accounts';

const APPROACH_LENGTH_M = 500;
const DEPARTURE_LENGTH_M = 150;
const URBAN_SPEED_LIMIT_KMH = 50;

/** Submits a short route whose first point is a roundabout, approached at a speed limit above 50 km/h. */
export async function createRouteInReview(title: string): Promise<Route> {
  const author = await logInToApi(ROUTE_AUTHOR);
  const waypoints = await findRoundaboutWaypoints(author);
  const draft = await author.api.createDraft({ townId: SAMPLE_TOWN.id, title, waypoints, avoid: [] });
  return author.api.submitRoute(draft.id);
}

/** Publishes the route of `createRouteInReview`, and adds it to the saved routes of `learner`. */
export async function createSavedRoute(learner: Account): Promise<Route> {
  const { id } = await createRouteInReview('One roundabout');
  for (const login of [FIRST_REVIEWER, SECOND_REVIEWER]) await (await logInToApi(login)).api.approveRoute(id, {});
  await learner.api.saveRoute(id);
  return learner.api.getRoute(id);
}

/** Returns the route at the top of Home. */
export async function getNearestRoute({ api }: Account): Promise<Route> {
  const [summary] = await api.getTownRoutes(SAMPLE_TOWN.id);
  return api.getRoute(summary!.id);
}

/** Searches the seeded routes, so that no test depends on a coordinate of the sample town. */
async function findRoundaboutWaypoints({ api }: Account): Promise<Coordinate[]> {
  for (const { id } of await api.getTownRoutes(SAMPLE_TOWN.id)) {
    const { points, geometry } = await api.getRoute(id);
    const roundabout = points.find(
      (point, index) =>
        point.kind === 'roundabout' &&
        point.approachSpeedLimitKmh > URBAN_SPEED_LIMIT_KMH &&
        point.offsetM - (points[index - 1]?.exitOffsetM ?? 0) > APPROACH_LENGTH_M &&
        points[index + 1]!.offsetM - point.exitOffsetM > DEPARTURE_LENGTH_M,
    );
    if (!roundabout) continue;
    const path = createPath(decodePolyline(geometry));
    const offsetsM = [roundabout.offsetM - APPROACH_LENGTH_M, roundabout.exitOffsetM + DEPARTURE_LENGTH_M];
    return offsetsM.map((offsetM) => getCoordinateAt(path, offsetM));
  }
  throw new Error(`No seeded route has a roundabout with an approach of ${APPROACH_LENGTH_M} m`);
}
