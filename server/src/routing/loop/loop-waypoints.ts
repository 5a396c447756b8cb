import { MAX_WAYPOINT_COUNT } from '@third-exit/core/api';
import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import type { RoadGraph } from '../graph/road-graph';
import type { EdgePath } from '../route-builder';
import { getRoadCost, getTurnCost } from '../search/edge-search';
import { getPositionCoordinate } from '../search/road-positions';

/** A section that costs at most this much more than a straight line leaves the path search no other choice. */
const MAX_EXCESS_COST = 120;

interface Waypoint {
  edgeIndex: number;
  coordinate: Coordinate;
  /** The path search's cost of the loop up to the waypoint. */
  cost: number;
}

interface Section {
  from: Waypoint;
  to: Waypoint;
  excessCost: number;
}

/**
 * Returns waypoints from which the path search builds the same loop. It halves the least direct section until every
 * section is nearly straight or the waypoint limit is reached.
 */
export function getLoopWaypoints(graph: RoadGraph, { edges, startOffsetM, endOffsetM }: EdgePath): Coordinate[] {
  const entryCosts = getEntryCosts(graph, edges);

  function createWaypoint(edgeIndex: number, offsetM: number): Waypoint {
    const edge = edges[edgeIndex]!;
    const coordinate = getPositionCoordinate(graph, { edge, offsetM });
    return { edgeIndex, coordinate, cost: entryCosts[edgeIndex]! + getRoadCost(graph, edge, offsetM) };
  }

  /** Prefers a long edge, since its midpoint snaps to no other road. */
  function createMiddleWaypoint({ from, to }: Section): Waypoint {
    let best = { edgeIndex: 0, lengthM: 0, suitability: -Infinity };
    for (let edgeIndex = from.edgeIndex + 1; edgeIndex < to.edgeIndex; edgeIndex += 1) {
      const lengthM = graph.getLengthM(edges[edgeIndex]!);
      const suitability = 2 * lengthM - Math.abs(entryCosts[edgeIndex]! + lengthM / 2 - (from.cost + to.cost) / 2);
      if (suitability > best.suitability) best = { edgeIndex, lengthM, suitability };
    }
    return createWaypoint(best.edgeIndex, best.lengthM / 2);
  }

  const start = createWaypoint(0, startOffsetM);
  const sections = [createSection(start, createWaypoint(edges.length - 1, endOffsetM))];
  while (sections.length < MAX_WAYPOINT_COUNT - 1) {
    const section = sections.reduce((worst, other) => (other.excessCost > worst.excessCost ? other : worst));
    if (section.excessCost <= MAX_EXCESS_COST) break;
    const middle = createMiddleWaypoint(section);
    sections.splice(
      sections.indexOf(section),
      1,
      createSection(section.from, middle),
      createSection(middle, section.to),
    );
  }
  return [start.coordinate, ...sections.map(({ to }) => to.coordinate)];
}

function createSection(from: Waypoint, to: Waypoint): Section {
  const hasInnerEdge = to.edgeIndex - from.edgeIndex > 1;
  return {
    from,
    to,
    excessCost: hasInnerEdge ? to.cost - from.cost - getDistanceM(from.coordinate, to.coordinate) : 0,
  };
}

/** Returns the cost up to the start node of each edge. */
function getEntryCosts(graph: RoadGraph, edges: readonly number[]): number[] {
  const costs = [0];
  for (const [index, edge] of edges.slice(0, -1).entries()) {
    costs.push(
      costs[index]! + getRoadCost(graph, edge, graph.getLengthM(edge)) + getTurnCost(graph, edge, edges[index + 1]!),
    );
  }
  return costs;
}
