import { EdgeFlag, getArmEdges, getReverseEdge, NO_COMPONENT, type RoadGraph } from '../graph/road-graph';
import type { LoopStart } from './loop-starts';

const MAX_VISITED_NODE_COUNT = 5000;

/**
 * Keeps the starts that lie on the same side of a national border as `nearestEdge`, the road nearest to the requested
 * position. A border splits the graph, so these are the starts on one road network: that of the nearest start.
 */
export function selectStartsOnSameSide(
  graph: RoadGraph,
  nearestEdge: number,
  startsByDistance: readonly LoopStart[],
): LoopStart[] {
  const [nearestStart] = startsByDistance;
  if (!nearestStart) return [];
  // The two directions of a simple ring are separate components.
  const componentIds = [nearestStart.cycleEdge, getReverseEdge(nearestStart.cycleEdge)]
    .map((edge) => graph.getComponentId(edge))
    .filter((componentId) => componentId !== NO_COMPONENT);
  const isInNetwork = (edge: number) => componentIds.includes(graph.getComponentId(edge));
  if (isCutOffByBorder(graph, nearestEdge, isInNetwork)) return [];
  return startsByDistance.filter(({ cycleEdge }) => isInNetwork(cycleEdge));
}

/** Returns true when the roads connected to `edge` reach a border and never reach the network. */
function isCutOffByBorder(graph: RoadGraph, edge: number, isInNetwork: (edge: number) => boolean): boolean {
  const nodes = new Set([graph.getStartNode(edge)]);
  let reachesBorder = false;
  for (const node of nodes) {
    for (const arm of getArmEdges(graph, node)) {
      if (isInNetwork(arm)) return false;
      if (graph.hasFlag(arm, EdgeFlag.Border)) reachesBorder = true;
      const isOpen = graph.hasFlag(arm, EdgeFlag.Routable) || graph.hasFlag(getReverseEdge(arm), EdgeFlag.Routable);
      if (isOpen && nodes.size < MAX_VISITED_NODE_COUNT) nodes.add(graph.getEndNode(arm));
    }
  }
  return reachesBorder;
}
