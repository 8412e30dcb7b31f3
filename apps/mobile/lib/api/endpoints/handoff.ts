import type * as Api from '@fpt/core/api';
import type { Offer } from '@fpt/core/itineraries';
import { FARE_TIMEOUT_MS, get, having, post } from './requests';

const offerUrl = (id: string) => `/offers/${encodeURIComponent(id)}`;

export const handoffCalls = {
  offer: (id: string) => having('segments', get<Offer>(offerUrl(id))),
  confirm: (id: string, request: Api.ConfirmRequest) =>
    having('other_fares', post<Api.Confirmation>(`${offerUrl(id)}/confirm`, request, FARE_TIMEOUT_MS)),
  alternatives: (id: string, request: Api.ConfirmRequest) =>
    having('alternatives', post<Api.Alternatives>(`${offerUrl(id)}/alternatives`, request, FARE_TIMEOUT_MS)),
};
