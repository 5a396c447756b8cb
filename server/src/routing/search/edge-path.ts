import { EdgeFlag, type RoadGraph } from '../graph/road-graph';
import type { EdgePath } from '../route-builder';

const MIN_END_EDGE_LENGTH_M = 1;

export function getTotalLengthM(graph: RoadGraph, edges: readonly number[]): number {
  return edges.reduce((lengthM, edge) => lengthM + graph.getLengthM(edge), 0);
}

export function getPathLengthM(graph: RoadGraph, { edges, startOffsetM, endOffsetM }: EdgePath): number {
  return getTotalLengthM(graph, edges.slice(0, -1)) - startOffsetM + endOffsetM;
}

/**
 * Removes a first or last edge that the path only touches, so that a waypoint on a junction adds no turn there. The
 * arms of a roundabout are kept, because its exit number is counted between them.
 */
export function trimPath(graph: RoadGraph, path: EdgePath): EdgePath {
  let { edges, startOffsetM, endOffsetM } = path;
  const isOffRing = (edge: number | undefined) => edge !== undefined && !graph.hasFlag(edge, EdgeFlag.Roundabout);
  if (graph.getLengthM(edges[0]!) - startOffsetM < MIN_END_EDGE_LENGTH_M && isOffRing(edges[1])) {
    edges = edges.slice(1);
    startOffsetM = 0;
  }
  if (endOffsetM < MIN_END_EDGE_LENGTH_M && isOffRing(edges.at(-2))) {
    edges = edges.slice(0, -1);
    endOffsetM = graph.getLengthM(edges.at(-1)!);
  }
  return { edges, startOffsetM, endOffsetM };
}
