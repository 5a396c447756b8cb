import { createPath, getCoordinateAt, getTileAt, type Coordinate } from '@third-exit/core/geo';
import { EdgeFlag, getReverseEdge, RoadClass, type RoadGraph } from '../../routing/graph/road-graph';
import type { RoadGraphArrays } from '../../routing/graph/road-graph-arrays';
import { UNKNOWN_SPEED_LIMIT } from '../tags/speed-limit-tags';
import { isLearnerRoadClass } from '../tags/way-tags';

const BUILT_UP_LIMIT_KMH = 50;
const LOCAL_ROAD_LIMIT_KMH = 60;
const REGIONAL_ROAD_LIMIT_KMH = 80;
const NATIONAL_ROAD_LIMIT_KMH = 100;

/** A cell is a tile of this zoom: about 180 m wide in Ireland. */
const CELL_ZOOM = 17;
const CELLS_PER_ROW = 2 ** CELL_ZOOM;
const NEIGHBOUR_CELL_OFFSETS = [-1, 0, 1].flatMap((row) => [-1, 0, 1].map((column) => row * CELLS_PER_ROW + column));
const SAMPLE_INTERVAL_M = 50;
/** One street through a block of 3 x 3 cells is about 550 m long, so this needs at least two. */
const MIN_STREET_LENGTH_M = 1000;

/**
 * Flags town streets and the roads among them as built up, and gives each untagged edge its default limit. Street
 * density is used because many extracts have no land use.
 */
export function applyBuiltUpAreas(graph: RoadGraph, arrays: RoadGraphArrays): void {
  const streetLengthsM = sumStreetLengthsByCell(graph);
  for (let forwardEdge = 0; forwardEdge < graph.edgeCount; forwardEdge += 2) {
    const isBuiltUp = isTownStreet(graph, forwardEdge) || isAmongStreets(graph, forwardEdge, streetLengthsM);
    for (const edge of [forwardEdge, getReverseEdge(forwardEdge)]) {
      if (isBuiltUp) arrays.edgeFlags[edge]! |= EdgeFlag.BuiltUp;
      if (graph.getSpeedLimitKmh(edge) === UNKNOWN_SPEED_LIMIT) {
        arrays.edgeSpeedLimitsKmh[edge] = isBuiltUp ? BUILT_UP_LIMIT_KMH : getRuralLimitKmh(graph.getRoadClass(edge));
      }
    }
  }
}

function isTownStreet(graph: RoadGraph, edge: number): boolean {
  const roadClass = graph.getRoadClass(edge);
  const limitKmh = graph.getSpeedLimitKmh(edge);
  if (!isLearnerRoadClass(roadClass)) return false;
  return limitKmh === UNKNOWN_SPEED_LIMIT ? roadClass >= RoadClass.Residential : limitKmh <= BUILT_UP_LIMIT_KMH;
}

function sumStreetLengthsByCell(graph: RoadGraph): Map<number, number> {
  const lengthsM = new Map<number, number>();
  for (let edge = 0; edge < graph.edgeCount; edge += 2) {
    if (!isTownStreet(graph, edge)) continue;
    const path = createPath(graph.getCoordinates(edge));
    for (let offsetM = 0; offsetM < path.lengthM; offsetM += SAMPLE_INTERVAL_M) {
      const cell = getCell(getCoordinateAt(path, offsetM));
      lengthsM.set(cell, (lengthsM.get(cell) ?? 0) + Math.min(SAMPLE_INTERVAL_M, path.lengthM - offsetM));
    }
  }
  return lengthsM;
}

function isAmongStreets(graph: RoadGraph, edge: number, streetLengthsM: Map<number, number>): boolean {
  const path = createPath(graph.getCoordinates(edge));
  const cell = getCell(getCoordinateAt(path, path.lengthM / 2));
  const totalM = NEIGHBOUR_CELL_OFFSETS.reduce((sumM, offset) => sumM + (streetLengthsM.get(cell + offset) ?? 0), 0);
  return totalM >= MIN_STREET_LENGTH_M;
}

function getCell(coordinate: Coordinate): number {
  const { x, y } = getTileAt(coordinate, CELL_ZOOM);
  return y * CELLS_PER_ROW + x;
}

function getRuralLimitKmh(roadClass: RoadClass): number {
  if (roadClass <= RoadClass.Primary) return NATIONAL_ROAD_LIMIT_KMH;
  return roadClass === RoadClass.Secondary ? REGIONAL_ROAD_LIMIT_KMH : LOCAL_ROAD_LIMIT_KMH;
}
