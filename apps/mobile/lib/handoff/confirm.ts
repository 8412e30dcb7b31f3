import type { ConfirmRequest } from '@fpt/core/api';
import type { Offer } from '@fpt/core/itineraries';
import { refreshDetail } from '@/lib/alerts/actions';
import { api } from '@/lib/api/endpoints';
import { PRICES_UNAVAILABLE, toFailure } from '@/lib/api/failure';
import type { FlightOrigin } from '@/lib/links';
import type { HandOffEvent } from './reducer';
import type { Check, Trouble } from './state';

const requestFor = ({ passengers }: Check, { alertId, search }: FlightOrigin): ConfirmRequest => ({
  passengers,
  alert_id: alertId,
  search,
});

/** What the server finds corrects the alert. A failure to read it back is the next sync's to report. */
function readBackAlert({ alertId }: FlightOrigin) {
  if (alertId) refreshDetail(alertId).catch(() => {});
}

function troubleOf(error: unknown): Trouble {
  const { code, message } = toFailure(error);
  return code === 'not_found'
    ? { kind: 'not stored', reason: 'This flight is no longer stored' }
    : { kind: 'failed', reason: message };
}

/** Asks the source again, and gives the event that the check ends with. */
export async function runCheck(check: Check, origin: FlightOrigin): Promise<HandOffEvent & { check: Check }> {
  try {
    const reply = await api.confirm(check.offer.id, requestFor(check, origin));
    if (reply.status === 'unknown') {
      return { type: 'failed', check, trouble: { kind: 'failed', reason: PRICES_UNAVAILABLE } };
    }
    readBackAlert(origin);
    return { type: 'answered', check, answer: { ...reply, isGone: reply.status === 'gone' } };
  } catch (error) {
    return { type: 'failed', check, trouble: troubleOf(error) };
  }
}

/** Flights on the other days and airports of the alert or search that a gone fare came from. */
export async function searchAlternatives(gone: Offer, passengers: number, origin: FlightOrigin) {
  const found = await api.alternatives(gone.id, requestFor({ offer: gone, passengers }, origin));
  readBackAlert(origin);
  return found;
}
