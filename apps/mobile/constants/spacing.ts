export const space = { xs: 4, sm: 8, md: 12, lg: 16, card: 20, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, card: 13, sheet: 22, pill: 999 } as const;

export const size = {
  hairline: 1,
  chipOutline: 1.5,
  touch: 44,
  button: 48,
  dayCell: 48,
  field: 50,
  addButton: 54,
  row: 60,
  tabBar: 62,
  iconWell: 36,
  icon: 20,
  smallIcon: 16,
  dot: 8,
  chart: 150,
  chartLine: 2,
  /** How far a swipe or a pull must go to count. */
  drag: 88,
  /** In a wide window the app is a column this wide. */
  column: 480,
} as const;
