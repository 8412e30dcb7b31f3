import { act, waitFor } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { deleteAlert } from '@/lib/alerts/actions';
import { useDevice } from '@/lib/stores/device';
import { button, launchOnboarded, press, sees, syncNow } from '@/testing/app';
import { DROP, messageOf } from '@/testing/fixtures';
import { changePushToken, notifications, phone, receivePush } from '@/testing/phone';
import { server } from '@/testing/server';

beforeEach(() => void (server.facts.push = 'webhook'));

const serverHasToken = (token: string | null) => waitFor(() => expect(server.user.push_token).toBe(token));

describe('the push token', () => {
  it('is registered with its platform, once, after the channel that pushes name', async () => {
    phone.pushToken = 'phone-1';
    await launchOnboarded('/settings');
    await sees('Price drops: at once');
    expect(server.user).toMatchObject({ push_token: 'phone-1', push_platform: Platform.OS });
    const channels = notifications.setNotificationChannelAsync.mock.calls.map((call: unknown[]) => call[0]);
    expect(new Set(channels)).toEqual(new Set(Platform.OS === 'android' ? ['price-drops'] : []));
  });

  it('follows a change while the app runs', async () => {
    phone.pushToken = 'phone-1';
    await launchOnboarded();
    await serverHasToken('phone-1');
    await act(async () => changePushToken('phone-2'));
    await serverHasToken('phone-2');
  });

  it('stays on the server when a fetch of it fails', async () => {
    server.user.push_token = 'phone-1';
    await launchOnboarded('/settings');
    await syncNow();
    expect(notifications.getDevicePushTokenAsync).toHaveBeenCalled();
    expect([server.user.push_token, useDevice.getState().syncFailure]).toEqual(['phone-1', null]);
  });

  it('that cannot be had is said so, and can be tried again', async () => {
    await launchOnboarded('/settings');
    await sees(/push service has not answered/);
    phone.pushToken = 'phone-1';
    await press('Try again');
    await sees('Price drops: at once');
  });

  it('does not keep coming back once the relay has called it dead', async () => {
    phone.pushToken = 'dead';
    await launchOnboarded();
    await serverHasToken('dead');
    server.user.push_token = null;
    await syncNow();
    await syncNow();
    expect(server.user.push_token).toBeNull();
  });

  it('is withdrawn with the permission', async () => {
    server.user.push_token = phone.pushToken = 'phone-1';
    phone.permission = { granted: false, canAskAgain: false };
    await launchOnboarded();
    await serverHasToken(null);
  });

  it("is never Expo Go's own, and one registered earlier is withdrawn", async () => {
    phone.isExpoGo = true;
    phone.allowsBackgroundWork = false;
    server.user.push_token = phone.pushToken = 'expo-go';
    await launchOnboarded('/settings');
    await serverHasToken(null);
    await sees('Price drops: while open');
    expect(notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
    expect(phone.listeners.token.size).toBe(0);
  });
});

describe.each([
  ['with a notification', false],
  ['with only data', true],
])('a push %s, with the app in front', (_kind, isDataOnly) => {
  const push = () => act(() => receivePush(messageOf(DROP), isDataOnly));
  const shown = () => phone.tray.map(({ request }) => request.content.title);

  it('is shown once, and its drop is fetched at once', async () => {
    await launchOnboarded();
    server.drops = [{ ...DROP, pushed: true, to_raise: false }];
    await push();
    await button('Drops, 1 unread');
    await push();
    expect(shown()).toEqual([DROP.title]);
  });

  it('is not shown when the app has raised that drop', async () => {
    server.drops = [DROP];
    await launchOnboarded();
    await push();
    expect(shown()).toEqual([DROP.title]);
  });

  it('is not shown for an alert that has just been deleted', async () => {
    await launchOnboarded();
    await act(async () => deleteAlert(DROP.alert_id));
    await push();
    expect(shown()).toEqual([]);
  });
});
