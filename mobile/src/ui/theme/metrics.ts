export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export type SpacingName = keyof typeof SPACING;

export const RADII = { card: 20, button: 16, field: 14, tile: 12, pill: 999 };

export const MIN_TOUCH_TARGET_SIZE = 48;
export const MAIN_ACTION_HEIGHT = 56;
