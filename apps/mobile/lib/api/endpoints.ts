import type { PlanId, UserChange } from '@fpt/core/accounts';
import type { AlertChange, NewAlert } from '@fpt/core/alerts';
import type * as Api from '@fpt/core/api';
import type { Offer } from '@fpt/core/itineraries';
import type { Currency } from '@fpt/core/money';
import type { SearchRequest, Trip } from '@fpt/core/trips';
import { unreachable } from './failure';
import { sendAsUser } from './session';
import { send } from './transport';

/** Longer than the server's own wait for its fare source. */
const FARE_TIMEOUT_MS = 65_000;

const get = <Reply>(url: string, params?: object, timeout?: number) =>
  sendAsUser<Reply>({ url, params, timeout });
const post = <Reply>(url: string, data?: object, timeout?: number) =>
  sendAsUser<Reply>({ method: 'POST', url, data, timeout });
const patch = <Reply>(url: string, data: object) => sendAsUser<Reply>({ method: 'PATCH', url, data });

/** For replies that are cached: other JSON at the server's address must not replace what the device has. */
async function having<Reply extends object>(field: keyof Reply, request: Promise<Reply>): Promise<Reply> {
  const reply = await request;
  if (reply?.[field] === undefined) throw unreachable();
  return reply;
}

const alertUrl = (id: string) => `/alerts/${encodeURIComponent(id)}`;
const offerUrl = (id: string) => `/offers/${encodeURIComponent(id)}`;

type LowestQuery = Pick<Trip, 'origin_codes' | 'dest_codes' | 'depart_from' | 'depart_to' | 'currency'> &
  Partial<Pick<Trip, 'return_from' | 'return_to' | 'cabin' | 'stops'>>;

export const api = {
  health: () => having('demo', send<Api.Health>({ url: '/health' })),
  events: (events: { name: string; screen?: string }[]) =>
    send<void>({ method: 'POST', url: '/events', data: { events } }),

  me: () => having('is_premium', get<Api.User>('/me')),
  changeMe: (change: UserChange) => patch<Api.User>('/me', change),
  purchase: (plan_id: PlanId) => post<Api.User>('/billing/purchase', { plan_id }),
  restorePurchases: () => post<Api.User>('/billing/restore'),

  alerts: async () => (await having('alerts', get<{ alerts: Api.Alert[] }>('/alerts'))).alerts,
  alert: (id: string) => having('history', get<Api.AlertDetail>(alertUrl(id))),
  createAlert: (alert: NewAlert) => having('max_price', post<Api.Alert>('/alerts', alert)),
  changeAlert: (id: string, change: AlertChange) =>
    having('max_price', patch<Api.Alert>(alertUrl(id), change)),
  deleteAlert: (id: string) => sendAsUser<void>({ method: 'DELETE', url: alertUrl(id) }),
  notifications: async (since?: string) =>
    (
      await having(
        'notifications',
        get<{ notifications: Api.DropNotification[] }>('/notifications', { since }),
      )
    ).notifications,

  offer: (id: string) => having('segments', get<Offer>(offerUrl(id))),
  confirm: (id: string, request: { alert_id?: string; passengers: number }) =>
    post<Api.Confirmation>(`${offerUrl(id)}/confirm`, request, FARE_TIMEOUT_MS),

  search: (request: SearchRequest) => post<Api.SearchResult>('/search', request, FARE_TIMEOUT_MS),
  calendar: async (query: { origin: string; dest: string; month: string; currency: Currency }) =>
    (await get<{ days: Api.CalendarDay[] }>('/calendar', query, FARE_TIMEOUT_MS)).days,
  explore: async (query: { origin: string; currency: Currency }) =>
    (await get<{ destinations: Api.DestinationCard[] }>('/explore', query, FARE_TIMEOUT_MS)).destinations,
  lowest: (trip: LowestQuery) => {
    const { currency, cabin, stops, return_from, return_to } = trip;
    const route = {
      origin: trip.origin_codes.join(),
      dest: trip.dest_codes.join(),
      from: trip.depart_from,
      to: trip.depart_to,
    };
    return get<Api.LowestPrice>(
      '/lowest',
      { ...route, currency, cabin, stops, return_from, return_to },
      FARE_TIMEOUT_MS,
    );
  },

  simulateDrop: (alert_id: string) => post<Api.Alert>('/demo/drop', { alert_id }, FARE_TIMEOUT_MS),
  simulateLapse: () => post<Api.User>('/demo/lapse'),
};
