import { placeTag } from '@fpt/core/airports';
import { isRunning, notifyThreshold } from '@fpt/core/alerts';
import type { Alert, DropNotification } from '@fpt/core/api';
import { formatAge, MINUTE_MS } from '@fpt/core/dates';
import { formatMoney, subtractAmounts, toMajor, toMinor, type Currency } from '@fpt/core/money';
import { describeTripDates, todayAt, type Trip } from '@fpt/core/trips';
import type { Tone } from '@/lib/tone';
import { priceForOne } from '@/lib/trips/guide';

const MISSED_CYCLES_TO_WARN = 3;

/** An alert stays `triggered` after it has notified, so its words follow the fare. */
export function statusTag({ status, last_price, max_price }: Alert): { label: string; tone: Tone } {
  if (status === 'active') return { label: 'Active', tone: 'text' };
  if (status === 'paused') return { label: 'Paused', tone: 'warning' };
  if (status === 'expired') return { label: 'Expired', tone: 'muted' };
  if (last_price === null) return { label: 'Fare gone', tone: 'warning' };
  return last_price <= max_price
    ? { label: 'Under budget', tone: 'accent' }
    : { label: 'Fare rose', tone: 'warning' };
}

/** "LHR → BCN", with "+100 km" where nearby airports count. */
export function routeTags(trip: Pick<Trip, `${'origin' | 'dest'}_${'codes' | 'nearby_km'}`>): string {
  const side = (codes: string[], km: number | null) => placeTag(codes) + (km ? ` +${km} km` : '');
  return `${side(trip.origin_codes, trip.origin_nearby_km)} → ${side(trip.dest_codes, trip.dest_nearby_km)}`;
}

/** "LHR → BCN", "1–31 Jul, 7 nights" */
export const whereAndWhen = (trip: Trip, now: number): string[] => [
  routeTags(trip),
  describeTripDates(trip, todayAt(trip.origin_codes[0], now)),
];

/** Good news only while it is being watched: a paused or expired alert's price is an old one. */
export function priceTone({ status, max_price }: Alert, price: number): Tone {
  if (!isRunning(status)) return 'muted';
  return price <= max_price ? 'accent' : 'text';
}

/** What stands in place of a price. Under a quota some of the alert's dates may not have been seen yet. */
export function whyNoPrice(alert: Alert, hasQuota: boolean, now: number): string {
  if (alert.ruled_out) return 'No fare fits';
  if (alert.last_checked_at !== null) return hasQuota ? 'No fares found so far' : 'No fares found';
  return now - Date.parse(alert.watching_since) < MINUTE_MS && isRunning(alert.status)
    ? 'Checking…'
    : 'No price yet';
}

/** "€6 under", "€45 over" or "Exactly" */
export function gapToBudget(price: number, budget: number, currency: Currency): string {
  const gap = subtractAmounts(price, budget, currency);
  return gap === 0 ? 'Exactly' : `${formatMoney(Math.abs(gap), currency)} ${gap < 0 ? 'under' : 'over'}`;
}

export function againstBudget(
  price: number,
  budget: number,
  currency: Currency,
): { text: string; tone: Tone } {
  return {
    text: `${gapToBudget(price, budget, currency)} your ${formatMoney(budget, currency)} budget`,
    tone: price <= budget ? 'accent' : 'warning',
  };
}

export function whatComesNext(alert: Alert): string {
  const { status, max_price, last_notified_price, currency } = alert;
  if (status === 'paused') return 'No checks until you resume it';
  if (status === 'expired') return 'Its dates have passed. Edit it to pick new ones.';
  const threshold = notifyThreshold({
    max_price: toMinor(max_price, currency),
    last_notified_price: last_notified_price === null ? null : toMinor(last_notified_price, currency),
  });
  return `Next alert at ${priceForOne({ price: toMajor(threshold, currency) }, alert)} or less`;
}

export const lastChecked = ({ last_checked_at }: Alert, now: number): string =>
  last_checked_at === null ? 'Waiting for its first check' : `Checked ${formatAge(last_checked_at, now)}`;

/** What a card must explain: a pause the user did not choose, or checks that have stopped. */
export function alertWarning(
  alert: Alert,
  checkIntervalMinutes: number | undefined,
  asOf: number,
  now: number,
): string | null {
  if (alert.paused_reason === 'premium_lapsed') return 'Paused because premium ended.';
  if (!isRunning(alert.status) || checkIntervalMinutes === undefined) return null;
  const quietSince = Math.max(
    Date.parse(alert.last_checked_at ?? alert.watching_since),
    Date.parse(alert.watching_since),
  );
  if (asOf - quietSince <= MISSED_CYCLES_TO_WARN * checkIntervalMinutes * MINUTE_MS) return null;
  if (alert.last_checked_at === null) return 'Not checked yet: prices have been unavailable.';
  const what = alert.last_price === null ? 'the last check was' : 'this price is from';
  return `Not checked lately: ${what} ${formatAge(alert.last_checked_at, now)}.`;
}

/** A budget that was met from the start is no fall in the fare, so it is not called one. */
export function dropHeading({ trend }: Alert, drop: DropNotification, now: number): string {
  const neverFell = trend.length > 0 && drop.price !== null && Math.max(...trend) <= drop.price;
  return `${neverFell ? 'Within your budget' : 'New drop'}, ${formatAge(drop.created_at, now)}`;
}
