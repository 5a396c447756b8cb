import type { Landmark } from '@third-exit/core/api';
import { getDeviationDeg, liesOnSide, MAX_BEND_ANGLE_DEG, MAX_SIDE_ANGLE_DEG, type Side } from './junction-arms';
import { endsAtLights } from './junction-control';
import type { JunctionPassage } from './passage';
import type { RouteTrace } from './route-trace';

/** A driver takes a side road this near to pedestrian lights as being at the lights. */
const MAX_LIGHTS_DISTANCE_M = 25;

/** Returns the elements of `junctions` that have a road on `side` which a driver could take for a turn. */
export function filterSideRoads(junctions: readonly JunctionPassage[], side: Side): JunctionPassage[] {
  return junctions.filter(({ exit, otherArms }) =>
    otherArms.some((arm) => {
      const isMergingLane = !arm.isOutbound && (arm.isLink || getDeviationDeg(arm) > MAX_SIDE_ANGLE_DEG);
      return liesOnSide(arm, side, exit) && !isMergingLane;
    }),
  );
}

/** Returns true when a driver who is looking for `landmark` could believe that `sideRoad` has it. */
export function resemblesLandmark(trace: RouteTrace, sideRoad: JunctionPassage, landmark: Landmark): boolean {
  if (landmark === 'end_of_road') return getDeviationDeg(sideRoad.exit) > MAX_BEND_ANGLE_DEG;
  if (landmark !== 'traffic_lights') return false;
  const { graph, edges, endOffsetsM } = trace;
  const offsetM = endOffsetsM[sideRoad.approachIndex]!;
  return edges.some(
    (edge, edgeIndex) =>
      Math.abs(endOffsetsM[edgeIndex]! - offsetM) <= MAX_LIGHTS_DISTANCE_M && endsAtLights(graph, edge),
  );
}
