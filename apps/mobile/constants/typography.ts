import { Platform, StyleSheet, type TextStyle } from 'react-native';

// On the web only rem follows the reader's text size. Phones scale points themselves.
export const scalable = (points: number) =>
  Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;

const face = (fontFamily: string, points: number, lineHeight: number, extra?: TextStyle): TextStyle => ({
  fontFamily,
  fontSize: scalable(points),
  lineHeight: scalable(lineHeight),
  ...extra,
});

const figures = (points: number, letterSpacing = 0) =>
  face('Inter800', points, Math.round(points * 1.25), { fontVariant: ['tabular-nums'], letterSpacing });

export const typography = StyleSheet.create({
  tabTitle: face('Jakarta800', 32, 40, { letterSpacing: -0.8 }),
  sheetTitle: face('Jakarta800', 22, 28, { letterSpacing: -0.4 }),
  section: face('Jakarta800', 20, 26, { letterSpacing: -0.3 }),
  button: face('Jakarta800', 16, 22),
  cardTitle: face('Jakarta600', 16, 22),
  body: face('Jakarta500', 16, 23),
  row: face('Jakarta700', 14, 20),
  secondary: face('Jakarta500', 13, 18),
  label: face('Jakarta500', 13, 18, { letterSpacing: 0.6, textTransform: 'uppercase' }),
  tag: face('Jakarta700', 12, 16),
  headlinePrice: figures(42, -1.2),
  detailPrice: figures(36, -1),
  cardPrice: figures(18, -0.2),
  rowPrice: figures(14),
  cellPrice: figures(11),
  cellNote: face('Jakarta500', 11, 14),
});

export type TextVariant = keyof typeof typography;
