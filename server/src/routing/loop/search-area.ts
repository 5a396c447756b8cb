import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { EdgeFlag, RoadClass, type RoadGraph } from '../graph/road-graph';
import type { LoopRequest } from '../route-builder';
import { createEdgeFilter, isOnCycle, type EdgeFilter } from '../search/road-rules';
import { getSkillPreference } from './loop-preferences';
import type { LoopStart } from './loop-starts';
import type { SearchScope } from './search-scope';

/** Covers a way into a dead end that differs from the way out, as at a splitter island. */
const DEAD_END_MARGIN_M = 100;

/** The roads that one loop may use, on a plane whose origin is the requested start. */
export class SearchArea {
  readonly maxLinkCount: number;
  private readonly origin: Coordinate;
  private readonly maxReachM: number;
  private readonly metresPerLonDeg: number;
  private readonly metresPerLatDeg: number;
  private readonly residentialRadiusM: number;
  private readonly deadEndRadiusM: number;
  private readonly isUsable: EdgeFilter;

  constructor(
    private readonly graph: RoadGraph,
    { start, distanceM, skill, avoid }: LoopRequest,
    starts: readonly LoopStart[],
    scope: SearchScope,
  ) {
    this.origin = start;
    this.maxLinkCount = scope.maxLinkCount;
    this.maxReachM = distanceM * scope.maxReachShare + scope.startRadiiM[0]!;
    this.metresPerLonDeg = getDistanceM(start, { lat: start.lat, lon: start.lon + 1 });
    this.metresPerLatDeg = getDistanceM(start, { lat: start.lat + 1, lon: start.lon });
    this.deadEndRadiusM = Math.max(...starts.map(({ deadEndRadiusM }) => deadEndRadiusM)) + DEAD_END_MARGIN_M;
    this.residentialRadiusM =
      this.deadEndRadiusM + getSkillPreference(skill).residentialRadiusM * scope.residentialRadiusFactor;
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
    return drivenM + getPlaneDistanceM(eastM, northM) <= this.maxReachM;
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
