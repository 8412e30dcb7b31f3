import { describe, expect, it } from 'vitest';
import { status } from '../../../server/src/testing/peer';
import { startWatching } from '../../testing/devices';

const at = (price: number) => `London to Barcelona: €${price}`;

describe('a drop that no push brings', () => {
  it('is raised once, across syncs and restarts, and again only at 1% lower', async () => {
    const { device, fareBecomes } = await startWatching();
    for (const price of [74, 74, 73.5]) {
      await fareBecomes(price);
      await device.sync();
    }
    const restarted = await device.restart();
    await restarted.sync();
    expect(device.titles()).toEqual([at(74)]);
    await fareBecomes(73);
    await restarted.sync();
    expect(device.titles()).toEqual([at(74), at(73)]);
  });

  it.for([
    [[50, 45, 40, 95], []],
    [[50, 45, 40], [at(40)]],
    [[50, 70], [at(70)]],
  ])('after fares of %j while offline, raises only what still holds', async ([fares, titles]) => {
    const { device, fareBecomes } = await startWatching();
    for (const price of fares!) await fareBecomes(price as number);
    await device.sync();
    expect(device.titles()).toEqual(titles);
    expect(device.useDrops.getState().drops.length).toBeGreaterThan(0);
  });

  it("is raised once when the claim's reply is lost, also after a restart", async () => {
    const { device, fareBecomes } = await startWatching();
    await fareBecomes(74);
    device.loseReplies(/claim/);
    await device.sync();
    expect(device.titles()).toEqual([]);
    device.reconnect();
    const restarted = await device.restart();
    await restarted.sync();
    await restarted.sync();
    expect(device.titles()).toEqual([at(74)]);
  });

  it('waits unread while notifications are off, and is not raised once it has been read', async () => {
    const { device, id, fareBecomes } = await startWatching();
    device.hardware.permission = 'denied';
    await fareBecomes(74);
    await device.sync();
    expect(device.useDrops.getState().drops).toMatchObject([{ isSeen: false }]);
    device.markDropsSeen(id);
    device.hardware.permission = 'granted';
    await device.sync();
    expect(device.titles()).toEqual([]);
  });
});

describe('a drop for a device with a push token', () => {
  it('is not raised when the relay took it', async () => {
    const { device, relay, fareBecomes } = await startWatching('phone-1');
    await fareBecomes(74);
    await device.sync();
    expect([relay.calls.length, device.titles()]).toEqual([1, []]);
  });

  it('is raised when the relay refuses it, which counts as delivered and ends the retries', async () => {
    const { device, relay, fareBecomes } = await startWatching('phone-1');
    relay.respond = status(400);
    await fareBecomes(60);
    await device.sync();
    expect(device.titles()).toEqual([at(60)]);
    relay.calls.length = 0;
    await fareBecomes(60);
    await device.sync();
    expect(relay.calls).toEqual([]);
    expect(device.alerts()).toMatchObject([{ last_notified_price: 60 }]);
    expect(device.titles()).toEqual([at(60)]);
  });

  it('is not raised when the relay passed it on and then answered 504', async () => {
    const { device, relay, fareBecomes } = await startWatching('phone-1');
    relay.respond = (call, response) => {
      device.hardware.pushed.push(call.body);
      status(504)(call, response);
    };
    await fareBecomes(60);
    await device.sync();
    await device.sync();
    expect(device.titles()).toEqual([]);
    expect(device.alerts()).toMatchObject([{ last_notified_price: 60 }]);
  });
});

describe('an alert stopped as its drop arrives is silent', () => {
  const moments = [/GET \/sync/, /claim/];

  it.for(moments)('deleted while %s is on its way, until Undo', async (request) => {
    const { device, id, fareBecomes } = await startWatching();
    await fareBecomes(74);
    device.during(request, () => device.deleteAlert(id));
    await device.sync();
    await device.sync();
    expect(device.titles()).toEqual([]);
    device.undoDelete(id);
    await device.sync();
    expect(device.titles()).toEqual([at(74)]);
  });

  it.for(moments)('paused while %s is on its way', async (request) => {
    const { device, id, fareBecomes } = await startWatching();
    await fareBecomes(74);
    device.during(request, () => device.setPaused(id, true));
    await device.sync();
    expect([device.titles(), device.alerts()]).toMatchObject([[], [{ status: 'paused' }]]);
  });

  it('paused, with the pause itself still on its way', async () => {
    const { device, id, fareBecomes } = await startWatching();
    await fareBecomes(74);
    device.hardware.network = (name, pass) => (name.startsWith('PATCH') ? device.sync().then(pass) : pass());
    await device.setPaused(id, true);
    expect(device.titles()).toEqual([]);
  });

  it.for([/./, /DELETE/])('deleted while %s could not reach the server', async (requests) => {
    const { device, id, fareBecomes } = await startWatching();
    device.cutOff(requests);
    device.deleteAlert(id);
    await fareBecomes(74);
    await device.sync();
    device.reconnect();
    await device.sync();
    expect([device.titles(), await device.api().get('/alerts')]).toEqual([[], { alerts: [] }]);
  });
});

describe('the test notification', () => {
  it.for([
    ['listed', null, 204, 1],
    ['pushed', 'phone-1', 204, 0],
    ['failed', 'phone-1', 503, 0],
  ] as const)('goes the way of a drop: %s', async ([outcome, pushToken, relayStatus, raised]) => {
    const { device, relay } = await startWatching(pushToken);
    relay.respond = status(relayStatus);
    expect(await device.sendTestNotification()).toBe(outcome);
    expect([device.titles().length, relay.calls.length]).toEqual([raised, 1 - raised]);
  });
});
