import { offsetCoordinate, type Coordinate } from '@third-exit/core/geo';
import type { OsmElement, OsmNode, OsmTags, OsmWay } from '@third-exit/server/osm/osm-elements';
import { getHeadingDeg, getPlaneDistanceM, type Point } from './plane-geometry';

const ORIGIN: Point = [0, 0];

/** Collects OSM elements. Points at the same position become one node, which is what connects two ways. */
export class ElementWriter {
  private readonly nodesByPosition = new Map<string, OsmNode>();
  private readonly ways: OsmWay[] = [];

  constructor(private readonly centre: Coordinate) {}

  addNode(point: Point, tags: OsmTags): void {
    this.getNode(point).tags = tags;
  }

  addWay(line: readonly Point[], tags: OsmTags): void {
    this.ways.push({ type: 'way', id: this.ways.length + 1, refs: line.map((point) => this.getNode(point).id), tags });
  }

  addArea(outline: readonly Point[], tags: OsmTags): void {
    this.addWay([...outline, outline[0]!], tags);
  }

  getElements(): OsmElement[] {
    return [...this.nodesByPosition.values(), ...this.ways];
  }

  private getNode(point: Point): OsmNode {
    const key = `${Math.round(point[0] * 100)},${Math.round(point[1] * 100)}`;
    const node = this.nodesByPosition.get(key) ?? {
      type: 'node',
      id: this.nodesByPosition.size + 1,
      ...offsetCoordinate(this.centre, getHeadingDeg(ORIGIN, point), getPlaneDistanceM(ORIGIN, point)),
    };
    this.nodesByPosition.set(key, node);
    return node;
  }
}
