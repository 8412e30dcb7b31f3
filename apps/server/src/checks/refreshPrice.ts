import { OFFERS_KEPT_PER_ALERT } from '@fpt/core/alerts';
import { tripOf } from '../alerts/rows';
import type { AlertRow } from '../db/schema';
import { searchTrip } from '../source/searchTrip';
import type { Services } from '../services';
import { storeResultFor } from '../alerts/storeResults';

/** Fetches an alert's price in the background, so that its card need not wait for the next cycle. */
export function refreshPrice(services: Services, alert: AlertRow): void {
  services.inBackground(async () => {
    const result = await searchTrip(services, tripOf(alert), {
      purpose: 'watch',
      caller: { urgency: 'search', account: alert.user_id },
      partly: {},
      limit: OFFERS_KEPT_PER_ALERT,
    });
    await storeResultFor(services, alert, result);
  });
}
