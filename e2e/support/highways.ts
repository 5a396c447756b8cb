import type { Route } from '@third-exit/core/api';
import { decodePolyline, type Coordinate } from '@third-exit/core/geo';
import { generateSampleTown } from '@third-exit/dev/sample-town/index';

/** A route's geometry keeps every OSM node, rounded to six decimal places. */
const VERTEX_TOLERANCE_DEG = 1e-6;

/** Returns the `highway` tag of each way of the sample town that shares a segment with the route. */
export function listHighwayTags({ geometry }: Pick<Route, 'geometry'>): string[] {
  const elements = generateSampleTown();
  const vertices = decodePolyline(geometry);
  const routeNodeIds = new Set(
    elements
      .filter((element) => element.type === 'node' && vertices.some((vertex) => isSamePosition(vertex, element)))
      .map(({ id }) => id),
  );
  return elements
    .filter((element) => element.type === 'way')
    .filter(({ refs }) =>
      refs.slice(1).some((nodeId, index) => routeNodeIds.has(nodeId) && routeNodeIds.has(refs[index]!)),
    )
    .flatMap(({ tags }) => tags?.highway ?? []);
}

function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return (
    Math.abs(first.lat - second.lat) < VERTEX_TOLERANCE_DEG && Math.abs(first.lon - second.lon) < VERTEX_TOLERANCE_DEG
  );
}
