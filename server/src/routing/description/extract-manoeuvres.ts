import type { Manoeuvre } from '@third-exit/core/api';
import { getCoordinateAt } from '@third-exit/core/geo';
import { formatInstruction, getFirstPromptDistanceM } from '@third-exit/core/guidance';
import { describeJunction } from './describe-junction';
import { describeRoundabout } from './describe-roundabout';
import { findPassages } from './find-passages';
import type { Side } from './junction-arms';
import { findJunctionControl } from './junction-control';
import type { JunctionPassage, JunctionSpan, Passage, PassageInstruction } from './passage';
import { getStartOffsetM, type RouteTrace } from './route-trace';
import { filterSideRoads, resemblesLandmark } from './side-roads';

const FINISH: PassageInstruction = {
  kind: 'finish',
  direction: 'straight',
  landmark: 'none',
  exitNumber: null,
  turnAngleDeg: 0,
};
const SIDE_BY_KIND: Partial<Record<Manoeuvre['kind'], Side>> = { turn_left: 'left', turn_right: 'right' };

/** The part of the route since the previous point. */
interface Leg {
  firstEdgeIndex: number;
  silentJunctions: JunctionPassage[];
}

/** Returns the route points in order. The last one is the finish. */
export function extractManoeuvres(trace: RouteTrace): Manoeuvre[] {
  const manoeuvres: Omit<Manoeuvre, 'seq'>[] = [];
  let leg: Leg = { firstEdgeIndex: 0, silentJunctions: [] };
  for (const passage of findPassages(trace)) {
    const instruction = describePassage(trace, leg, passage);
    if (instruction) {
      manoeuvres.push(createManoeuvre(trace, leg, passage, instruction));
      leg = { firstEdgeIndex: passage.exitIndex, silentJunctions: [] };
    } else if (passage.type === 'junction') {
      leg.silentJunctions.push(passage);
    }
  }
  const finishSpan = { approachIndex: trace.edges.length - 1, exitIndex: trace.edges.length };
  manoeuvres.push(createManoeuvre(trace, leg, finishSpan, FINISH));
  return manoeuvres.map((manoeuvre, index) => ({ seq: index + 1, ...manoeuvre }));
}

function describePassage(trace: RouteTrace, leg: Leg, passage: Passage): PassageInstruction | null {
  if (passage.type === 'roundabout') return describeRoundabout(trace, passage);
  const promptOffsetM = getEntryOffsetM(trace, passage) - getFirstPromptDistanceM(getApproachLimitKmh(trace, passage));
  return describeJunction(passage, findJunctionControl(trace, passage, leg.firstEdgeIndex), (landmark, side) =>
    filterSideRoads(leg.silentJunctions, side).some(
      (sideRoad) => getEntryOffsetM(trace, sideRoad) > promptOffsetM && resemblesLandmark(trace, sideRoad, landmark),
    ),
  );
}

function createManoeuvre(
  trace: RouteTrace,
  leg: Leg,
  span: JunctionSpan,
  instruction: PassageInstruction,
): Omit<Manoeuvre, 'seq'> {
  const { graph, edges } = trace;
  const offsetM = getEntryOffsetM(trace, span);
  const exitEdge = edges[span.exitIndex] ?? edges[span.approachIndex]!;
  const side = SIDE_BY_KIND[instruction.kind];
  const sideRoads = side ? filterSideRoads(leg.silentJunctions, side) : [];
  return {
    ...getCoordinateAt(trace.path, offsetM),
    ...instruction,
    promptText: formatInstruction(instruction),
    offsetM,
    exitOffsetM: getStartOffsetM(trace, span.exitIndex),
    approachSpeedLimitKmh: getApproachLimitKmh(trace, span),
    sideRoadOffsetsM: sideRoads.map((sideRoad) => getEntryOffsetM(trace, sideRoad)),
    roadName: graph.getRoadName(exitEdge) ?? graph.getRoadRef(exitEdge),
  };
}

function getEntryOffsetM(trace: RouteTrace, span: JunctionSpan): number {
  return trace.endOffsetsM[span.approachIndex]!;
}

function getApproachLimitKmh({ graph, edges }: RouteTrace, span: JunctionSpan): number {
  return graph.getSpeedLimitKmh(edges[span.approachIndex]!);
}
