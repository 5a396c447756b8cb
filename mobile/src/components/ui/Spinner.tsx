import { ActivityIndicator } from 'react-native';
import { type ColorName, useTheme } from '../../theme';

export function Spinner({ color = 'text' }: { color?: ColorName }) {
  return <ActivityIndicator color={useTheme().colors[color]} />;
}
