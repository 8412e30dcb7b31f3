import { MAX_ALERTS_PER_USER, newAlertSchema } from '@fpt/core/alerts';
import { DAY_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { LONDON_BARCELONA, offer } from '../testing/offers';
import { grantPremium, refusal, saveAlert, startWatching, startWithPeers } from '../testing/watch';
import { newAlertRow } from './save';

const AT_LIMIT = refusal(402, 'alert_limit');
const SEPTEMBER = { depart_from: '2027-09-01', depart_to: '2027-09-05' };
const statusesOf = (replies: { status: number }[]) => replies.map(({ status }) => status).sort();

describe('a free user', () => {
  it('holds two alerts, triggered or paused, and has room again after a delete', async () => {
    const { server, user, alert, checkSelling } = await startWatching();
    await checkSelling(offer(74));
    await (await saveAlert(server, user)).edit({ status: 'paused' });
    expect(await user.send('POST', '/alerts', LONDON_BARCELONA)).toMatchObject(AT_LIMIT);
    expect(await user.send('POST', '/alerts', { ...LONDON_BARCELONA, status: 'paused' })).toMatchObject(
      AT_LIMIT,
    );
    expect(await user.send('POST', '/alerts', { ...LONDON_BARCELONA, id: alert.id })).toMatchObject({
      status: 200,
    });
    await user.send('DELETE', alert.path);
    expect(await user.send('POST', '/alerts', LONDON_BARCELONA)).toMatchObject({ status: 201 });
  });

  it('gets two alerts of many creates that race', async () => {
    const { user } = await startWithPeers();
    const replies = await Promise.all(
      [1, 2, 3, 4, 5].map(() => user.send('POST', '/alerts', LONDON_BARCELONA)),
    );
    expect(statusesOf(replies)).toEqual([201, 201, 402, 402, 402]);
    expect((await user.get('/alerts')).alerts).toHaveLength(2);
  });

  it('does not count expired alerts, until revivals race for the last place', async () => {
    const { server, user, alert } = await startWatching();
    const second = await saveAlert(server, user);
    server.advanceClock(130 * DAY_MS);
    await saveAlert(server, user, SEPTEMBER);
    const replies = await Promise.all([alert, second].map(({ path }) => user.send('PATCH', path, SEPTEMBER)));
    expect(statusesOf(replies)).toEqual([200, 402]);
  });

  it('runs two alerts of many resumes that race', async () => {
    const { server, user } = await startWithPeers();
    await grantPremium(server, user, DAY_MS);
    const alerts = await Promise.all([1, 2, 3, 4].map(() => saveAlert(server, user, { status: 'paused' })));
    server.advanceClock(2 * DAY_MS);
    const replies = await Promise.all(
      alerts.map(({ path }) => user.send('PATCH', path, { status: 'active' })),
    );
    expect(statusesOf(replies)).toEqual([200, 200, 402, 402]);
  });
});

it('a premium user holds 1,000 alerts', async () => {
  const { server, user } = await startWithPeers();
  await grantPremium(server, user);
  const request = newAlertSchema.parse(LONDON_BARCELONA);
  const rows = Array.from({ length: MAX_ALERTS_PER_USER - 1 }, () =>
    newAlertRow(user.id, request, server.now()),
  );
  for (const row of rows) await server.services.db.insertInto('alerts').values(row).execute();
  expect(await user.send('POST', '/alerts', LONDON_BARCELONA)).toMatchObject({ status: 201 });
  expect(await user.send('POST', '/alerts', LONDON_BARCELONA)).toMatchObject(AT_LIMIT);
});
