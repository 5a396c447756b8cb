import type { Coordinate } from '@third-exit/core/geo';
import { EdgeFlag, getArmEdges, type RoadGraph } from '../graph/road-graph';
import { findRoadPositions, type SnappedPosition } from './road-positions';
import type { EdgeFilter } from './road-rules';

const MAX_SNAP_DISTANCE_M = 250;
/** Roads this much further from a waypoint than the nearest one are candidates too, such as the other carriageway. */
const SNAP_TOLERANCE_M = 25;

/** Returns for each waypoint the positions that can stand for it, which are none when no usable road is near. */
export function snapWaypoints(
  graph: RoadGraph,
  waypoints: readonly Coordinate[],
  isUsable: EdgeFilter,
): SnappedPosition[][] {
  const isOnRing = (edge: number) => isUsable(edge) && graph.hasFlag(edge, EdgeFlag.Roundabout);
  const isOffRing = (edge: number) => isUsable(edge) && !isOnRing(edge);
  return waypoints.map((waypoint, index) => {
    // A route that starts or finishes on a roundabout has no exit number to announce.
    const isEndpoint = index === 0 || index === waypoints.length - 1;
    const positions = findRoadPositions(graph, waypoint, MAX_SNAP_DISTANCE_M, isEndpoint ? isOffRing : isUsable);
    const [nearest] = positions;
    if (!nearest) return [];
    const candidates = positions.filter(({ distanceM }) => distanceM <= nearest.distanceM + SNAP_TOLERANCE_M);
    const ringPosition = candidates.find(({ edge }) => isOnRing(edge));
    if (!ringPosition) return candidates;
    // A position on a roundabout stands for all of it. One side alone could force a detour to another entry.
    const ringPositions = findConnectedEdges(graph, ringPosition.edge, isOnRing).map((edge) => ({
      edge,
      offsetM: 0,
      distanceM: ringPosition.distanceM,
    }));
    return ringPosition === nearest
      ? ringPositions
      : [...ringPositions, ...candidates.filter(({ edge }) => isOffRing(edge))];
  });
}

function findConnectedEdges(graph: RoadGraph, firstEdge: number, isAccepted: EdgeFilter): number[] {
  const edges = new Set([firstEdge]);
  for (const edge of edges) {
    for (const arm of getArmEdges(graph, graph.getEndNode(edge)).filter(isAccepted)) edges.add(arm);
  }
  return [...edges];
}
