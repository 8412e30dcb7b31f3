export const ALERT_STATUSES = ['active', 'paused', 'triggered', 'expired'] as const;
export type AlertStatus = (typeof ALERT_STATUSES)[number];

export const RUNNING_STATUSES = ['active', 'triggered'] as const;
export const FREE_ALERT_LIMIT = 2;
export const MAX_ALERTS_PER_USER = 1000;

export const isRunning = (status: AlertStatus): boolean => status === 'active' || status === 'triggered';

export const isHeld = (status: AlertStatus): boolean => status !== 'expired';

/** May a free user with alerts in these statuses create or revive one more? */
export const hasRoomToHold = (statuses: readonly AlertStatus[]): boolean =>
  statuses.filter(isHeld).length < FREE_ALERT_LIMIT;

export const hasRoomToRun = (statuses: readonly AlertStatus[]): boolean =>
  statuses.filter(isRunning).length < FREE_ALERT_LIMIT;
