import type { Offer } from '@fpt/core/itineraries';
import { refreshDetail } from '@/lib/alerts/actions';
import { api } from '@/lib/api/endpoints';
import { ApiFailure, PRICES_UNAVAILABLE } from '@/lib/api/failure';
import { rememberConfirmation } from '@/lib/stores/flights';
import type { Answer } from './standing';

/** Asks the source again, and passes on what it says to the cached flight and its alert. */
export async function confirmFare(offer: Offer, passengers: number, alertId?: string): Promise<Answer> {
  const reply = await api.confirm(offer.id, { alert_id: alertId, passengers });
  if (reply.status === 'unknown') throw new ApiFailure('prices_unavailable', PRICES_UNAVAILABLE);
  if (passengers === offer.passengers) rememberConfirmation(offer, reply);
  // The alert may have been deleted, and any other failure is the next sync's to report.
  if (alertId) refreshDetail(alertId).catch(() => {});
  return { ...reply, status: reply.status, receivedAt: Date.now() };
}
