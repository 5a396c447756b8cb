import { createPath, getBearingAtDeg, getCoordinateAt, getTurnAngleDeg, projectOntoPath } from '@third-exit/core/geo';
import {
  EdgeFlag,
  getAbsoluteTurnDeg,
  getArmEdges,
  getReverseEdge,
  RoadClass,
  type RoadGraph,
} from '../../routing/graph/road-graph';
import type { RoadGraphArrays } from '../../routing/graph/road-graph-arrays';
import { mayBeSameRoad } from './road-identity';

const MAX_MAIN_ROAD_SEPARATION_M = 60;
/** Farther apart than this, two minor or differently named roads have buildings, a green or a river between them. */
const MAX_STREET_SEPARATION_M = 22;
const MIN_OPPOSING_ANGLE_DEG = 145;
const MAX_CONTINUATION_TURN_DEG = 50;
const SAMPLE_FRACTIONS = [0.5, 0.25, 0.75];
/** A shorter divided section is a splitter island. */
const MIN_DUAL_CARRIAGEWAY_LENGTH_M = 150;
/** The carriageways move apart for up to this distance at an interchange or a tunnel. */
const MAX_UNPAIRED_LENGTH_M = 1200;
const MAX_ONE_WAY_STREET_LIMIT_KMH = 50;
/** A one-way road with this tagged limit has an opposing carriageway, however far away or differently tagged. */
const MIN_IMPLIED_PAIR_LIMIT_KMH = 80;

/** Flags each long enough run of one-way edges that has an opposing carriageway of the same road beside it. */
export function flagDualCarriageways(graph: RoadGraph, arrays: RoadGraphArrays): void {
  const pairedEdges = new Set<number>();
  for (let edge = 0; edge < graph.edgeCount; edge += 1) {
    if (!isCarriageway(graph, edge)) continue;
    if (graph.getSpeedLimitKmh(edge) >= MIN_IMPLIED_PAIR_LIMIT_KMH || hasOpposingCarriageway(graph, edge)) {
      pairedEdges.add(edge);
    }
  }
  for (const edge of [...pairedEdges].flatMap((pairedEdge) => findUnpairedSection(graph, pairedEdge, pairedEdges))) {
    pairedEdges.add(edge);
  }
  for (const firstEdge of pairedEdges) {
    const run = removeRun(graph, firstEdge, pairedEdges);
    if (run.reduce((lengthM, edge) => lengthM + graph.getLengthM(edge), 0) < MIN_DUAL_CARRIAGEWAY_LENGTH_M) continue;
    for (const edge of [...run, ...run.map(getReverseEdge)]) arrays.edgeFlags[edge]! |= EdgeFlag.DualCarriageway;
  }
}

function isCarriageway(graph: RoadGraph, edge: number): boolean {
  return (
    graph.hasFlag(edge, EdgeFlag.Routable) &&
    graph.hasFlag(edge, EdgeFlag.OneWay) &&
    !graph.hasFlag(edge, EdgeFlag.Roundabout | EdgeFlag.Link)
  );
}

function hasOpposingCarriageway(graph: RoadGraph, edge: number): boolean {
  const path = createPath(graph.getCoordinates(edge));
  return SAMPLE_FRACTIONS.some((fraction) => {
    const sample = getCoordinateAt(path, fraction * path.lengthM);
    const bearingDeg = getBearingAtDeg(path, fraction * path.lengthM);
    return graph.findEdgesNear(sample, MAX_MAIN_ROAD_SEPARATION_M).some((otherEdge) => {
      if (otherEdge === edge || !isCarriageway(graph, otherEdge)) return false;
      const nearest = projectOntoPath(createPath(graph.getCoordinates(otherEdge)), sample);
      const isOpposing = Math.abs(getTurnAngleDeg(bearingDeg, nearest.bearingDeg)) >= MIN_OPPOSING_ANGLE_DEG;
      return isOpposing && nearest.distanceM < getMaxSeparationM(graph, edge, otherEdge);
    });
  });
}

/** Returns 0 when the edges belong to different roads. */
function getMaxSeparationM(graph: RoadGraph, edge: number, otherEdge: number): number {
  if (mayBeSameRoad(graph, edge, otherEdge)) {
    return graph.getRoadClass(edge) <= RoadClass.Tertiary ? MAX_MAIN_ROAD_SEPARATION_M : MAX_STREET_SEPARATION_M;
  }
  const ref = graph.getRoadRef(edge);
  return ref !== null && ref === graph.getRoadRef(otherEdge) ? MAX_STREET_SEPARATION_M : 0;
}

/** Returns the edges that lead straight on from `pairedEdge` to the next paired edge, unless they are one-way streets. */
function findUnpairedSection(graph: RoadGraph, pairedEdge: number, pairedEdges: Set<number>): number[] {
  const section: number[] = [];
  for (let lengthM = 0; lengthM <= MAX_UNPAIRED_LENGTH_M; lengthM += graph.getLengthM(section.at(-1)!)) {
    const edge = section.at(-1) ?? pairedEdge;
    const nextEdge = getArmEdges(graph, graph.getEndNode(edge)).find(
      (armEdge) =>
        isCarriageway(graph, armEdge) && getAbsoluteTurnDeg(graph, edge, armEdge) <= MAX_CONTINUATION_TURN_DEG,
    );
    if (nextEdge === undefined) break;
    if (pairedEdges.has(nextEdge)) return section;
    if (!mayBeSameRoad(graph, pairedEdge, nextEdge) && graph.getSpeedLimitKmh(nextEdge) <= MAX_ONE_WAY_STREET_LIMIT_KMH)
      break;
    section.push(nextEdge);
  }
  return [];
}

/** Removes from `pairedEdges`, and returns, the edges that continue `firstEdge` forwards and backwards. */
function removeRun(graph: RoadGraph, firstEdge: number, pairedEdges: Set<number>): number[] {
  const run = [firstEdge];
  pairedEdges.delete(firstEdge);
  for (const edge of run) {
    const nextEdges = getArmEdges(graph, graph.getEndNode(edge));
    const previousEdges = getArmEdges(graph, graph.getStartNode(edge)).map(getReverseEdge);
    const adjacentEdges = [
      ...nextEdges.filter((nextEdge) => getAbsoluteTurnDeg(graph, edge, nextEdge) <= MAX_CONTINUATION_TURN_DEG),
      ...previousEdges.filter(
        (previousEdge) => getAbsoluteTurnDeg(graph, previousEdge, edge) <= MAX_CONTINUATION_TURN_DEG,
      ),
    ];
    for (const adjacentEdge of adjacentEdges) {
      if (pairedEdges.delete(adjacentEdge)) run.push(adjacentEdge);
    }
  }
  return run;
}
