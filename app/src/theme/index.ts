export const colors = {
  page: '#1a1a1a',
  card: '#2a2a2a',
  raised: '#333333',
  line: '#444444',
  text: '#ffffff',
  secondary: '#cccccc',
  /** Falls under 4.5:1 on `raised`. */
  muted: '#999999',
  accent: '#81b0ff',
  success: '#4caf50',
  pending: '#ff9800',
  failure: '#ff6b6b',
  onFill: '#1a1a1a',
  paper: '#ffffff',
  ink: '#1a1a1a',
  fadedInk: '#595959',
  paperLine: '#cccccc',
  scrim: 'rgba(0, 0, 0, 0.8)',
} as const;
export type ColorName = keyof typeof colors;

/** The ground that keeps each tone's own colour readable. */
export const tints = {
  accent: '#222d40',
  success: '#1d2c1e',
  pending: '#382a14',
  failure: '#3a2222',
  secondary: colors.raised,
} as const;
export type Tone = keyof typeof tints;

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 32,
} as const;

export const radii = { row: 8, button: 12, card: 20, pill: 999 } as const;

export const fonts = {
  regular: 'PlusJakartaSans-Regular',
  semibold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  mono: 'JetBrainsMono-Regular',
  monoBold: 'JetBrainsMono-Bold',
} as const;

export const typeScale = {
  caption: { fontSize: 12, lineHeight: 17 },
  small: { fontSize: 14, lineHeight: 20 },
  body: { fontSize: 16, lineHeight: 23 },
  heading: { fontSize: 18, lineHeight: 25 },
  title: { fontSize: 24, lineHeight: 32 },
} as const;

export const sizes = {
  touch: 48,
  button: 54,
  header: 56,
  dialog: 380,
  widestPhone: 430,
} as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;
