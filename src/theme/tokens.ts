export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { cover: 6, chip: 8, card: 16, sheet: 28, pill: 999 } as const;

export const MIN_TOUCH_TARGET = 48;

/** Width divided by height. */
export const COVER_ASPECT_RATIO = 2 / 3;

/** Sheets, dialogs and forms stay this narrow on a tablet and in landscape. */
export const MAX_CONTENT_WIDTH = 640;

export const CONTENT_COLUMN_STYLE = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
} as const;

/** The bottom padding that lets a list scroll clear of the floating button. */
export const FAB_CLEARANCE = 96;

export const TRANSITION_DURATION_MS = 250;

export const SHADOW = {
  cover: '0 1px 3px rgba(0, 0, 0, 0.25)',
  floating: '0 2px 12px rgba(0, 0, 0, 0.2)',
} as const;

/** Literata, for titles, quotations and large figures. Android selects a weight by family name. */
export const SERIF_FONT = {
  regular: 'Literata_400Regular',
  italic: 'Literata_400Regular_Italic',
  semiBold: 'Literata_600SemiBold',
} as const;

/** Caps on the system's font scale. Body text has none. */
export const MAX_FONT_SCALE = {
  /** For text in a bar, tile or cell that cannot grow. */
  compact: 1.3,
  /** For headings and buttons, whose words would otherwise break. */
  prominent: 1.5,
} as const;
