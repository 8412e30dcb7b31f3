import { DAY_MS } from '@fpt/core/dates';
import { expect, it } from 'vitest';
import { clientOf, startServer } from '../../testing/server';

async function startCounting() {
  const server = await startServer();
  return {
    server,
    report: (events: object[]) => clientOf(server.url).send('POST', '/events', { events }),
    counts: () =>
      server.services.db.selectFrom('event_counts').selectAll().orderBy('day').orderBy('name').execute(),
  };
}

it('keeps events as daily counts and nothing more', async () => {
  const { server, report, counts } = await startCounting();
  const view = { name: 'screen_view', screen: 'alerts', user_id: 'someone' };
  expect(await report([view, view, { name: 'alert_created' }])).toEqual({ status: 204 });
  server.advanceClock(DAY_MS);
  await report([view]);
  expect(await counts()).toEqual([
    { day: '2027-03-10', name: 'alert_created', screen: '', count: 1 },
    { day: '2027-03-10', name: 'screen_view', screen: 'alerts', count: 2 },
    { day: '2027-03-11', name: 'screen_view', screen: 'alerts', count: 1 },
  ]);
});

it('stops at 1,000 kinds a day, and goes on counting the known ones', async () => {
  const { report, counts } = await startCounting();
  for (let batch = 0; batch < 6; batch++) {
    await report(Array.from({ length: 200 }, (_, index) => ({ name: `e${batch * 200 + index}` })));
  }
  await report([{ name: 'e0' }]);
  const rows = await counts();
  expect([rows.length, rows[0]]).toMatchObject([1000, { name: 'e0', count: 2 }]);
});
