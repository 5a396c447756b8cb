import { getEndArrow, layOutArrows, type Arrow } from './arrows';
import type { Camera } from './camera';
import { getVisibleRect, type Size } from './camera-fit';
import { alignRectToCells, splitIntoCells, transformShape, type Cell, type Polyline } from './cells';
import { projectLine, shiftLineLeft, sliceLine, type Line, type OffsetRange } from './line';
import { layOutMarkers, type MapMarker, type PositionedMarker } from './markers';
import { expandRect, isPointInRect, scalePoint, type Rect } from './plane';
import type { TileStyle } from '../api';

/** The margin around the view that is also drawn, so that a pan reveals no empty area before the next layout. */
export const OVERSCAN_PT = 96;
/** During a drive, arrows mark only this distance ahead, which shows the branch to take where the route crosses itself. */
const ARROW_LOOKAHEAD_M = 400;

export const LINE_METRICS = {
  preview: { widthPt: 6, casingWidthPt: 9, leftShiftPt: 3.5, arrowScale: 1 },
  drive: { widthPt: 12, casingWidthPt: 16, leftShiftPt: 0, arrowScale: 1.8 },
} satisfies Record<TileStyle, object>;

export const HIGHLIGHT_METRICS = { widthPt: 7, casingWidthPt: 11 };
export const CHEVRON_WIDTH_PT = 1.4;
export const CHEVRON_SHAPE: Polyline = [
  { x: -1.9, y: 1.2 },
  { x: 0, y: -1.2 },
  { x: 1.9, y: 1.2 },
];
export const ARROWHEAD_SHAPE: Polyline = [
  { x: -5, y: 3 },
  { x: 0, y: -5 },
  { x: 5, y: 3 },
  { x: -5, y: 3 },
];

export interface SceneContent {
  /** The result of `layOutLine` at the camera's zoom. */
  line: Line;
  markers?: readonly MapMarker[];
  highlight?: OffsetRange;
  drivenOffsetM?: number;
}

/** Everything that a map view draws over the tiles, in plane positions. */
export interface Scene {
  rect: Rect;
  remainingLine: Line;
  drivenLine: Line;
  highlightLine: Line;
  highlightArrow: Arrow | null;
  arrows: Arrow[];
  markers: PositionedMarker[];
}

export type SceneCell = Cell<'driven' | 'remaining' | 'arrows' | 'highlight'>;

/** Returns the line to draw at `zoom`. It does not depend on the camera's position, so a view reuses it during a pan. */
export function layOutLine(worldLine: Line, zoom: number, tileStyle: TileStyle): Line {
  return shiftLineLeft(projectLine(worldLine, zoom), LINE_METRICS[tileStyle].leftShiftPt);
}

export function layOutScene(
  { line, markers = [], highlight, drivenOffsetM }: SceneContent,
  camera: Camera,
  size: Size,
): Scene {
  const rect = alignRectToCells(expandRect(getVisibleRect(camera, size), OVERSCAN_PT));
  const visibleMarkers = layOutMarkers(markers, camera.zoom).filter((marker) => isPointInRect(marker, rect));
  const highlightLine = highlight ? sliceLine(line, highlight) : [];
  const scene = {
    rect,
    remainingLine: line,
    drivenLine: [],
    highlightLine,
    highlightArrow: highlight ? getEndArrow(highlightLine) : null,
    arrows: layOutArrows(line, rect, visibleMarkers),
    markers: visibleMarkers,
  };
  if (drivenOffsetM === undefined) return scene;
  return {
    ...scene,
    remainingLine: sliceLine(line, { startOffsetM: drivenOffsetM, endOffsetM: Infinity }),
    drivenLine: sliceLine(line, { startOffsetM: 0, endOffsetM: drivenOffsetM }),
    arrows: scene.arrows.filter(
      ({ offsetM }) => offsetM > drivenOffsetM && offsetM < drivenOffsetM + ARROW_LOOKAHEAD_M,
    ),
  };
}

export function splitSceneIntoCells(scene: Scene, tileStyle: TileStyle): SceneCell[] {
  const chevronShape = CHEVRON_SHAPE.map((vertex) => scalePoint(vertex, LINE_METRICS[tileStyle].arrowScale));
  const layers = {
    driven: [scene.drivenLine],
    remaining: [scene.remainingLine],
    arrows: scene.arrows.map((arrow) => transformShape(chevronShape, arrow)),
    highlight: scene.highlightArrow ? [scene.highlightLine, transformShape(ARROWHEAD_SHAPE, scene.highlightArrow)] : [],
  };
  return splitIntoCells(layers, scene.rect);
}
