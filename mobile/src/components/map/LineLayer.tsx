import type { TileStyle } from '@third-exit/core/api';
import type { WorldPoint } from '@third-exit/core/geo';
import {
  ARROW_OUTLINE_WIDTH_PT,
  CELL_SIZE_PT,
  getLineMetrics,
  HIGHLIGHT_METRICS,
  splitSceneIntoCells,
  type Point,
  type Scene,
  type SceneCell,
} from '@third-exit/core/map';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { MAP_COLORS } from '../../theme';
import { getSquareStyle } from './layerTransform';

/** Adjacent cells overlap, because antialiasing would show a gap in the line between them. */
const DRAWN_SIZE_PT = CELL_SIZE_PT + 2;

const LATER_LINE_WIDTH_PT = 3;

interface CommonProps {
  tileStyle: TileStyle;
  zoom: number;
  origin: WorldPoint;
}

/**
 * Draws the route as one small SVG per cell that it crosses. On Android, an SVG allocates a bitmap of its own size at
 * each change. One SVG that covered a rotating screen would take over 50 MB per location fix; a cell takes 2.4 MB at
 * 3x, and only the cells near the car change.
 */
export function LineLayer({ scene, ...commonProps }: CommonProps & { scene: Scene }) {
  const cells = useMemo(() => splitSceneIntoCells(scene), [scene]);
  return cells.map(({ key, x, y, pathData }) => <LineCell key={key} x={x} y={y} {...pathData} {...commonProps} />);
}

const LineCell = memo(function LineCell(props: CommonProps & Point & SceneCell['pathData']) {
  const { tileStyle, zoom, origin, x, y, driven, later, main, arrows, highlight } = props;
  const colors = MAP_COLORS[tileStyle];
  const { widthPt, casingWidthPt } = getLineMetrics(tileStyle, zoom);
  return (
    <View style={getSquareStyle({ x, y }, DRAWN_SIZE_PT, zoom, origin)}>
      <Svg testID="map-line-cell" width={DRAWN_SIZE_PT} height={DRAWN_SIZE_PT}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {driven && <Path testID="map-driven-line" d={driven} stroke={colors.drivenLine} strokeWidth={widthPt} />}
          {later && <Path d={later} stroke={colors.line} strokeWidth={LATER_LINE_WIDTH_PT} />}
          {main && <Path d={main} stroke={colors.casing} strokeWidth={casingWidthPt} />}
          {main && <Path testID="map-line" d={main} stroke={colors.line} strokeWidth={widthPt} />}
          {arrows && (
            <Path d={arrows} fill={colors.arrow} stroke={colors.arrowOutline} strokeWidth={ARROW_OUTLINE_WIDTH_PT} />
          )}
          {highlight && <Path d={highlight} stroke={MAP_COLORS.marker} strokeWidth={HIGHLIGHT_METRICS.casingWidthPt} />}
          {highlight && <Path d={highlight} stroke={MAP_COLORS.accent} strokeWidth={HIGHLIGHT_METRICS.widthPt} />}
        </G>
      </Svg>
    </View>
  );
});
