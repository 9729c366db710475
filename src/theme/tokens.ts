export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { thumbnail: 10, button: 16, card: 20, sheet: 28, pill: 999 } as const;

export const SCREEN_MARGIN = SPACING.lg;
export const CONTROL_HEIGHT = 54;
export const TOUCH_TARGET = 44;
export const ANIMATION_DURATION_MS = 200;
export const DISABLED_OPACITY = 0.4;
