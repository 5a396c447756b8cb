import type { Bounds, Coordinate } from '@third-exit/core/geo';
import type { RoadGraph } from '../routing/graph/road-graph';
import type { RoadGraphArrays } from '../routing/graph/road-graph-arrays';

export interface MapPlace extends Coordinate {
  name: string;
  /** Irish, English and alternative names. */
  alternateNames: string[];
  kind: 'settlement' | 'locality' | 'roundabout' | 'road';
}

/** One import, loaded into memory. */
export interface MapData {
  /** Unique to the import. */
  version: string;
  /** Holds the files of this import. The next successful import deletes it. */
  importDirectory: string;
  /** The bounds of the roads. */
  bounds: Bounds;
  /** Backed by SharedArrayBuffers, so passing them to a worker thread copies nothing. */
  graphArrays: RoadGraphArrays;
  graph: RoadGraph;
  places: MapPlace[];
}
