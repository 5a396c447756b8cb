import { getReverseEdge, getRoadIndex } from '../graph/road-graph';
import {
  createJunctionArms,
  getDeviationDeg,
  getSeparationDeg,
  getSide,
  getSideArms,
  liesAhead,
  MAX_BEND_ANGLE_DEG,
  type Arm,
  type JunctionArms,
} from './junction-arms';
import { createNodeExtent, findJunctionExtent, MAX_STAGGER_M, type JunctionExtent } from './junction-extent';
import type { JunctionPassage, Passage } from './passage';
import { getLegalOnwardEdges, getVisibleEdges, isDuplicateEdge } from './road-sections';
import { getStartOffsetM, type RouteTrace } from './route-trace';
import { extendOverSlipLane, resolveTurnLane } from './slip-lanes';

const MAX_CARRIAGEWAY_SEPARATION_DEG = 60;
const MAX_SAME_NAME_CARRIAGEWAY_SEPARATION_DEG = 100;

/** Returns the junction at the end of `trace.edges[approachIndex]`, or null when a driver sees none there. */
export function findJunctionPassage(
  trace: RouteTrace,
  approachIndex: number,
  previous: Passage | undefined,
): JunctionPassage | null {
  const { graph, edges } = trace;
  const approachEdge = edges[approachIndex]!;
  const entryNode = graph.getEndNode(approachEdge);
  if (getVisibleEdges(graph, entryNode).length < 3) return null;

  const previousNodes = previous?.type === 'junction' ? previous.nodes : new Set<number>();
  const extent = findJunctionExtent(graph, approachEdge, edges[approachIndex + 1]!, previousNodes);
  const merged = createPassage(trace, approachIndex, extent);
  const hidesDecision =
    extent.nodes.size > 1 && (hasContraryTurn(trace, merged) || passesTurnOnSameSide(trace, merged));
  const passage = hidesDecision ? createPassage(trace, approachIndex, createNodeExtent(entryNode)) : merged;
  if (passage.otherArms.length === 0 || isCarriagewaySplit(passage)) return null;

  const otherArms = passage.otherArms.map((arm) => resolveTurnLane(graph, passage, arm));
  return extendOverSlipLane(trace, passage) ?? { ...passage, otherArms };
}

function createPassage(
  { graph, edges }: RouteTrace,
  approachIndex: number,
  { nodes, internalRoadIndices }: JunctionExtent,
): JunctionPassage {
  const isInternal = (edge: number) => internalRoadIndices.has(getRoadIndex(edge));
  let exitIndex = approachIndex + 1;
  while (exitIndex < edges.length - 1 && isInternal(edges[exitIndex]!)) exitIndex += 1;
  const approachEdge = edges[approachIndex]!;
  const exitEdge = edges[exitIndex]!;
  const isDriven = (edge: number) =>
    isDuplicateEdge(graph, edge, exitEdge) || isDuplicateEdge(graph, edge, getReverseEdge(approachEdge));
  const otherEdges: number[] = [];
  for (const node of nodes) {
    otherEdges.push(...getVisibleEdges(graph, node).filter((edge) => !isInternal(edge) && !isDriven(edge)));
  }
  const { approach, exit, otherArms } = createJunctionArms(graph, approachEdge, exitEdge, otherEdges);
  return { type: 'junction', approachIndex, exitIndex, nodes, usesSlipLane: false, approach, exit, otherArms };
}

/** Returns true when the driver chooses a sharp turn inside the junction that its overall direction does not convey. */
function hasContraryTurn(trace: RouteTrace, { approachIndex, exitIndex, exit }: JunctionPassage): boolean {
  const { graph, edges, endOffsetsM } = trace;
  if (getStartOffsetM(trace, exitIndex) - endOffsetsM[approachIndex]! <= MAX_STAGGER_M) return false;
  const isSharp = (arm: Arm) => getDeviationDeg(arm) > MAX_BEND_ANGLE_DEG;
  return edges.slice(approachIndex, exitIndex).some((edge, index) => {
    if (getLegalOnwardEdges(graph, edge).length < 2) return false;
    const turn = createJunctionArms(graph, edge, edges[approachIndex + index + 1]!, []).exit;
    return isSharp(turn) && !(isSharp(exit) && getSide(exit) === getSide(turn));
  });
}

/** Returns true when the route drives past a road that it could enter on the side to which it then turns. */
function passesTurnOnSameSide(
  { graph, edges }: RouteTrace,
  { approachIndex, exitIndex, exit, otherArms }: JunctionPassage,
): boolean {
  if (liesAhead(exit)) return false;
  const passedNodes = edges.slice(approachIndex, exitIndex - 1).map((edge) => graph.getEndNode(edge));
  return getSideArms(otherArms, getSide(exit)).some(
    (arm) => arm.isOutbound && passedNodes.includes(graph.getStartNode(arm.edge)),
  );
}

/** Returns true where a two-way road divides into two carriageways, or where they rejoin. */
function isCarriagewaySplit({ approach, exit, otherArms }: JunctionArms): boolean {
  const [opposite, ...remainingArms] = otherArms;
  if (!opposite?.isOneWay || remainingArms.length > 0 || approach.isOneWay === exit.isOneWay) return false;
  const own = approach.isOneWay ? approach : exit;
  const maxSeparationDeg =
    own.name === opposite.name ? MAX_SAME_NAME_CARRIAGEWAY_SEPARATION_DEG : MAX_CARRIAGEWAY_SEPARATION_DEG;
  return (
    own.isOutbound !== opposite.isOutbound &&
    getSeparationDeg(own, opposite) <= maxSeparationDeg &&
    getDeviationDeg(exit) <= MAX_BEND_ANGLE_DEG
  );
}
