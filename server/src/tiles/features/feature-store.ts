import type { Point } from '@third-exit/core/map';
import Flatbush from 'flatbush';
import Pbf from 'pbf';
import type { ArrayLayout } from '../../map-data/array-files';
import { GrowableArray } from '../../map-data/growable-array';
import { getBox, scaleBox, type Box } from './geometry';
import { FEATURE_KINDS, getUnitsPerPixel, type FeatureKind, type TileFeature } from './tile-feature';

export interface FeatureArrays {
  /** One record per feature. Vertices are stored as varint differences, which take about 4 bytes each. */
  records: Uint8Array;
  recordOffsets: Uint32Array;
  minZooms: Uint8Array;
  /** The bytes of a Flatbush index over the features' boxes. Empty when there are no features. */
  spatialIndex: Uint8Array;
}

export const FEATURE_ARRAY_LAYOUT: ArrayLayout<FeatureArrays> = {
  records: Uint8Array,
  recordOffsets: Uint32Array,
  minZooms: Uint8Array,
  spatialIndex: Uint8Array,
};

/** Accumulates features outside the JavaScript heap. */
export class FeatureWriter<Kind extends FeatureKind> {
  private readonly records = new Pbf();
  private readonly recordOffsets = new GrowableArray<Uint32Array>(Uint32Array);
  private readonly minZooms = new GrowableArray<Uint8Array>(Uint8Array);
  private readonly boxes = new GrowableArray<Int32Array>(Int32Array);

  /** Returns the index of the feature. */
  addFeature(feature: TileFeature<Kind>, minZoom: number): number {
    this.recordOffsets.push(this.records.pos);
    this.minZooms.push(minZoom);
    for (const limit of getBox(feature.parts)) this.boxes.push(Math.round(limit));
    writeRecord(this.records, feature);
    return this.recordOffsets.length - 1;
  }

  readFeature(featureIndex: number): TileFeature<Kind> {
    return readRecord(this.records.buf, this.recordOffsets.get(featureIndex));
  }

  toArrays(): FeatureArrays {
    return {
      records: this.records.finish(),
      recordOffsets: this.recordOffsets.toArray(),
      minZooms: this.minZooms.toArray(),
      spatialIndex: buildSpatialIndex(this.boxes.toArray()),
    };
  }
}

export class FeatureStore<Kind extends FeatureKind> {
  private readonly spatialIndex: Flatbush | null;

  constructor(private readonly arrays: FeatureArrays) {
    this.spatialIndex = arrays.spatialIndex.length > 0 ? Flatbush.from(arrays.spatialIndex.buffer) : null;
  }

  /** Returns, in ascending order, the indices of the features that show at `zoom` and whose boxes meet `boxPx`. */
  findFeatures(boxPx: Box, zoom: number): Uint32Array {
    const { minZooms } = this.arrays;
    const box = scaleBox(boxPx, getUnitsPerPixel(zoom));
    return new Uint32Array(this.spatialIndex?.search(...box, (index) => minZooms[index]! <= zoom) ?? []).sort();
  }

  readFeature(featureIndex: number): Required<TileFeature<Kind>> {
    return readRecord(this.arrays.records, this.arrays.recordOffsets[featureIndex]!);
  }
}

function buildSpatialIndex(boxes: Int32Array): Uint8Array {
  if (boxes.length === 0) return new Uint8Array();
  const spatialIndex = new Flatbush(boxes.length / 4, undefined, Int32Array);
  for (let offset = 0; offset < boxes.length; offset += 4) {
    spatialIndex.add(boxes[offset]!, boxes[offset + 1]!, boxes[offset + 2], boxes[offset + 3]);
  }
  spatialIndex.finish();
  return new Uint8Array(spatialIndex.data);
}

function writeRecord(writer: Pbf, { kind, layer = 0, text = '', parts }: TileFeature): void {
  writer.writeVarint(FEATURE_KINDS.indexOf(kind));
  writer.writeSVarint(layer);
  writer.writeString(text);
  writer.writeVarint(parts.length);
  let previous: Point = { x: 0, y: 0 };
  for (const points of parts) {
    writer.writeVarint(points.length);
    for (const point of points) {
      writer.writeSVarint(Math.round(point.x) - Math.round(previous.x));
      writer.writeSVarint(Math.round(point.y) - Math.round(previous.y));
      previous = point;
    }
  }
}

function readRecord<Kind extends FeatureKind>(records: Uint8Array, offset: number): Required<TileFeature<Kind>> {
  const reader = new Pbf(records);
  reader.pos = offset;
  const kind = FEATURE_KINDS[reader.readVarint()] as Kind;
  const layer = reader.readSVarint();
  const text = reader.readString();
  const parts: Point[][] = [];
  let [x, y] = [0, 0];
  for (let partCount = reader.readVarint(); partCount > 0; partCount -= 1) {
    const points: Point[] = [];
    for (let pointCount = reader.readVarint(); pointCount > 0; pointCount -= 1) {
      x += reader.readSVarint();
      y += reader.readSVarint();
      points.push({ x, y });
    }
    parts.push(points);
  }
  return { kind, layer, text, parts };
}
