import type { Page } from 'playwright-core';
import type { ScreenName } from '../../apps/mobile/lib/analytics';
import { card, fillLondonBarcelona } from './alerts';
import { button, onboard, openTab, sees } from './app';

const TYPED_SENTENCE = 'flights from Dublin to Lisbon in July under 90 euros';

/** Uses every screen of a fresh install on sample fares, and calls `visit` while each is in front. */
export async function tourEveryScreen(page: Page, visit: (screen: ScreenName) => unknown) {
  const press = (name: string | RegExp) => button(page, name).click();
  async function arrive(screen: ScreenName, sign: string | RegExp) {
    await sees(page, sign);
    await visit(screen);
  }

  await arrive('onboarding', 'Home airport');
  await onboard(page);
  await arrive('alerts', 'No alerts yet');
  await press('Create alert');
  await arrive('create_alert', 'Depart');
  await press(/^To:/);
  await page.getByLabel('City, airport or code').fill('madr');
  await arrive('airport_picker', 'Madrid');
  await page.getByLabel('City, airport or code').clear();
  await press(/^Map/);
  await arrive('map', 'Drag to turn the globe');
  await press('Close');
  await fillLondonBarcelona(page);
  await press('Save');

  await card(page).click();
  await arrive('alert_detail', 'Simulate a drop');
  await press('Edit');
  await arrive('edit_alert', 'Depart');
  await press('Back');
  await press('Back');

  await press(/^Drops/);
  await arrive('drops', 'No drops yet');
  await press('Back');

  await press(/^Copilot/);
  await page.getByLabel('Your trip, in one sentence').fill(TYPED_SENTENCE);
  await arrive('copilot', 'To: Lisbon (LIS)');
  await press('Confirm');
  await sees(page, 'Dublin to Lisbon');

  await openTab(page, 'Search');
  await arrive('search', 'Search flights');
  await openTab(page, 'Settings');
  await arrive('settings', 'Data credits');
  await press(/^Free plan/);
  await arrive('paywall', '365 days');
  await press(/^Get premium/);
  await sees(page, 'End premium now');

  await openTab(page, 'Explore');
  await press('Flip for live price');
  await arrive('explore', /^(Same as listed|(Up|Down) €)/);
  await press(/See the price calendar$/);
  await arrive('calendar', 'Cheapest shown');
  await button(page, /among the cheapest/)
    .last()
    .click();
  await arrive('results', /^\d+ flights?$/);
  await button(page, /LHR → /)
    .first()
    .click();
  await arrive('flight_detail', /^Book/);
}
