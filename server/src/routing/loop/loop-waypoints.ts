import { MAX_WAYPOINT_COUNT } from '@third-exit/core/api';
import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { getNodeCoordinate, type RoadGraph } from '../graph/road-graph';
import type { EdgePath } from '../route-builder';
import { getEntryCost, getRoadCost } from '../search/edge-search';
import { getPositionCoordinate } from '../search/road-positions';

/** A section that costs at most this much more than a straight line leaves the path search no other choice. */
const MAX_EXCESS_COST = 120;

interface Section {
  firstIndex: number;
  lastIndex: number;
  excessCost: number;
}

/**
 * Returns waypoints from which the path search builds the same loop. It halves the least direct section until every
 * section is nearly straight or the waypoint limit is reached.
 */
export function getLoopWaypoints(graph: RoadGraph, { edges, startOffsetM, endOffsetM }: EdgePath): Coordinate[] {
  let totalCost = 0;
  const endCosts = edges.map((edge, index) => {
    const entryCost = index === 0 ? 0 : getEntryCost(graph, edges[index - 1]!, edge);
    totalCost += entryCost + getRoadCost(graph, edge, graph.getLengthM(edge));
    return totalCost;
  });

  /** A section runs from the end node of its first edge to the start node of its last edge. */
  function createSection(firstIndex: number, lastIndex: number): Section {
    const from = getNodeCoordinate(graph, graph.getEndNode(edges[firstIndex]!));
    const to = getNodeCoordinate(graph, graph.getStartNode(edges[lastIndex]!));
    const excessCost = endCosts[lastIndex - 1]! - endCosts[firstIndex]! - getDistanceM(from, to);
    return { firstIndex, lastIndex, excessCost };
  }

  /** Prefers a long edge near the middle, since its midpoint snaps to no other road. */
  function findSplitIndex({ firstIndex, lastIndex }: Section): number {
    const middleCost = (endCosts[firstIndex]! + endCosts[lastIndex - 1]!) / 2;
    const getSuitability = (index: number) =>
      2 * graph.getLengthM(edges[index]!) - Math.abs((endCosts[index - 1]! + endCosts[index]!) / 2 - middleCost);
    let splitIndex = firstIndex + 1;
    for (let index = splitIndex + 1; index < lastIndex; index += 1) {
      if (getSuitability(index) > getSuitability(splitIndex)) splitIndex = index;
    }
    return splitIndex;
  }

  const sections = [createSection(0, edges.length - 1)];
  while (sections.length < MAX_WAYPOINT_COUNT - 1) {
    const section = sections.reduce((worst, other) => (other.excessCost > worst.excessCost ? other : worst));
    if (section.excessCost <= MAX_EXCESS_COST) break;
    const splitIndex = findSplitIndex(section);
    const halves = [createSection(section.firstIndex, splitIndex), createSection(splitIndex, section.lastIndex)];
    sections.splice(sections.indexOf(section), 1, ...halves);
  }

  const viaEdges = sections.slice(1).map(({ firstIndex }) => edges[firstIndex]!);
  return [
    { edge: edges[0]!, offsetM: startOffsetM },
    ...viaEdges.map((edge) => ({ edge, offsetM: graph.getLengthM(edge) / 2 })),
    { edge: edges.at(-1)!, offsetM: endOffsetM },
  ].map((position) => getPositionCoordinate(graph, position));
}
