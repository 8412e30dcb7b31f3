/** axe cannot judge text over a gradient, so contrast is worked out here from the tokens. */
import { colors, GLOW_OPACITY, THEMES, tintOf, withOpacity, type Theme } from './colors';

const LEAST_CONTRAST = 4.5;

type Rgb = number[];
/** Colours from the bottom up. The first is opaque. */
type Layers = string[];

function flatten(layers: Layers): Rgb {
  return layers.reduce<Rgb>(
    (under, color) => {
      const [red, green, blue, alpha = 255] = color.match(/\w\w/g)!.map((pair) => parseInt(pair, 16));
      return [red!, green!, blue!].map((value, at) => (value * alpha + under[at]! * (255 - alpha)) / 255);
    },
    [0, 0, 0],
  );
}

/** As WCAG 2 defines it. */
function luminance(rgb: Rgb): number {
  const [red, green, blue] = rgb
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function contrast(text: string, ground: Layers): number {
  const both = [ground, [...ground, text]].map((layers) => luminance(flatten(layers)) + 0.05);
  return Math.max(...both) / Math.min(...both);
}

/** Every ground that text is set on, with each glow at its strongest, and the colours used there. */
function usesOf({ accent, glow }: Theme): [name: string, ground: Layers, texts: string[]][] {
  const { canvas, card, field, raised, outline, thumb, text, muted, warning, danger } = colors;
  const tones = Object.entries({ text, muted, accent, warning, danger });
  const allTones = tones.map(([, color]) => color);
  const pages = Object.entries({
    canvas: [canvas],
    'top glow': [canvas, withOpacity(accent, GLOW_OPACITY)],
    'bottom glow': [canvas, withOpacity(glow, GLOW_OPACITY)],
    card: [card],
  });
  type Use = ReturnType<typeof usesOf>[number];
  return [
    ...pages.map(([page, ground]): Use => [page, ground, allTones]),
    // Notices, tags, chosen chips and marked days.
    ...pages.flatMap(([page, ground]) =>
      tones.map(([tone, color]): Use => [
        `${tone} tint on ${page}`,
        [...ground, tintOf(color)],
        [color, text, muted],
      ]),
    ),
    ['field', [field], allTones],
    ['raised', [raised], allTones],
    ['segment track', [outline], [text, muted]],
    ['segment thumb', [thumb], [text]],
    ['accent fill', [accent], [canvas]],
    ...[accent, glow].flatMap((color): Use[] => [
      ["a destination's head", [card, withOpacity(color, 2 * GLOW_OPACITY)], [text]],
      ["a destination's foot", [card, withOpacity(color, GLOW_OPACITY)], allTones],
    ]),
  ];
}

it('measures contrast as WCAG does', () => {
  expect(contrast('#FFFFFF', ['#000000'])).toBeCloseTo(21);
  expect(contrast('#767676', ['#FFFFFF'])).toBeCloseTo(4.54);
  expect(contrast('#00000089', ['#FFFFFF'])).toBeCloseTo(4.54);
});

it.each(THEMES)('text keeps its contrast in $name', (theme) => {
  const tooFaint = usesOf(theme).flatMap(([name, ground, texts]) =>
    [...new Set(texts)]
      .filter((text) => contrast(text, ground) < LEAST_CONTRAST)
      .map((text) => `${text} on ${name}: ${contrast(text, ground).toFixed(2)}`),
  );
  expect(tooFaint).toEqual([]);
});
