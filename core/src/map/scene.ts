import type { TileStyle } from '../api';
import { getEndArrow, layOutArrows, type Arrow } from './arrows';
import type { Camera } from './camera';
import { getVisibleRect, type Size } from './camera-fit';
import { alignRectToCells, splitIntoCells, transformShape, type Cell, type Polyline } from './cells';
import { projectLine, shiftLineLeft, sliceLine, type Line, type OffsetRange } from './line';
import { layOutMarkers, type MapMarker, type PositionedMarker } from './markers';
import { expandRect, isPointInRect, type Rect } from './plane';
import { ARROW_SHAPE, ARROWHEAD_SHAPE, getLineMetrics } from './strokes';

/** The margin around the view that is also drawn, so that a pan reveals no empty area before the next layout. */
export const OVERSCAN_PT = 96;
/** During a drive, only this distance ahead is wide and has arrows, so a later leg that crosses it cannot mislead. */
const DRIVE_LOOKAHEAD_M = 600;

export interface SceneContent {
  /** The result of `layOutLine` at the camera's zoom. */
  line: Line;
  markers?: readonly MapMarker[];
  highlight?: OffsetRange;
  drivenOffsetM?: number;
}

/** Everything that a map view draws over the tiles, in plane positions at `zoom`. */
export interface Scene {
  zoom: number;
  rect: Rect;
  /** The whole route or, during a drive, the part between `drivenLine` and `laterLine`. */
  mainLine: Line;
  drivenLine: Line;
  laterLine: Line;
  /** The highlighted part of the line and its arrowhead, or nothing. */
  highlightLines: Polyline[];
  arrows: Arrow[];
  markers: PositionedMarker[];
}

export type SceneCell = Cell<'driven' | 'later' | 'main' | 'arrows' | 'highlight'>;

/** Returns the line to draw at `zoom`. It does not depend on the camera's position, so a view reuses it during a pan. */
export function layOutLine(worldLine: Line, zoom: number, tileStyle: TileStyle): Line {
  return shiftLineLeft(projectLine(worldLine, zoom), getLineMetrics(tileStyle, zoom).leftShiftPt);
}

export function layOutScene(
  { line, markers = [], highlight, drivenOffsetM }: SceneContent,
  camera: Camera,
  size: Size,
): Scene {
  const rect = alignRectToCells(expandRect(getVisibleRect(camera, size), OVERSCAN_PT));
  const visibleMarkers = layOutMarkers(markers, camera.zoom).filter((marker) => isPointInRect(marker, rect));
  const highlightLine = highlight && sliceLine(line, highlight);
  const scene = {
    zoom: camera.zoom,
    rect,
    mainLine: line,
    drivenLine: [],
    laterLine: [],
    highlightLines: highlightLine ? [highlightLine, transformShape(ARROWHEAD_SHAPE, getEndArrow(highlightLine))] : [],
    arrows: layOutArrows(line, rect, visibleMarkers),
    markers: visibleMarkers,
  };
  if (drivenOffsetM === undefined) return scene;

  const lookaheadOffsetM = drivenOffsetM + DRIVE_LOOKAHEAD_M;
  return {
    ...scene,
    drivenLine: sliceLine(line, { startOffsetM: 0, endOffsetM: drivenOffsetM }),
    mainLine: sliceLine(line, { startOffsetM: drivenOffsetM, endOffsetM: lookaheadOffsetM }),
    laterLine: sliceLine(line, { startOffsetM: lookaheadOffsetM, endOffsetM: Infinity }),
    arrows: scene.arrows.filter(({ offsetM }) => offsetM > drivenOffsetM && offsetM < lookaheadOffsetM),
  };
}

export function splitSceneIntoCells(scene: Scene): SceneCell[] {
  const layers = {
    driven: [scene.drivenLine],
    later: [scene.laterLine],
    main: [scene.mainLine],
    arrows: scene.arrows.map((arrow) => transformShape(ARROW_SHAPE, arrow)),
    highlight: scene.highlightLines,
  };
  return splitIntoCells(layers, scene.rect);
}
