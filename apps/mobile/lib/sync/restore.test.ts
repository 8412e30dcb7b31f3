import { DAY_MS } from '@fpt/core/dates';
import { pickTrip } from '@fpt/core/trips';
import { describe, expect, it, vi } from 'vitest';
import { setPremium } from '../../../server/src/accounts/premium';
import { startWatching, type Device } from '../../testing/devices';

const onServer = async (device: Device) => (await device.api().get('/alerts')).alerts;
const citiesOf = (alerts: { dest_codes: string[] }[]) => alerts.flatMap((alert) => alert.dest_codes).sort();

/** A premium account with Barcelona, Rome (paused), Madrid and Lisbon, which the server then loses. */
async function losePremiumAccount() {
  const scene = await startWatching();
  const { device, server } = scene;
  await setPremium(server.services.db, device.userId(), server.now() + 1000 * DAY_MS);
  const rome = await device.addAlert({ dest_codes: ['FCO'], status: 'paused' });
  await device.addAlert({ dest_codes: ['MAD'] });
  await device.addAlert({ dest_codes: ['LIS'] });
  return { ...scene, rome };
}

describe('after a 401', () => {
  it('the alerts and preferences are saved under one new account, as they were', async () => {
    const { device, id, pass, loseAccountOf, countAccounts } = await startWatching();
    await device.addAlert({ dest_codes: ['MAD'], max_price: 55.5, status: 'paused', checked_bag: true });
    const before = device.alerts().map((alert) => ({ ...pickTrip(alert), status: alert.status }));
    pass(Date.parse('2027-07-05T12:00Z') - Date.now());
    await loseAccountOf(device);
    await device.sync();
    expect(await onServer(device)).toEqual(
      expect.arrayContaining(before.map((alert) => expect.objectContaining(alert))),
    );
    expect(await device.api().get('/me')).toMatchObject({ home_airport_code: 'LHR' });
    expect(device.findAlert(id)).toMatchObject({ dest_codes: ['BCN'], user_id: device.userId() });
    expect(await countAccounts()).toBe(1);
  });

  it.for(['the edit', 'a poll'])(
    'met by %s, the edit is saved and its screen never loses the alert',
    async (first) => {
      const { device, id, loseAccountOf } = await startWatching();
      const fields = { ...pickTrip(device.findAlert(id)!), max_price: 66 };
      const found: boolean[] = [];
      device.useAlerts.subscribe(() => found.push(device.findAlert(id) !== undefined));
      await loseAccountOf(device);
      if (first === 'a poll') await device.sync();
      await device.changeAlert(id, fields);
      await device.sync();
      expect(await onServer(device)).toMatchObject([{ max_price: 66 }]);
      expect(new Set(found)).toEqual(new Set([true]));
    },
  );

  it('a delete that can still be undone holds, and so does its Undo', async () => {
    const { device, id, loseAccountOf } = await startWatching();
    const madrid = await device.addAlert({ dest_codes: ['MAD'] });
    for (const deleted of [id, madrid]) device.deleteAlert(deleted);
    await loseAccountOf(device);
    await device.sync();
    device.undoDelete(device.currentIdOf(madrid));
    device.endUndo(Infinity);
    await device.sync();
    expect(citiesOf(await onServer(device))).toEqual(['MAD']);
    expect(device.useAlerts.getState().stranded).toEqual([]);
  });

  it('an expired alert stays expired, and takes no room', async () => {
    const { device, pass, loseAccountOf } = await startWatching();
    pass(Date.parse('2027-08-01T12:00Z') - Date.now());
    for (const code of ['MAD', 'LIS'])
      await device.addAlert({ dest_codes: [code], depart_from: '2027-09-01', depart_to: '2027-09-02' });
    await loseAccountOf(device);
    await device.sync();
    expect(
      device
        .alerts()
        .map(({ status }) => status)
        .sort(),
    ).toEqual(['active', 'active', 'expired']);
    expect(device.useAlerts.getState().stranded).toEqual([]);
  });

  it('lost premium is said, and alerts with no room come back by themselves, running ones first', async () => {
    const { device, server, loseAccountOf } = await losePremiumAccount();
    await loseAccountOf(device);
    await device.sync();
    expect(device.useAccount.getState().hasLostPremium).toBe(true);
    expect(citiesOf(device.alerts())).toEqual(['BCN', 'MAD']);

    const restarted = await device.restart();
    restarted.hardware.requests.length = 0;
    await restarted.sync();
    expect(restarted.hardware.requests).toEqual(['GET /sync']);
    restarted.deleteAlert(restarted.alerts().find(({ dest_codes }) => dest_codes[0] === 'MAD')!.id);
    restarted.endUndo(Infinity);
    await restarted.sync();
    expect(citiesOf(await onServer(device))).toEqual(['BCN', 'LIS']);

    await setPremium(server.services.db, device.userId(), server.now() + DAY_MS);
    await restarted.sync();
    expect(citiesOf(await onServer(device))).toEqual(['BCN', 'FCO', 'LIS']);
    expect(restarted.useAccount.getState().hasLostPremium).toBe(false);
  });

  it('the alert being edited gets room before the others', async () => {
    const { device, rome, loseAccountOf } = await losePremiumAccount();
    await loseAccountOf(device);
    await device.changeAlert(rome, { max_price: 66 });
    await device.sync();
    expect(await onServer(device)).toContainEqual(
      expect.objectContaining({ dest_codes: ['FCO'], max_price: 66 }),
    );
  });

  it('that a new account gets too, the app stops registering and keeps its alerts', async () => {
    const { device, countAccounts } = await startWatching();
    device.hardware.network = (name, pass) =>
      name.includes('/auth/') ? pass() : Promise.reject(new device.ApiFailure('unauthorized', 'No.'));
    for (let tries = 0; tries < 3; tries++) await device.sync();
    expect([await countAccounts(), device.alerts().length]).toEqual([2, 1]);
  });
});

