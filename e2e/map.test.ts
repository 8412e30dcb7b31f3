import type { Locator, Page } from 'playwright-core';
import { describe, expect, it } from 'vitest';
import { button, openApp, sees, startProduct } from './support/app';
import { seriousAxeFindings } from './support/browse';

const map = (page: Page) => page.getByRole('group', { name: 'Airport map' });
const clusters = (page: Page) => button(map(page), /^\d+ airports around /);
const pins = (page: Page) => button(map(page), /^[A-Z]{3} /);
const clusterAround = (page: Page, city: string) => button(map(page), new RegExp(`around ${city},`));
const settled = (page: Page) => expect.poll(() => map(page).getAttribute('aria-busy')).toBe('false');

const openPicker = (page: Page) => button(page, /^Home airport:/).click();

async function openMap(page: Page) {
  await button(page, /^Map/).click();
  await clusters(page).first().waitFor();
}

async function onMap(options?: Parameters<typeof openApp>[1]) {
  const page = await openApp(await startProduct(), options);
  await openPicker(page);
  await openMap(page);
  return page;
}

async function centreOf(page: Page, target = map(page)) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

async function drag(page: Page, from: { x: number; y: number }, right: number, down: number) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + right, from.y + down, { steps: 12 });
  await page.mouse.up();
}

async function zoomOut(page: Page) {
  while (await button(page, 'Zoom out').isEnabled()) {
    await button(page, 'Zoom out').click();
    await settled(page);
  }
}

/** Taps the cluster that Heathrow leads until it is a pin, and gives each cluster's count. */
async function zoomToHeathrow(page: Page) {
  const counts: number[] = [];
  while ((await button(map(page), /^LHR /).count()) === 0) {
    const cluster = clusterAround(page, 'London').first();
    counts.push(parseInt(await cluster.innerText()));
    await cluster.click();
    await settled(page);
  }
  return counts;
}

describe('the airport map', () => {
  it('acceptance 10: map clustering', async () => {
    const page = await onMap();
    expect(await clusters(page).count()).toBeGreaterThan(10);
    expect(await seriousAxeFindings(page)).toEqual([]);

    const counts = await zoomToHeathrow(page);
    expect(counts[0]).toBeGreaterThan(50);
    expect(counts.length).toBeLessThanOrEqual(3);
    expect(counts).toEqual(counts.toSorted((a, b) => b - a));
    expect(await pins(page).count()).toBeGreaterThan(1);
    expect(await seriousAxeFindings(page)).toEqual([]);

    await button(map(page), /^LHR /).click();
    await button(page, /^Home airport: .*LHR/).waitFor();
    expect(await page.getByRole('dialog').count()).toBe(0);
  });

  it('zooms with its buttons, and no further out than the whole globe', async () => {
    const page = await onMap();
    const count = async () => parseInt(await clusterAround(page, 'London').innerText());
    const atStart = await count();

    await button(page, 'Zoom in').click();
    await settled(page);
    expect(await count()).toBeLessThan(atStart);

    await zoomOut(page);
    expect(await count()).toBeGreaterThan(atStart);
  });

  it('turns over the date line', async () => {
    const page = await onMap();
    await zoomOut(page);
    const centre = await centreOf(page);
    await drag(page, centre, 0, -150);
    for (let turns = 0; turns < 3; turns++) await drag(page, { x: centre.x + 90, y: centre.y }, -180, 0);

    const sydney = await centreOf(page, clusterAround(page, 'Sydney'));
    const losAngeles = await centreOf(page, clusterAround(page, 'Los Angeles'));
    expect(sydney.x).toBeLessThan(losAngeles.x);
    expect(await clusterAround(page, 'London').count()).toBe(0);
  });

  it.each<[string, (pin: Locator) => Promise<void>]>([
    ['a key', (pin) => pin.press('Enter')],
    ['a tap', (pin) => pin.click()],
  ])('picks nothing when a drag starts on a pin, and picks it with %s afterwards', async (_, pick) => {
    const page = await onMap();
    await zoomToHeathrow(page);
    const heathrow = button(map(page), /^LHR /);
    const before = await centreOf(page, heathrow);
    await drag(page, before, 0, 80);
    await expect.poll(async () => (await centreOf(page, heathrow)).y).toBeGreaterThan(before.y + 50);

    await pick(heathrow);
    await button(page, /^Home airport: .*LHR/).waitFor();
  });

  it('zooms with a pinch', async () => {
    const page = await onMap({ hasTouch: true });
    const count = async () => parseInt(await clusterAround(page, 'London').innerText());
    const atStart = await count();
    const { x, y } = await centreOf(page, clusterAround(page, 'London'));
    const screen = await page.context().newCDPSession(page);
    const fingers = (gap: number) => [-1, 1].map((side, id) => ({ id, x: x + side * gap, y }));

    await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(20) });
    for (let gap = 25; gap <= 130; gap += 5)
      await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(gap) });
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(count).toBeLessThan(atStart / 2);
  });

  it('says when it could not be downloaded, and tries again', async () => {
    const page = await openApp(await startProduct());
    await page.route('**/maps-*', (route) => route.abort());
    await page.reload();
    await openPicker(page);
    await button(page, /^Map/).click();
    await sees(page, "Couldn't load the map");

    await page.unrouteAll();
    await button(page, 'Retry').click();
    await clusters(page).first().waitFor();
  });
});
