export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { small: 5, card: 10, sheet: 20, pill: 999 } as const;

export const iconSize = { small: 16, medium: 20, large: 24 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 48;

/** From this window width, staff get a side rail and tables. */
export const WIDE_FROM = 900;

export const contentWidth = { form: 640, wide: 1280, full: '100%' } as const;
export type ContentWidth = keyof typeof contentWidth;
