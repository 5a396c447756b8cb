import { createPath, getCoordinateAt, projectOntoPath, type Coordinate } from '@third-exit/core/geo';
import { getReverseEdge, type RoadGraph } from '../graph/road-graph';
import type { EdgeFilter } from './road-rules';

export interface RoadPosition {
  edge: number;
  /** Distance along the edge. */
  offsetM: number;
}

export interface SnappedPosition extends RoadPosition {
  /** Distance from the coordinate that was snapped. */
  distanceM: number;
}

/** Returns the nearest position on each accepted edge within `radiusM` of `target`, nearest first. */
export function findRoadPositions(
  graph: RoadGraph,
  target: Coordinate,
  radiusM: number,
  isAccepted: EdgeFilter,
): SnappedPosition[] {
  const positions = new Map<number, SnappedPosition>();
  for (const edge of graph.findEdgesNear(target, radiusM).filter(isAccepted)) {
    const reverse = positions.get(getReverseEdge(edge));
    const { offsetM, distanceM } = reverse
      ? { offsetM: Math.max(0, graph.getLengthM(edge) - reverse.offsetM), distanceM: reverse.distanceM }
      : projectOntoPath(createPath(graph.getCoordinates(edge)), target);
    positions.set(edge, { edge, offsetM, distanceM });
  }
  return [...positions.values()]
    .filter(({ distanceM }) => distanceM <= radiusM)
    .sort((first, second) => first.distanceM - second.distanceM);
}

export function getPositionCoordinate(graph: RoadGraph, { edge, offsetM }: RoadPosition): Coordinate {
  return getCoordinateAt(createPath(graph.getCoordinates(edge)), offsetM);
}
