import { EdgeFlag, NO_EDGE } from '../../src/routing/graph/road-graph';
import type { AsciiMap } from '../support/ascii-map';

export function canDrive({ graph, getEdges }: AsciiMap, letters: string) {
  const edges = getEdges(letters);
  return edges.every((edge, index) =>
    index === 0
      ? graph.hasFlag(edge, EdgeFlag.Routable)
      : graph.isTurnAllowed(edges[index - 1], edge, (depth) => edges[index - 1 - depth] ?? NO_EDGE),
  );
}

export function hasFlagThroughout({ graph, getEdges }: AsciiMap, letters: string, flag: EdgeFlag) {
  return getEdges(letters).every((edge) => graph.hasFlag(edge, flag));
}
