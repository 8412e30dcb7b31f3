import { isSameTrip } from '@fpt/core/alerts';
import type { Alert, AlertDetail } from '@fpt/core/api';
import { TRIP_DEFAULTS } from '@fpt/core/trips';
import { replaceEqualDeep } from '@tanstack/react-query';
import { v5 } from 'uuid';
import { persistedStore } from './persisted';

const DETAILS_KEPT = 20;
const HISTORY_POINTS_KEPT = 400;

/** An alert of an account that the device no longer has. It already has its new id. */
export interface StrandedAlert {
  alert: Alert;
  /** Why the new account would not take it. Null until it has been tried. */
  refusal: string | null;
  /** A relay may have pushed a drop of it that the app never learnt of. */
  mayHaveBeenPushed?: boolean;
}

interface AlertsState {
  alerts: Alert[];
  /** Null until the list has been fetched once, so that "unknown" is never shown as "empty". */
  updatedAt: number | null;
  details: (Pick<AlertDetail, 'id' | 'history' | 'offers'> & Partial<Pick<AlertDetail, 'freshness'>>)[];
  /** Deleted here, and on the server once the chance to undo has ended, which sets `undoUntil` to 0. */
  deleting: { id: string; undoUntil: number }[];
  stranded: StrandedAlert[];
  /** The id that each alert of a former account has now, so that an open screen can follow it. */
  movedTo: Record<string, string>;
}

/** An alert that 0.1.0 cached, with the fields that it did not know. */
const withNewFields = (alert: Alert): Alert => ({ ...TRIP_DEFAULTS, ...alert, trend: [], ruled_out: null });

export const useAlerts = persistedStore<AlertsState>(
  'alerts',
  { alerts: [], updatedAt: null, details: [], deleting: [], stranded: [], movedTo: {} },
  (stored) => ({
    ...stored,
    alerts: stored.alerts.map(withNewFields),
    stranded: stored.stranded.map(({ alert }) => ({ alert: withNewFields(alert), refusal: null })),
  }),
);

export function currentIdOf(id: string, { movedTo } = useAlerts.getState()): string {
  while (Object.hasOwn(movedTo, id)) id = movedTo[id]!;
  return id;
}

export function findAlert(id: string, state = useAlerts.getState()): Alert | undefined {
  const currentId = currentIdOf(id, state);
  return (
    state.alerts.find((alert) => alert.id === currentId) ??
    state.stranded.find(({ alert }) => alert.id === currentId)?.alert
  );
}

export const useAlert = (id: string | undefined) =>
  useAlerts((state) => (id === undefined ? undefined : findAlert(id, state)));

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

type Strand = (alert: Alert) => StrandedAlert;

const isSameAlert = (a: Alert, b: Alert) => isSameTrip(a, b) && a.max_price === b.max_price;

/** Gives each cached alert of another account a new id, and strands it unless `listed` already has its twin. */
function withFormerAlertsMoved(state: AlertsState, listed: Alert[], userId: string, strand: Strand) {
  const movedTo = { ...state.movedTo };
  const stranded = state.stranded.filter(({ alert }) => alert.user_id === userId);
  const unlisted = state.stranded.map(({ alert }) => alert);
  for (const alert of [...state.alerts, ...unlisted].filter(({ user_id }) => user_id !== userId)) {
    const twin = listed.find((other) => isSameAlert(other, alert));
    // The new id follows from the old, so two tabs that both restore an alert save it once.
    const id = twin?.id ?? v5(alert.id, userId);
    movedTo[alert.id] = id;
    // A device that comes back to an account finds its alerts under their first ids.
    delete movedTo[id];
    if (twin) continue;
    const entry = strand(alert);
    stranded.push({ ...entry, alert: { ...entry.alert, id, user_id: userId } });
  }
  const isStranded = (id?: string) => stranded.some(({ alert }) => alert.id === id);
  const deleting = state.deleting.map((entry) =>
    isStranded(movedTo[entry.id]) ? { ...entry, id: movedTo[entry.id]! } : entry,
  );
  return {
    movedTo,
    deleting,
    stranded: stranded.filter(({ alert }) => !listed.some(({ id }) => id === alert.id)),
  };
}

/** Takes the server's list. Cached alerts of another account are set aside in the same write, so none is lost. */
export function receiveAlerts(
  alerts: Alert[],
  userId: string,
  strand: Strand = (alert) => ({ alert, refusal: null }),
): void {
  useAlerts.setState((state) =>
    // What did not change keeps its identity, so that a poll redraws nothing.
    replaceEqualDeep(state, {
      ...withFormerAlertsMoved(state, alerts, userId, strand),
      alerts,
      updatedAt: Date.now(),
      details: detailsThatHold(state, alerts),
    }),
  );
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
