export const LIGHT_COLORS = {
  page: '#FFFFFF',
  surface: '#FFFFFF',
  fill: '#F2F2F2',
  /** The selected segment of a control that lies on `fill`. */
  selectedFill: '#FFFFFF',
  divider: '#EBEBEB',
  /** The outline of an input, at a contrast of at least 3:1 with the page. */
  outline: '#8F8F8F',
  text: '#222222',
  secondaryText: '#6A6A6A',
  /** Content on a `text` or `destructive` fill. */
  inverseText: '#FFFFFF',
  destructive: '#C13515',
  destructiveFill: '#FFF1EE',
  accent: '#FFD23F',
  onAccent: '#4A3800',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  page: '#161616',
  surface: '#222222',
  fill: '#2B2B2B',
  selectedFill: '#484848',
  divider: '#333333',
  outline: '#707070',
  text: '#F5F5F5',
  secondaryText: '#ABABAB',
  inverseText: '#161616',
  destructive: '#FF8A70',
  destructiveFill: '#38201A',
  accent: LIGHT_COLORS.accent,
  onAccent: LIGHT_COLORS.onAccent,
  scrim: 'rgba(0, 0, 0, 0.65)',
};
