/** Saves the alerts of an account that the device has lost or left under the one that it has now. */
import { expiryOf, FREE_ALERT_LIMIT, hasRoomToHold, isRunning, MAX_ALERTS_PER_USER } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { pickTrip } from '@fpt/core/trips';
import { AppState } from 'react-native';
import { api } from '@/lib/api/endpoints';
import { failedWith, toFailure } from '@/lib/api/failure';
import { useAccount } from '@/lib/stores/account';
import { forgetStranded, receiveAlert, useAlerts, type StrandedAlert } from '@/lib/stores/alerts';
import { lowestTold } from './toldWhileAway';

export const NO_ROOM = `The free plan has room for ${FREE_ALERT_LIMIT} alerts.`;

const hasExpired = (alert: Alert) => alert.status === 'expired' || expiryOf(alert) <= Date.now();

function hasRoom(): boolean {
  const statuses = useAlerts.getState().alerts.map(({ status }) => status);
  return useAccount.getState().user?.is_premium
    ? statuses.length < MAX_ALERTS_PER_USER
    : hasRoomToHold(statuses);
}

/**
 * A phone keeps no trace of a push that was swiped away. With the app in front, the alert's card is about to show
 * today's fare, so that fare can count as told.
 */
async function fareOnScreen({ alert, mayHaveBeenPushed }: StrandedAlert): Promise<number | undefined> {
  if (
    !mayHaveBeenPushed ||
    AppState.currentState !== 'active' ||
    !isRunning(alert.status) ||
    hasExpired(alert)
  )
    return undefined;
  const guide = await api.priceGuide({ ...pickTrip(alert), outdated_offer_ids: [] }).catch(() => null);
  return guide?.cheapest?.price;
}

/** Does nothing for an alert that is not stranded. */
export async function restoreAlert(id: string): Promise<void> {
  const entry = useAlerts.getState().stranded.find(({ alert }) => alert.id === id);
  if (!entry) return;
  const { max_price, created_via, status } = entry.alert;
  const saved = await api.createAlert({
    ...pickTrip(entry.alert),
    id,
    max_price,
    created_via,
    restored: true,
    status: status === 'paused' ? 'paused' : 'active',
    already_notified_price: lowestTold(entry.alert, [await fareOnScreen(entry)]),
  });
  receiveAlert(saved);
  forgetStranded(id);
}

function refuse(id: string, refusal: string) {
  useAlerts.setState(({ stranded }) => ({
    stranded: stranded.map((entry) => (entry.alert.id === id ? { ...entry, refusal } : entry)),
  }));
}

/** Running alerts go first, since room may run out. Those that find none are tried again when there is some. */
export async function restoreStranded(): Promise<void> {
  const { stranded, deleting } = useAlerts.getState();
  const waiting = stranded
    .filter(
      ({ alert, refusal }) => (refusal ?? NO_ROOM) === NO_ROOM && !deleting.some(({ id }) => id === alert.id),
    )
    .reverse()
    .sort((a, b) => Number(isRunning(b.alert.status)) - Number(isRunning(a.alert.status)));
  for (const { alert, refusal } of waiting) {
    if (!hasExpired(alert) && !hasRoom()) {
      if (refusal === null) refuse(alert.id, NO_ROOM);
      continue;
    }
    try {
      await restoreAlert(alert.id);
    } catch (error) {
      if (!failedWith(error, 'alert_limit', 'invalid')) throw error;
      refuse(alert.id, failedWith(error, 'alert_limit') ? NO_ROOM : toFailure(error).message);
    }
  }
}
