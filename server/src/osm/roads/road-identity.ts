import type { RoadGraph } from '../../routing/graph/road-graph';

/** Compares the names when both edges have one, then the route numbers, then the classes. */
export function mayBeSameRoad(graph: RoadGraph, edge: number, otherEdge: number): boolean {
  const [name, otherName] = [graph.getRoadName(edge), graph.getRoadName(otherEdge)];
  if (name !== null && otherName !== null) return name === otherName;
  const [ref, otherRef] = [graph.getRoadRef(edge), graph.getRoadRef(otherEdge)];
  if (ref !== null && otherRef !== null) return ref === otherRef;
  return graph.getRoadClass(edge) === graph.getRoadClass(otherEdge);
}
