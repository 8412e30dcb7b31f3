import { join } from 'node:path';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { queryClient } from '@/lib/api/queryClient';
import { pushes } from '@/lib/device/pushes';
import { useAccount, type Preferences } from '@/lib/stores/account';
import { useAlerts } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { resetStores } from '@/lib/stores/persisted';
import { sync } from '@/lib/sync/sync';
import { NOW } from './fixtures';
import { resetPhone } from './phone';
import { resetServer, server } from './server';

export const ROUTES_FOLDER = join(__dirname, '../app');

export function resetApp(): void {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: Date.parse(NOW) });
  resetPhone();
  resetServer();
  queryClient.clear();
  void resetStores();
  useDevice.setState(useDevice.getInitialState(), true);
  void pushes.stop();
}

export const syncNow = () => act(sync);

/** Starts the whole app at `address`, with whatever is in its cache. */
export async function launch(address = '/') {
  const app = await renderRouter(ROUTES_FOLDER, { initialUrl: address });
  await syncNow();
  return app;
}

/** The same, for someone who has been through onboarding and has one alert. */
export function launchOnboarded(address?: string, preferences: Partial<Preferences> = {}) {
  Object.assign(server.user, preferences);
  useAccount.setState((state) => ({
    isOnboarded: true,
    preferences: { ...state.preferences, home_airport_code: 'LHR', ...preferences },
  }));
  useAlerts.setState({ alerts: [{ ...server.alert }] });
  return launch(address);
}

export const button = (name: string | RegExp) => screen.findByRole('button', { name });
export const press = async (name: string | RegExp) => fireEvent.press(await button(name));

export async function sees(text: string | RegExp): Promise<void> {
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
}
