import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { GUARD_MS } from '@/hooks/useTapGuard';
import * as explore from '@/hooks/useExplore';
import { paywallHref } from '@/lib/links';
import { button, launchOnboarded, press, sees } from './app';

const guards = () => screen.queryAllByTestId('tap-guard', { includeHiddenElements: true });
const touch = (control: Parameters<typeof fireEvent.press>[0]) =>
  fireEvent.press(control, { nativeEvent: { pageX: 330, pageY: 700 } });

describe('the spot of a tap', () => {
  it('is not covered after a press with no spot, as from a screen reader', async () => {
    await launchOnboarded();
    await press('Create alert');
    await button(/^Save/);
    expect(guards()).toHaveLength(0);
  });

  it('is covered for a moment when a screen opens', async () => {
    await launchOnboarded('/settings');
    await touch(await button(/Free plan/));
    expect(guards()).toHaveLength(1);
    expect(guards()[0]).toHaveStyle({ left: 298, top: 668 });
    await act(() => jest.advanceTimersByTime(GUARD_MS));
    expect(guards()).toHaveLength(0);
  });
});

it('a sheet waits out of sight while another screen is in front', async () => {
  await launchOnboarded('/settings');
  await press(/Home airport/);
  const field = () => screen.queryByLabelText('City, airport or code', { includeHiddenElements: true });
  await fireEvent.changeText(field()!, 'barc');
  await act(() => router.push(paywallHref('settings')));
  expect(field()).toBeNull();
  await act(() => router.back());
  expect(field()).toHaveDisplayValue('barc');
});

it('a screen that cannot be drawn says so, and leads back to Alerts', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(explore, 'useDestinations').mockImplementation(() => {
    throw new Error('A fault in Explore');
  });
  await launchOnboarded('/explore');
  await sees('Something went wrong');
  await sees('A fault in Explore');
  await press('Go to Alerts');
  await sees(/LHR → BCN/);
  fault.mockRestore();
  quiet.mockRestore();
});
