import { getMinPromptGapM } from '@third-exit/core/guidance';
import FlatQueue from 'flatqueue';
import { getRoadType } from '../description/route-facts';
import { EdgeFlag, getReverseEdge, NO_EDGE, type RoadGraph } from '../graph/road-graph';
import { getNoEdge } from '../search/road-rules';
import { getPointPenalty, getRoadPenaltyRate, type SkillPreference } from './loop-preferences';
import { predictPoint } from './predict-point';
import type { SearchArea } from './search-area';

/** Keeps the polygon through the ends of a loop's links close to the loop's shape. */
const MAX_LINK_LENGTH_M = 600;
/** A real junction can span several nodes, which leaves less room than its predicted point does. */
const PROMPT_GAP_MARGIN_M = 8;

/** Consecutive edges with no choice of road and no predicted point between them. Its quantities are integers. */
export interface Link {
  index: number;
  /** The index of a link along the same road in the opposite direction, or `index` on a one-way road. */
  reverseIndex: number;
  edges: number[];
  endNode: number;
  lengthM: number;
  penalty: number;
  /** The length on the type of road that the requested skill practises. */
  featureLengthM: number;
  isRoundabout: boolean;
  minPromptGapM: number;
  startEastM: number;
  startNorthM: number;
  endEastM: number;
  endNorthM: number;
  outgoing: Transition[];
  incoming: Transition[];
}

/** A legal turn between two links. A ban that spans several edges can still forbid it after a certain approach. */
export interface Transition {
  from: Link;
  to: Link;
  isPoint: boolean;
  /** The point is one that the requested skill practises. */
  isFeature: boolean;
  /** A finished loop had a real point here that could not be announced in time. */
  isUnannounceable: boolean;
  penalty: number;
  /** Steers searches away without changing scores. It grows each time that the turn completes a ban. */
  banCost: number;
}

/** The roads around the start of one request, contracted and weighted for it. */
export interface LoopNetwork {
  links: Link[];
  linksByEdge: Map<number, Link>;
}

/** Collects the links that can be reached from `startEdges`, nearest first. */
export function createLoopNetwork(
  graph: RoadGraph,
  area: SearchArea,
  startEdges: readonly number[],
  preference: SkillPreference,
): LoopNetwork {
  const network: LoopNetwork = { links: [], linksByEdge: new Map() };
  const queue = new FlatQueue<Link>();

  function getOrAddLink(firstEdge: number, distanceM: number): Link {
    const existingLink = network.linksByEdge.get(firstEdge);
    if (existingLink) return existingLink;
    const edges = followRoad(graph, area, firstEdge, startEdges);
    const link = createLink(graph, area, preference, edges, network.links.length);
    network.links.push(link);
    for (const edge of edges) network.linksByEdge.set(edge, link);
    queue.push(link, distanceM + link.lengthM);
    return link;
  }

  for (const edge of startEdges) getOrAddLink(edge, 0);
  while (queue.length > 0) {
    const distanceM = queue.peekValue()!;
    const from = queue.pop()!;
    const canGrow = area.shouldExtend(from, distanceM, network.links.length);
    const lastEdge = from.edges[from.edges.length - 1]!;
    const node = graph.getEndNode(lastEdge);
    for (let armIndex = 0; armIndex < graph.getArmCount(node); armIndex += 1) {
      const edge = graph.getArmEdge(node, armIndex);
      if (!graph.isTurnAllowed(lastEdge, edge, getNoEdge) || !area.includesEdge(edge)) continue;
      if (!canGrow && !network.linksByEdge.has(edge)) continue;
      addTransition(graph, preference, from, getOrAddLink(edge, distanceM));
    }
  }
  for (const link of network.links) {
    link.reverseIndex = (network.linksByEdge.get(getReverseEdge(link.edges[0]!)) ?? link).index;
  }
  return network;
}

/** Returns the edges of the link that begins with `firstEdge`. Each of `startEdges` begins a link of its own. */
function followRoad(graph: RoadGraph, area: SearchArea, firstEdge: number, startEdges: readonly number[]): number[] {
  const edges = [firstEdge];
  let lengthM = graph.getLengthM(firstEdge);
  let edge = findOnlyContinuation(graph, area, firstEdge);
  while (edge !== NO_EDGE && !startEdges.includes(edge) && predictPoint(graph, edges, edge) === null) {
    lengthM += graph.getLengthM(edge);
    if (lengthM > MAX_LINK_LENGTH_M) break;
    edges.push(edge);
    edge = findOnlyContinuation(graph, area, edge);
  }
  return edges;
}

/** Returns the edge after `edge` when no other road of the area meets their node, and `NO_EDGE` otherwise. */
function findOnlyContinuation(graph: RoadGraph, area: SearchArea, edge: number): number {
  const node = graph.getEndNode(edge);
  const armCount = graph.getArmCount(node);
  let continuation = NO_EDGE;
  for (let armIndex = 0; armIndex < armCount; armIndex += 1) {
    const arm = graph.getArmEdge(node, armIndex);
    if (arm === getReverseEdge(edge)) continue;
    if (area.includesEdge(arm)) {
      if (continuation !== NO_EDGE || !graph.isTurnAllowed(edge, arm, getNoEdge)) return NO_EDGE;
      continuation = arm;
    } else if (area.includesEdge(getReverseEdge(arm))) {
      return NO_EDGE;
    }
  }
  return continuation;
}

function createLink(
  graph: RoadGraph,
  area: SearchArea,
  preference: SkillPreference,
  edges: number[],
  index: number,
): Link {
  let lengthM = 0;
  let penalty = 0;
  let featureLengthM = 0;
  for (const edge of edges) {
    const edgeLengthM = graph.getLengthM(edge);
    lengthM += edgeLengthM;
    const roadType = getRoadType(graph, edge);
    penalty += edgeLengthM * getRoadPenaltyRate(graph, edge, roadType, preference);
    if (roadType === preference.roadType) featureLengthM += edgeLengthM;
  }
  const lastEdge = edges[edges.length - 1]!;
  const startNode = graph.getStartNode(edges[0]!);
  const endNode = graph.getEndNode(lastEdge);
  return {
    index,
    reverseIndex: index,
    edges,
    endNode,
    lengthM: Math.round(lengthM),
    penalty: Math.round(penalty),
    featureLengthM: Math.round(featureLengthM),
    isRoundabout: graph.hasFlag(lastEdge, EdgeFlag.Roundabout),
    minPromptGapM: Math.ceil(getMinPromptGapM(graph.getSpeedLimitKmh(lastEdge))) + PROMPT_GAP_MARGIN_M,
    startEastM: area.getEastM(startNode),
    startNorthM: area.getNorthM(startNode),
    endEastM: area.getEastM(endNode),
    endNorthM: area.getNorthM(endNode),
    outgoing: [],
    incoming: [],
  };
}

function addTransition(graph: RoadGraph, preference: SkillPreference, from: Link, to: Link): void {
  const point = predictPoint(graph, from.edges, to.edges[0]!);
  const isFeature = point !== null && !point.isSharp && preference.isFeature(point);
  const transition = {
    from,
    to,
    isPoint: point !== null,
    isFeature,
    isUnannounceable: false,
    penalty: point && !isFeature ? getPointPenalty(point, preference) : 0,
    banCost: 0,
  };
  from.outgoing.push(transition);
  to.incoming.push(transition);
}
