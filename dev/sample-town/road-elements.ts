import type { ElementWriter } from './element-writer';
import type { Point } from './plane-geometry';
import type { Road, RoadNetwork } from './road-network';
import { TRAFFIC_CONTROLS } from './road-plan';
import { createLineGrid, type Terrain } from './terrain';

const BRIDGE_CLEARANCE_M = 14;
const BRIDGE_TAGS = { bridge: 'yes', layer: '1' };

export function writeRoads(writer: ElementWriter, { roads }: RoadNetwork, terrain: Terrain): void {
  const isMotorway = (road: Road) => road.tags.highway === 'motorway';
  const motorwayGrid = createLineGrid(roads.filter(isMotorway).flatMap((road) => road.line));
  const needsBridge = (point: Point) =>
    terrain.isNearRiverOrRailway(point, BRIDGE_CLEARANCE_M) ||
    motorwayGrid.findNearest(point, BRIDGE_CLEARANCE_M) !== undefined;

  for (const road of roads) {
    if (isMotorway(road)) writer.addWay(road.line, road.tags);
    else writeRoadWithBridges(writer, road, needsBridge);
  }
  for (const { point, tags } of TRAFFIC_CONTROLS) writer.addNode(point, tags);
  writeStopSigns(writer, roads);
}

/** Splits `road` into a separate way for each bridge and each stretch between bridges. */
function writeRoadWithBridges(
  writer: ElementWriter,
  { line, tags }: Road,
  needsBridge: (point: Point) => boolean,
): void {
  const isBridgeSegment = line.slice(0, -1).map(needsBridge);
  let startIndex = 0;
  isBridgeSegment.forEach((isBridge, index) => {
    if (isBridgeSegment[index + 1] === isBridge) return;
    writer.addWay(line.slice(startIndex, index + 2), isBridge ? { ...tags, ...BRIDGE_TAGS } : tags);
    startIndex = index + 1;
  });
}

/** Adds a stop sign wherever a residential street meets a regional road. */
function writeStopSigns(writer: ElementWriter, roads: readonly Road[]): void {
  const regionalPoints = new Set(
    roads.filter((road) => road.tags.highway === 'secondary').flatMap((road) => road.line),
  );
  for (const { line } of roads.filter((road) => road.tags.highway === 'residential')) {
    if (regionalPoints.has(line[0]!)) writer.addNode(line[1]!, { highway: 'stop', direction: 'backward' });
    if (regionalPoints.has(line.at(-1)!)) writer.addNode(line.at(-2)!, { highway: 'stop', direction: 'forward' });
  }
}
