import { isSameTrip } from '@fpt/core/alerts';
import type { Alert, AlertDetail } from '@fpt/core/api';
import { v5 } from 'uuid';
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
  details: (Pick<AlertDetail, 'id' | 'history' | 'offers'> & Partial<Pick<AlertDetail, 'freshness'>>)[];
  /** Deleted here, and on the server once the chance to undo has ended, which sets `undoUntil` to 0. */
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

/** Ends the chance to undo each delete that is due by `time`. Only then may it be sent. */
export function endUndo(time: number): void {
  const isDue = ({ undoUntil }: { undoUntil: number }) => undoUntil > 0 && undoUntil <= time;
  const { deleting } = useAlerts.getState();
  if (!deleting.some(isDue)) return;
  useAlerts.setState({
    deleting: deleting.map((entry) => (isDue(entry) ? { ...entry, undoUntil: 0 } : entry)),
  });
}

/** An old trip's history must not show under a new trip, nor old offers under a new price. */
function detailsThatHold({ alerts: before, details }: AlertsState, after: Alert[]): AlertsState['details'] {
  return details.flatMap((detail) => {
    const [was, is] = [before, after].map((alerts) => alerts.find(({ id }) => id === detail.id));
    if (!was || !is || !isSameTrip(was, is)) return [];
    return was.last_price === is.last_price ? detail : { ...detail, offers: [] };
  });
}

/** Takes the server's list. Cached alerts of another account are set aside in the same write, so none is lost. */
export function receiveAlerts(alerts: Alert[], userId: string): void {
  useAlerts.setState((state) => {
    const orphans = withoutDeleted(state).filter((alert) => alert.user_id !== userId);
    return {
      alerts,
      updatedAt: Date.now(),
      details: detailsThatHold(state, alerts),
      stranded: [
        ...state.stranded,
        // The new id follows from the old, so two tabs that both restore an alert save it once.
        ...orphans.map((alert) => ({ alert: { ...alert, id: v5(alert.id, userId) }, refusal: null })),
      ],
    };
  });
}

export function receiveAlert(alert: Alert): void {
  useAlerts.setState((state) => {
    const alerts = state.alerts.some(({ id }) => id === alert.id)
      ? state.alerts.map((old) => (old.id === alert.id ? alert : old))
      : [alert, ...state.alerts];
    return { alerts, details: detailsThatHold(state, alerts) };
  });
}

export function receiveDetail({ history, offers, freshness, ...alert }: AlertDetail): void {
  receiveAlert(alert);
  const detail = { id: alert.id, history: history.slice(-HISTORY_POINTS_KEPT), offers, freshness };
  useAlerts.setState(({ details }) => ({
    details: [detail, ...details.filter(({ id }) => id !== alert.id)].slice(0, DETAILS_KEPT),
  }));
}

export const forgetStranded = (id: string): void =>
  void useAlerts.setState(({ stranded }) => ({ stranded: stranded.filter(({ alert }) => alert.id !== id) }));
