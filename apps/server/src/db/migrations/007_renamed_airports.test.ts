import { expect, it } from 'vitest';
import { flight, offer } from '../../testing/offers';
import { selling } from '../../testing/peer';
import { startWatching } from '../../testing/watch';
import { renameAirports } from './007_renamed_airports';

const fromPalmBeach = (from_code: string) =>
  offer(74, {
    segments: [flight({ from_code, depart_at: '2027-07-09T06:40', arrive_at: '2027-07-09T22:00' })],
  });

it.each([
  ['PBI', ['DJT']],
  ['MIA,PBI,FLL', ['MIA', 'DJT', 'FLL']],
  ['PBI,MIA,DJT', ['MIA', 'DJT']],
  ['DJT,PBI', ['DJT']],
])('an alert stored from %s is from %j, and keeps its history and its offer', async (stored, codes) => {
  const { server, gateway, user, alert } = await startWatching([fromPalmBeach('DJT')], {
    origin_codes: codes,
  });
  const { db } = server.services;
  await db.updateTable('alerts').set({ origin_codes: stored }).execute();
  await db.updateTable('users').set({ home_airport_code: 'PBI' }).execute();
  await db
    .updateTable('offers')
    .set(({ fn, val }) => ({ facts: fn('replace', ['facts', val('DJT'), val('PBI')]) }))
    .execute();

  await renameAirports(db as never);

  expect(await user.get('/me')).toMatchObject({ home_airport_code: 'DJT' });
  await alert.edit({ origin_codes: stored.split(',') });
  const { origin_codes, history, offers } = await alert.read();
  expect([origin_codes.sort(), history.length]).toEqual([codes.toSorted(), 1]);
  for (const code of ['PBI', 'DJT']) {
    gateway.respond = selling(fromPalmBeach(code));
    const answer = await user.post(`/offers/${offers[0].id}/confirm`, { alert_id: alert.id });
    expect(answer).toMatchObject({ status: 'same', schedule_changed: false });
  }
});
