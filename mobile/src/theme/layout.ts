export const SPACING = { tiny: 4, small: 8, gap: 12, inset: 16, gutter: 24, section: 32 } as const;

export const RADIUS = { control: 12, card: 20, round: 999 } as const;

export const CONTROL_HEIGHT = 48;
export const MIN_TOUCH_SIZE = 44;

export const DURATION_MS = { short: 160, long: 280 } as const;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  card: '0 4px 16px rgba(0, 0, 0, 0.08)',
  floating: '0 2px 10px rgba(0, 0, 0, 0.18)',
} as const;
