import { isRunning, type AlertStatus } from './status';

export const OFFERS_KEPT_PER_ALERT = 5;

/** Prices here are whole minor units. */
export interface WatchState {
  status: AlertStatus;
  max_price: number;
  last_price: number | null;
  last_notified_price: number | null;
}

/** What the source had for one alert: the offers that fit it, cheapest first. */
export interface CheckResult<Offer extends { price: number }> {
  offers: readonly Offer[];
  /** False when a call failed, or some offers may be missing. */
  complete: boolean;
}

export type Verdict =
  /** The alert is unchanged, and the next cycle retries. */
  | { kind: 'failed' }
  /** Checked, but a partial answer gave no reason to replace the stored price. */
  | { kind: 'kept' }
  | { kind: 'replaced'; last_price: number | null; addsHistory: boolean };

/** The highest price that notifies: the budget at first, then 1% under the last price notified. */
export function notifyThreshold(state: Pick<WatchState, 'max_price' | 'last_notified_price'>): number {
  if (state.last_notified_price === null) return state.max_price;
  return Math.min(state.max_price, Math.floor((state.last_notified_price * 99) / 100));
}

export const notifiesAt = (state: WatchState, price: number | null): boolean =>
  price !== null && isRunning(state.status) && price <= notifyThreshold(state);

export const isFailure = (result: CheckResult<{ price: number }>): boolean =>
  !result.complete && result.offers.length === 0;

/** The one step from an alert and a result to its next price, for the cycle, the first fetch and confirm. */
export function judgeResult(state: WatchState, result: CheckResult<{ price: number }>): Verdict {
  if (isFailure(result)) return { kind: 'failed' };
  const price = result.offers[0]?.price ?? null;
  const improves = price !== null && (state.last_price === null || price < state.last_price);
  if (!result.complete && !improves && !notifiesAt(state, price)) return { kind: 'kept' };
  return { kind: 'replaced', last_price: price, addsHistory: price !== null && price !== state.last_price };
}
