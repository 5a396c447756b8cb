import {
  createPath,
  decodePolyline,
  encodePolyline,
  getCoordinateAt,
  type Coordinate,
  type Path,
} from '@third-exit/core/geo';
import type { RoadGraph } from '../graph/road-graph';
import type { EdgePath } from '../route-builder';
import type { JunctionSpan } from './passage';

/** An end of the route within this distance of a vertex moves onto it: a shorter segment has no usable bearing. */
const VERTEX_SNAP_DISTANCE_M = 1;

/** The edges of a route, measured along its stored geometry. */
export interface RouteTrace {
  graph: RoadGraph;
  edges: readonly number[];
  /** The encoded polyline that is stored with the route. */
  geometry: string;
  /** The decoded `geometry`, so every offset equals the one that the phone computes. */
  path: Path;
  /** The route offset at which each element of `edges` ends. */
  endOffsetsM: readonly number[];
}

export function createRouteTrace(graph: RoadGraph, edgePath: EdgePath): RouteTrace {
  const coordinates: Coordinate[] = [];
  const endVertexIndices = edgePath.edges.map((_, edgeIndex) => {
    const edgeCoordinates = getDrivenCoordinates(graph, edgePath, edgeIndex);
    coordinates.push(...edgeCoordinates.slice(edgeIndex === 0 ? 0 : 1));
    return coordinates.length - 1;
  });
  const geometry = encodePolyline(coordinates);
  const path = createPath(decodePolyline(geometry));
  const endOffsetsM = endVertexIndices.map((vertexIndex) => path.offsetsM[vertexIndex]!);
  return { graph, edges: edgePath.edges, geometry, path, endOffsetsM };
}

export function getStartOffsetM(trace: RouteTrace, edgeIndex: number): number {
  return trace.endOffsetsM[edgeIndex - 1] ?? 0;
}

export function getEntryOffsetM(trace: RouteTrace, span: JunctionSpan): number {
  return trace.endOffsetsM[span.approachIndex]!;
}

export function getApproachLimitKmh({ graph, edges }: RouteTrace, span: JunctionSpan): number {
  return graph.getSpeedLimitKmh(edges[span.approachIndex]!);
}

function getDrivenCoordinates(graph: RoadGraph, edgePath: EdgePath, edgeIndex: number): Coordinate[] {
  const coordinates = graph.getCoordinates(edgePath.edges[edgeIndex]!);
  const isFirst = edgeIndex === 0;
  const isLast = edgeIndex === edgePath.edges.length - 1;
  if (!isFirst && !isLast) return coordinates;

  const path = createPath(coordinates);
  const startOffsetM = isFirst ? snapToVertex(path, edgePath.startOffsetM) : 0;
  const endOffsetM = isLast ? snapToVertex(path, edgePath.endOffsetM) : path.lengthM;
  const innerCoordinates = coordinates.filter(
    (_, index) => path.offsetsM[index]! > startOffsetM && path.offsetsM[index]! < endOffsetM,
  );
  const start = getCoordinateAt(path, startOffsetM);
  return endOffsetM > startOffsetM ? [start, ...innerCoordinates, getCoordinateAt(path, endOffsetM)] : [start];
}

function snapToVertex(path: Path, offsetM: number): number {
  const vertexOffsetM = path.offsetsM.find((candidateM) => Math.abs(candidateM - offsetM) < VERTEX_SNAP_DISTANCE_M);
  return vertexOffsetM ?? Math.min(offsetM, path.lengthM);
}
