export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const gutters = { form: 24, settings: 16, chat: 12 } as const;

export const radii = {
  field: 16,
  card: 18,
  sheet: 28,
  bubble: 18,
  bubbleTail: 5,
  pill: 999,
} as const;

export const sizes = { control: 54, touchTarget: 44 } as const;

export const PRESSED_OPACITY = 0.7;