describe('after a 401 no drop is told twice, and a deeper one is told', () => {
  it('one that the app raised', async () => {
    const { device, fareBecomes, loseAccountOf } = await startWatching();
    await fareBecomes(74);
    await device.sync();
    await loseAccountOf(device);
    for (const price of [74, 74, 73]) {
      await device.sync();
      await fareBecomes(price);
    }
    await device.sync();
    expect(device.hardware.raised.map(({ price }) => price)).toEqual([74, 73]);
  });

  it.for(['is still in the tray', 'was swiped away'])(
    'one pushed while the app was closed, which %s',
    async (fate) => {
      const { device, relay, fareBecomes, loseAccountOf } = await startWatching('phone-1');
      await fareBecomes(74);
      if (fate === 'is still in the tray') {
        device.hardware.pushed = relay.calls.map(({ body }) => body.data);
        device.hardware.appState = 'background';
      }
      await loseAccountOf(device);
      const restarted = await device.restart();
      await restarted.sync();
      await vi.waitUntil(async () => (await device.api().get('/me')).push_token);
      for (const price of [74, 73]) await fareBecomes(price);
      expect(relay.calls.map(({ body }) => body.data.price)).toEqual([74, 73]);
    },
  );

  it('and a push from before the budget was changed silences nothing', async () => {
    const { device, id, fareBecomes, loseAccountOf } = await startWatching();
    await fareBecomes(60);
    await device.sync();
    device.hardware.pushed = [...device.hardware.raised];
    await fareBecomes(95);
    await device.changeAlert(id, { max_price: 85 });
    await device.sync();
    await loseAccountOf(device);
    await device.sync();
    await fareBecomes(82);
    await device.sync();
    expect(device.hardware.raised.map(({ price }) => price)).toEqual([60, 82]);
  });

  it('one whose alert had to wait for room', async () => {
    const { device, id, server, fareBecomes, loseAccountOf } = await losePremiumAccount();
    await fareBecomes(74);
    await device.sync();
    await device.setPaused(id, true);
    await loseAccountOf(device);
    await device.sync();
    await setPremium(server.services.db, device.userId(), server.now() + DAY_MS);
    await device.sync();
    await device.setPaused(id, false);
    for (const price of [74, 73]) {
      await fareBecomes(price);
      await device.sync();
    }
    expect(device.hardware.raised.map(({ price }) => price)).toEqual([74, 73]);
  });
});
