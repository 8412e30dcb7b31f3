import type { Alert } from '@fpt/core/api';
import { belongsTo, type Offer } from '@fpt/core/itineraries';
import { useMemo } from 'react';
import { useAlert } from '@/lib/stores/alerts';

/** The alert that a flight came from, unless it has since been deleted or edited into another trip. */
export function useSourceAlert(offer: Offer | undefined, alertId: string | undefined): Alert | undefined {
  const alert = useAlert(alertId);
  return useMemo(() => (alert && offer && belongsTo(offer, alert) ? alert : undefined), [alert, offer]);
}
