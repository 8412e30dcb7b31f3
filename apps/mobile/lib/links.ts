/** The app's own addresses. */
import { alertFieldsSchema, type CreatedVia } from '@fpt/core/alerts';
import { pickTrip, tripRequestSchema, type Trip } from '@fpt/core/trips';
import * as z from 'zod';

function withQuery(path: string, query: Record<string, string | undefined>): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value ? `${name}=${encodeURIComponent(value)}` : [],
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** Where a flight was found. If its fare is gone, the other flights come from there. */
export interface FlightOrigin {
  alertId?: string;
  search?: Trip;
}

export const flightHref = (offerId: string, { alertId, search }: FlightOrigin = {}): string =>
  withQuery(`/flight/${encodeURIComponent(offerId)}`, {
    alert: alertId,
    search: search && JSON.stringify(pickTrip(search)),
  });

export const readFlightOrigin = ({ alert, search }: { alert?: string; search?: string }): FlightOrigin => ({
  alertId: alert,
  search: tripRequestSchema.safeParse(readDraft(search)).data,
});

export const alertHref = (id: string): string => `/alert/${encodeURIComponent(id)}`;

export const editAlertHref = (id: string): string => `${alertHref(id)}/edit`;

export type PaywallReason = 'alerts' | 'resume' | 'search' | 'calendar' | 'background' | 'settings';
export const paywallHref = (reason: PaywallReason): string => withQuery('/paywall', { reason });

const { origin_codes, return_from } = alertFieldsSchema.shape;
// A blank origin or return is one that is wanted and not known, so the form asks for it and assumes nothing.
const draftSchema = z
  .object({
    ...alertFieldsSchema.shape,
    origin_codes: origin_codes.or(z.array(z.string()).length(0)),
    return_from: return_from.or(z.literal('')),
    return_to: return_from.or(z.literal('')),
  })
  .partial();
/** Whatever is known of an alert or a trip, to fill a form with. */
export type Draft = z.output<typeof draftSchema>;

export const draftHref = (
  path: string,
  draft?: Draft,
  query: Record<string, string | undefined> = {},
): string => withQuery(path, { draft: draft && JSON.stringify(draft), ...query });

export const newAlertHref = (draft?: Draft, via?: CreatedVia): string =>
  draftHref('/alert/new', draft, { via });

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
