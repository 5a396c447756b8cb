import { getBounds, getBoundsCentre, getDistanceM, interpolateCoordinate } from '@third-exit/core/geo';
import {
  EdgeFlag,
  getArmEdges,
  getEdgeTurnAngleDeg,
  getReverseEdge,
  type RoadGraph,
} from '../../routing/graph/road-graph';
import type { RoadGraphArrays } from '../../routing/graph/road-graph-arrays';

/** A longer circle is a one-way street around a green. */
const MAX_RING_LENGTH_M = 200;
/** The greatest ratio of the longest radius to the shortest. A hexagon has 1.15 and a square 1.41. */
const MAX_RADIUS_RATIO = 1.35;

/** Flags each small, clockwise, one-way circle as a roundabout, because that is what a driver sees. */
export function flagUntaggedRings(graph: RoadGraph, arrays: RoadGraphArrays): void {
  for (let firstEdge = 0; firstEdge < graph.edgeCount; firstEdge += 1) {
    const cycle = isOneWayStreet(graph, firstEdge) ? findRightTurnCycle(graph, firstEdge) : null;
    if (!cycle || !isCircular(graph, cycle)) continue;
    for (const edge of [...cycle, ...cycle.map(getReverseEdge)]) {
      arrays.edgeFlags[edge]! |= EdgeFlag.Roundabout;
      arrays.edgeFlags[edge]! &= ~EdgeFlag.DualCarriageway;
    }
  }
}

function isOneWayStreet(graph: RoadGraph, edge: number): boolean {
  return (
    graph.hasFlag(edge, EdgeFlag.Routable) &&
    graph.hasFlag(edge, EdgeFlag.OneWay) &&
    !graph.hasFlag(edge, EdgeFlag.Roundabout)
  );
}

/** Takes the rightmost routable edge at each node. Returns the edges if they are one-way and lead back to `firstEdge`. */
function findRightTurnCycle(graph: RoadGraph, firstEdge: number): number[] | null {
  const cycle = [firstEdge];
  let lengthM = graph.getLengthM(firstEdge);
  while (lengthM <= MAX_RING_LENGTH_M) {
    const edge = cycle.at(-1)!;
    const [nextEdge] = getArmEdges(graph, graph.getEndNode(edge))
      .filter((armEdge) => graph.hasFlag(armEdge, EdgeFlag.Routable))
      .sort((first, second) => getEdgeTurnAngleDeg(graph, edge, second) - getEdgeTurnAngleDeg(graph, edge, first));
    if (nextEdge === firstEdge) return cycle;
    if (nextEdge === undefined || !isOneWayStreet(graph, nextEdge) || cycle.includes(nextEdge)) return null;
    cycle.push(nextEdge);
    lengthM += graph.getLengthM(nextEdge);
  }
  return null;
}

function isCircular(graph: RoadGraph, cycle: readonly number[]): boolean {
  const vertices = cycle.flatMap((edge) => graph.getCoordinates(edge));
  const midpoints = vertices.slice(1).map((vertex, index) => interpolateCoordinate(vertices[index]!, vertex, 0.5));
  const centre = getBoundsCentre(getBounds(vertices));
  const radiiM = [...vertices, ...midpoints].map((position) => getDistanceM(centre, position));
  return Math.max(...radiiM) <= Math.min(...radiiM) * MAX_RADIUS_RATIO;
}
