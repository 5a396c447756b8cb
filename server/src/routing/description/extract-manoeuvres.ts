import type { Direction, Manoeuvre } from '@third-exit/core/api';
import { getCoordinateAt } from '@third-exit/core/geo';
import { formatInstruction } from '@third-exit/core/guidance';
import { TrafficControl } from '../graph/road-graph';
import { describeJunction } from './describe-junction';
import { describeRoundabout } from './describe-roundabout';
import { findPassages, type JunctionPassage, type Passage } from './find-passages';
import type { Instruction } from './instruction';
import { isStreetArm, type Side } from './junction-arms';
import { findJunctionControl } from './junction-control';
import { getStartOffsetM, type JunctionSpan, type RouteTrace } from './route-trace';
import { hasSideRoad } from './side-roads';

const FINISH: Instruction = {
  kind: 'finish',
  direction: 'straight',
  landmark: 'none',
  exitNumber: null,
  turnAngleDeg: 0,
};

const SIDE_BY_DIRECTION: Partial<Record<Direction, Side>> = {
  left: 'left',
  keep_left: 'left',
  right: 'right',
  keep_right: 'right',
};

/** Returns the route points in order. The last one is the finish. */
export function extractManoeuvres(trace: RouteTrace): Manoeuvre[] {
  const manoeuvres: Omit<Manoeuvre, 'seq'>[] = [];
  let silentJunctions: JunctionPassage[] = [];
  let previousStreetPassage: Passage | undefined;
  for (const passage of findPassages(trace)) {
    const instruction = describePassage(trace, passage, previousStreetPassage);
    if (instruction) {
      manoeuvres.push(createManoeuvre(trace, passage, instruction, silentJunctions));
      silentJunctions = [];
    } else if (passage.type === 'junction') {
      silentJunctions.push(passage);
    }
    if (meetsStreet(passage)) previousStreetPassage = passage;
  }
  const finishSpan = { approachIndex: trace.edges.length - 1, exitIndex: trace.edges.length };
  manoeuvres.push(createManoeuvre(trace, finishSpan, FINISH, []));
  return manoeuvres.map((manoeuvre, index) => ({ seq: index + 1, ...manoeuvre }));
}

function describePassage(trace: RouteTrace, passage: Passage, previous: Passage | undefined): Instruction | null {
  if (passage.type === 'roundabout') return describeRoundabout(trace, passage);
  const control = meetsStreet(passage) ? findJunctionControl(trace, passage, previous) : TrafficControl.None;
  return describeJunction(passage, control);
}

function meetsStreet(passage: Passage): boolean {
  return passage.type === 'roundabout' || passage.otherArms.some(isStreetArm);
}

function createManoeuvre(
  trace: RouteTrace,
  span: JunctionSpan,
  instruction: Instruction,
  silentJunctions: readonly JunctionPassage[],
): Omit<Manoeuvre, 'seq'> {
  const { graph, edges, endOffsetsM } = trace;
  const offsetM = endOffsetsM[span.approachIndex]!;
  const approachEdge = edges[span.approachIndex]!;
  const exitEdge = edges[span.exitIndex] ?? approachEdge;
  const side = instruction.kind === 'roundabout' ? undefined : SIDE_BY_DIRECTION[instruction.direction];
  return {
    ...getCoordinateAt(trace.path, offsetM),
    ...instruction,
    turnAngleDeg: Math.round(instruction.turnAngleDeg),
    promptText: formatInstruction(instruction),
    offsetM,
    exitOffsetM: getStartOffsetM(trace, span.exitIndex),
    approachSpeedLimitKmh: graph.getSpeedLimitKmh(approachEdge),
    sideRoadOffsetsM: silentJunctions
      .filter((junction) => side !== undefined && hasSideRoad(junction, side))
      .map((junction) => endOffsetsM[junction.approachIndex]!),
    roadName: graph.getRoadName(exitEdge) ?? graph.getRoadRef(exitEdge),
  };
}
