import { getArmEdges, getReverseEdge, type RoadGraph } from '../../routing/graph/road-graph';
import type { OsmMember, OsmRelation } from '../osm-elements';
import { CAR_MODES, getPossibleValues, splitTagValue } from '../tags/access-tags';
import type { BannedSequence } from './pack-bans';

export interface TurnRestriction {
  /** True for `only_*`, false for `no_*`. */
  isMandatory: boolean;
  fromWayIds: number[];
  viaNodeIds: number[];
  viaWayIds: number[];
  toWayIds: number[];
}

/** Maps between OSM ids and the graph. */
export interface OsmIdIndex {
  findGraphNode(nodeId: number): number;
  getWayId(edge: number): number;
  getWayEdges(wayId: number): number[];
}

const RESTRICTION_KEYS = ['restriction', ...CAR_MODES.map((mode) => `restriction:${mode}`)];

/** Returns the restrictions of a relation that apply to a car at any time. */
export function readTurnRestrictions({ tags, members }: Required<OsmRelation>): TurnRestriction[] {
  if (splitTagValue(tags.except).includes('motorcar')) return [];
  const getMemberIds = (type: OsmMember['type'], role: string) =>
    members.filter((member) => member.type === type && member.role === role).map(({ ref }) => ref);
  return getPossibleValues(tags, RESTRICTION_KEYS)
    .filter((value) => /^(no|only)_/.test(value))
    .map((value) => ({
      isMandatory: value.startsWith('only_'),
      fromWayIds: getMemberIds('way', 'from'),
      viaNodeIds: getMemberIds('node', 'via'),
      viaWayIds: getMemberIds('way', 'via'),
      toWayIds: getMemberIds('way', 'to'),
    }));
}

export function findRestrictedSequences(
  graph: RoadGraph,
  idIndex: OsmIdIndex,
  restriction: TurnRestriction,
): BannedSequence[] {
  const viaNodes = [
    ...restriction.viaNodeIds.map(idIndex.findGraphNode),
    ...restriction.viaWayIds.flatMap(idIndex.getWayEdges).map((edge) => graph.getEndNode(edge)),
  ];
  const fromEdges = restriction.fromWayIds
    .flatMap(idIndex.getWayEdges)
    .filter((edge) => viaNodes.includes(graph.getEndNode(edge)));
  return fromEdges.flatMap((fromEdge) => {
    const sequences = completeSequences(graph, idIndex, restriction, [fromEdge]);
    if (restriction.isMandatory) return findDeviations(graph, [fromEdge], sequences);
    // With one way as both `from` and `to`, the relation bans reversing and not continuing through the via node.
    return sequences.filter((sequence) =>
      sequence.some((edge) => idIndex.getWayId(edge) !== idIndex.getWayId(fromEdge)),
    );
  });
}

/** Returns each extension of `prefix` that runs through every via way and ends on the first edge of a `to` way. */
function completeSequences(
  graph: RoadGraph,
  idIndex: OsmIdIndex,
  restriction: TurnRestriction,
  prefix: number[],
): number[][] {
  const { viaWayIds, toWayIds } = restriction;
  const hasEveryViaWay = viaWayIds.every((wayId) => prefix.some((edge) => idIndex.getWayId(edge) === wayId));
  return getArmEdges(graph, graph.getEndNode(prefix.at(-1)!)).flatMap((edge) => {
    if (prefix.includes(edge) || prefix.includes(getReverseEdge(edge))) return [];
    const wayId = idIndex.getWayId(edge);
    if (hasEveryViaWay && toWayIds.includes(wayId)) return [[...prefix, edge]];
    return viaWayIds.includes(wayId) ? completeSequences(graph, idIndex, restriction, [...prefix, edge]) : [];
  });
}

/** Returns each way of leaving the `mandatorySequences` after `prefix`. With none to follow, every exit is banned. */
function findDeviations(graph: RoadGraph, prefix: number[], mandatorySequences: number[][]): BannedSequence[] {
  if (mandatorySequences.some(({ length }) => length === prefix.length)) return [];
  return getArmEdges(graph, graph.getEndNode(prefix.at(-1)!)).flatMap((edge) => {
    const matchingSequences = mandatorySequences.filter((sequence) => sequence[prefix.length] === edge);
    return matchingSequences.length === 0
      ? [[...prefix, edge]]
      : findDeviations(graph, [...prefix, edge], matchingSequences);
  });
}
