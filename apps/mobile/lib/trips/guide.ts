/** The price guide in a form: the budget that it suggests, and its wording. */
import { isRunning, judgeBudget, tenPercentUnder, type CreatedVia } from '@fpt/core/alerts';
import type { Alert, PriceGuide, RuledOut } from '@fpt/core/api';
import { formatMoney, type Currency } from '@fpt/core/money';
import { describeChoices, listOf, type Trip } from '@fpt/core/trips';
import { ageOfPrice } from '@/lib/browse/age';
import type { Tone } from '@/lib/tone';
import { presetBudget, readBudget, type BudgetForm } from './budget';

export type GuideState =
  | { status: 'idle' | 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; guide: PriceGuide };

/** Where an untouched budget belongs. Nowhere new while the guide is on its way. */
export function suggestedBudget(state: GuideState, currency: Currency, via?: CreatedVia): number | undefined {
  if (state.status === 'loading') return undefined;
  const cheapest = state.status === 'ready' ? state.guide.cheapest?.price : undefined;
  if (cheapest === undefined) return presetBudget(currency);
  return via === 'copilot' ? cheapest : tenPercentUnder(cheapest, currency);
}

/** "€202", or "€202 each" for a party. */
export const priceForOne = (
  { price, approx }: { price: number; approx?: boolean },
  { currency, passengers }: Pick<Trip, 'currency' | 'passengers'>,
): string => formatMoney(price, currency, approx) + (passengers > 1 ? ' each' : '');

/** "Cheapest now €964; most days €1,050 to €1,300". It says "seen" when a cheaper fare may have been missed. */
export function describeGuide(
  { cheapest, most_days, complete, ruled_out }: PriceGuide,
  trip: Trip,
  now: number,
): string {
  if (!cheapest && !complete) return 'No price known for this trip yet';
  if (!cheapest) return ruled_out ? 'No fare fits this trip yet' : 'No fares found for this trip yet';
  const age = ageOfPrice(Date.parse(cheapest.seen_at), now);
  const when = age ? `seen ${age}` : complete ? 'now' : 'seen';
  const lowest = `Cheapest ${when} ${priceForOne(cheapest, trip)}`;
  if (!most_days) return lowest;
  const ends = new Set([most_days.low, most_days.high].map((price) => formatMoney(price, trip.currency)));
  return `${lowest}; most days ${[...ends].join('\u00a0to\u00a0')}`;
}

/** Save never waits for the guide, so a saved alert is judged too, against the lowest price that it has seen. */
export const isFarUnderFares = ({
  status,
  max_price,
  last_price,
  last_notified_price,
  trend,
}: Alert): boolean =>
  isRunning(status) &&
  last_notified_price === null &&
  last_price !== null &&
  judgeBudget(max_price, Math.min(last_price, ...trend)) === 'farUnder';

const VERDICT_TONES = { met: 'accent', plausible: 'muted', farUnder: 'warning' } as const;

/** "Budget €150 · cheapest €964" */
export function summariseBudget(form: BudgetForm, state: GuideState): { text: string; tone: Tone } | null {
  const amounts = readBudget(form);
  if ('problem' in amounts || state.status === 'idle') return null;
  const beside = (fares: string, tone: Tone) => ({
    text: `Budget ${priceForOne({ price: amounts.each }, form)} · ${fares}`,
    tone,
  });
  if (state.status === 'loading') return beside('checking fares…', 'muted');
  const guide = state.status === 'ready' ? state.guide : undefined;
  if (guide?.ruled_out) return beside('no fare fits', 'warning');
  if (!guide?.cheapest) return beside('no fare known', 'muted');
  return beside(
    `cheapest ${priceForOne(guide.cheapest, form)}`,
    VERDICT_TONES[judgeBudget(amounts.each, guide.cheapest.price)],
  );
}

export function describeRuledOut(ruledOut: RuledOut, trip: Trip): { title: string; text: string } {
  const labels = describeChoices(trip, ruledOut.choices).map((label) => `“${label}”`);
  return {
    title: `${listOf(labels, 'and')} ${labels.length > 1 ? 'rule' : 'rules'} out every fare`,
    text: `Without ${labels.length > 1 ? 'them' : 'it'}, the cheapest is ${priceForOne(ruledOut, trip)}.`,
  };
}
