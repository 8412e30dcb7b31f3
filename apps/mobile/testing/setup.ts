import { resetApp } from './app';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@/lib/api/transport', () => ({ send: jest.requireActual('./server').answer }));
jest.mock('expo-notifications', () => jest.requireActual('./phone').notifications);
jest.mock('expo-secure-store', () => jest.requireActual('./phone').secureStore);
jest.mock('expo-background-task', () => jest.requireActual('./phone').backgroundTasks);
jest.mock('expo-task-manager', () => jest.requireActual('./phone').taskManager);
jest.mock('expo/build/environment/ExpoGo', () => ({
  ...jest.requireActual('expo/build/environment/ExpoGo'),
  isRunningInExpoGo: () => jest.requireActual('./phone').phone.isExpoGo,
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ currencyCode: 'GBP' }] }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes: Uint8Array) => jest.requireActual('node:crypto').randomFillSync(bytes),
}));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

// Gesture Handler listens to shared values on the next frame, and Reanimated's own mock has no listeners.
const reanimated = jest.requireMock('react-native-reanimated');
const plainValue = reanimated.useSharedValue;
reanimated.useSharedValue = (initial: unknown) =>
  new Proxy(plainValue(initial), {
    get: (value, name) => (name === 'addListener' || name === 'removeListener' ? () => {} : value[name]),
  });

beforeEach(resetApp);
