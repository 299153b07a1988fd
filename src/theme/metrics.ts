export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const corner = { field: 12, card: 18, sheet: 24, pill: 999 } as const;
export const TOUCH_TARGET = 44;

export const typeScale = {
  display: { fontSize: 28, fontWeight: '800' },
  title: { fontSize: 24, fontWeight: '800' },
  heading: { fontSize: 18, fontWeight: '800' },
  strong: { fontSize: 15, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, fontWeight: '600' },
  small: { fontSize: 12 },
} as const;
