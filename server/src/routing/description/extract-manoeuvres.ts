import type { Manoeuvre } from '@third-exit/core/api';
import { getCoordinateAt } from '@third-exit/core/geo';
import { formatInstruction } from '@third-exit/core/guidance';
import { describeJunction } from './describe-junction';
import { describeRoundabout } from './describe-roundabout';
import { findPassages } from './find-passages';
import type { JunctionSpan, Leg, PassageInstruction } from './passage';
import { getApproachLimitKmh, getEntryOffsetM, getStartOffsetM, type RouteTrace } from './route-trace';

const FINISH: PassageInstruction = {
  kind: 'finish',
  direction: 'straight',
  landmark: 'none',
  exitNumber: null,
  turnAngleDeg: 0,
  sideRoadOffsetsM: [],
};

/** Returns the route points in order. The last one is the finish. */
export function extractManoeuvres(trace: RouteTrace): Manoeuvre[] {
  const manoeuvres: Manoeuvre[] = [];
  let leg: Leg = { firstEdgeIndex: 0, silentJunctions: [] };
  for (const passage of findPassages(trace)) {
    const instruction =
      passage.type === 'roundabout' ? describeRoundabout(trace, passage) : describeJunction(trace, leg, passage);
    if (instruction) {
      manoeuvres.push(createManoeuvre(trace, manoeuvres.length + 1, passage, instruction));
      leg = { firstEdgeIndex: passage.exitIndex, silentJunctions: [] };
    } else if (passage.type === 'junction') {
      leg.silentJunctions.push(passage);
    }
  }
  const finishSpan = { approachIndex: trace.edges.length - 1, exitIndex: trace.edges.length };
  return [...manoeuvres, createManoeuvre(trace, manoeuvres.length + 1, finishSpan, FINISH)];
}

function createManoeuvre(
  trace: RouteTrace,
  seq: number,
  span: JunctionSpan,
  instruction: PassageInstruction,
): Manoeuvre {
  const { graph, edges } = trace;
  const offsetM = getEntryOffsetM(trace, span);
  const exitEdge = edges[span.exitIndex] ?? edges[span.approachIndex]!;
  const junctionSideRoadCount = instruction.sideRoadOffsetsM.includes(offsetM) ? 1 : 0;
  const { lat, lon } = getCoordinateAt(trace.path, offsetM);
  return {
    seq,
    lat,
    lon,
    ...instruction,
    promptText: formatInstruction(instruction, junctionSideRoadCount),
    offsetM,
    exitOffsetM: getStartOffsetM(trace, span.exitIndex),
    approachSpeedLimitKmh: getApproachLimitKmh(trace, span),
    roadName: graph.getRoadName(exitEdge) ?? graph.getRoadRef(exitEdge),
  };
}
