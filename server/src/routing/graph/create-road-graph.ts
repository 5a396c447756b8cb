import { getBoundsAround, type Bounds, type Coordinate } from '@third-exit/core/geo';
import Flatbush from 'flatbush';
import {
  EdgeFlag,
  getReverseEdge,
  getRoadIndex,
  type RoadClass,
  type RoadGraph,
  type TrafficControl,
} from './road-graph';
import { UNITS_PER_DEGREE, type RoadGraphArrays } from './road-graph-arrays';

export function createRoadGraph(arrays: RoadGraphArrays): RoadGraph {
  return new ArrayRoadGraph(arrays);
}

const textDecoder = new TextDecoder();

class ArrayRoadGraph implements RoadGraph {
  readonly nodeCount: number;
  readonly edgeCount: number;
  private readonly spatialIndex: Flatbush;
  private readonly decodedStrings = new Map<number, string>();

  constructor(private readonly arrays: RoadGraphArrays) {
    this.nodeCount = arrays.nodeLats.length;
    this.edgeCount = arrays.edgeEndNodes.length;
    this.spatialIndex = Flatbush.from(arrays.spatialIndex.buffer);
  }

  getBounds(): Bounds {
    const { minX, minY, maxX, maxY } = this.spatialIndex;
    return {
      south: minY / UNITS_PER_DEGREE,
      west: minX / UNITS_PER_DEGREE,
      north: maxY / UNITS_PER_DEGREE,
      east: maxX / UNITS_PER_DEGREE,
    };
  }

  getNodeLat(node: number): number {
    return this.arrays.nodeLats[node]! / UNITS_PER_DEGREE;
  }

  getNodeLon(node: number): number {
    return this.arrays.nodeLons[node]! / UNITS_PER_DEGREE;
  }

  getArmCount(node: number): number {
    return this.arrays.nodeArmOffsets[node + 1]! - this.arrays.nodeArmOffsets[node]!;
  }

  getArmEdge(node: number, armIndex: number): number {
    return this.arrays.armEdges[this.arrays.nodeArmOffsets[node]! + armIndex]!;
  }

  getStartNode(edge: number): number {
    return this.getEndNode(getReverseEdge(edge));
  }

  getEndNode(edge: number): number {
    return this.arrays.edgeEndNodes[edge]!;
  }

  getLengthM(edge: number): number {
    return this.arrays.roadLengthsM[getRoadIndex(edge)]!;
  }

  getCoordinates(edge: number): Coordinate[] {
    const { roadVertexOffsets, vertexLats, vertexLons } = this.arrays;
    const roadIndex = getRoadIndex(edge);
    const coordinates: Coordinate[] = [];
    for (let vertex = roadVertexOffsets[roadIndex]!; vertex < roadVertexOffsets[roadIndex + 1]!; vertex += 1) {
      coordinates.push({ lat: vertexLats[vertex]! / UNITS_PER_DEGREE, lon: vertexLons[vertex]! / UNITS_PER_DEGREE });
    }
    return edge === 2 * roadIndex ? coordinates : coordinates.reverse();
  }

  getStartBearingDeg(edge: number): number {
    return this.arrays.edgeStartBearingsDeg[edge]!;
  }

  getEndBearingDeg(edge: number): number {
    const reverseBearingDeg = this.getStartBearingDeg(getReverseEdge(edge));
    return reverseBearingDeg < 180 ? reverseBearingDeg + 180 : reverseBearingDeg - 180;
  }

  getRoadClass(edge: number): RoadClass {
    return this.arrays.roadClasses[getRoadIndex(edge)]!;
  }

  hasFlag(edge: number, flags: EdgeFlag): boolean {
    return (this.arrays.edgeFlags[edge]! & flags) !== 0;
  }

  getSpeedLimitKmh(edge: number): number {
    return this.arrays.edgeSpeedLimitsKmh[edge]!;
  }

  getEndControl(edge: number): TrafficControl {
    return this.arrays.edgeEndControls[edge]!;
  }

  getRoadName(edge: number): string | null {
    return this.getString(this.arrays.roadNameIds[getRoadIndex(edge)]!);
  }

  getRoadRef(edge: number): string | null {
    return this.getString(this.arrays.roadRefIds[getRoadIndex(edge)]!);
  }

  getComponentId(edge: number): number {
    return this.arrays.edgeComponentIds[edge]!;
  }

  getComponentLengthM(componentId: number): number {
    return this.arrays.componentLengthsM[componentId] ?? 0;
  }

  isTurnAllowed(fromEdge: number, toEdge: number, getPreviousEdge: (depth: number) => number): boolean {
    if (toEdge === getReverseEdge(fromEdge) || !this.hasFlag(toEdge, EdgeFlag.Routable)) return false;
    const { edgeBanOffsets, bans } = this.arrays;
    for (let offset = edgeBanOffsets[toEdge]!; offset < edgeBanOffsets[toEdge + 1]!; offset += 1 + bans[offset]!) {
      if (bans[offset + 1] !== fromEdge) continue;
      const approachEdgeCount = bans[offset]!;
      let depth = 1;
      while (depth < approachEdgeCount && bans[offset + 1 + depth] === getPreviousEdge(depth)) depth += 1;
      if (depth === approachEdgeCount) return false;
    }
    return true;
  }

  findEdgesNear(centre: Coordinate, radiusM: number): number[] {
    const { west, south, east, north } = getBoundsAround(centre, radiusM);
    const roadIndexes = this.spatialIndex.search(
      west * UNITS_PER_DEGREE,
      south * UNITS_PER_DEGREE,
      east * UNITS_PER_DEGREE,
      north * UNITS_PER_DEGREE,
    );
    const edges: number[] = [];
    for (const roadIndex of roadIndexes) {
      if (this.hasFlag(2 * roadIndex, EdgeFlag.Routable)) edges.push(2 * roadIndex);
      if (this.hasFlag(2 * roadIndex + 1, EdgeFlag.Routable)) edges.push(2 * roadIndex + 1);
    }
    return edges;
  }

  private getString(stringId: number): string | null {
    let text = this.decodedStrings.get(stringId);
    if (text === undefined) {
      const { stringBytes, stringOffsets } = this.arrays;
      text = textDecoder.decode(stringBytes.subarray(stringOffsets[stringId], stringOffsets[stringId + 1]));
      this.decodedStrings.set(stringId, text);
    }
    return text || null;
  }
}
