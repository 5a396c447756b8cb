import type { OsmTags } from '@third-exit/server/osm/osm-elements';
import type { Point } from './plane-geometry';
import { PointGrid } from './point-grid';

export interface Road {
  tags: OsmTags;
  line: Point[];
  /** Side streets and buildings may open onto the road. */
  hasFrontage: boolean;
}

/** The roads generated so far, indexed by position. */
export class RoadNetwork {
  readonly roads: Road[] = [];
  readonly vertices = new PointGrid<{ point: Point; road: Road }>();
  readonly junctions = new PointGrid<{ point: Point }>();

  addRoad(road: Road): void {
    for (const point of road.line) {
      if (this.vertices.findNearest(point, 0.01)) this.junctions.addItem({ point });
      this.vertices.addItem({ point, road });
    }
    this.roads.push(road);
  }
}
