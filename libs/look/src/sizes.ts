/** Sizes are fixed points. Text also follows the system's text size. */
export const space = { xxs: 4, xs: 6, sm: 8, md: 10, lg: 12, xl: 16, xxl: 20, gutter: 18 } as const;

export const radius = { chip: 5, card: 10, control: 12, sheet: 14, dialog: 16, pill: 20, round: 999 } as const;

export const fontSize = { tiny: 10, small: 12, body: 14, large: 16, header: 17, title: 18, hero: 22, display: 24 } as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;
