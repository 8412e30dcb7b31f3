import type { CopilotDraft } from '@fpt/core/copilot';
import { addDays } from '@fpt/core/dates';
import { formatAmount, parseAmount, type Currency } from '@fpt/core/money';
import { MAX_RANGE_DAYS, pickTrip, todayAt, type Trip, TRIP_DEFAULTS } from '@fpt/core/trips';
import type { Draft } from '@/lib/links';
import { tripErrors, type AlertForm } from '@/lib/trips/form';

/** The form's fields that each chip stands for, in the chips' order. */
export const CHIP_FIELDS = {
  From: ['origin_codes'],
  To: ['dest_codes'],
  Depart: ['depart_from', 'depart_to'],
  Return: ['return_from', 'return_to'],
  Budget: ['budget'],
  Currency: ['currency'],
  Cabin: ['cabin'],
  Stops: ['stops'],
} as const satisfies Record<string, readonly (keyof AlertForm)[]>;

export type ChipName = keyof typeof CHIP_FIELDS;

/** Places, dates and a budget that were not said stay empty: not even the home airport is assumed. */
export function formOfSentence(said: CopilotDraft | undefined, ownCurrency: Currency): AlertForm {
  const currency = said?.currency ?? ownCurrency;
  return {
    ...TRIP_DEFAULTS,
    origin_codes: said?.origin_codes ?? [],
    dest_codes: said?.dest_codes ?? [],
    depart_from: said?.date_from ?? '',
    depart_to: said?.date_to ?? '',
    return_from: said?.return_from ?? null,
    return_to: said?.return_to ?? null,
    budget: said?.budget === undefined ? '' : formatAmount(said.budget, currency),
    budget_for: 'each',
    currency,
    cabin: said?.cabin ?? 'economy',
    stops: said?.stops ?? 'any',
  };
}

/** An edited chip holds until the sentence says something new about it. */
export function editsThatHold(edits: Partial<AlertForm>, before: AlertForm, after: AlertForm) {
  const held = { ...edits };
  for (const fields of Object.values(CHIP_FIELDS)) {
    const isRetold = fields.some((field) => String(before[field]) !== String(after[field]));
    if (isRetold) for (const field of fields) delete held[field];
  }
  return held;
}

export function budgetOf({ budget, currency }: AlertForm): number | undefined {
  const typed = parseAmount(budget, currency);
  return 'amount' in typed ? typed.amount : undefined;
}

/** What Create starts from. */
export function draftOfForm(form: AlertForm): Draft {
  const filled = Object.entries(pickTrip(form)).filter(([, value]) => String(value ?? '') !== '');
  return { ...Object.fromEntries(filled), max_price: budgetOf(form) };
}

/** The trip whose lowest fare stands in for a budget: over the coming weeks when its dates are unusable. */
export function tripToPrice(form: AlertForm, now: number): Trip | undefined {
  const today = todayAt(form.origin_codes[0], now);
  const soon = {
    depart_from: today,
    depart_to: addDays(today, MAX_RANGE_DAYS),
    return_from: null,
    return_to: null,
  };
  return [form, { ...form, ...soon }]
    .map(pickTrip)
    .find((trip) => Object.keys(tripErrors(trip, now)).length === 0);
}
