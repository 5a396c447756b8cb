import { getTurnAngleDeg, type Bounds, type Coordinate } from '@third-exit/core/geo';

/** Ordered from the most to the least important. A `*_link` way has its parent's class and `EdgeFlag.Link`. */
export enum RoadClass {
  Motorway,
  Trunk,
  Primary,
  Secondary,
  Tertiary,
  Unclassified,
  Residential,
  LivingStreet,
  /** A plain service road, an alley, a busway or `highway=road`: never routed, but a driver sees it as a road. */
  Service,
  /** A driveway, parking aisle, drive-through, emergency access or track: never routed and never counted. */
  Driveway,
}

export enum EdgeFlag {
  /** One-way rules allow travel in this direction, whatever the access rules. */
  LegalDirection = 1 << 0,
  /** A learner may drive it: a public road in its legal direction, with no barrier, ban or border on it. */
  Routable = 1 << 1,
  OneWay = 1 << 2,
  /** Part of a `junction=roundabout` or `junction=circular` ring, or of a small one-way circle that lacks the tag. */
  Roundabout = 1 << 3,
  Link = 1 << 4,
  /** A tolled way, or an edge that touches a toll booth or gantry. */
  Toll = 1 << 5,
  DualCarriageway = 1 << 6,
  BuiltUp = 1 << 7,
  /** Not routable because it crosses or touches a national border. */
  Border = 1 << 8,
  /** One-way because it is a side of a splitter island, although its tags say two-way. */
  InferredOneWay = 1 << 9,
}

/** The control that applies to a car that arrives at the end node of an edge. */
export enum TrafficControl {
  None,
  /** Mapped on the junction node, or on the stop line up to about 40 m before it. */
  TrafficLights,
  /** Signals that are tagged as a pedestrian crossing. Next to a junction they can be that junction's lights. */
  PedestrianLights,
  StopSign,
  YieldSign,
  MiniRoundabout,
  TrafficCalming,
  TollBooth,
  LevelCrossing,
}

export const NO_EDGE = -1;
export const NO_COMPONENT = -1;

/**
 * The road network as directed edges between nodes. A node is a junction, the end of a way, or a position with a
 * traffic control or barrier, so many nodes have only two arms. Every road has an edge in both directions, routable
 * or not, and no edge starts and ends at the same node.
 */
export interface RoadGraph {
  readonly nodeCount: number;
  readonly edgeCount: number;
  getBounds(): Bounds;
  getNodeLat(node: number): number;
  getNodeLon(node: number): number;
  /** Returns the number of edges that start at `node`, routable or not. */
  getArmCount(node: number): number;
  getArmEdge(node: number, armIndex: number): number;
  getStartNode(edge: number): number;
  getEndNode(edge: number): number;
  getLengthM(edge: number): number;
  /** Returns every OSM vertex in the direction of travel, both end nodes included. */
  getCoordinates(edge: number): Coordinate[];
  /** Returns the bearing between the first two vertices. */
  getStartBearingDeg(edge: number): number;
  /** Returns the bearing between the last two vertices. */
  getEndBearingDeg(edge: number): number;
  getRoadClass(edge: number): RoadClass;
  /** Returns true when the edge has any of the bits in `flags`. */
  hasFlag(edge: number, flags: EdgeFlag): boolean;
  getSpeedLimitKmh(edge: number): number;
  getEndControl(edge: number): TrafficControl;
  getRoadName(edge: number): string | null;
  /** Returns the route number, such as "R610". */
  getRoadRef(edge: number): string | null;
  /**
   * Returns the id of the strongly connected component under the turn rules, or `NO_COMPONENT` for an edge that lies
   * on no legal cycle, as in a dead end.
   */
  getComponentId(edge: number): number;
  /** Returns the total length of the directed edges in a component. */
  getComponentLengthM(componentId: number): number;
  /**
   * Returns true when `toEdge` is routable and entering it from `fromEdge` completes no turn restriction and no
   * U-turn. Some bans span several edges: `getPreviousEdge(depth)` returns the edge driven `depth` edges before
   * `fromEdge` (1 is the one directly before it), or `NO_EDGE`.
   */
  isTurnAllowed(fromEdge: number, toEdge: number, getPreviousEdge: (depth: number) => number): boolean;
  /** Returns the routable edges whose bounding boxes intersect the square around the circle, in no order. */
  findEdgesNear(centre: Coordinate, radiusM: number): number[];
}

/** Returns the edge that runs along the same road in the opposite direction. */
export function getReverseEdge(edge: number): number {
  return edge ^ 1;
}

/** Returns the index that an edge shares with its reverse. */
export function getRoadIndex(edge: number): number {
  return edge >> 1;
}

export function getNodeCoordinate(graph: RoadGraph, node: number): Coordinate {
  return { lat: graph.getNodeLat(node), lon: graph.getNodeLon(node) };
}

export function getArmEdges(graph: RoadGraph, node: number): number[] {
  const edges: number[] = [];
  for (let armIndex = 0; armIndex < graph.getArmCount(node); armIndex += 1)
    edges.push(graph.getArmEdge(node, armIndex));
  return edges;
}

/** Returns the turn from the end of `fromEdge` to the start of `toEdge`: negative to the left, positive to the right. */
export function getEdgeTurnAngleDeg(graph: RoadGraph, fromEdge: number, toEdge: number): number {
  return getTurnAngleDeg(graph.getEndBearingDeg(fromEdge), graph.getStartBearingDeg(toEdge));
}

/** Returns the angle, in [0, 180], between the end of `fromEdge` and the start of `toEdge`. */
export function getAbsoluteTurnDeg(graph: RoadGraph, fromEdge: number, toEdge: number): number {
  return Math.abs(getEdgeTurnAngleDeg(graph, fromEdge, toEdge));
}
