import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { ALERT_STATUSES } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { formatMoney } from '@fpt/core/money';
import { routeName } from '@fpt/core/trips';
import { describe, expect, test } from 'vitest';
import { statusTag } from '../apps/mobile/lib/alerts/wording';
import { version } from '../package.json';
import { startNextOffline } from './support/alerts';
import { button, openApp, openTab, sees, seesNo, startProduct } from './support/app';

const FIXTURES = join(import.meta.dirname, 'fixtures/app-cache');
const RELEASES = readdirSync(FIXTURES).map((file) => basename(file, '.json'));

test('this release has kept its cache: `npx tsx e2e/support/writeAppCache.ts` writes it', () => {
  expect(RELEASES).toContain(version);
});

describe.for(RELEASES)('the cache written by %s', (release) => {
  const { now, storage } = JSON.parse(readFileSync(join(FIXTURES, `${release}.json`), 'utf8'));
  const stored = (name: string) => JSON.parse(storage[`fpt.${name}`]).state;
  const { alerts, details }: { alerts: Alert[]; details: any[] } = stored('alerts');
  const { drops } = stored('drops');
  const { flights } = stored('flights');

  test('has alerts in every status, offers, flights, and drops both seen and unseen', () => {
    expect(new Set(alerts.map(({ status }) => status))).toEqual(new Set(ALERT_STATUSES));
    expect(new Set(drops.map(({ isSeen }: any) => isSeen))).toEqual(new Set([true, false]));
    expect(details[0].offers.length).toBeGreaterThan(0);
    expect(flights.length).toBeGreaterThan(0);
  });

  test('opens whole with no connection', async () => {
    const page = await openApp(await startProduct({ startAt: now }));
    await page.goto('/health');
    await page.evaluate((entries) => {
      localStorage.clear();
      Object.assign(localStorage, entries);
    }, storage);
    await startNextOffline(page);
    await page.goto('/');
    for (const shown of ["You're offline", 'Last updated', 'Sample fares']) await sees(page, shown);

    for (const alert of alerts) {
      const card = button(page, new RegExp(`^${routeName(alert)} `));
      await sees(card, statusTag(alert).label);
      await sees(card, `Budget ${formatMoney(alert.max_price, alert.currency)}`);
      if (alert.last_price !== null) await sees(card, formatMoney(alert.last_price, alert.currency));
      const hasUnseenDrop = drops.some((drop: any) => drop.alert_id === alert.id && !drop.isSeen);
      await (hasUnseenDrop ? sees : seesNo)(card, 'New drop');
    }
    await openTab(page, 'Settings');
    await sees(page, stored('account').preferences.home_airport_code);
    await seesNo(page, 'Free plan');

    for (const { id, offers } of details) {
      await page.goto(`/app/alert/${id}`);
      await page.getByRole('img', { name: /^Price history/ }).waitFor();
      await expect.poll(() => button(page, /\d\d:\d\d.* → /).count()).toBe(offers.length);
    }
    for (const { offer } of flights) {
      await page.goto(`/app/flight/${offer.id}`);
      await sees(page, formatMoney(offer.price, offer.currency));
      for (const { flight_no } of offer.segments) await sees(page, flight_no);
    }
  });
});
