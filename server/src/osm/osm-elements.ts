import type { Coordinate } from '@third-exit/core/geo';

export type OsmTags = Readonly<Record<string, string>>;

export interface OsmNode {
  type: 'node';
  id: number;
  lat: number;
  lon: number;
  tags?: OsmTags;
}

export interface OsmWay {
  type: 'way';
  id: number;
  refs: number[];
  tags?: OsmTags;
}

export interface OsmMember {
  type: 'node' | 'way' | 'relation';
  ref: number;
  role: string;
}

export interface OsmRelation {
  type: 'relation';
  id: number;
  members: OsmMember[];
  tags?: OsmTags;
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** Yields every element in batches, in any order. The importer calls it once per pass. */
export type OsmSource = () => AsyncIterable<readonly OsmElement[]> | Iterable<readonly OsmElement[]>;

/** Resolves references. Each method returns null for an element that the extract lacks. */
export interface ElementLookup {
  getNodeCoordinate(nodeId: number): Coordinate | null;
  /** Knows only the members of multipolygons and national boundaries, and only during `addRelation`. */
  getMemberWay(wayId: number): OsmWay | null;
}

/** Builds one part of the map data. It receives the tagged nodes, then the tagged ways, then the relations. */
export interface MapLayerBuilder {
  addNode(node: Required<OsmNode>): void;
  addWay(way: Required<OsmWay>): void;
  /** Receives only multipolygons, national boundaries and turn restrictions. */
  addRelation(relation: Required<OsmRelation>): void;
  writeFiles(outputDirectory: string): Promise<void>;
}
