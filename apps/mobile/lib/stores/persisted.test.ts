import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { alertSchema, dropNotificationSchema } from '@fpt/core/api';
import { describe, expect, it } from 'vitest';
import { startServer, temporaryFolder } from '../../../server/src/testing/server';
import { launch, newHardware } from '../../testing/devices';

const fixture = (path: string) => join(import.meta.dirname, '../../../../e2e', path);
const readFixture = (path: string) => JSON.parse(readFileSync(fixture(path), 'utf8'));

function hardwareWith(stores: Record<string, object>) {
  const hardware = newHardware();
  for (const [name, state] of Object.entries(stores))
    hardware.storage.set(`fpt.${name}`, JSON.stringify({ state, version: 1 }));
  return hardware;
}

describe('a cache from 0.1.0', () => {
  const { storage } = readFixture('fixtures/app-cache/0.1.0.json');
  const stored = (name: string) => JSON.parse(storage[`fpt.${name}`]).state;

  it("has every field of today's shapes, and loses none of its own", async () => {
    const [account, alerts, drops, { flights }] = ['account', 'alerts', 'drops', 'flights'].map(stored);
    alerts.stranded = [{ alert: alerts.alerts.pop(), refusal: 'The free plan has room for 2 alerts.' }];
    const atSeller = [{ ...flights[0], isAtSeller: true }, flights[1]];
    const app = await launch(
      await startServer(),
      hardwareWith({ account, alerts, drops, flights: { flights: atSeller } }),
    );

    expect(app.useAccount.getState()).toMatchObject(account);
    expect(app.useDrops.getState()).toMatchObject(drops);
    expect(app.useFlights.getState()).toEqual({ flights, visits: [{ offer: flights[0].latest }] });
    const { stranded } = app.useAlerts.getState();
    expect(app.useAlerts.getState()).toMatchObject({
      ...alerts,
      stranded: [{ ...alerts.stranded[0], refusal: null }],
    });
    for (const alert of [...app.alerts(), stranded[0]!.alert]) alertSchema.parse(alert);
    for (const drop of app.useDrops.getState().drops) dropNotificationSchema.parse(drop);
  });

  it.for([
    ['repeats no drop that it had raised', true, 0],
    ['raises a drop that it had not yet fetched', false, 1],
  ] as const)(
    'with a 0.1.0 database, keeps its account and its unsent choices, and %s',
    async ([, hadDrop, raised]) => {
      const { now, answers } = readFixture('faults/fixtures/0.1.0.json');
      const { token } = answers[0];
      const answerTo = (path: string) =>
        answers.find((answer: any) => answer.token === token && answer.path === path).body;
      const { id, home_airport_code, currency, icon_id, animated_bg, is_premium, premium_expires_at } =
        answerTo('/me');
      const preferences = { home_airport_code, currency, theme_id: 6, icon_id, animated_bg };
      const hardware = hardwareWith({
        account: {
          isOnboarded: true,
          preferences,
          user: { id, is_premium, premium_expires_at },
          server: null,
        },
        alerts: { ...stored('alerts'), ...answerTo('/alerts'), details: [] },
        drops: { drops: hadDrop ? answerTo('/notifications').notifications : [], tapped: null },
      });
      hardware.storage.set('fpt.session', JSON.stringify({ token, user_id: id }));
      const DATABASE_URL = join(temporaryFolder(), 'fares.db');
      copyFileSync(fixture('faults/fixtures/0.1.0.db'), DATABASE_URL);

      const app = await launch(await startServer({ env: { DATABASE_URL }, startAt: now }), hardware);
      await app.sync();
      await app.sync();
      expect(await app.api().get('/me')).toMatchObject({ id, ...preferences });
      expect(app.alerts()).toHaveLength(answerTo('/alerts').alerts.length);
      expect(app.useDrops.getState().drops).toHaveLength(1);
      expect(app.titles()).toHaveLength(raised);
    },
  );
});
