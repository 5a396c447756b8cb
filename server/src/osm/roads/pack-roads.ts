import { createPath, getBearingDeg, getBounds } from '@third-exit/core/geo';
import Flatbush from 'flatbush';
import { getReverseEdge } from '../../routing/graph/road-graph';
import { UNITS_PER_DEGREE, type RoadGraphArrays } from '../../routing/graph/road-graph-arrays';
import { NO_NODE, type NodeTable } from '../node-table';
import { createOffsets } from './offsets';
import type { Road } from './split-ways';

export interface PackedRoads {
  /** The graph as the way tags describe it: without controls, turn bans or components. */
  arrays: RoadGraphArrays;
  /** Returns the graph node of an OSM node, or `NO_NODE`. */
  findGraphNode(nodeId: number): number;
}

export function packRoads(roads: readonly Road[], nodeTable: NodeTable): PackedRoads {
  const { graphNodes, ...nodeArrays } = packNodes(roads, nodeTable);
  const edgeCount = 2 * roads.length;
  return {
    findGraphNode: (nodeId) => graphNodes[nodeTable.findIndex(nodeId)] ?? NO_NODE,
    arrays: {
      ...nodeArrays,
      ...packArms(nodeArrays.edgeEndNodes, nodeArrays.nodeLats.length),
      ...packGeometry(roads, nodeTable),
      ...packAttributes(roads),
      ...packNames(roads),
      edgeEndControls: new Uint8Array(edgeCount),
      edgeBanOffsets: new Uint32Array(edgeCount + 1),
      bans: new Int32Array(),
      edgeComponentIds: new Int32Array(),
      componentLengthsM: new Float32Array(),
    },
  };
}

function packNodes(roads: readonly Road[], nodeTable: NodeTable) {
  const graphNodes = new Int32Array(nodeTable.ids.length).fill(NO_NODE);
  const nodeIndexes: number[] = [];
  const assignGraphNode = (nodeIndex: number) => {
    if (graphNodes[nodeIndex] === NO_NODE) graphNodes[nodeIndex] = nodeIndexes.push(nodeIndex) - 1;
    return graphNodes[nodeIndex]!;
  };
  const edgeEndNodes = new Int32Array(2 * roads.length);
  roads.forEach(({ way, startIndex, endIndex }, roadIndex) => {
    edgeEndNodes[2 * roadIndex + 1] = assignGraphNode(way.nodeIndexes[startIndex]!);
    edgeEndNodes[2 * roadIndex] = assignGraphNode(way.nodeIndexes[endIndex]!);
  });
  return {
    graphNodes,
    edgeEndNodes,
    nodeLats: Int32Array.from(nodeIndexes, (nodeIndex) => nodeTable.lats.get(nodeIndex)),
    nodeLons: Int32Array.from(nodeIndexes, (nodeIndex) => nodeTable.lons.get(nodeIndex)),
  };
}

function packArms(edgeEndNodes: Int32Array, nodeCount: number) {
  const armCounts = new Uint32Array(nodeCount);
  for (const node of edgeEndNodes) armCounts[node]! += 1;
  const nodeArmOffsets = createOffsets(armCounts);
  const writeOffsets = nodeArmOffsets.slice();
  const armEdges = new Int32Array(edgeEndNodes.length);
  edgeEndNodes.forEach((node, edge) => {
    armEdges[writeOffsets[node]!] = getReverseEdge(edge);
    writeOffsets[node]! += 1;
  });
  return { nodeArmOffsets, armEdges };
}

function packGeometry(roads: readonly Road[], nodeTable: NodeTable) {
  const roadVertexOffsets = createOffsets(roads.map(({ startIndex, endIndex }) => endIndex - startIndex + 1));
  const vertexLats = new Int32Array(roadVertexOffsets[roads.length]!);
  const vertexLons = new Int32Array(vertexLats.length);
  const roadLengthsM = new Float32Array(roads.length);
  const edgeStartBearingsDeg = new Float32Array(2 * roads.length);
  const spatialIndex = new Flatbush(roads.length, undefined, Int32Array);

  roads.forEach(({ way, startIndex, endIndex }, roadIndex) => {
    const nodeIndexes = way.nodeIndexes.slice(startIndex, endIndex + 1);
    vertexLats.set(
      nodeIndexes.map((nodeIndex) => nodeTable.lats.get(nodeIndex)),
      roadVertexOffsets[roadIndex],
    );
    vertexLons.set(
      nodeIndexes.map((nodeIndex) => nodeTable.lons.get(nodeIndex)),
      roadVertexOffsets[roadIndex],
    );

    const coordinates = nodeIndexes.map((nodeIndex) => nodeTable.getCoordinate(nodeIndex));
    roadLengthsM[roadIndex] = createPath(coordinates).lengthM;
    edgeStartBearingsDeg[2 * roadIndex] = getBearingDeg(coordinates[0]!, coordinates[1]!);
    edgeStartBearingsDeg[2 * roadIndex + 1] = getBearingDeg(coordinates.at(-1)!, coordinates.at(-2)!);

    const { west, south, east, north } = getBounds(coordinates);
    spatialIndex.add(
      west * UNITS_PER_DEGREE,
      south * UNITS_PER_DEGREE,
      east * UNITS_PER_DEGREE,
      north * UNITS_PER_DEGREE,
    );
  });
  spatialIndex.finish();
  return {
    roadVertexOffsets,
    vertexLats,
    vertexLons,
    roadLengthsM,
    edgeStartBearingsDeg,
    spatialIndex: new Uint8Array(spatialIndex.data),
  };
}

function packAttributes(roads: readonly Road[]) {
  const edgeFlags = new Uint16Array(2 * roads.length);
  const edgeSpeedLimitsKmh = new Uint8Array(2 * roads.length);
  roads.forEach(({ way }, roadIndex) => {
    edgeFlags.set([way.forwardFlags, way.backwardFlags], 2 * roadIndex);
    edgeSpeedLimitsKmh.set([way.forwardLimitKmh, way.backwardLimitKmh], 2 * roadIndex);
  });
  return { edgeFlags, edgeSpeedLimitsKmh, roadClasses: Uint8Array.from(roads, ({ way }) => way.roadClass) };
}

function packNames(roads: readonly Road[]) {
  const stringIds = new Map<string, number>();
  const internString = (text: string) => {
    if (!stringIds.has(text)) stringIds.set(text, stringIds.size);
    return stringIds.get(text)!;
  };
  const roadNameIds = Uint32Array.from(roads, ({ way }) => internString(way.name));
  const roadRefIds = Uint32Array.from(roads, ({ way }) => internString(way.ref));
  const encodedStrings = Array.from(stringIds.keys(), (text) => Buffer.from(text));
  return {
    roadNameIds,
    roadRefIds,
    stringOffsets: createOffsets(encodedStrings.map(({ length }) => length)),
    stringBytes: Buffer.concat(encodedStrings),
  };
}
