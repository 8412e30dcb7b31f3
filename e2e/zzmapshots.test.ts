import { it } from 'vitest';
import { button, openApp, startProduct } from './support/app';
it('shots', async () => {
  const page = await openApp(await startProduct());
  const shot = async (n: string) => { await page.waitForTimeout(700); await page.screenshot({ path: `/tmp/mapshots/m${n}.png` }); };
  await button(page, /^Home airport:/).click(); await shot('0');
  await button(page, /^Map/).click(); await shot('1');
  for (const n of '234') { await button(page, /around London,/).first().click(); await shot(n); }
});
