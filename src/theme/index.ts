import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0d1016',
  surface: '#151a22',
  raised: '#1d2430',
  overlay: '#2a3342',
  border: '#262e3b',
  text: '#f5f7fa',
  secondary: '#aab3c2',
  tertiary: '#8792a3',
  accent: '#ff7a2f',
  accentLight: '#ff9a52',
  onAccent: '#1b0d04',
  success: '#3ddc84',
  warning: '#f5c443',
  danger: '#ff7070',
  info: '#6cb0ff',
  violet: '#bd9cff',
  neutral: '#aab3c2',
} as const;

export type ColorName = keyof typeof colors;
export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'info' | 'violet' | 'neutral';

export const avatarColors = ['#3c5a99', '#2b7566', '#9c4f3a', '#7a4a9e', '#5d6b2d', '#8a3b63'];

/** Returns `tone` at 13% opacity as a fill and at 26% as a border. */
export function getTint(tone: Tone): { backgroundColor: string; borderColor: string } {
  return { backgroundColor: `${colors[tone]}21`, borderColor: `${colors[tone]}42` };
}

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  cardPadding: 14,
  rowPadding: 10,
} as const;
export const radius = { tile: 12, control: 16, card: 20, sheet: 28, full: 999 } as const;
export const sizes = { control: 52, touchTarget: 44, tabBar: 56 } as const;

export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  title: { fontSize: 28, lineHeight: 34, fontFamily: fonts.bold, letterSpacing: -0.7 },
  heading: { fontSize: 20, lineHeight: 26, fontFamily: fonts.bold, letterSpacing: -0.3 },
  section: { fontSize: 17, lineHeight: 22, fontFamily: fonts.semibold, letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fonts.regular },
  detail: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
} satisfies Record<string, TextStyle>;
