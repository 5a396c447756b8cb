import {
  EdgeFlag,
  getArmEdges,
  getReverseEdge,
  NO_COMPONENT,
  NO_EDGE,
  type RoadGraph,
} from '../../routing/graph/road-graph';
import type { RoadGraphArrays } from '../../routing/graph/road-graph-arrays';

const UNVISITED = 0;

/**
 * Finds the strongly connected components of the edges under the turn rules. This is Tarjan's algorithm with an
 * explicit stack, because a national graph is deeper than the call stack.
 */
export function findComponents(graph: RoadGraph): Pick<RoadGraphArrays, 'edgeComponentIds' | 'componentLengthsM'> {
  const edgeComponentIds = new Int32Array(graph.edgeCount).fill(NO_COMPONENT);
  const componentLengthsM: number[] = [];
  const visitNumbers = new Int32Array(graph.edgeCount);
  const lowLinks = new Int32Array(graph.edgeCount);
  const nextArmIndexes = new Uint16Array(graph.edgeCount);
  const isPending = new Uint8Array(graph.edgeCount);
  const pendingEdges: number[] = [];
  const searchStack: number[] = [];
  let visitCount = 0;

  function visitEdge(edge: number): void {
    visitCount += 1;
    visitNumbers[edge] = visitCount;
    lowLinks[edge] = visitCount;
    isPending[edge] = 1;
    pendingEdges.push(edge);
    searchStack.push(edge);
  }

  function completeComponent(rootEdge: number): void {
    const edges = pendingEdges.splice(pendingEdges.lastIndexOf(rootEdge));
    for (const edge of edges) isPending[edge] = 0;
    if (edges.length === 1) return;
    for (const edge of edges) edgeComponentIds[edge] = componentLengthsM.length;
    componentLengthsM.push(edges.reduce((lengthM, edge) => lengthM + graph.getLengthM(edge), 0));
  }

  for (let rootEdge = 0; rootEdge < graph.edgeCount; rootEdge += 1) {
    if (visitNumbers[rootEdge] === UNVISITED && graph.hasFlag(rootEdge, EdgeFlag.Routable)) visitEdge(rootEdge);
    while (searchStack.length > 0) {
      const edge = searchStack.at(-1)!;
      const node = graph.getEndNode(edge);
      if (nextArmIndexes[edge]! < graph.getArmCount(node)) {
        const nextEdge = graph.getArmEdge(node, nextArmIndexes[edge]!);
        nextArmIndexes[edge]! += 1;
        if (!graph.isTurnAllowed(edge, nextEdge, (depth) => findOnlyPreviousEdge(graph, edge, depth))) continue;
        if (visitNumbers[nextEdge] === UNVISITED) visitEdge(nextEdge);
        else if (isPending[nextEdge]) lowLinks[edge] = Math.min(lowLinks[edge]!, visitNumbers[nextEdge]!);
        continue;
      }
      searchStack.pop();
      const parentEdge = searchStack.at(-1);
      if (parentEdge !== undefined) lowLinks[parentEdge] = Math.min(lowLinks[parentEdge]!, lowLinks[edge]!);
      if (lowLinks[edge] === visitNumbers[edge]) completeComponent(edge);
    }
  }
  return { edgeComponentIds, componentLengthsM: Float32Array.from(componentLengthsM) };
}

/** Returns the edge that every car drives `depth` edges before `edge`, or `NO_EDGE` when there are alternatives. */
function findOnlyPreviousEdge(graph: RoadGraph, edge: number, depth: number): number {
  if (depth === 0) return edge;
  const previousEdges = getArmEdges(graph, graph.getStartNode(edge))
    .filter((armEdge) => armEdge !== edge)
    .map(getReverseEdge)
    .filter((previousEdge) => graph.hasFlag(previousEdge, EdgeFlag.Routable));
  return previousEdges.length === 1 ? findOnlyPreviousEdge(graph, previousEdges[0]!, depth - 1) : NO_EDGE;
}
