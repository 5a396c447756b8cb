import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme';
import { DARK_ILLUSTRATION_COLORS, LIGHT_ILLUSTRATION_COLORS } from '../../theme/illustrationColors';

const WIDTH = 640;
const HEIGHT = 520;

// Coordinates are points from the centre of the roundabout.
const MAIN_ROADS =
  'M-30 260C-8 180 0 120 0 60V-60C0-130 20-190 56-260M-320 44C-220 40-150 0-60 0H90C170 0 230-26 320-70';
const SIDE_ROADS =
  'M-136 9C-140-40-136-90-104-112S-30-120 6-118M-134-58L-320-84M-104-112L-150-260M-118 6C-112 70-90 128-5 132' +
  'M-92 92L-230 190M136-3C142 60 120 126-5 132M112 88L250 170M12-146C80-136 150-150 230-200';
const RIVER = 'M110-270C130-200 196-170 190-100S176 10 214 70 290 150 300 270';
const PARKS =
  'M33-108Q36-126 54-126C90-124 118-128 140-134Q166-128 164-96L160-48Q158-32 140-30L76-28Q60-28 54-38 46-50 35-56 28-60 29-74z' +
  'M-140 36Q-136 66-122 88L-220 158Q-260 130-270 66-200 58-152 34-142 30-140 36z';
/** Each dash of these lines is a house. */
const HOUSE_ROWS =
  'M-114-28C-115-60-110-82-92-93S-50-99-28-98M-158-34L-300-52M-156-82L-300-102M-88-138Q-50-143-12-139' +
  'M-92 28C-86 64-70 102-24 108M114 28C114 60 92 100 22 108M158 26Q158 56 144 82M44-164Q90-162 124-172M-84 132Q-60 148-28 152M14 152Q70 146 108 116';
const TREES = [
  [58, -96, 11],
  [78, -104, 7],
  [136, -106, 10],
  [140, -50, 8],
  [118, -44, 6],
  [74, -50, 7],
  [-160, 66, 10],
  [-182, 92, 8],
  [-152, 90, 6],
] as const;

/** A town map with a car that is about to take the third exit of a roundabout. The parent crops it. */
export function RoundaboutIllustration() {
  const colors = useTheme().isDark ? DARK_ILLUSTRATION_COLORS : LIGHT_ILLUSTRATION_COLORS;
  return (
    <Svg width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`}>
      <Rect x={-WIDTH / 2} y={-HEIGHT / 2} width={WIDTH} height={HEIGHT} fill={colors.land} />
      <Path d={PARKS} fill={colors.park} />
      {TREES.map(([x, y, radius]) => (
        <Circle key={`${x},${y}`} cx={x} cy={y} r={radius} fill={colors.tree} />
      ))}
      <G fill="none">
        <Path d={RIVER} stroke={colors.water} strokeWidth={26} />
        <Path d={HOUSE_ROWS} stroke={colors.building} strokeWidth={15} strokeDasharray="17 6" />
        <Path d={SIDE_ROADS} stroke={colors.roadCasing} strokeWidth={14} />
        <Path d={MAIN_ROADS} stroke={colors.roadCasing} strokeWidth={39} />
        <Circle r={47.5} fill={colors.roadCasing} />
        <Path d={SIDE_ROADS} stroke={colors.road} strokeWidth={11} />
        <Path d={MAIN_ROADS} stroke={colors.road} strokeWidth={36} />
        <Circle r={46} fill={colors.road} />
        <Circle r={21} fill={colors.park} stroke={colors.roadCasing} strokeWidth={1.5} />
        <Circle r={9} fill={colors.tree} />
        <Path
          d="M-7 70V46Q-7 35-16 30A34 34 0 1 1 30-16Q35-7 46-7H104M97-13.5L105-7 97-.5"
          stroke={colors.route}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </G>
      <Rect x={-15.5} y={53} width={17} height={32} rx={6} fill={colors.car} />
      <Path d="M-13 62Q-7 58.5-1 62L-2.5 67H-11.5zM-11.5 76.5H-2.5L-1.5 80Q-7 82-12.5 80z" fill={colors.carWindow} />
    </Svg>
  );
}
