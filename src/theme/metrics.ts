export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { checkbox: 9, chip: 12, button: 16, card: 18, sheet: 24, tile: 28, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 52,
  chip: 36,
  tabBar: 54,
  cardMargin: 10,
  /** `cardMargin` plus a card's padding, so that text on the page lines up with text in a card. */
  pageInset: 26,
} as const;

export const durationsMs = { fast: 160, normal: 240, pulse: 300, completionDelay: 600, toast: 6000 } as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

export const PRESSED_SCALE = 0.96;
