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
  expect(await report([view, view, { name: 'alert_saved' }])).toEqual({ status: 204 });
  server.advanceClock(DAY_MS);
  await report([view]);
  expect(await counts()).toEqual([
    { day: '2027-03-10', name: 'alert_saved', screen: '', count: 1 },
    { day: '2027-03-10', name: 'screen_view', screen: 'alerts', count: 2 },
    { day: '2027-03-11', name: 'screen_view', screen: 'alerts', count: 1 },
  ]);
});

it.for([{ name: 'me@example.com' }, { name: 'anything' }, { name: 'screen_view', screen: 'LHR-BCN' }])(
  "refuses %j, which is not one of the app's names",
  async (event) => {
    const { report, counts } = await startCounting();
    expect(await report([event])).toMatchObject({ status: 400, body: { error: { field: 'events' } } });
    expect(await counts()).toEqual([]);
  },
);
