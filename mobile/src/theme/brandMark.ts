/** The mark as SVG path data in a square view box. The app icon and the splash image are drawn from it too. */
export const BRAND_MARK = {
  viewBoxSize: 100,
  diamondPath: 'M41.5 4.5a12 12 0 0 1 17 0l37 37a12 12 0 0 1 0 17l-37 37a12 12 0 0 1-17 0l-37-37a12 12 0 0 1 0-17z',
  /** Stroked: in from the bottom, clockwise, and out by the third exit. */
  routePath: 'M47 76V61.5A14 14 0 1 1 61 47.5H69',
  /** Stroked at `ringOpacity`: the quarter of the roundabout that is not driven. */
  ringPath: 'M61 47.5A14 14 0 0 1 47 61.5',
  ringOpacity: 0.22,
  /** Filled. */
  arrowheadPath: 'M67.5 38.5q0-2 1.6-.8l11.6 8.8q1.3 1 0 2l-11.6 8.8q-1.6 1.2-1.6-.8z',
  strokeWidth: 7.5,
} as const;
