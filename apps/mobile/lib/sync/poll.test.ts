import { describe, expect, it } from 'vitest';
import { startWatching } from '../../testing/devices';

describe('the poll', () => {
  it('is one request when nothing has changed, and redraws nothing', async () => {
    const { device, fareBecomes } = await startWatching();
    await fareBecomes(74);
    await device.sync();
    await device.sync();
    const shown = () => [
      device.alerts(),
      device.useDrops.getState().drops,
      device.useAccount.getState().preferences,
    ];
    const before = shown();
    device.hardware.requests.length = 0;
    await device.sync();
    expect(device.hardware.requests).toEqual(['GET /sync']);
    shown().forEach((now, index) => expect(now).toBe(before[index]));
  });

  it('does not undo a save that ended while it was on its way', async () => {
    const { device, id } = await startWatching();
    device.during(/sync/, () => device.changeAlert(id, { max_price: 55 }));
    await device.sync();
    expect(device.alerts()).toMatchObject([{ max_price: 55 }]);
  });

  it('follows a change that another device has put back, though the server says "not modified"', async () => {
    const { device } = await startWatching();
    device.changePreferences({ theme_id: 3 });
    device.during(/PATCH \/me/, () => device.api().patch('/me', { theme_id: 1 }));
    await device.sync();
    await device.sync();
    expect(device.useAccount.getState().preferences.theme_id).toBe(1);
  });

  it("leaves the cache alone when some other service's JSON comes back", async () => {
    const { device } = await startWatching();
    device.hardware.network = async () => ({ ok: true });
    await device.sync();
    expect(device.alerts()).toHaveLength(1);
    expect(device.useDevice.getState().syncFailure).toMatchObject({ code: 'unreachable' });
  });
});
