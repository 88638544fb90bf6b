export const TOUCH_TARGET = 48
export const COLUMN_WIDTH = 640

export const spacing = { xs: 4, s: 8, m: 12, l: 16, xl: 24 }
export const radius = { chip: 8, row: 12, card: 16, pill: 999 }

/** Figures keep their width as they change. */
export const tabular = { fontVariant: ['tabular-nums'] }

/** What a plain Pressable looks like under a thumb. */
export const pressedStyle = { opacity: 0.6 }
