export const spacing = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const radii = { tag: 6, row: 12, card: 16, studyCard: 20, sheet: 24, pill: 28 } as const;
export const sizes = { touchTarget: 44, button: 52, disc: 72, contentWidth: 560 } as const;

export const shadows = {
  card: '0 2px 8px rgba(15, 23, 42, 0.07)',
  floating: '0 4px 14px rgba(15, 23, 42, 0.14)',
  studyCard: '0 8px 16px rgba(15, 23, 42, 0.12)',
} as const;

export const typeScale = {
  score: { fontSize: 48, lineHeight: 60, isBold: true },
  display: { fontSize: 32, lineHeight: 42, isBold: true },
  title: { fontSize: 26, lineHeight: 34, isBold: true },
  lead: { fontSize: 20, lineHeight: 28, isBold: false },
  heading: { fontSize: 18, lineHeight: 25, isBold: true },
  body: { fontSize: 16, lineHeight: 23, isBold: false },
  small: { fontSize: 14, lineHeight: 20, isBold: false },
  caption: { fontSize: 12, lineHeight: 17, isBold: false },
  tab: { fontSize: 11, lineHeight: 15, isBold: false },
} as const;

export const MOTION_DURATION_MS = 300;

export type Spacing = keyof typeof spacing;
export type TextVariant = keyof typeof typeScale;
