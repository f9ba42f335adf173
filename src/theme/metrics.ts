export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { small: 8, control: 12, card: 16, cover: 20, sheet: 24, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  /** The height of a text field or a large button. */
  control: 52,
  fab: 56,
  /** The bottom padding that lets a list scroll clear of the floating button. */
  fabClearance: 96,
  /** The height above the tab bar that a toast and the floating button cover. */
  toastClearance: 160,
} as const;

export const durationsMs = { fast: 150, normal: 220, slow: 300 } as const;
