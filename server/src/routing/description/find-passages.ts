import { EdgeFlag, getReverseEdge, getRoadIndex } from '../graph/road-graph';
import { createJunctionArms, getSeparationDeg, type Arm, type JunctionArms } from './junction-arms';
import { findJunctionExtent } from './junction-extent';
import type { JunctionPassage, Passage, RoundaboutPassage } from './passage';
import { endsAtRoundabout, getVisibleEdges } from './road-sections';
import { crossesRing } from './roundabout-arms';
import type { RouteTrace } from './route-trace';
import { extendOverSlipLane, resolveTurnLane } from './slip-lanes';

const MAX_CARRIAGEWAY_SEPARATION_DEG = 60;
const MAX_NAMED_CARRIAGEWAY_SEPARATION_DEG = 100;
const MAX_DUPLICATE_SEPARATION_DEG = 3;

/** Returns every roundabout and junction that the route passes through, in order, announced or not. */
export function findPassages(trace: RouteTrace): Passage[] {
  const passages: Passage[] = [];
  let edgeIndex = 0;
  while (edgeIndex < trace.edges.length - 1) {
    const passage = entersRoundabout(trace, edgeIndex)
      ? findRoundaboutPassage(trace, edgeIndex)
      : findJunctionPassage(trace, edgeIndex);
    if (passage) passages.push(passage);
    edgeIndex = passage?.exitIndex ?? edgeIndex + 1;
  }
  return passages;
}

function entersRoundabout({ graph, edges }: RouteTrace, edgeIndex: number): boolean {
  const edge = edges[edgeIndex]!;
  return (
    endsAtRoundabout(graph, edge) &&
    !graph.hasFlag(edge, EdgeFlag.Roundabout) &&
    !crossesRing(graph, edge, edges[edgeIndex + 1]!)
  );
}

/** Returns null when the route finishes on the ring. */
function findRoundaboutPassage({ graph, edges }: RouteTrace, approachIndex: number): RoundaboutPassage | null {
  let exitIndex = approachIndex + 1;
  while (exitIndex < edges.length && graph.hasFlag(edges[exitIndex]!, EdgeFlag.Roundabout)) exitIndex += 1;
  return exitIndex < edges.length ? { type: 'roundabout', approachIndex, exitIndex } : null;
}

function findJunctionPassage(trace: RouteTrace, approachIndex: number): JunctionPassage | null {
  const { graph, edges } = trace;
  const approachEdge = edges[approachIndex]!;
  const entryNode = graph.getEndNode(approachEdge);
  if (getVisibleEdges(graph, entryNode).length < 3) return null;

  const { nodes, internalRoadIndices } = findJunctionExtent(graph, entryNode);
  const isInternal = (edge: number) => internalRoadIndices.has(getRoadIndex(edge));
  let exitIndex = approachIndex + 1;
  while (exitIndex < edges.length - 1 && isInternal(edges[exitIndex]!)) exitIndex += 1;
  const exitEdge = edges[exitIndex]!;
  const otherEdges = [...nodes]
    .flatMap((node) => getVisibleEdges(graph, node))
    .filter((edge) => !isInternal(edge) && edge !== exitEdge && edge !== getReverseEdge(approachEdge));

  const arms = createJunctionArms(graph, approachEdge, exitEdge, otherEdges);
  const otherArms = arms.otherArms.filter((arm) => !isDuplicateWay(arms, arm));
  const passage: JunctionPassage = {
    type: 'junction',
    approachIndex,
    exitIndex,
    ...arms,
    otherArms,
    usesSlipLane: false,
  };
  if (otherArms.length === 0 || isCarriagewaySplit(passage)) return null;
  return (
    extendOverSlipLane(trace, passage) ?? {
      ...passage,
      otherArms: otherArms.map((arm) => resolveTurnLane(graph, arms, arm)),
    }
  );
}

/** Returns true for a two-way road that is mapped on top of the route's own road. */
function isDuplicateWay({ approach, exit }: JunctionArms, arm: Arm): boolean {
  return [approach, exit].some(
    (routeArm) =>
      !arm.isOneWay &&
      !routeArm.isOneWay &&
      arm.node === routeArm.node &&
      getSeparationDeg(arm, routeArm) < MAX_DUPLICATE_SEPARATION_DEG,
  );
}

/** Returns true where a two-way road divides into two carriageways, or where they rejoin. */
function isCarriagewaySplit({ approach, exit, otherArms }: JunctionArms): boolean {
  const [opposite, ...remainingArms] = otherArms;
  if (!opposite?.isOneWay || remainingArms.length > 0 || approach.isOneWay === exit.isOneWay) return false;
  const own = approach.isOneWay ? approach : exit;
  const maxSeparationDeg =
    own.name === opposite.name ? MAX_NAMED_CARRIAGEWAY_SEPARATION_DEG : MAX_CARRIAGEWAY_SEPARATION_DEG;
  return own.isOutbound !== opposite.isOutbound && getSeparationDeg(own, opposite) <= maxSeparationDeg;
}
