import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { BRAND_MARK } from '../../theme/brandMark';

export function BrandMark({ size }: { size: number }) {
  const { colors } = useTheme();
  const { viewBoxSize, diamondPath, routePath, ringPath, ringOpacity, arrowheadPath, strokeWidth } = BRAND_MARK;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <Path d={diamondPath} fill={colors.accent} />
      <G fill="none" stroke={colors.onAccent} strokeWidth={strokeWidth} strokeLinecap="round" strokeLinejoin="round">
        <Path d={ringPath} opacity={ringOpacity} />
        <Path d={routePath} />
      </G>
      <Path d={arrowheadPath} fill={colors.onAccent} />
    </Svg>
  );
}
