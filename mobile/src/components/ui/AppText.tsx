import { Text, type TextProps } from 'react-native';
import { type ColorName, type TextVariant, TYPOGRAPHY, useTheme } from '../../theme';

export const MAX_FONT_SCALE = 2;
/** Titles are already large, and at 200% one word would not fit a narrow screen. */
const MAX_TITLE_FONT_SCALE = 1.4;
const TITLE_VARIANTS: TextVariant[] = ['pageTitle', 'detailTitle', 'figure'];

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={TITLE_VARIANTS.includes(variant) ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
