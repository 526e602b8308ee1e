export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADIUS = { tag: 8, tile: 10, control: 12, card: 16, sheet: 24, pill: 999 } as const;

export const BORDER_WIDTH = 1;
export const CARD_PADDING = SPACING.lg;
export const BANNER_PADDING = SPACING.xl;
export const SHEET_PADDING = SPACING.xl;

export const MIN_TOUCH_SIZE = 44;

export const TABLET_MIN_WIDTH = 768;
export const MAX_CONTENT_WIDTH = 1000;
export const MAX_SHEET_WIDTH = 520;
