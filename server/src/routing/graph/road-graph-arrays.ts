import type { ArrayLayout } from '../../map-data/array-files';

/** Coordinates are stored as integers, at OSM's own precision. */
export const UNITS_PER_DEGREE = 1e7;

/**
 * The storage of a `RoadGraph`. Road `r` has the edges `2r` (in the direction of its OSM way) and `2r + 1`. An
 * `…Offsets` array has one extra element, so that item `i` owns the range from `offsets[i]` to `offsets[i + 1]`.
 */
export interface RoadGraphArrays {
  nodeLats: Int32Array;
  nodeLons: Int32Array;
  nodeArmOffsets: Uint32Array;
  armEdges: Int32Array;
  edgeEndNodes: Int32Array;
  edgeFlags: Uint16Array;
  edgeSpeedLimitsKmh: Uint8Array;
  edgeEndControls: Uint8Array;
  edgeStartBearingsDeg: Float32Array;
  edgeComponentIds: Int32Array;
  componentLengthsM: Float32Array;
  edgeBanOffsets: Uint32Array;
  /** For each ban on entering an edge: the number of approach edges, then those edges from last to first. */
  bans: Int32Array;
  roadLengthsM: Float32Array;
  roadClasses: Uint8Array;
  roadNameIds: Uint32Array;
  roadRefIds: Uint32Array;
  roadVertexOffsets: Uint32Array;
  vertexLats: Int32Array;
  vertexLons: Int32Array;
  stringOffsets: Uint32Array;
  stringBytes: Uint8Array;
  /** A Flatbush index of the bounding box of each road. */
  spatialIndex: Uint8Array;
}

export const ROAD_GRAPH_LAYOUT: ArrayLayout<RoadGraphArrays> = {
  nodeLats: Int32Array,
  nodeLons: Int32Array,
  nodeArmOffsets: Uint32Array,
  armEdges: Int32Array,
  edgeEndNodes: Int32Array,
  edgeFlags: Uint16Array,
  edgeSpeedLimitsKmh: Uint8Array,
  edgeEndControls: Uint8Array,
  edgeStartBearingsDeg: Float32Array,
  edgeComponentIds: Int32Array,
  componentLengthsM: Float32Array,
  edgeBanOffsets: Uint32Array,
  bans: Int32Array,
  roadLengthsM: Float32Array,
  roadClasses: Uint8Array,
  roadNameIds: Uint32Array,
  roadRefIds: Uint32Array,
  roadVertexOffsets: Uint32Array,
  vertexLats: Int32Array,
  vertexLons: Int32Array,
  stringOffsets: Uint32Array,
  stringBytes: Uint8Array,
  spatialIndex: Uint8Array,
};
