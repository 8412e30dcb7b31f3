import { DAY_MS } from '@fpt/core/dates';
import { describe, expect, it } from 'vitest';
import { setPremium } from '../../../server/src/accounts/premium';
import { LONDON_BARCELONA } from '../../../server/src/testing/offers';
import { launch, startWatching, type Device } from '../../testing/devices';
import { readKey } from './keyLink';

const keyOf = async (device: Device) => readKey(await device.makeKeyLink())!;
const citiesOn = (device: Device) =>
  device
    .alerts()
    .flatMap((alert) => alert.dest_codes)
    .sort();
const preferencesOn = (device: Device) => device.useAccount.getState().preferences;

async function twoDevices() {
  const scene = await startWatching();
  const second = await launch(scene.server);
  await second.joinAccount(await keyOf(scene.device));
  return { ...scene, first: scene.device, second };
}

describe('using a key', () => {
  it("on a new phone gives the account's alerts and preferences, and repeats no drop", async () => {
    const { device, server, fareBecomes, countAccounts } = await startWatching();
    device.changePreferences({ theme_id: 4, currency: 'GBP' });
    await fareBecomes(74);
    await device.sync();
    const phone = await launch(server);
    await phone.sync();
    await phone.joinAccount(await keyOf(device));
    expect(phone.useAccount.getState()).toMatchObject({
      isOnboarded: true,
      preferences: preferencesOn(device),
    });
    expect([citiesOn(phone), phone.titles(), await countAccounts()]).toEqual([['BCN'], [], 1]);
    await fareBecomes(70);
    for (const each of [device, phone]) await each.sync();
    expect([device.titles().length, phone.titles().length]).toEqual([2, 1]);
  });

  it("brings the device's own alerts along, each once, and deletes the account that it leaves", async () => {
    const { device, newDevice, countAccounts } = await startWatching();
    const other = await newDevice();
    other.changePreferences({ home_airport_code: 'MAD' });
    await other.addAlert();
    // Saved behind the cache's back.
    await other.api().post('/alerts', { ...LONDON_BARCELONA, dest_codes: ['LIS'] });
    await other.joinAccount(await keyOf(device));
    await device.sync();
    for (const each of [device, other]) {
      expect([citiesOn(each), preferencesOn(each).home_airport_code]).toEqual([['BCN', 'LIS'], 'LHR']);
    }
    expect(await countAccounts()).toBe(1);
  });

  it('leaves the former account to its other devices', async () => {
    const { first, second, newDevice } = await twoDevices();
    await second.joinAccount(await keyOf(await newDevice()));
    await first.sync();
    expect([citiesOn(first), citiesOn(second)]).toEqual([['BCN'], ['BCN']]);
    expect((await first.api().get('/me/devices')).devices).toHaveLength(1);
  });

  it("of the device's own account changes nothing", async () => {
    const { device, id } = await startWatching();
    await device.joinAccount(await keyOf(device));
    expect(device.alerts()).toMatchObject([{ id }]);
    expect((await device.api().get('/me/devices')).devices).toMatchObject([{ name: 'iPhone app' }]);
  });

  it.for([/POST \/alerts/, /DELETE \/me/, /devices/])(
    'is finished later when the reply to %s is lost',
    async (request) => {
      const { device, newDevice, countAccounts } = await startWatching();
      const other = await newDevice();
      await other.addAlert({ dest_codes: ['LIS'] });
      other.loseReplies(request);
      await other.joinAccount(await keyOf(device));
      other.reconnect();
      const restarted = await other.restart();
      await restarted.sync();
      expect([citiesOn(restarted), await countAccounts()]).toEqual([['BCN', 'LIS'], 1]);
      expect(restarted.useDevice.getState().syncFailure).toBeNull();
    },
  );

  it('that a newer one has ended is refused, and the device stays as it was', async () => {
    const { device, newDevice } = await startWatching();
    const other = await newDevice();
    const before = other.userId();
    const old = await keyOf(device);
    await keyOf(device);
    await expect(other.joinAccount(old)).rejects.toThrow('This link no longer works');
    expect(other.userId()).toBe(before);
  });
});

describe('two devices', () => {
  it("never undo each other's preferences, whichever was offline", async () => {
    const { first, second } = await twoDevices();
    first.cutOff();
    first.changePreferences({ theme_id: 3 });
    second.changePreferences({ currency: 'JPY', home_airport_code: 'BCN' });
    await second.sync();
    await first.sync();
    first.reconnect();
    for (const each of [first, second, first, second]) await each.sync();
    for (const each of [first, second])
      expect(preferencesOn(each)).toMatchObject({ theme_id: 3, currency: 'JPY', home_airport_code: 'BCN' });
  });

  it('keep a choice made while the one before it is being sent', async () => {
    const { first } = await twoDevices();
    first.changePreferences({ theme_id: 3 });
    first.during(/PATCH \/me/, () => first.changePreferences({ theme_id: 1 }));
    await first.sync();
    await first.sync();
    expect([preferencesOn(first).theme_id, (await first.api().get('/me')).theme_id]).toEqual([1, 1]);
  });

  it('drop a premium choice that has lapsed before it was sent', async () => {
    const { first, server, pass } = await twoDevices();
    await setPremium(server.services.db, first.userId(), server.now() + DAY_MS);
    await first.sync();
    first.cutOff();
    first.changePreferences({ animated_bg: true, theme_id: 2 });
    await first.sync();
    pass(2 * DAY_MS);
    first.reconnect();
    await first.sync();
    expect(await first.api().get('/me')).toMatchObject({ animated_bg: false, theme_id: 2 });
    expect(first.useAccount.getState()).toMatchObject({ unsaved: {}, hasLostPremium: false });
  });
});

describe('a device wipes itself, and makes no account until it is started again', () => {
  const holdsAnything = (device: Device) =>
    /BCN|LHR|token/.test([...device.hardware.storage.values()].join());

  it('after "Delete my data", here or on another device', async () => {
    const { first, second, id, countAccounts } = await twoDevices();
    await first.deleteMyData();
    await expect(second.changeAlert(id, { max_price: 60 })).rejects.toMatchObject({
      code: 'account_deleted',
    });
    for (const each of [first, second]) {
      await (await each.restart()).sync();
      expect(holdsAnything(each)).toBe(false);
    }
    expect([first, second].map((each) => each.useAccount.getState().wipedBy)).toEqual([
      'this_device',
      'another_device',
    ]);
    expect(await countAccounts()).toBe(0);

    second.startAgain();
    await second.sync();
    expect([await second.api().get('/alerts'), await countAccounts()]).toEqual([{ alerts: [] }, 1]);
  });

  it('when it has been removed, while the account lives on', async () => {
    const { first, second, countAccounts } = await twoDevices();
    await first.removeDevice(second.useAccount.getState().user!.device_id!);
    for (const each of [first, second]) await each.sync();
    expect([citiesOn(first), holdsAnything(second), await countAccounts()]).toEqual([['BCN'], false, 1]);
  });

  it('though a poll was on its way', async () => {
    const { device } = await startWatching();
    device.during(/sync/, device.deleteMyData);
    await device.sync();
    expect(holdsAnything(device)).toBe(false);
  });

  it("though the delete's reply was lost", async () => {
    const { device, countAccounts } = await startWatching();
    device.loseReplies(/DELETE/);
    await expect(device.deleteMyData()).rejects.toMatchObject({ code: 'unreachable' });
    device.reconnect();
    await device.deleteMyData();
    expect([holdsAnything(device), await countAccounts()]).toEqual([false, 0]);
  });
});
