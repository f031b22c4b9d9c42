/** The logo: one path that forks into two arrows, stroked in a 108-unit square. */
export const LOGO_PATH =
  'M54 78V62C54 52 46 46 36 36M54 62C54 52 62 46 72 36M35 48V35H48M60 35H73V48';
export const LOGO_STROKE_WIDTH = 6.5;
