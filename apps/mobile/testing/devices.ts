/** For vitest: copies of the app's own logic, each with its own storage, talking to the real server. No screens. */
import type { Message } from '@fpt/core/api';
import { onTestFinished, vi } from 'vitest';
import { LONDON_BARCELONA, offer } from '../../server/src/testing/offers';
import { selling, startPeer } from '../../server/src/testing/peer';
import { clientOf, startServer, TEST_START, type TestServer } from '../../server/src/testing/server';
import type { Request } from '../lib/api/transport';

/** Stands between the app and the server. `pass` sends the request on. */
type Network = (name: string, pass: () => Promise<unknown>) => Promise<unknown>;

export const newHardware = () => ({
  storage: new Map<string, string>(),
  permission: 'granted',
  appState: 'active',
  pushToken: null as string | null,
  /** The pushes that it still has a trace of. */
  pushed: [] as Message[],
  raised: [] as Message[],
  requests: [] as string[],
  network: ((_name, pass) => pass()) as Network,
});
type Hardware = ReturnType<typeof newHardware>;

function standIn(hardware: Hardware, serverUrl: string) {
  const { storage } = hardware;
  const read = async (key: string) => storage.get(key) ?? null;
  const write = async (key: string, value: string) => void storage.set(key, value);
  const nothing = async () => {};
  const modules = {
    'react-native': {
      Platform: { OS: 'ios' },
      AppState: {
        get currentState() {
          return hardware.appState;
        },
      },
    },
    '@react-native-async-storage/async-storage': { default: { getItem: read, setItem: write } },
    '@/lib/analytics': { countEvent() {} },
    '@/lib/pause': { pause: () => new Promise(() => {}) },
    '@/lib/api/address': { API_URL: serverUrl },
    '@/lib/device/secretStore': {
      secretStore: { read, write, remove: async (key: string) => storage.delete(key) },
    },
    '@/lib/device/notifier': {
      notifier: {
        permission: async () => hardware.permission,
        raise: async (message: Message) => void hardware.raised.push(message),
        clear: nothing,
      },
    },
    '@/lib/device/pushes': {
      pushes: {
        address: async () => ({ push_token: hardware.pushToken, push_platform: 'ios' }),
        received: async () => hardware.pushed,
        stop: nothing,
      },
    },
  };
  for (const [name, module] of Object.entries(modules)) vi.doMock(name, () => module);
  vi.doMock('@/lib/api/transport', async (original) => {
    const { send } = await original<typeof import('../lib/api/transport')>();
    return {
      send(request: Request) {
        const name = `${request.method ?? 'GET'} ${request.url}`;
        hardware.requests.push(name);
        return hardware.network(name, () => send(request));
      },
    };
  });
}

/** Starts the app on `hardware`, without syncing. */
export async function launch(server: TestServer, hardware = newHardware()) {
  vi.resetModules();
  standIn(hardware, server.url);
  const app = {
    ...(await import('../lib/sync/sync')),
    ...(await import('../lib/account/actions')),
    ...(await import('../lib/alerts/actions')),
    ...(await import('../lib/api/failure')),
    ...(await import('../lib/notifications/actions')),
    ...(await import('../lib/preferences')),
    ...(await import('../lib/stores/account')),
    ...(await import('../lib/stores/alerts')),
    ...(await import('../lib/stores/device')),
    ...(await import('../lib/stores/drops')),
    ...(await import('../lib/stores/flights')),
    ...(await import('../lib/stores/persisted')),
  };
  await app.storesLoaded();
  onTestFinished(() => app.useDevice.setState({ isOnline: false }));
  const session = () => JSON.parse(hardware.storage.get('fpt.session')!);
  const api = () => clientOf(server.url, session().token);
  const unreachable = () => Promise.reject(app.unreachable());
  return {
    ...app,
    hardware,
    /** The API, as whoever the device is signed in as. */
    api,
    userId: (): string => session().user_id,
    alerts: () => app.useAlerts.getState().alerts,
    titles: () => hardware.raised.map(({ title }) => title),
    restart: () => launch(server, hardware),
    /** Until `reconnect`, these requests never arrive. */
    cutOff: (which = /./) =>
      void (hardware.network = (name, pass) => (which.test(name) ? unreachable() : pass())),
    /** Until `reconnect`, these requests arrive and their replies do not. */
    loseReplies: (which: RegExp) =>
      void (hardware.network = (name, pass) => (which.test(name) ? pass().then(unreachable) : pass())),
    reconnect: () => void (hardware.network = (_name, pass) => pass()),
    /** Runs `action` once, while the reply to such a request is on its way. */
    during(which: RegExp, action: () => unknown) {
      hardware.network = async (name, pass) => {
        if (!which.test(name)) return pass();
        hardware.network = (_name, next) => next();
        const reply = await pass();
        await action();
        return reply;
      };
    },
    async addAlert(changes: object = {}) {
      const { id } = await api().post('/alerts', { ...LONDON_BARCELONA, ...changes });
      await server.services.settled();
      await app.sync();
      return id as string;
    },
  };
}
export type Device = Awaited<ReturnType<typeof launch>>;

/** A server whose gateway sells London to Barcelona at €90 until `fareBecomes`, with a relay. */
export async function startWorld() {
  vi.useFakeTimers({ toFake: ['Date'], now: TEST_START, shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const gateway = await startPeer(selling(offer(90)));
  const relay = await startPeer();
  const server = await startServer({
    env: { FARE_PROVIDER_URL: gateway.url, PUSH_WEBHOOK_URL: relay.url, LOG_LEVEL: 'silent' },
  });
  const pass = (ms: number) => void vi.setSystemTime(Date.now() + ms);
  return {
    server,
    relay,
    /** Moves the clock of the server and of every device. */
    pass,
    fareBecomes(price: number) {
      gateway.respond = selling(offer(price));
      pass(2 * 3_600_000);
      return server.check();
    },
    /** An onboarded device with an account of its own. */
    async newDevice(pushToken: string | null = null) {
      const device = await launch(server, { ...newHardware(), pushToken });
      device.changePreferences({ home_airport_code: 'LHR' });
      device.useAccount.setState({ isOnboarded: true });
      await device.sync();
      await vi.waitUntil(async () => (await device.api().get('/me')).push_token === pushToken);
      await device.sync();
      return device;
    },
    /** From here on the server answers the device's token with 401. */
    async loseAccountOf(device: Device) {
      await server.services.db.deleteFrom('users').where('id', '=', device.userId()).execute();
    },
    countAccounts: async () => (await server.services.db.selectFrom('users').select('id').execute()).length,
  };
}

/** The same, with one device that watches London to Barcelona at a budget of €80. */
export async function startWatching(pushToken: string | null = null) {
  const world = await startWorld();
  const device = await world.newDevice(pushToken);
  return { ...world, device, id: await device.addAlert() };
}
