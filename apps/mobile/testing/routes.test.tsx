import { readdirSync } from 'node:fs';
import { draftHref, flightHref, newAlertHref, paywallHref, type Draft } from '@/lib/links';
import { launch, launchOnboarded, ROUTES_FOLDER, sees } from './app';
import { ALERT, OFFER } from './fixtures';
import { server } from './server';

const TRIP: Draft = {
  origin_codes: ['LHR'],
  dest_codes: ['BCN'],
  depart_from: '2027-07-09',
  depart_to: '2027-07-09',
  currency: 'EUR',
};

/** Each route's file, an address that leads to it, and what it must show. */
const ROUTES: Record<string, [address: string, ...shown: (string | RegExp)[]]> = {
  '(tabs)/index.tsx': ['/', /LHR → BCN/, '€74', 'Active'],
  '(tabs)/explore.tsx': ['/explore', 'Lisbon', /€58/],
  '(tabs)/search.tsx': ['/search', /London Heathrow/, 'Search flights'],
  '(tabs)/settings.tsx': ['/settings', /London Heathrow/, 'Meadow', 'Free plan'],
  'alert/new.tsx': [newAlertHref(TRIP), /Barcelona El Prat/, /^Save/],
  'alert/[id]/index.tsx': [`/alert/${ALERT.id}`, '€6 under your €80 budget', /21:55/],
  'alert/[id]/edit.tsx': [`/alert/${ALERT.id}/edit`, /15 Jul/, /^Save/],
  'flight/[id].tsx': [flightHref(OFFER.id), /21:55/, /British Airways/, 'Book for €74'],
  'results.tsx': [draftHref('/results', TRIP), /21:55/, 'Watch this trip'],
  'calendar.tsx': [draftHref('/calendar', TRIP), 'July 2027', '€67'],
  'paywall.tsx': [paywallHref('search'), 'Skip the queue', 'Week', 'Month', 'Year'],
  'drops.tsx': ['/drops', 'No drops yet'],
  'join.tsx': ['/join', 'Your link', 'The alert on this device comes along'],
  'home-screen.tsx': ['/home-screen', 'Make a link', /Share menu/],
  '+not-found.tsx': ['/nowhere', /LHR → BCN/],
};

describe('every route draws its content', () => {
  it.each(Object.entries(ROUTES))('%s', async (file, [address, ...shown]) => {
    // Premium, so as not to sit through the queue.
    server.user.is_premium = file === 'results.tsx';
    await launchOnboarded(address);
    for (const text of shown) await sees(text);
  });

  it('onboarding.tsx', async () => {
    await launch();
    await sees('Where do you fly from?');
  });

  it('and none is left out', () => {
    const files = readdirSync(ROUTES_FOLDER, { recursive: true, encoding: 'utf8' })
      .map((file) => file.replaceAll('\\', '/'))
      .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));
    expect(files.sort()).toEqual([...Object.keys(ROUTES), 'onboarding.tsx'].sort());
  });
});
