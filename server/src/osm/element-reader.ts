import type { Coordinate } from '@third-exit/core/geo';
import { NodeTable } from './node-table';
import type { ElementLookup, MapLayerBuilder, OsmElement, OsmRelation, OsmSource, OsmWay } from './osm-elements';
import { isNationalBoundary } from './roads/borders';

const PROGRESS_INTERVAL = 2_000_000;

export type ProgressListener = (message: string) => void;

/** Reads a source in two passes, so that builders receive nodes, ways and relations in that order. */
export class ElementReader implements ElementLookup {
  readonly nodeTable = new NodeTable();
  private readonly memberWays = new Map<number, OsmWay | null>();

  constructor(
    private readonly source: OsmSource,
    private readonly onProgress?: ProgressListener,
  ) {}

  getNodeCoordinate = (nodeId: number): Coordinate | null => this.nodeTable.findCoordinate(nodeId);

  getMemberWay = (wayId: number): OsmWay | null => this.memberWays.get(wayId) ?? null;

  async readElements(builders: readonly MapLayerBuilder[]): Promise<void> {
    const relations: Required<OsmRelation>[] = [];
    await this.runPass('Reading nodes and relations', (element) => {
      if (element.type === 'node') {
        this.nodeTable.addNode(element);
        if (hasTags(element)) builders.forEach((builder) => builder.addNode(element));
      } else if (element.type === 'relation' && hasTags(element) && isSupportedRelation(element)) {
        relations.push(element);
        for (const { type, ref } of element.members) {
          if (type === 'way') this.memberWays.set(ref, null);
        }
      }
    });
    await this.runPass('Reading ways', (element) => {
      if (element.type !== 'way') return;
      if (this.memberWays.has(element.id)) this.memberWays.set(element.id, element);
      if (hasTags(element)) builders.forEach((builder) => builder.addWay(element));
    });
    for (const relation of relations) builders.forEach((builder) => builder.addRelation(relation));
    this.memberWays.clear();
  }

  private async runPass(title: string, handleElement: (element: OsmElement) => void): Promise<void> {
    this.onProgress?.(title);
    let elementCount = 0;
    for await (const batch of this.source()) {
      for (const element of batch) {
        handleElement(element);
        elementCount += 1;
        if (elementCount % PROGRESS_INTERVAL === 0)
          this.onProgress?.(`${title}: ${elementCount / 1e6} million elements`);
      }
    }
  }
}

function hasTags<T extends OsmElement>(element: T): element is T & Required<T> {
  return element.tags !== undefined;
}

function isSupportedRelation({ tags }: Required<OsmRelation>): boolean {
  return tags.type === 'multipolygon' || tags.type?.startsWith('restriction') || isNationalBoundary(tags);
}
