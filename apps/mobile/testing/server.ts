/** A small stand-in for the API, for drawing screens. The real server is exercised in e2e/. */
import { randomUUID } from 'node:crypto';
import type * as Api from '@fpt/core/api';
import { daysOfMonth } from '@fpt/core/dates';
import type { AxiosRequestConfig } from 'axios';
import { ALERT, DEVICES, KEY, messageOf, NOW, OFFER, USER } from './fixtures';

function freshServer() {
  const user: Api.User = { ...USER, id: randomUUID(), device_id: randomUUID() };
  const alert: Api.Alert = { ...ALERT, user_id: user.id };
  const facts: Api.ServerFacts = {
    demo: true,
    push: 'local',
    web_push_key: null,
    check_interval_minutes: 120,
    has_quota: false,
  };
  return {
    user,
    facts,
    devices: [...DEVICES],
    alert,
    isAlertDeleted: false,
    offer: OFFER,
    drops: [] as Api.DropNotification[],
  };
}

export const server = freshServer();
export const resetServer = () => void Object.assign(server, freshServer());

const priced = (min_price: number) => ({ min_price, currency: 'EUR', approx: false }) as const;
const pricePoint = (checked_at: string, price: number): Api.PricePoint => ({
  alert_id: ALERT.id,
  offer_id: OFFER.id,
  currency: 'EUR',
  checked_at,
  price,
});

const ROUTES: Record<string, (request: AxiosRequestConfig) => unknown> = {
  'POST /events': () => undefined,
  'POST /auth/anonymous': (): Api.Session => ({ token: 'token', user_id: server.user.id }),
  'GET /sync': (): Api.Sync => ({
    user: server.user,
    server: server.facts,
    alerts: server.isAlertDeleted ? [] : [server.alert],
    drops: server.drops,
  }),
  'PATCH /me': ({ data }) => Object.assign(server.user, data),
  'DELETE /me': () => undefined,
  'POST /me/key': (): Api.AccountKey => ({ key: KEY }),
  'POST /auth/key': (): Api.Session => ({ token: 'joined', user_id: server.user.id }),
  'GET /me/devices': () => ({ devices: server.devices }),
  'DELETE /me/devices/device-1': () => undefined,
  'DELETE /me/devices/device-2': () => void server.devices.pop(),
  'POST /notifications/claim': ({ data }) => ({
    messages: server.drops.filter(({ id }) => data.ids.includes(id)).map(messageOf),
  }),
  'POST /notifications/test': (): Api.TestResult => ({
    status: 'listed',
    message: { id: 'test-1', title: 'A test', body: 'Drops look like this.' },
  }),
  [`GET /alerts/${ALERT.id}`]: (): Api.AlertDetail => ({
    ...server.alert,
    history: [pricePoint('2027-03-08T12:00:00.000Z', 96), pricePoint(NOW, OFFER.price)],
    offers: [server.offer],
  }),
  [`PATCH /alerts/${ALERT.id}`]: ({ data }) => Object.assign(server.alert, data),
  [`DELETE /alerts/${ALERT.id}`]: () => void (server.isAlertDeleted = true),
  [`GET /offers/${OFFER.id}`]: () => server.offer,
  [`POST /offers/${OFFER.id}/confirm`]: (): Api.Confirmation => ({
    status: 'same',
    offer: server.offer,
    previous_price: server.offer.price,
    schedule_changed: false,
    seller_changed: false,
    other_fares: [],
    alternatives: [],
    checked_at: NOW,
  }),
  'POST /search': (): Api.SearchResult => ({ offers: [server.offer], has_more: false, complete: true }),
  'GET /lowest': (): Api.LowestPrice => priced(OFFER.price),
  'POST /price-guide': (): Api.PriceGuide => ({
    currency: 'EUR',
    cheapest: {
      price: OFFER.price,
      approx: false,
      depart_date: '2027-07-09',
      seen_at: NOW,
      offer: server.offer,
    },
    most_days: null,
    complete: true,
    ruled_out: null,
  }),
  'POST /calendar': ({ data }): Api.CalendarMonth => ({
    complete: true,
    days: daysOfMonth(data.month).map((date, index) =>
      index < 7
        ? { date, ...priced(61 + index), seen_at: null, locked: false }
        : { date, ...priced(0), min_price: null, seen_at: null, locked: true },
    ),
  }),
  'GET /explore': (): Api.Destinations => ({
    offered: true,
    destinations: [
      {
        dest_code: 'LIS',
        city: 'Lisbon',
        country: 'Portugal',
        ...priced(58),
        depart_date: '2027-07-09',
        return_date: null,
      },
    ],
  }),
};

export async function answer(request: AxiosRequestConfig): Promise<unknown> {
  const name = `${request.method ?? 'GET'} ${request.url}`;
  const route = ROUTES[name];
  if (!route) throw new Error(`The stand-in server has no ${name}.`);
  return JSON.parse(JSON.stringify(route(request) ?? null));
}
