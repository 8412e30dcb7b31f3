import type { AlertChange, NewAlert } from '@fpt/core/alerts';
import type * as Api from '@fpt/core/api';
import { sendAsUser } from '../session';
import { FARE_TIMEOUT_MS, get, having, patch, post } from './requests';

const alertUrl = (id: string) => `/alerts/${encodeURIComponent(id)}`;

export const alertCalls = {
  alert: (id: string) => having('history', get<Api.AlertDetail>(alertUrl(id))),
  createAlert: (alert: NewAlert) => having('max_price', post<Api.Alert>('/alerts', alert)),
  changeAlert: (id: string, change: AlertChange) =>
    having('max_price', patch<Api.Alert>(alertUrl(id), change)),
  deleteAlert: (id: string) => sendAsUser<void>({ method: 'DELETE', url: alertUrl(id) }),
  priceGuide: (data: Api.PriceGuideRequest, signal?: AbortSignal) =>
    having(
      'most_days',
      sendAsUser<Api.PriceGuide>({
        method: 'POST',
        url: '/price-guide',
        data,
        timeout: FARE_TIMEOUT_MS,
        signal,
      }),
    ),
  simulateDrop: (alert_id: string) => post<Api.Alert>('/demo/drop', { alert_id }, FARE_TIMEOUT_MS),
};
