import { act, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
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
    await sees('Price drops: now and then');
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

describe('a drop', () => {
  it('is raised once, however often it is listed', async () => {
    server.drops = [DROP];
    await launchOnboarded();
    await syncNow();
    expect(scheduleNotificationAsync.mock.calls).toEqual([
      [
        {
          identifier: DROP.id,
          content: expect.objectContaining({
            title: DROP.title,
            body: DROP.body,
            data: expect.objectContaining(FLIGHT),
          }),
          trigger: isAndroid ? { channelId: 'price-drops' } : null,
        },
      ],
    ]);
  });

  it('waits behind the bell until it is opened, and then leads to its flight', async () => {
    server.drops = [DROP, { ...DROP, id: 'older', title: 'An older drop', state: 'over', to_raise: false }];
    await launchOnboarded();
    await press('Drops, 2 unread');
    await sees('This drop is over');
    await press(new RegExp(DROP.title));
    await sees(/^Book/);
  });

  it('has a test in Settings, which the app raises when nothing can push', async () => {
    await launchOnboarded('/settings');
    await press('Send a test notification');
    await sees(/The app raised a test/);
    expect(phone.tray).toMatchObject([{ request: { content: { title: 'A test' } } }]);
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

  it('puts an open sheet out of the way', async () => {
    await launchOnboarded('/settings');
    await press(/^Theme/);
    await act(() => tapNotification(FLIGHT));
    await sees(/^Book/);
    expect(screen.queryByRole('button', { name: 'Close', includeHiddenElements: true })).toBeNull();
  });

  it('opens nothing when it names no flight', async () => {
    const app = await launchOnboarded();
    await act(() => tapNotification({ url: '/paywall' }));
    expect(app.getPathname()).toBe('/');
  });
});
