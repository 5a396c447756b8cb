import type { WorldPoint } from '@third-exit/core/geo';
import {
  ARROW_OUTLINE_WIDTH_PT,
  ARROW_SHAPE,
  formatPathData,
  getLineMetrics,
  getPlaneSizePt,
  HIGHLIGHT_METRICS,
  scalePoint,
  transformShape,
  type Point,
  type Polyline as Shape,
  type Scene,
} from '@third-exit/core/map';
import { View } from 'react-native';
import { Marker, Polyline, type MapMarkerProps } from 'react-native-maps';
import Svg, { Path } from 'react-native-svg';
import { MarkerSymbol } from '../../components/map/MarkerSymbol';
import { MAP_COLORS } from '../../theme';
import { convertPlaneToLatLng } from './mapRegion';

interface Stroke {
  color: string;
  widthPt: number;
}

const HIGHLIGHT_STROKES: Stroke[] = [
  { color: MAP_COLORS.marker, widthPt: HIGHLIGHT_METRICS.casingWidthPt },
  { color: MAP_COLORS.accent, widthPt: HIGHLIGHT_METRICS.widthPt },
];
const Z_INDEX = { route: 10, highlight: 20, arrow: 30, marker: 40, selectedMarker: 50 };
const ARROW_SIZE_PT = 14;

interface NativeMapOverlaysProps {
  scene: Scene;
  onTap(position: WorldPoint): void;
}

/** Draws a scene as the children of a react-native-maps view. */
export function NativeMapOverlays({ scene, onTap }: NativeMapOverlaysProps) {
  const { zoom } = scene;
  const { widthPt, casingWidthPt } = getLineMetrics('preview', zoom);
  const routeStrokes = [
    { color: MAP_COLORS.preview.casing, widthPt: casingWidthPt },
    { color: MAP_COLORS.preview.line, widthPt },
  ];

  // iOS ignores an overlay's zIndex and puts the latest one on top. The keys therefore replace all lines, in order.
  const linesKey = `${zoom}/${scene.mainLine.at(-1)?.offsetM}`;

  function renderLines(lines: Shape[], strokes: Stroke[], zIndex: number) {
    const paths = lines
      .filter((line) => line.length > 0)
      .map((line) => line.map((vertex) => convertPlaneToLatLng(vertex, zoom)));
    return strokes.flatMap((stroke, strokeIndex) =>
      paths.map((coordinates, pathIndex) => (
        <Polyline
          key={`${linesKey}/${strokeIndex}/${pathIndex}`}
          coordinates={coordinates}
          strokeColor={stroke.color}
          strokeWidth={stroke.widthPt}
          lineCap="round"
          lineJoin="round"
          zIndex={zIndex + strokeIndex}
        />
      )),
    );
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
      {renderLines([scene.mainLine], routeStrokes, Z_INDEX.route)}
      {renderLines(scene.highlightLines, HIGHLIGHT_STROKES, Z_INDEX.highlight)}
      {scene.arrows.map((arrow) => (
        <Marker key={`arrow/${arrow.offsetM}`} {...getMarkerProps(arrow, Z_INDEX.arrow)}>
          <ArrowSymbol directionDeg={arrow.directionDeg} />
        </Marker>
      ))}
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

function ArrowSymbol({ directionDeg }: { directionDeg: number }) {
  const centre = { x: ARROW_SIZE_PT / 2, y: ARROW_SIZE_PT / 2 };
  return (
    <View collapsable={false} style={{ width: ARROW_SIZE_PT, height: ARROW_SIZE_PT }}>
      <Svg width={ARROW_SIZE_PT} height={ARROW_SIZE_PT}>
        <Path
          d={formatPathData(transformShape(ARROW_SHAPE, { ...centre, directionDeg }))}
          fill={MAP_COLORS.preview.arrow}
          stroke={MAP_COLORS.preview.arrowOutline}
          strokeWidth={ARROW_OUTLINE_WIDTH_PT}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
