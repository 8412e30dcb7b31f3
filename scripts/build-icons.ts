/** Renders the app's icons into apps/mobile/assets/icons and apps/mobile/public: `npx tsx scripts/build-icons.ts` */
import { join } from 'node:path';
import { colors } from '../apps/mobile/constants/colors';
import { launchChromium } from './chromium';
import { COLOURWAYS, drawIcon } from './icons/artwork';
import { APP_DIR } from './paths';

/** Android's launchers crop an adaptive icon to its middle two thirds. */
const ADAPTIVE_SCALE = 2 / 3;
/** A browser may crop a maskable icon to a circle of four fifths of its width. */
const MASKABLE_SCALE = 0.8;
const CORNER_RADIUS = 22;

const browser = await launchChromium();
const page = await browser.newPage();

async function render(name: string, pixels: number, svg: string, folder = 'assets/icons') {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(svg);
  await page.screenshot({ path: join(APP_DIR, folder, `${name}.png`), omitBackground: true });
}

try {
  for (const [name, { mark, ground }] of Object.entries(COLOURWAYS)) {
    await render(name, 1024, drawIcon(mark, { scale: 1, ground }));
    await render(`${name}-adaptive`, 432, drawIcon(mark, { scale: ADAPTIVE_SCALE }));
    await render(`${name}-small`, 162, drawIcon(mark, { scale: 1, ground, cornerRadius: CORNER_RADIUS }));
  }
  await render('splash', 640, drawIcon(COLOURWAYS.classic.mark, { scale: 1 }));
  await render('notification', 96, drawIcon(colors.text, { scale: 1.4 }));

  const { mark, ground } = COLOURWAYS.classic;
  for (const pixels of [192, 512])
    await render(
      `icon-${pixels}`,
      pixels,
      drawIcon(mark, { scale: 1, ground, cornerRadius: CORNER_RADIUS }),
      'public',
    );
  await render('icon-maskable', 512, drawIcon(mark, { scale: MASKABLE_SCALE, ground }), 'public');
  await render('apple-touch-icon', 180, drawIcon(mark, { scale: 1, ground }), 'public');
  await render('badge', 96, drawIcon(colors.text, { scale: 1.4 }), 'public');
} finally {
  await browser.close();
}
