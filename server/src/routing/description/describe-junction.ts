import type { Landmark } from '@third-exit/core/api';
import { getFirstPromptDistanceM } from '@third-exit/core/guidance';
import { TrafficControl } from '../graph/road-graph';
import { liesAhead } from './junction-arms';
import { findJunctionControl } from './junction-control';
import { getJunctionDirection } from './junction-direction';
import { listLandmarks } from './junction-landmarks';
import type { JunctionPassage, Leg, PassageInstruction } from './passage';
import { isObviousExit, meetsCrossRoad } from './road-continuity';
import { getApproachLimitKmh, getEntryOffsetM, type RouteTrace } from './route-trace';
import { getPassedArms, hasNearerTurn, resemblesLandmark } from './side-roads';

/** Returns the instruction for a junction, or null where the driver only follows the road. */
export function describeJunction(trace: RouteTrace, leg: Leg, junction: JunctionPassage): PassageInstruction | null {
  const control = findJunctionControl(trace, junction, leg.firstEdgeIndex);
  if (!needsInstruction(junction, control)) return null;
  const direction = getJunctionDirection(trace, junction);
  const landmarks = listLandmarks(junction, control, direction);
  const turnAngleDeg = Math.round(junction.exit.angleDeg);
  if (direction !== 'left' && direction !== 'right') {
    const landmark = landmarks[0] ?? 'none';
    return { kind: 'junction', direction, landmark, exitNumber: null, turnAngleDeg, sideRoadOffsetsM: [] };
  }

  const isSecondTurn = hasNearerTurn(trace, junction);
  const sideRoads = leg.silentJunctions.filter((passed) => getPassedArms(passed, direction).length > 0);
  if (isSecondTurn) sideRoads.push(junction);
  return {
    kind: `turn_${direction}`,
    direction,
    landmark:
      isSecondTurn && landmarks.includes('side_road')
        ? 'side_road'
        : findUniqueLandmark(trace, leg, junction, landmarks),
    exitNumber: null,
    turnAngleDeg,
    sideRoadOffsetsM: sideRoads.map((sideRoad) => getEntryOffsetM(trace, sideRoad)),
  };
}

function needsInstruction(junction: JunctionPassage, control: TrafficControl): boolean {
  if (control === TrafficControl.TrafficLights || control === TrafficControl.StopSign) return true;
  if (junction.usesSlipLane || meetsCrossRoad(junction)) return true;
  return !isMerge(junction) && (control === TrafficControl.YieldSign || !isObviousExit(junction));
}

/** Returns true when the only way on lies ahead. */
function isMerge({ exit, otherArms }: JunctionPassage): boolean {
  return liesAhead(exit) && otherArms.every((arm) => !arm.isOutbound);
}

/** Returns the first element of `landmarks` that nothing between the first prompt and the junction resembles. */
function findUniqueLandmark(
  trace: RouteTrace,
  leg: Leg,
  junction: JunctionPassage,
  landmarks: readonly Landmark[],
): Landmark {
  const promptDistanceM = getFirstPromptDistanceM(getApproachLimitKmh(trace, junction));
  const nearbyJunctions = leg.silentJunctions.filter(
    (passed) => getEntryOffsetM(trace, junction) - getEntryOffsetM(trace, passed) < promptDistanceM,
  );
  const isUnique = (landmark: Landmark) =>
    !nearbyJunctions.some((passed) => resemblesLandmark(trace, passed, junction, landmark));
  return landmarks.find(isUnique) ?? 'none';
}
