import type { WorldPoint } from '@third-exit/core/geo';
import {
  ARROWHEAD_SHAPE,
  CHEVRON_SHAPE,
  CHEVRON_WIDTH_PT,
  formatPathData,
  getPlaneSizePt,
  HIGHLIGHT_METRICS,
  LINE_METRICS,
  scalePoint,
  transformShape,
  type Line,
  type Point,
  type Polyline as Shape,
  type Scene,
} from '@third-exit/core/map';
import { View } from 'react-native';
import { Marker, Polyline, type MapMarkerProps } from 'react-native-maps';
import Svg, { G, Path } from 'react-native-svg';
import { MarkerSymbol } from '../../components/map/MarkerSymbol';
import { MAP_COLORS } from '../../theme';
import { convertPlaneToLatLng } from './mapRegion';

interface Stroke {
  color: string;
  widthPt: number;
}

const ROUTE_STROKES: Stroke[] = [
  { color: MAP_COLORS.preview.casing, widthPt: LINE_METRICS.preview.casingWidthPt },
  { color: MAP_COLORS.preview.line, widthPt: LINE_METRICS.preview.widthPt },
];
const HIGHLIGHT_STROKES: Stroke[] = [
  { color: MAP_COLORS.marker, widthPt: HIGHLIGHT_METRICS.casingWidthPt },
  { color: MAP_COLORS.accent, widthPt: HIGHLIGHT_METRICS.widthPt },
];
const CHEVRON_STROKES: Stroke[] = [{ color: MAP_COLORS.preview.arrow, widthPt: CHEVRON_WIDTH_PT }];
const Z_INDEX = { route: 10, highlight: 20, arrow: 30, arrowhead: 40, marker: 50, selectedMarker: 60 };
const ARROW_SIZE_PT = 24;

interface NativeMapOverlaysProps {
  scene: Scene;
  zoom: number;
  onTap(position: WorldPoint): void;
}

/** Draws a scene as the children of a react-native-maps view. */
export function NativeMapOverlays({ scene, zoom, onTap }: NativeMapOverlaysProps) {
  const { highlightArrow } = scene;

  // iOS ignores an overlay's zIndex and puts the latest one on top. The keys therefore replace all lines, in order.
  function renderLine(line: Line, strokes: Stroke[], zIndex: number) {
    if (line.length === 0) return null;
    const coordinates = line.map((vertex) => convertPlaneToLatLng(vertex, zoom));
    return strokes.map(({ color, widthPt }, index) => (
      <Polyline
        key={`${zoom}/${index}`}
        coordinates={coordinates}
        strokeColor={color}
        strokeWidth={widthPt}
        lineCap="round"
        lineJoin="round"
        zIndex={zIndex + index}
      />
    ));
  }

  function getMarkerProps(position: Point, zIndex: number): MapMarkerProps {
    return {
      coordinate: convertPlaneToLatLng(position, zoom),
      // Android anchors a marker at the bottom of its view by default. iOS centres it.
      anchor: { x: 0.5, y: 0.5 },
      zIndex,
      stopPropagation: true,
      onPress: () => onTap(scalePoint(position, 1 / getPlaneSizePt(zoom))),
    };
  }

  // Android draws a marker from a snapshot of its view, so each key changes with the marker's appearance.
  return (
    <>
      {renderLine(scene.remainingLine, ROUTE_STROKES, Z_INDEX.route)}
      {renderLine(scene.highlightLine, HIGHLIGHT_STROKES, Z_INDEX.highlight)}
      {scene.arrows.map((arrow) => (
        <Marker key={`arrow/${arrow.offsetM}`} {...getMarkerProps(arrow, Z_INDEX.arrow)}>
          <ArrowSymbol shape={CHEVRON_SHAPE} strokes={CHEVRON_STROKES} directionDeg={arrow.directionDeg} />
        </Marker>
      ))}
      {highlightArrow && (
        <Marker key={`arrowhead/${highlightArrow.offsetM}`} {...getMarkerProps(highlightArrow, Z_INDEX.arrowhead)}>
          <ArrowSymbol shape={ARROWHEAD_SHAPE} strokes={HIGHLIGHT_STROKES} directionDeg={highlightArrow.directionDeg} />
        </Marker>
      )}
      {scene.markers.map(({ marker, ...position }) => (
        <Marker
          key={`${marker.id}/${marker.label}/${marker.isSelected}`}
          accessibilityLabel={marker.accessibilityLabel}
          {...getMarkerProps(position, marker.isSelected ? Z_INDEX.selectedMarker : Z_INDEX.marker)}
        >
          <MarkerSymbol {...marker} />
        </Marker>
      ))}
    </>
  );
}

function ArrowSymbol({ shape, strokes, directionDeg }: { shape: Shape; strokes: Stroke[]; directionDeg: number }) {
  const centre = { x: ARROW_SIZE_PT / 2, y: ARROW_SIZE_PT / 2 };
  const pathData = formatPathData(transformShape(shape, { ...centre, directionDeg }));
  return (
    <View collapsable={false} style={{ width: ARROW_SIZE_PT, height: ARROW_SIZE_PT }}>
      <Svg width={ARROW_SIZE_PT} height={ARROW_SIZE_PT}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {strokes.map(({ color, widthPt }) => (
            <Path key={color} d={pathData} stroke={color} strokeWidth={widthPt} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
