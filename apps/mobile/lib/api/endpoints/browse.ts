import type * as Api from '@fpt/core/api';
import type { Currency } from '@fpt/core/money';
import type { SearchRequest, Trip } from '@fpt/core/trips';
import { FARE_TIMEOUT_MS, get, post } from './requests';

type LowestQuery = Pick<Trip, 'origin_codes' | 'dest_codes' | 'depart_from' | 'depart_to' | 'currency'> &
  Partial<Pick<Trip, 'return_from' | 'return_to' | 'cabin' | 'stops'>>;

export const browseCalls = {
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
};
