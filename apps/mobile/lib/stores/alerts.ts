import type { Alert, AlertDetail } from '@fpt/core/api';
import { newId } from '@/lib/device/newId';
import { persistedStore } from './persisted';

const DETAILS_KEPT = 20;
const HISTORY_POINTS_KEPT = 400;

/** An alert of an account that the server no longer knows. It already has its new id. */
export interface StrandedAlert {
  alert: Alert;
  /** Why the new account would not take it. Null until it has been tried. */
  refusal: string | null;
}

interface AlertsState {
  alerts: Alert[];
  /** Null until the list has been fetched once, so that "unknown" is never shown as "empty". */
  updatedAt: number | null;
  details: Pick<AlertDetail, 'id' | 'history' | 'offers'>[];
  /** Deleted here, and on the server once the chance to undo has passed. */
  deleting: { id: string; undoUntil: number }[];
  stranded: StrandedAlert[];
}

export const useAlerts = persistedStore<AlertsState>('alerts', {
  alerts: [],
  updatedAt: null,
  details: [],
  deleting: [],
  stranded: [],
});

export const useAlert = (id: string | undefined) =>
  useAlerts((state) => state.alerts.find((alert) => alert.id === id));

export const withoutDeleted = ({ alerts, deleting }: Pick<AlertsState, 'alerts' | 'deleting'>): Alert[] =>
  alerts.filter((alert) => !deleting.some(({ id }) => id === alert.id));

/** Takes the server's list. Cached alerts of another account are set aside in the same write, so none is lost. */
export function receiveAlerts(alerts: Alert[], userId: string): void {
  useAlerts.setState((state) => {
    const orphans = withoutDeleted(state).filter((alert) => alert.user_id !== userId);
    return {
      alerts,
      updatedAt: Date.now(),
      details: state.details.filter(({ id }) => alerts.some((alert) => alert.id === id)),
      stranded: [
        ...state.stranded,
        ...orphans.map((alert) => ({ alert: { ...alert, id: newId() }, refusal: null })),
      ],
    };
  });
}

export function receiveAlert(alert: Alert): void {
  useAlerts.setState(({ alerts, details }) => ({
    alerts: alerts.some(({ id }) => id === alert.id)
      ? alerts.map((old) => (old.id === alert.id ? alert : old))
      : [alert, ...alerts],
    // An alert with no check yet has a new trip, and the old trip's offers must not show under it.
    details: alert.last_checked_at === null ? details.filter(({ id }) => id !== alert.id) : details,
  }));
}

export function receiveDetail({ history, offers, ...alert }: AlertDetail): void {
  receiveAlert(alert);
  const detail = { id: alert.id, history: history.slice(-HISTORY_POINTS_KEPT), offers };
  useAlerts.setState(({ details }) => ({
    details: [detail, ...details.filter(({ id }) => id !== alert.id)].slice(0, DETAILS_KEPT),
  }));
}

export const forgetStranded = (id: string): void =>
  void useAlerts.setState(({ stranded }) => ({ stranded: stranded.filter(({ alert }) => alert.id !== id) }));
