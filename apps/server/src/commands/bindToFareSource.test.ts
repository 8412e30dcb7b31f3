import { DAY_MS } from '@fpt/core/dates';
import { expect, it } from 'vitest';
import { openServices } from '../services';
import { offer } from '../testing/offers';
import { selling, startPeer } from '../testing/peer';
import { clientOf, startServer } from '../testing/server';
import { grantPremium, refusal, saveAlert, startWatching } from '../testing/watch';
import { bindToFareSource } from './bindToFareSource';

it('keeps alerts but no sample price when real fares are connected', async () => {
  const demo = await startServer();
  const user = await demo.signUp();
  const alert = await saveAlert(demo, user);
  await user.post('/demo/drop', { alert_id: alert.id });
  const [sample] = (await alert.read()).offers;
  await demo.close();

  const gateway = await startPeer(selling(offer(79)));
  const { DATABASE_URL } = demo.services.settings;
  const real = await startServer({ env: { DATABASE_URL, FARE_PROVIDER_URL: gateway.url } });
  const client = clientOf(real.url, user.token);
  expect(await client.get(alert.path)).toMatchObject({
    status: 'active',
    last_price: null,
    last_notified_price: null,
    history: [],
    offers: [],
  });
  expect(await client.send('GET', `/offers/${sample.id}`)).toMatchObject(refusal(404, 'not_found'));
  expect(await real.check()).toMatchObject({ drops_listed: 1 });
});

it("ends premium bought in the demo, and keeps the operator's grants", async () => {
  const demo = await startServer();
  const buyer = await demo.signUp();
  const granted = await demo.signUp();
  await grantPremium(demo, granted, 30 * DAY_MS);
  const grant = await granted.get('/me');
  for (const user of [buyer, granted]) await user.post('/billing/purchase', { plan_id: 'year' });
  for (const dest of ['MAD', 'FCO', 'AMS']) await saveAlert(demo, buyer, { dest_codes: [dest] });
  await demo.close();

  const { DATABASE_URL } = demo.services.settings;
  const real = await startServer({
    env: { DATABASE_URL, FARE_PROVIDER_URL: (await startPeer(selling())).url },
  });
  expect(await real.check()).toMatchObject({ checked: 2 });
  expect(await clientOf(real.url, granted.token).get('/me')).toEqual(grant);
  expect(await clientOf(real.url, buyer.token).get('/me')).toMatchObject({ is_premium: false });
  expect(await clientOf(real.url, buyer.token).get('/alerts')).toMatchObject({
    alerts: [
      { status: 'active' },
      { status: 'active' },
      { status: 'paused', paused_reason: 'premium_lapsed' },
    ],
  });
});

it('checks real fares at once, however recently samples were checked', async () => {
  const demo = await startServer();
  await demo.check();
  await demo.close();
  const { DATABASE_URL } = demo.services.settings;
  const real = await startServer({ env: { DATABASE_URL, FARE_PROVIDER_URL: (await startPeer()).url } });
  expect(await clientOf(real.url).get('/health')).toMatchObject({ demo: false, last_check_at: null });
});

it('refuses to run the demo on a database of real fares, and leaves it as it was', async () => {
  const { server, alert } = await startWatching();
  const before = await alert.read();
  const demo = await openServices({ ...server.services.settings, FARE_PROVIDER_URL: undefined });
  await expect(bindToFareSource(demo)).rejects.toThrow('Set FARE_PROVIDER_URL');
  await demo.close();
  expect(await alert.read()).toEqual(before);
});
