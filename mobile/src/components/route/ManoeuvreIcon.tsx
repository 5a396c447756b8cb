import Svg, { G, Path } from 'react-native-svg';
import { getManoeuvreShape, ICON_VIEW_BOX, type IconPoint } from './manoeuvreShapes';

interface ManoeuvreIconProps {
  point: IconPoint;
  size: number;
  color: string;
}

/** A diagram of a route point. A roundabout runs clockwise and leaves at the angle of the real exit. */
export function ManoeuvreIcon({ point, size, color }: ManoeuvreIconProps) {
  const { otherRoads, route, solid } = getManoeuvreShape(point);
  return (
    <Svg width={size} height={size} viewBox={ICON_VIEW_BOX}>
      <G fill="none" stroke={color} strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
        {otherRoads && <Path d={otherRoads} strokeOpacity={0.25} />}
        <Path d={route} />
        <Path d={solid} fill={color} strokeWidth={point.kind === 'finish' ? 0.5 : 2} />
      </G>
    </Svg>
  );
}
