import { createPath, getBearingDeg, getCoordinateAt, getTurnAngleDeg } from '@third-exit/core/geo';
import {
  EdgeFlag,
  getAbsoluteTurnDeg,
  getArmEdges,
  getReverseEdge,
  type RoadGraph,
} from '../../routing/graph/road-graph';
import { mayBeSameRoad } from '../roads/road-identity';
import type { BannedSequence } from './pack-bans';

/** On any roads, this change of bearing within this distance is a U-turn. */
const MIN_REVERSAL_DEG = 150;
const MAX_REVERSAL_LENGTH_M = 32;

/** Between two carriageways of one road, the median can be wider and the carriageways can converge. */
const MIN_MEDIAN_TURN_DEG = 135;
const MAX_MEDIAN_WIDTH_M = 70;
const CARRIAGEWAY_BEARING_DISTANCE_M = 30;

/** At the tip of a splitter island, both carriageways continue as one two-way road. */
const MIN_ISLAND_TIP_TURN_DEG = 70;

/** A slip lane or a carriageway serves one direction of the road that it meets. This turn uses it for the other. */
const MIN_LANE_REVERSAL_DEG = 130;

/** A shorter cycle only turns the car round: a turning head, or the triangle of a junction. */
const MIN_CYCLE_LENGTH_M = 150;

/** Returns every U-turn other than reversing along one road, which `RoadGraph.isTurnAllowed` refuses by itself. */
export function findUTurns(graph: RoadGraph): BannedSequence[] {
  const uTurns: BannedSequence[] = [];

  /** `viaLengthM` is the length of `sequence` without its first edge. */
  function extendSequence(sequence: readonly number[], viaLengthM: number): void {
    const firstEdge = sequence[0]!;
    const lastEdge = sequence.at(-1)!;
    for (const edge of getArmEdges(graph, graph.getEndNode(lastEdge))) {
      if (edge === getReverseEdge(lastEdge) || !isOrdinaryRoad(graph, edge)) continue;
      const nextViaLengthM = viaLengthM + graph.getLengthM(edge);
      const isShort = graph.getLengthM(firstEdge) + nextViaLengthM < MIN_CYCLE_LENGTH_M;
      const endNode = graph.getEndNode(edge);
      if ((isShort && endNode === graph.getStartNode(firstEdge)) || isUTurn(graph, firstEdge, edge, viaLengthM)) {
        uTurns.push([...sequence, edge]);
      } else if (isShort || nextViaLengthM <= MAX_MEDIAN_WIDTH_M) {
        const isVisited = sequence.some((visitedEdge) => graph.getEndNode(visitedEdge) === endNode);
        if (!isVisited) extendSequence([...sequence, edge], nextViaLengthM);
      }
    }
  }

  for (let edge = 0; edge < graph.edgeCount; edge += 1) {
    if (isOrdinaryRoad(graph, edge)) extendSequence([edge], 0);
  }
  return uTurns;
}

function isOrdinaryRoad(graph: RoadGraph, edge: number): boolean {
  return graph.hasFlag(edge, EdgeFlag.Routable) && !graph.hasFlag(edge, EdgeFlag.Roundabout);
}

function isUTurn(graph: RoadGraph, fromEdge: number, toEdge: number, viaLengthM: number): boolean {
  if (viaLengthM > MAX_MEDIAN_WIDTH_M) return false;
  if (viaLengthM === 0 && isLaneReversal(graph, fromEdge, toEdge)) return true;
  const isReversal =
    viaLengthM <= MAX_REVERSAL_LENGTH_M && getAbsoluteTurnDeg(graph, fromEdge, toEdge) >= MIN_REVERSAL_DEG;
  if (!graph.hasFlag(fromEdge, EdgeFlag.OneWay) || !graph.hasFlag(toEdge, EdgeFlag.OneWay)) {
    const isHairpinBend =
      viaLengthM > 0 &&
      [graph.getEndNode(fromEdge), graph.getStartNode(toEdge)].every((node) => graph.getArmCount(node) === 2);
    return isReversal && !isHairpinBend;
  }
  if (isReversal) return true;
  return (
    mayBeSameRoad(graph, fromEdge, toEdge) &&
    (isMedianTurn(graph, fromEdge, toEdge) || isIslandTip(graph, fromEdge, toEdge))
  );
}

function isLaneReversal(graph: RoadGraph, fromEdge: number, toEdge: number): boolean {
  const isLane = (edge: number) =>
    graph.hasFlag(edge, EdgeFlag.OneWay) &&
    (graph.hasFlag(edge, EdgeFlag.Link | EdgeFlag.DualCarriageway) || mayBeSameRoad(graph, fromEdge, toEdge));
  return getAbsoluteTurnDeg(graph, fromEdge, toEdge) >= MIN_LANE_REVERSAL_DEG && [fromEdge, toEdge].some(isLane);
}

function isMedianTurn(graph: RoadGraph, fromEdge: number, toEdge: number): boolean {
  const approachBearingDeg = getCarriagewayBearingDeg(graph, getReverseEdge(fromEdge)) + 180;
  return Math.abs(getTurnAngleDeg(approachBearingDeg, getCarriagewayBearingDeg(graph, toEdge))) >= MIN_MEDIAN_TURN_DEG;
}

function getCarriagewayBearingDeg(graph: RoadGraph, edge: number): number {
  const path = createPath(graph.getCoordinates(edge));
  return getBearingDeg(getCoordinateAt(path, 0), getCoordinateAt(path, CARRIAGEWAY_BEARING_DISTANCE_M));
}

function isIslandTip(graph: RoadGraph, fromEdge: number, toEdge: number): boolean {
  const node = graph.getEndNode(fromEdge);
  const turnDeg = getAbsoluteTurnDeg(graph, fromEdge, toEdge);
  if (node !== graph.getStartNode(toEdge) || turnDeg < MIN_ISLAND_TIP_TURN_DEG) return false;
  return getArmEdges(graph, node).some(
    (armEdge) =>
      !graph.hasFlag(armEdge, EdgeFlag.OneWay) &&
      getAbsoluteTurnDeg(graph, fromEdge, armEdge) < MIN_ISLAND_TIP_TURN_DEG &&
      getAbsoluteTurnDeg(graph, getReverseEdge(armEdge), toEdge) < MIN_ISLAND_TIP_TURN_DEG,
  );
}
