export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { mark: 4, input: 8, card: 12, sheet: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  sidebar: 224,
  rail: 72,
  detailPane: 360,
  dialog: 480,
  readableWidth: 720,
  /** Swipe-back starts only this close to the edge, which leaves the rest to a screen's own swipe. */
  swipeBackEdge: 24,
} as const;
