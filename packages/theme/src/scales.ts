export const spacing = { xs: 4, sm: 8, md: 12, lg: 18, xl: 24, xxl: 32 } as const;

export const radii = { sm: 10, md: 16, lg: 22, xl: 30, pill: 999 } as const;

/** Animation durations in milliseconds. */
export const durations = { fast: 120, normal: 220, slow: 320 } as const;

/** Minimum width and height of a control, in points. */
export const MIN_TOUCH_TARGET = 44;
