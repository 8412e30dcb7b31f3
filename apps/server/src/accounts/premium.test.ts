import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { offer } from '../testing/offers';
import { startServer } from '../testing/server';
import { grantPremium, refusal, saveAlert, startWithPeers } from '../testing/watch';
import { givePremium, sellDemoPremium } from './premium';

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

  it('is made once for one id, however often and closely it is sent', async () => {
    const server = await startServer();
    const user = await server.signUp();
    const other = await server.signUp();
    const purchase = { plan_id: 'week', purchase_id: randomUUID() };
    const endAfter = async (buyer: typeof user, body: object) =>
      (await buyer.post('/billing/purchase', body)).premium_expires_at.slice(0, 10);

    expect(await Promise.all([endAfter(user, purchase), endAfter(user, purchase)])).toEqual([
      '2027-03-17',
      '2027-03-17',
    ]);
    expect(await endAfter(user, { plan_id: 'year', purchase_id: purchase.purchase_id.toUpperCase() })).toBe(
      '2027-03-17',
    );
    expect(await endAfter(user, { ...purchase, purchase_id: randomUUID() })).toBe('2027-03-24');
    expect(await endAfter(other, purchase)).toBe('2027-03-17');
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

  it.each([
    ['a purchase', (db, id, now) => sellDemoPremium(db, id, { plan_id: 'week' }, now)],
    ["the operator's grant", (db, id, now) => givePremium(db, id, now + DAY_MS, now)],
  ])('is undone by %s, which resumes only what the lapse paused', async (_, regain) => {
    const { server, user, checkSelling } = await startLapsed();
    await user.get('/me');
    await regain(server.services.db, user.id, server.now());
    const running = { status: 'active', paused_reason: null };
    expect((await user.get('/alerts')).alerts).toMatchObject([
      { status: 'expired' },
      { status: 'paused', paused_reason: null },
      running,
      running,
      running,
      running,
    ]);
    expect(await checkSelling(offer(74))).toMatchObject({ checked: 4 });
  });

  it('says how many alerts must go to make room, and is right', async () => {
    const { server, user, alerts } = await startLapsed();
    const create = () =>
      user.send('POST', '/alerts', {
        origin_codes: ['LHR'],
        dest_codes: ['MAD'],
        depart_from: '2027-07-01',
        depart_to: '2027-07-02',
        max_price: 80,
        currency: 'EUR',
      });
    expect(JSON.stringify(await create())).toContain('you have 5. Delete 4 to make room');
    for (const { id } of alerts.slice(0, 3)) await user.send('DELETE', `/alerts/${id}`);
    expect(JSON.stringify(await create())).toContain('Delete one to make room');
    await user.send('DELETE', `/alerts/${alerts[3]!.id}`);
    expect(await saveAlert(server, user)).toHaveProperty('id');
  });

  it('lets the user swap which two run', async () => {
    const { alerts } = await startLapsed();
    expect(await alerts[0]!.edit({ status: 'active' })).toMatchObject({
      error: { code: 'alert_limit', message: expect.stringContaining('Pause one') },
    });
    await alerts[3]!.edit({ status: 'paused' });
    expect(await alerts[0]!.edit({ status: 'active' })).toMatchObject({
      status: 'active',
      paused_reason: null,
    });
  });
});
