import { act, screen, waitFor } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import { useDevice } from '@/lib/stores/device';
import { launchOnboarded, press, sees, syncNow } from '@/testing/app';
import { DROP } from '@/testing/fixtures';
import { notifications, phone, tapNotification } from '@/testing/phone';
import { server } from '@/testing/server';

const { requestPermissionsAsync, scheduleNotificationAsync, setNotificationChannelAsync } = notifications;
const isAndroid = Platform.OS === 'android';
const FLIGHT = { alert_id: DROP.alert_id, offer_id: DROP.offer_id };

describe('the permission', () => {
  it('is asked for after a channel is made on Android, and with no channel on iOS', async () => {
    phone.permission = { granted: false, canAskAgain: true };
    await launchOnboarded('/settings');
    await press('Turn on');
    await sees('On');
    const [askedAt] = requestPermissionsAsync.mock.invocationCallOrder;
    const channelsBefore = setNotificationChannelAsync.mock.invocationCallOrder.filter((at) => at < askedAt!);
    expect(channelsBefore).toHaveLength(isAndroid ? 1 : 0);
  });

  it("leads to the system's settings once it is denied", async () => {
    phone.permission = { granted: false, canAskAgain: false };
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await launchOnboarded('/settings');
    await press('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);
    expect(requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('the push token', () => {
  it('is registered with its platform', async () => {
    phone.pushToken = 'phone-1';
    await launchOnboarded();
    await waitFor(() =>
      expect(server.user).toMatchObject({ push_token: 'phone-1', push_platform: Platform.OS }),
    );
  });

  it('may be missing, which is no failure', async () => {
    await launchOnboarded('/settings');
    await sees('On');
    expect(notifications.getDevicePushTokenAsync).toHaveBeenCalledTimes(1);
    expect(server.user.push_token).toBeNull();
    expect(useDevice.getState().syncFailure).toBeNull();
  });
});

describe('a drop', () => {
  it('is raised once, however often it is listed', async () => {
    server.drops = [DROP];
    await launchOnboarded();
    await syncNow();
    expect(scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          identifier: DROP.id,
          content: expect.objectContaining({ title: DROP.title, body: DROP.body, data: FLIGHT }),
          trigger: isAndroid ? { channelId: 'price-drops' } : null,
        },
      ],
    ]);
  });

  it('is not raised when a remote push has brought it', async () => {
    server.drops = [{ ...DROP, id: 'pushed', pushed: true }, DROP];
    await launchOnboarded();
    expect(scheduleNotificationAsync.mock.calls).toEqual([
      [expect.objectContaining({ identifier: DROP.id })],
    ]);
  });
});

describe('a tap on a notification', () => {
  it('opens its flight while the app runs', async () => {
    await launchOnboarded();
    await act(() => tapNotification(FLIGHT));
    await sees('Book for €74');
  });

  it('opens its flight from a cold start, once, with Alerts behind it', async () => {
    tapNotification(FLIGHT);
    await launchOnboarded();
    await sees('Book for €74');
    expect(phone.lastTap).toBeNull();
    await press('Back');
    await sees('Active');
    expect(screen.queryByText('Book for €74')).toBeNull();
  });

  it('opens nothing when it names no flight', async () => {
    const app = await launchOnboarded();
    await act(() => tapNotification({ url: '/paywall' }));
    expect(app.getPathname()).toBe('/');
  });
});
