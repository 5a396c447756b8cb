import { getDistanceM, type Coordinate } from '@third-exit/core/geo';
import { isUntaggedEntry } from '../description/roundabout-arms';
import { EdgeFlag, getArmEdges, RoadClass, type RoadGraph } from '../graph/road-graph';
import type { LoopRequest } from '../route-builder';
import { createEdgeFilter, isOnCycle, type EdgeFilter } from '../search/road-rules';
import type { Link } from './loop-network';
import { getSkillPreference } from './loop-preferences';
import type { LoopStart } from './loop-starts';
import type { SearchScope } from './search-scope';

/** Covers a way into a dead end that differs from the way out, as at a splitter island. */
const DEAD_END_MARGIN_M = 100;
/** A smaller network offers so few loops that it is not limited to the reach of the scope. */
const MIN_LINK_COUNT = 400;
/** Bounds time and memory, whatever the size of the graph. */
const MAX_LINK_COUNT = 4000;

/** The roads that one loop may use, on a plane whose origin is the requested start. */
export class SearchArea {
  private readonly origin: Coordinate;
  private readonly maxRoundTripM: number;
  private readonly maxLinkCount: number;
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
    const { maxLinksPerKm, residentialRadiusM } = getSkillPreference(skill);
    this.origin = start;
    this.maxRoundTripM = distanceM * scope.maxReachShare;
    const neededLinkCount = MIN_LINK_COUNT + (maxLinksPerKm * distanceM) / 1000;
    this.maxLinkCount = Math.min(neededLinkCount, MAX_LINK_COUNT) * scope.areaFactor;
    this.metresPerLonDeg = getDistanceM(start, { lat: start.lat, lon: start.lon + 1 });
    this.metresPerLatDeg = getDistanceM(start, { lat: start.lat + 1, lon: start.lon });
    this.deadEndRadiusM = Math.max(...starts.map(({ deadEndRadiusM }) => deadEndRadiusM)) + DEAD_END_MARGIN_M;
    this.residentialRadiusM = this.deadEndRadiusM + residentialRadiusM * scope.areaFactor;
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
    if (graph.hasFlag(edge, EdgeFlag.Roundabout)) return !this.hasUncertainExit(graph.getEndNode(edge));
    if (!isOnCycle(graph, edge)) return this.isEdgeWithin(edge, this.deadEndRadiusM);
    return graph.getRoadClass(edge) < RoadClass.Residential || this.isEdgeWithin(edge, this.residentialRadiusM);
  }

  /** Returns true when a network of `linkCount` links should continue after `link`, which ends `drivenM` from a start. */
  shouldExtend(link: Link, drivenM: number, linkCount: number): boolean {
    if (linkCount < MIN_LINK_COUNT) return true;
    const roundTripM = drivenM + getPlaneDistanceM(link.endEastM, link.endNorthM);
    return linkCount < this.maxLinkCount && roundTripM <= this.maxRoundTripM;
  }

  /** Past an arm that may or may not be an exit, no exit number is certain. */
  private hasUncertainExit(ringNode: number): boolean {
    return getArmEdges(this.graph, ringNode).some((arm) => isUntaggedEntry(this.graph, arm));
  }

  /** Measures to the same node for both directions of a road, so that they are included together. */
  private isEdgeWithin(edge: number, radiusM: number): boolean {
    const node = Math.min(this.graph.getStartNode(edge), this.graph.getEndNode(edge));
    return getPlaneDistanceM(this.getEastM(node), this.getNorthM(node)) <= radiusM + this.graph.getLengthM(edge);
  }
}

/** `Math.hypot` is many times slower than this in V8. */
export function getPlaneDistanceM(eastM: number, northM: number): number {
  return Math.sqrt(eastM * eastM + northM * northM);
}
