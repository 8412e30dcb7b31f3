import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';
import { button, launchOnboarded, press, sees, syncNow } from './app';
import { server } from './server';

const CARD = /London to Barcelona/;

const deleteByScreenReader = async () =>
  fireEvent(await button(CARD), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

it('a screen reader can delete a card, and undo that', async () => {
  await launchOnboarded();
  expect(await button(CARD)).toHaveProp('accessibilityActions', [{ name: 'delete', label: 'Delete' }]);
  await deleteByScreenReader();
  await sees('Alert deleted');
  await press('Undo');
  jest.setSystemTime(Date.now() + 60_000);
  await syncNow();
  await sees('Active');
  expect(server.isAlertDeleted).toBe(false);
});

it('a delete is sent at once when the app leaves the screen', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  await launchOnboarded();
  await deleteByScreenReader();
  await syncNow();
  expect(server.isAlertDeleted).toBe(false);
  await act(async () => {
    for (const [event, listener] of listen.mock.calls) if (event === 'change') listener('background');
  });
  await syncNow();
  expect(server.isAlertDeleted).toBe(true);
  expect(screen.queryByText('Undo')).toBeNull();
});

it('a changed form asks before it is left', async () => {
  const app = await launchOnboarded();
  await press('Create alert');
  await fireEvent.changeText(await screen.findByLabelText('Budget per person, in EUR'), '95');
  await press('Back');
  await sees('Discard this alert?');
  expect(app.getPathname()).toBe('/alert/new');
  await press('Discard');
  expect(app.getPathname()).toBe('/');
});

it('a saved budget far under every fare is pointed out, and one tap raises it', async () => {
  Object.assign(server.alert, { max_price: 150, last_price: 964, passengers: 2 });
  await launchOnboarded();
  await sees('This budget is far under the fares we see');
  await press(CARD);
  await press('Use €867');
  await sees('Next alert at €867 each or less');
  expect(screen.queryByText(/far under/i)).toBeNull();
});

it("Alert detail gives an old price's age beside it", async () => {
  server.alert.last_checked_at = '2027-03-10T09:00:00.000Z';
  await launchOnboarded(`/alert/${server.alert.id}`);
  await sees(/^per person, one way · 3\sh ago$/);
});
