import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { EdgeFlag, getReverseEdge, type RoadGraph } from '../../routing/graph/road-graph';
import type { RoadGraphArrays } from '../../routing/graph/road-graph-arrays';
import type { OsmTags } from '../osm-elements';

type Segment = readonly [Coordinate, Coordinate];

export function isNationalBoundary(tags: OsmTags): boolean {
  return tags.admin_level === '2' && tags.boundary === 'administrative';
}

/** Closes every road that crosses or touches `border`. A null vertex is a node that the extract lacks. */
export function closeBorderRoads(
  graph: RoadGraph,
  arrays: RoadGraphArrays,
  border: readonly (Coordinate | null)[],
): void {
  for (const borderSegment of getSegments(border)) {
    for (const edge of graph.findEdgesNear(borderSegment[0], getDistanceM(...borderSegment) + 1)) {
      if (getSegments(graph.getCoordinates(edge)).some((segment) => hasIntersection(segment, borderSegment))) {
        arrays.edgeFlags[edge]! &= ~EdgeFlag.Routable;
        arrays.edgeFlags[edge]! |= EdgeFlag.Border;
        arrays.edgeFlags[getReverseEdge(edge)]! |= EdgeFlag.Border;
      }
    }
  }
}

function getSegments(line: readonly (Coordinate | null)[]): Segment[] {
  return line.flatMap((from, index) => {
    const to = line[index + 1];
    return from && to ? [[from, to] as const] : [];
  });
}

function hasIntersection(first: Segment, second: Segment): boolean {
  return (
    getSide(first, second[0]) !== getSide(first, second[1]) && getSide(second, first[0]) !== getSide(second, first[1])
  );
}

/** Returns 1 when `target` is left of the segment's line, -1 when it is right of it, and 0 when it is on it. */
function getSide([from, to]: Segment, target: Coordinate): number {
  return Math.sign((to.lon - from.lon) * (target.lat - from.lat) - (to.lat - from.lat) * (target.lon - from.lon));
}
