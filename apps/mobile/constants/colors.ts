export const colors = {
  canvas: '#0A0A0A',
  card: '#111111',
  field: '#181818',
  raised: '#1F1F23',
  outline: '#1C1C1C',
  thumb: '#2C2C2C',
  scrim: '#0000009E',
  glass: '#161616CC',
  text: '#FFFFFF',
  muted: '#FFFFFF99',
  faint: '#FFFFFF3D',
  warning: '#E6A000',
  danger: '#FF7070',
} as const;

export interface Theme {
  id: number;
  name: string;
  accent: string;
  /** The accent's partner in the glows and gradients. */
  glow: string;
}

export const THEMES: readonly [Theme, ...Theme[]] = [
  { id: 1, name: 'Meadow', accent: '#4ADE80', glow: '#14B8A6' },
  { id: 2, name: 'Sky', accent: '#60B8FF', glow: '#6366F1' },
  { id: 3, name: 'Lagoon', accent: '#2DE0D2', glow: '#0EA5E9' },
  { id: 4, name: 'Dusk', accent: '#B9A2FF', glow: '#EC4899' },
  { id: 5, name: 'Blossom', accent: '#FF9AD0', glow: '#A855F7' },
  { id: 6, name: 'Sunrise', accent: '#FFB088', glow: '#F43F5E' },
  { id: 7, name: 'Citrus', accent: '#D4F04E', glow: '#22C55E' },
];

export const TINT_OPACITY = 0.12;
export const GLOW_OPACITY = 0.14;

/** A six-digit hex colour at some opacity. */
export const withOpacity = (color: string, opacity: number): string =>
  color.slice(0, 7) +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const tintOf = (color: string): string => withOpacity(color, TINT_OPACITY);
