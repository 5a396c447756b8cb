import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { EdgeFlag, RoadClass, type RoadGraph } from '../graph/road-graph';
import type { LoopRequest } from '../route-builder';
import { createEdgeFilter, isOnCycle, type EdgeFilter } from '../search/road-rules';
import type { LoopStart } from './loop-starts';

/** Beyond this distance from the start, a loop keeps to through roads unless it practises quiet roads. */
const RESIDENTIAL_RADIUS_M = 2200;
/** Covers a way into a dead end that differs from the way out, as at a splitter island. */
const DEAD_END_MARGIN_M = 100;

/** The roads that one loop may use, on a plane whose origin is the requested start. */
export class SearchArea {
  private readonly origin: Coordinate;
  private readonly loopLengthM: number;
  private readonly metresPerLonDeg: number;
  private readonly metresPerLatDeg: number;
  private readonly residentialRadiusM: number;
  private readonly deadEndRadiusM: number;
  private readonly isUsable: EdgeFilter;

  constructor(
    private readonly graph: RoadGraph,
    { start, distanceM, skill, avoid }: LoopRequest,
    starts: readonly LoopStart[],
  ) {
    this.origin = start;
    this.loopLengthM = distanceM;
    this.metresPerLonDeg = getDistanceM(start, { lat: start.lat, lon: start.lon + 1 });
    this.metresPerLatDeg = getDistanceM(start, { lat: start.lat + 1, lon: start.lon });
    this.deadEndRadiusM = Math.max(...starts.map(({ deadEndRadiusM }) => deadEndRadiusM)) + DEAD_END_MARGIN_M;
    this.residentialRadiusM = skill === 'quiet_roads' ? Infinity : this.deadEndRadiusM + RESIDENTIAL_RADIUS_M;
    this.isUsable = createEdgeFilter(graph, avoid);
  }

  getEastM(node: number): number {
    return Math.round((this.graph.getNodeLon(node) - this.origin.lon) * this.metresPerLonDeg) | 0;
  }

  getNorthM(node: number): number {
    return Math.round((this.graph.getNodeLat(node) - this.origin.lat) * this.metresPerLatDeg) | 0;
  }

  includesEdge(edge: number): boolean {
    const { graph } = this;
    if (!this.isUsable(edge)) return false;
    if (!isOnCycle(graph, edge)) return this.isEdgeWithin(edge, this.deadEndRadiusM);
    const isResidential =
      graph.getRoadClass(edge) >= RoadClass.Residential && !graph.hasFlag(edge, EdgeFlag.Roundabout);
    return !isResidential || this.isEdgeWithin(edge, this.residentialRadiusM);
  }

  /** Returns true when a loop that has driven `drivenM` to a position could still return in time. */
  isWithinReach(eastM: number, northM: number, drivenM: number): boolean {
    return drivenM + getPlaneDistanceM(eastM, northM) <= this.loopLengthM * 1.2;
  }

  private isEdgeWithin(edge: number, radiusM: number): boolean {
    return (
      this.isNodeWithin(this.graph.getStartNode(edge), radiusM) ||
      this.isNodeWithin(this.graph.getEndNode(edge), radiusM)
    );
  }

  private isNodeWithin(node: number, radiusM: number): boolean {
    return getPlaneDistanceM(this.getEastM(node), this.getNorthM(node)) <= radiusM;
  }
}

/** `Math.hypot` is many times slower than this in V8. */
export function getPlaneDistanceM(eastM: number, northM: number): number {
  return Math.sqrt(eastM * eastM + northM * northM);
}
