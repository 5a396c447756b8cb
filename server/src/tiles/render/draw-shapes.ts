import { TILE_SIZE_PX, type TileAddress } from '@third-exit/core/geo';
import type { CanvasRenderingContext2D } from 'skia-canvas';
import type { FeatureStore } from '../features/feature-store';
import { padBox } from '../features/geometry';
import {
  AREA_KINDS,
  getTileBoxPx,
  getUnitsPerPixel,
  LINE_KINDS,
  ROAD_KINDS,
  type ShapeKind,
  type TileFeature,
} from '../features/tile-feature';
import { getLineWidthPx } from './line-widths';
import type { MapStyle } from './map-styles';

const MIN_LAYERED_ZOOM = 14;
const MIN_BUILDING_OUTLINE_ZOOM = 17;
const MIN_WIDE_CASING_ZOOM = 15;
/** A narrower road is one line in the color of its casing. */
const MIN_CASED_WIDTH_PX = 2;

type Shape = Required<TileFeature<ShapeKind>>;
type ShapesByKind = Partial<Record<ShapeKind, Shape[]>>;

/** Draws everything but the labels: areas, then the lines and roads of each layer from the lowest upwards. */
export function drawShapes(
  context: CanvasRenderingContext2D,
  store: FeatureStore<ShapeKind>,
  tile: TileAddress,
  style: MapStyle,
): void {
  const [leftPx, topPx] = getTileBoxPx(tile);
  const unitsPerPixel = getUnitsPerPixel(tile.z);

  function tracePath({ parts }: Shape): void {
    context.beginPath();
    for (const points of parts) {
      points.forEach(({ x, y }, index) => {
        if (index === 0) context.moveTo(x / unitsPerPixel - leftPx, y / unitsPerPixel - topPx);
        else context.lineTo(x / unitsPerPixel - leftPx, y / unitsPerPixel - topPx);
      });
    }
  }

  function fillShapes(shapes: Shape[] | undefined, color: string | undefined): void {
    if (!shapes || !color) return;
    context.fillStyle = color;
    for (const shape of shapes) {
      tracePath(shape);
      context.fill('evenodd');
    }
  }

  function strokeShapes(
    shapes: Shape[] | undefined,
    color: string | undefined,
    widthPx: number,
    cap: 'round' | 'butt' = 'round',
  ): void {
    if (!shapes || !color) return;
    context.strokeStyle = color;
    context.lineWidth = widthPx;
    context.lineCap = cap;
    for (const shape of shapes) {
      tracePath(shape);
      context.stroke();
    }
  }

  /** Draws every casing before any fill, so that roads merge at junctions. */
  function drawRoads(shapesByKind: ShapesByKind, layer: number): void {
    const casingWidthPx = tile.z >= MIN_WIDE_CASING_ZOOM ? 1.5 : 1;
    const roads = ROAD_KINDS.map((kind) => ({
      shapes: shapesByKind[kind],
      colors: style.roads[kind],
      widthPx: getLineWidthPx(kind, tile.z),
    }));
    for (const { shapes, colors, widthPx } of roads) {
      const outerWidthPx = widthPx < MIN_CASED_WIDTH_PX ? widthPx : widthPx + 2 * casingWidthPx;
      // A round cap on the casing of a bridge would be drawn across the road that leads onto it.
      strokeShapes(shapes, colors?.casing, outerWidthPx, layer > 0 ? 'butt' : 'round');
    }
    for (const { shapes, colors, widthPx } of roads) {
      if (colors && widthPx >= MIN_CASED_WIDTH_PX)
        strokeShapes(shapes, layer < 0 ? style.tunnelFill : colors.fill, widthPx);
    }
  }

  const layers = readLayers(store, tile);
  const ground = layers.get(0) ?? {};
  context.lineJoin = 'round';
  context.fillStyle = style.land;
  context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
  for (const kind of AREA_KINDS) fillShapes(ground[kind], style.areas[kind]);
  if (tile.z >= MIN_BUILDING_OUTLINE_ZOOM) strokeShapes(ground.building, style.buildingOutline, 1);
  for (const [layer, shapesByKind] of [...layers].sort(([first], [second]) => first - second)) {
    for (const kind of LINE_KINDS) strokeShapes(shapesByKind[kind], style.lines[kind], getLineWidthPx(kind, tile.z));
    drawRoads(shapesByKind, layer);
  }
}

function readLayers(store: FeatureStore<ShapeKind>, tile: TileAddress): Map<number, ShapesByKind> {
  const widestLinePx = Math.max(getLineWidthPx('runway', tile.z), getLineWidthPx('motorway', tile.z));
  const layers = new Map<number, ShapesByKind>();
  for (const featureIndex of store.findFeatures(padBox(getTileBoxPx(tile), widestLinePx / 2 + 2), tile.z)) {
    const shape = store.readFeature(featureIndex);
    const layer = tile.z >= MIN_LAYERED_ZOOM ? shape.layer : 0;
    if (!layers.has(layer)) layers.set(layer, {});
    (layers.get(layer)![shape.kind] ??= []).push(shape);
  }
  return layers;
}
