/** The app's own addresses. */
import { alertFieldsSchema, type CreatedVia } from '@fpt/core/alerts';
import type { PickedAirports } from '@fpt/core/itineraries';
import * as z from 'zod';

function withQuery(path: string, query: Record<string, string | undefined>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

export interface FlightOrigin {
  alertId?: string;
  /** The airports that a search asked for. An alert knows its own. */
  picked?: PickedAirports;
}

export const flightHref = (offerId: string, { alertId, picked }: FlightOrigin = {}): string =>
  withQuery(`/flight/${encodeURIComponent(offerId)}`, {
    alert: alertId,
    from: picked?.origin_codes.join(),
    to: picked?.dest_codes.join(),
  });

export const readFlightOrigin = ({
  alert,
  from,
  to,
}: {
  alert?: string;
  from?: string;
  to?: string;
}): FlightOrigin => ({
  alertId: alert,
  picked:
    from && to ? { origin_codes: String(from).split(','), dest_codes: String(to).split(',') } : undefined,
});

export const alertHref = (id: string): string => `/alert/${encodeURIComponent(id)}`;

export const editAlertHref = (id: string): string => `${alertHref(id)}/edit`;

export type PaywallReason = 'alerts' | 'search' | 'calendar' | 'background' | 'settings';
export const paywallHref = (reason: PaywallReason): string => withQuery('/paywall', { reason });

const draftSchema = z.object(alertFieldsSchema.shape).partial();
/** Whatever is known of an alert or a trip, to fill a form with. */
export type Draft = z.output<typeof draftSchema>;

export const draftHref = (
  path: string,
  draft?: Draft,
  query: Record<string, string | undefined> = {},
): string => withQuery(path, { draft: draft && JSON.stringify(draft), ...query });

/** `replaces` names an alert kept only on this device, which the new one stands in for. */
export const newAlertHref = (draft?: Draft, via?: CreatedVia, replaces?: string): string =>
  draftHref('/alert/new', draft, { via, replaces });

/** The fields of a draft that can be read. An address can be edited by anyone. */
export function readDraft(param: string | undefined): Draft {
  try {
    const fields = Object.entries(JSON.parse(param ?? '{}') as object);
    return Object.assign(
      {},
      ...fields.map(([name, value]) => draftSchema.safeParse({ [name]: value }).data),
    ) as Draft;
  } catch {
    return {};
  }
}
