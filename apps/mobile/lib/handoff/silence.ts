import { isRunning } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { formatMoney } from '@fpt/core/money';

/** A fare that only wavers above the one told is not worth a warning. */
const NOTABLE_RISE = 1.1;

const hasTold = ({ status, last_notified_price }: Alert): boolean =>
  isRunning(status) && last_notified_price !== null;

/**
 * An alert tells only of a fare lower than the last one it told. Once that fare is gone it may never speak again,
 * above all after a mistaken fare of 1. `price` is per person, and null for a fare that is gone.
 */
export const isSilenced = (alert: Alert, price: number | null = alert.last_price): boolean =>
  hasTold(alert) &&
  (price === null || price > alert.max_price || price > alert.last_notified_price! * NOTABLE_RISE);

const perPerson = (amount: number, { currency, passengers }: Alert) =>
  formatMoney(amount, currency) + (passengers > 1 ? ' each' : '');

export const describeSilence = (alert: Alert): string =>
  `Quiet until a fare is under ${perPerson(alert.last_notified_price!, alert)}`;

export const tellAgainLabel = (alert: Alert): string =>
  `Tell me again under ${perPerson(alert.max_price, alert)}`;

export const describeOtherwise = (alert: Alert): string =>
  `otherwise only under ${perPerson(alert.last_notified_price!, alert)}`;

export const describeRearmed = (alert: Alert): string =>
  `You'll hear of any fare at ${perPerson(alert.max_price, alert)} or less`;

export function whyRearm(alert: Alert): string | null {
  if (!isSilenced(alert)) return null;
  const isOverBudget = alert.last_price !== null && alert.last_price > alert.max_price;
  return isOverBudget ? 'The fare is back above your budget' : 'The fare you heard about has gone';
}
