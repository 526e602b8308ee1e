/** The logo's shapes on a 100 by 100 canvas. scripts/icons.ts draws the app icons from them. */
export const LOGO_SUN_PATH = 'M24,51a26,26 0 0 1 52,0Z';
export const LOGO_LINES_PATH = 'M20,60H80M32,71H68M45,82H55';
export const LOGO_LINE_WIDTH = 5.5;
export const LOGO_CORNER_RATIO = 0.24;
