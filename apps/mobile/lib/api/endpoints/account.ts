import type { UserChange } from '@fpt/core/accounts';
import type * as Api from '@fpt/core/api';
import { sendAs, sendAsUser } from '../session';
import { send } from '../transport';
import { get, having, patch, post } from './requests';

const deviceUrl = (id: string) => `/me/devices/${encodeURIComponent(id)}`;
type Devices = { devices: Api.Device[] };

export const accountCalls = {
  events: (events: { name: string; screen?: string }[]) =>
    send<void>({ method: 'POST', url: '/events', data: { events } }),

  sync: () => having('drops', sendAsUser<Api.Sync>({ url: '/sync', isRepeated: true })),
  changeMe: (change: UserChange) => having('is_premium', patch<Api.User>('/me', change)),
  deleteMe: () => sendAsUser<void>({ method: 'DELETE', url: '/me' }),

  claimDrops: async (ids: string[]) =>
    (await having('messages', post<{ messages: Api.ToldDrop[] }>('/notifications/claim', { ids }))).messages,
  testNotification: () => having('status', post<Api.TestResult>('/notifications/test')),

  newKey: async () => (await having('key', post<Api.AccountKey>('/me/key'))).key,
  signInWithKey: (key: string) =>
    having('token', send<Api.Session>({ method: 'POST', url: '/auth/key', data: { key } })),
  devices: async () => (await having('devices', get<Devices>('/me/devices'))).devices,
  removeDevice: (id: string) => sendAsUser<void>({ method: 'DELETE', url: deviceUrl(id) }),

  /** Ends a sign-in that the device no longer uses, and its account too if no other device has that. */
  async signOut(session: Api.Session) {
    const { devices } = await having('devices', sendAs<Devices>(session, { url: '/me/devices' }));
    const own = devices.find((device) => device.is_current);
    await sendAs(session, { method: 'DELETE', url: own && devices.length > 1 ? deviceUrl(own.id) : '/me' });
  },
};
