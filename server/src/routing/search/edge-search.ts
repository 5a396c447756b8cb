import FlatQueue from 'flatqueue';

import { EdgeFlag, getAbsoluteTurnDeg, getArmEdges, NO_EDGE, RoadClass, type RoadGraph } from '../graph/road-graph';
import { getNoEdge, isOnCycle, type EdgeFilter } from './road-rules';

/** Costs are in metres of through road. These two keep a path out of estates that save only a little distance. */
const RESIDENTIAL_COST_FACTOR = 1.3;
const TURN_COST = 40;
export const MIN_TURN_ANGLE_DEG = 45;
/** Limits the approaches that are tried to an edge inside a ban that spans several edges. */
const MAX_VISIT_COUNT = 8;

/** A path that finishes at the end node of `edge`. */
export interface EdgeLabel {
  edge: number;
  parent: EdgeLabel | null;
  cost: number;
}

export type TurnPenaltyFunction = (fromEdge: number, toEdge: number) => number;

interface EdgeSearch {
  sources: readonly EdgeLabel[];
  isUsable: EdgeFilter;
  /** A cost that is added to that of each turn. */
  getTurnPenalty?: TurnPenaltyFunction;
  /** The search ends once it has settled all of these. */
  targetEdges?: Iterable<number>;
  /** A lower bound of the cost from `node` to the target. */
  estimateRemainingCost?: (node: number) => number;
}

/**
 * Edge-based A*. Yields the cheapest legal continuation of the sources to each edge, in order of estimated total cost.
 * The caller bounds time and memory by ending the iteration.
 */
export function* searchEdges(graph: RoadGraph, search: EdgeSearch): Generator<EdgeLabel> {
  const queue = new FlatQueue<EdgeLabel>();
  const settledEdges = new Set<number>();
  const pendingTargets = new Set(search.targetEdges);
  const visitCounts = new Map<number, number>();

  /** Queues the continuations of `label`. Returns false when another approach to its edge could allow more. */
  function expandLabel(label: EdgeLabel): boolean {
    const node = graph.getEndNode(label.edge);
    const remainingCost = search.estimateRemainingCost?.(node) ?? 0;
    let isComplete = true;
    for (const edge of getArmEdges(graph, node)) {
      if (settledEdges.has(edge) || !search.isUsable(edge)) continue;
      const isAllowed = graph.isTurnAllowed(label.edge, edge, (depth) => getAncestorEdge(label, depth));
      if (isAllowed && !beginsSecondLap(graph, label, edge)) {
        const penalty = search.getTurnPenalty?.(label.edge, edge) ?? 0;
        const entryCost = label.cost + getTurnCost(graph, label.edge, edge) + penalty;
        const cost = entryCost + getRoadCost(graph, edge, graph.getLengthM(edge));
        queue.push({ edge, parent: label, cost }, entryCost + remainingCost);
      } else if (graph.isTurnAllowed(label.edge, edge, getNoEdge)) {
        isComplete = false;
      }
    }
    return isComplete;
  }

  search.sources.forEach(expandLabel);
  for (let label = queue.pop(); label; label = queue.pop()) {
    if (settledEdges.has(label.edge)) continue;
    yield label;
    const visitCount = (visitCounts.get(label.edge) ?? 0) + 1;
    if (expandLabel(label) || visitCount === MAX_VISIT_COUNT) {
      settledEdges.add(label.edge);
      if (pendingTargets.delete(label.edge) && pendingTargets.size === 0) return;
    } else {
      visitCounts.set(label.edge, visitCount);
    }
  }
}

/** Returns the cheapest path from `edge` to an edge on a cycle, or null when every way on is a dead end. */
export function findCycleEntry(graph: RoadGraph, edge: number, isUsable: EdgeFilter): EdgeLabel | null {
  const source = { edge, parent: null, cost: 0 };
  if (isOnCycle(graph, edge)) return source;
  for (const label of searchEdges(graph, { sources: [source], isUsable })) {
    if (isOnCycle(graph, label.edge)) return label;
  }
  return null;
}

export function getRoadCost(graph: RoadGraph, edge: number, lengthM: number): number {
  return graph.getRoadClass(edge) >= RoadClass.Residential ? lengthM * RESIDENTIAL_COST_FACTOR : lengthM;
}

export function getTurnCost(graph: RoadGraph, fromEdge: number, toEdge: number): number {
  const isJunction = graph.getArmCount(graph.getEndNode(fromEdge)) > 2;
  return isJunction && getAbsoluteTurnDeg(graph, fromEdge, toEdge) >= MIN_TURN_ANGLE_DEG ? TURN_COST : 0;
}

/** Returns `label` and its ancestors, from `label` to the root. */
export function getAncestry<Label extends { parent: Label | null }>(label: Label): Label[] {
  const labels: Label[] = [];
  for (let ancestor: Label | null = label; ancestor; ancestor = ancestor.parent) labels.push(ancestor);
  return labels;
}

function beginsSecondLap(graph: RoadGraph, label: EdgeLabel | null, edge: number): boolean {
  if (!label || !graph.hasFlag(label.edge, EdgeFlag.Roundabout)) return false;
  return label.edge === edge || beginsSecondLap(graph, label.parent, edge);
}

function getAncestorEdge(label: EdgeLabel, depth: number): number {
  if (depth === 0) return label.edge;
  return label.parent ? getAncestorEdge(label.parent, depth - 1) : NO_EDGE;
}
