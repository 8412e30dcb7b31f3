/** Renders the app's icons into apps/mobile/assets/icons: `npx tsx scripts/build-icons.ts` */
import { join } from 'node:path';
import { colors } from '../apps/mobile/constants/colors';
import { launchChromium } from './chromium';
import { COLOURWAYS, drawIcon } from './icons/artwork';
import { APP_DIR } from './paths';

/** Android's launchers crop an adaptive icon to its middle two thirds. */
const ADAPTIVE_SCALE = 2 / 3;
const CORNER_RADIUS = 22;

const browser = await launchChromium();
const page = await browser.newPage();

async function render(name: string, pixels: number, svg: string) {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(svg);
  await page.screenshot({ path: join(APP_DIR, 'assets/icons', `${name}.png`), omitBackground: true });
}

try {
  for (const [name, { mark, ground }] of Object.entries(COLOURWAYS)) {
    await render(name, 1024, drawIcon(mark, { scale: 1, ground }));
    await render(`${name}-adaptive`, 432, drawIcon(mark, { scale: ADAPTIVE_SCALE }));
    await render(`${name}-small`, 162, drawIcon(mark, { scale: 1, ground, cornerRadius: CORNER_RADIUS }));
  }
  await render('splash', 640, drawIcon(COLOURWAYS.classic.mark, { scale: 1 }));
  await render('notification', 96, drawIcon(colors.text, { scale: 1.4 }));
} finally {
  await browser.close();
}
