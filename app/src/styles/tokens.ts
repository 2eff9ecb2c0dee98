export { colors, tones, type Tone } from '@rotalight/core/look/colors';

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = { inner: 8, card: 12, sheet: 20, pill: 999 } as const;

export const size = {
  line: 1,
  accentLine: 3,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  iconHuge: 48,
  badge: 20,
  tile: 40,
  target: 44,
  button: 52,
  buttonLarge: 72,
  field: 56,
  header: 56,
  avatar: 72,
  drawer: 288,
} as const;

export const type = {
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  smallStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  subtitle: { fontSize: 20, lineHeight: 26, fontWeight: '600' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '600' },
  headline: { fontSize: 28, lineHeight: 34, fontWeight: '600' },
  display: { fontSize: 32, lineHeight: 40, fontWeight: '600' },
} as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

export const shadow = { card: '0 1px 4px rgba(17, 24, 39, 0.08)' } as const;
