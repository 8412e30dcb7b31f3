import type * as Api from '@fpt/core/api';
import type { Currency } from '@fpt/core/money';
import type { Trip } from '@fpt/core/trips';
import { FARE_TIMEOUT_MS, get, post } from './requests';

type LowestQuery = Pick<Trip, 'origin_codes' | 'dest_codes' | 'depart_from' | 'depart_to' | 'currency'> &
  Partial<Pick<Trip, 'return_from' | 'return_to' | 'cabin' | 'stops'>>;

export const browseCalls = {
  search: (request: Trip) => post<Api.SearchResult>('/search', request, FARE_TIMEOUT_MS),
  calendar: (request: Api.CalendarRequest) => post<Api.CalendarMonth>('/calendar', request, FARE_TIMEOUT_MS),
  explore: (query: { origin: string; currency: Currency }) =>
    get<Api.Destinations>('/explore', query, FARE_TIMEOUT_MS),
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
