import type { AvoidOption } from '@third-exit/core/api';
import { EdgeFlag, NO_COMPONENT, NO_EDGE, type RoadGraph } from '../graph/road-graph';

export type EdgeFilter = (edge: number) => boolean;

/** Returns a filter for the edges that a learner may drive under `avoid`. A motorway is never routable. */
export function createEdgeFilter(graph: RoadGraph, avoid: readonly AvoidOption[]): EdgeFilter {
  const avoidedFlags =
    (avoid.includes('tolls') ? EdgeFlag.Toll : 0) |
    (avoid.includes('dual_carriageways') ? EdgeFlag.DualCarriageway : 0);
  return (edge) => graph.hasFlag(edge, EdgeFlag.Routable) && !graph.hasFlag(edge, avoidedFlags);
}

/** Returns false for an edge that no legal path returns to, as in a dead end. */
export function isOnCycle(graph: RoadGraph, edge: number): boolean {
  return graph.getComponentId(edge) !== NO_COMPONENT;
}

/** Returns the index of the first edge that is entered by a banned turn or begins a second lap of a roundabout, or -1. */
export function findBannedTurnIndex(graph: RoadGraph, edges: readonly number[]): number {
  let index = 1;
  let ringEntryEdge = NO_EDGE;
  const getPreviousEdge = (depth: number) => edges[index - 1 - depth] ?? NO_EDGE;
  for (; index < edges.length; index += 1) {
    const edge = edges[index]!;
    if (edge === ringEntryEdge || !graph.isTurnAllowed(edges[index - 1]!, edge, getPreviousEdge)) return index;
    if (!graph.hasFlag(edge, EdgeFlag.Roundabout)) ringEntryEdge = NO_EDGE;
    else if (ringEntryEdge === NO_EDGE) ringEntryEdge = edge;
  }
  return -1;
}

/** The `getPreviousEdge` of a path with no history, under which only bans on a single turn apply. */
export function getNoEdge(): number {
  return NO_EDGE;
}
