import { colors, THEMES } from '../../apps/mobile/constants/colors';

export interface Colourway {
  mark: string;
  ground: string;
}

function accentOf(themeName: string): string {
  const theme = THEMES.find(({ name }) => name === themeName);
  if (!theme) throw new Error(`There is no theme named ${themeName}.`);
  return theme.accent;
}

/** By file name. app.json repeats each ground, for Android. */
export const COLOURWAYS = {
  classic: { mark: accentOf('Meadow'), ground: colors.canvas },
  mint: { mark: colors.canvas, ground: accentOf('Meadow') },
  azure: { mark: colors.canvas, ground: accentOf('Sky') },
  violet: { mark: accentOf('Dusk'), ground: colors.raised },
  peach: { mark: colors.canvas, ground: accentOf('Sunrise') },
  paper: { mark: colors.canvas, ground: colors.text },
} satisfies Record<string, Colourway>;

// Both are drawn upright around the origin, in a square of 100.
const TAG = 'M0-38 19-21V30H-19V-21Z';
const PLANE =
  'M0-13Q2.6-13 2.6-8V-1L16 8V11.5L2.6 7.5V16L7 20V23L0 21L-7 23V20L-2.6 16V7.5L-16 11.5V8L-2.6-1V-8Q-2.6-13 0-13Z';

interface Layout {
  /** The mark's size, where 1 suits a full icon. */
  scale: number;
  /** Left out, the ground is clear. */
  ground?: string;
  cornerRadius?: number;
}

/** A price tag with a plane cut out of it. One colour, so that it also serves as a silhouette. */
export const drawIcon = (mark: string, { scale, ground = 'none', cornerRadius = 0 }: Layout): string => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
    <mask id="tag">
      <g transform="scale(${0.88 * scale}) rotate(45) translate(0 -2)">
        <path d="${TAG}" fill="white" stroke="white" stroke-width="9" stroke-linejoin="round" />
        <circle cy="-27" r="4" />
        <path d="${PLANE}" stroke="black" stroke-linejoin="round" transform="translate(0 2)" />
      </g>
    </mask>
    <rect x="-50" y="-50" width="100" height="100" rx="${cornerRadius}" fill="${ground}" />
    <rect x="-50" y="-50" width="100" height="100" fill="${mark}" mask="url(#tag)" />
  </svg>`;
