import { View, type ViewProps } from 'react-native';
import { SPACING } from '../../theme';

export function Column({ gap = SPACING.gap, style, ...viewProps }: ViewProps & { gap?: number }) {
  return <View style={[{ gap }, style]} {...viewProps} />;
}
