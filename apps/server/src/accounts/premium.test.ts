import { DAY_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { offer } from '../testing/offers';
import { startServer } from '../testing/server';
import { grantPremium, refusal, saveAlert, startWithPeers } from '../testing/watch';

describe('a purchase', () => {
  it('adds its days in demo mode, and is restored', async () => {
    const user = await (await startServer()).signUp();
    expect(await user.post('/billing/restore')).toMatchObject({
      is_premium: false,
      premium_expires_at: null,
    });
    const ends = [];
    for (const plan_id of ['week', 'month', 'year']) {
      ends.push((await user.post('/billing/purchase', { plan_id })).premium_expires_at.slice(0, 10));
    }
    expect(ends).toEqual(['2027-03-17', '2027-04-16', '2028-04-15']);
    expect(await user.post('/billing/restore')).toMatchObject({ is_premium: true });
    expect(await user.post('/demo/lapse')).toMatchObject({ is_premium: false });
  });

  it('is forbidden with real fares', async () => {
    const { user } = await startWithPeers();
    expect(await user.send('POST', '/billing/purchase', { plan_id: 'week' })).toMatchObject(
      refusal(403, 'forbidden'),
    );
    expect(await user.get('/me')).toMatchObject({ is_premium: false });
  });
});

describe('a lapse', () => {
  async function startLapsed() {
    const scene = await startWithPeers();
    const { server, user } = scene;
    await grantPremium(server, user, DAY_MS);
    expect(await user.patch('/me', { animated_bg: true })).toMatchObject({ animated_bg: true });
    const alerts = [];
    for (const status of ['active', 'active', 'active', 'active', 'paused']) {
      alerts.push(await saveAlert(server, user, { status }));
    }
    await saveAlert(server, user, { depart_from: '2027-03-10', depart_to: '2027-03-10' });
    server.advanceClock(2 * DAY_MS);
    return { ...scene, alerts };
  }

  it('keeps the two newest running alerts at the next request, and ends the animation', async () => {
    const { user } = await startLapsed();
    const lapsed = { status: 'paused', paused_reason: 'premium_lapsed' };
    expect((await user.get('/alerts')).alerts).toMatchObject([
      { status: 'expired' },
      { status: 'paused', paused_reason: null },
      { status: 'active' },
      { status: 'active' },
      lapsed,
      lapsed,
    ]);
    expect(await user.get('/me')).toMatchObject({ is_premium: false, animated_bg: false });
    expect(await user.send('PATCH', '/me', { animated_bg: true })).toMatchObject(
      refusal(402, 'premium_required'),
    );
  });

  it('takes effect at the next check, when that comes first', async () => {
    const { checkSelling, pushes, alerts } = await startLapsed();
    expect(await checkSelling(offer(74))).toMatchObject({ checked: 2 });
    expect(new Set(pushes().map(({ data }) => data.alert_id))).toEqual(
      new Set([alerts[2]!.id, alerts[3]!.id]),
    );
  });

  it('lets the user swap which two run', async () => {
    const { alerts } = await startLapsed();
    expect(await alerts[0]!.edit({ status: 'active' })).toMatchObject({ error: { code: 'alert_limit' } });
    await alerts[3]!.edit({ status: 'paused' });
    expect(await alerts[0]!.edit({ status: 'active' })).toMatchObject({
      status: 'active',
      paused_reason: null,
    });
  });
});
