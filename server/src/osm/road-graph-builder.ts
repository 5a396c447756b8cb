import { writeRoadGraph } from '../map-data/map-files';
import { OperatorError } from '../operator-error';
import { createRoadGraph } from '../routing/graph/create-road-graph';
import { getRoadIndex } from '../routing/graph/road-graph';
import type { RoadGraphArrays } from '../routing/graph/road-graph-arrays';
import type { ElementReader } from './element-reader';
import { NO_NODE } from './node-table';
import type { MapLayerBuilder, OsmNode, OsmRelation, OsmWay } from './osm-elements';
import { closeBorderRoads, isNationalBoundary } from './roads/borders';
import { applyBuiltUpAreas } from './roads/built-up-areas';
import { flagDualCarriageways } from './roads/dual-carriageways';
import { applyNodeFeature } from './roads/node-features';
import { packRoads } from './roads/pack-roads';
import { readRoadWays, type RoadWay } from './roads/road-ways';
import { splitWays, type Road } from './roads/split-ways';
import { inferSplitterDirections } from './roads/splitter-islands';
import { flagUntaggedRings } from './roads/untagged-rings';
import { readNodeFeature, type NodeFeature } from './tags/node-tags';
import { findComponents } from './turns/components';
import { packBans } from './turns/pack-bans';
import {
  findRestrictedSequences,
  readTurnRestrictions,
  type OsmIdIndex,
  type TurnRestriction,
} from './turns/restrictions';
import { findUTurns } from './turns/u-turns';

export class RoadGraphBuilder implements MapLayerBuilder {
  private readonly ways: RoadWay[] = [];
  private readonly nodeFeatures = new Map<number, NodeFeature>();
  private readonly borderWays = new Set<OsmWay>();
  private readonly restrictions: TurnRestriction[] = [];

  constructor(private readonly reader: ElementReader) {}

  addNode({ id, tags }: Required<OsmNode>): void {
    const feature = readNodeFeature(tags);
    if (feature) this.nodeFeatures.set(id, feature);
  }

  addWay(way: Required<OsmWay>): void {
    this.ways.push(...readRoadWays(way, this.reader.nodeTable));
    if (isNationalBoundary(way.tags)) this.borderWays.add(way);
  }

  addRelation(relation: Required<OsmRelation>): void {
    this.restrictions.push(...readTurnRestrictions(relation));
    if (!isNationalBoundary(relation.tags)) return;
    for (const { type, ref } of relation.members) {
      const way = type === 'way' ? this.reader.getMemberWay(ref) : null;
      if (way) this.borderWays.add(way);
    }
  }

  async writeFiles(outputDirectory: string): Promise<void> {
    await writeRoadGraph(outputDirectory, this.buildArrays());
  }

  buildArrays(): RoadGraphArrays {
    if (this.ways.length === 0)
      throw new OperatorError(
        'The extract contains no roads. Use an extract that includes highway ways and their nodes.',
      );
    const { nodeTable } = this.reader;
    const roads = splitWays(this.ways, nodeTable, this.nodeFeatures.keys());
    const { arrays, findGraphNode } = packRoads(roads, nodeTable);
    // `graph` is a live view of `arrays`, so each step reads the results of the steps before it.
    const graph = createRoadGraph(arrays);

    inferSplitterDirections(graph, arrays);
    // This step must read only tagged speed limits, so it precedes the one that sets the default limits.
    flagDualCarriageways(graph, arrays);
    applyBuiltUpAreas(graph, arrays);
    for (const [nodeId, feature] of this.nodeFeatures) {
      const node = findGraphNode(nodeId);
      if (node !== NO_NODE) applyNodeFeature(graph, arrays, node, feature);
    }
    for (const { refs } of this.borderWays) closeBorderRoads(graph, arrays, refs.map(this.reader.getNodeCoordinate));

    const idIndex = { findGraphNode, ...indexRestrictedWays(roads, this.restrictions) };
    const restrictedSequences = this.restrictions.flatMap((restriction) =>
      findRestrictedSequences(graph, idIndex, restriction),
    );
    Object.assign(arrays, packBans([...restrictedSequences, ...findUTurns(graph)], graph.edgeCount));
    // This step follows the U-turn bans, so that only a tagged roundabout can be used to turn round.
    flagUntaggedRings(graph, arrays);
    return { ...arrays, ...findComponents(graph) };
  }
}

function indexRestrictedWays(
  roads: readonly Road[],
  restrictions: readonly TurnRestriction[],
): Omit<OsmIdIndex, 'findGraphNode'> {
  const wayIds = restrictions.flatMap(({ fromWayIds, viaWayIds }) => [...fromWayIds, ...viaWayIds]);
  const edgesByWayId = new Map<number, number[]>(wayIds.map((wayId) => [wayId, []]));
  roads.forEach(({ way }, roadIndex) => edgesByWayId.get(way.wayId)?.push(2 * roadIndex, 2 * roadIndex + 1));
  return {
    getWayId: (edge) => roads[getRoadIndex(edge)]!.way.wayId,
    getWayEdges: (wayId) => edgesByWayId.get(wayId) ?? [],
  };
}
