import type { CopilotDraft, Topic } from '@fpt/core/copilot';
import { formatAmount, type Currency } from '@fpt/core/money';
import { DEAL_BREAKER_FIELDS, pickTrip, TRIP_DEFAULTS } from '@fpt/core/trips';
import type { Draft } from '@/lib/links';
import { readBudget } from '@/lib/trips/budget';
import type { AlertForm } from '@/lib/trips/form';

/** The chips in order, each with the part of a sentence and the fields of the form that it stands for. */
export const CHIPS = {
  From: { topic: 'origin', fields: ['origin_codes'] },
  To: { topic: 'destination', fields: ['dest_codes'] },
  Depart: { topic: 'departure', fields: ['depart_from', 'depart_to'] },
  Return: { topic: 'return', fields: ['return_from', 'return_to', 'nights_min', 'nights_max'] },
  Travellers: { topic: 'party', fields: ['passengers'] },
  Budget: { topic: 'budget', fields: ['budget', 'budget_for'] },
  Currency: { topic: undefined, fields: ['currency'] },
  Cabin: { topic: 'cabin', fields: ['cabin'] },
  Stops: { topic: 'stops', fields: ['stops'] },
  'Deal-breakers': { topic: 'dealBreakers', fields: ['depart_weekdays', ...DEAL_BREAKER_FIELDS] },
} as const satisfies Record<string, { topic: Topic | undefined; fields: readonly (keyof AlertForm)[] }>;

export type ChipName = keyof typeof CHIPS;
export const CHIP_NAMES = Object.keys(CHIPS) as ChipName[];

export const setsChip = (values: Partial<AlertForm>, name: ChipName): boolean =>
  CHIPS[name].fields.some((field) => values[field] !== undefined);

/** The form's fields that the sentence gave, and no others. */
export function fieldsOfSentence(said: CopilotDraft, ownCurrency: Currency): Partial<AlertForm> {
  const { budget, currency = ownCurrency, date_from, date_to, is_return, return_from, return_to } = said;
  const lacksReturnDay = said.unsettled.includes('return') || return_from !== undefined;
  const fields = {
    ...pickTrip(said as unknown as AlertForm),
    depart_from: date_from,
    depart_to: date_to,
    // A return that is wanted stays a blank one, so that it cannot be saved as one way.
    ...(lacksReturnDay && { return_from: return_from ?? '', return_to: return_to ?? '' }),
    ...(is_return === false && { return_from: null }),
    budget: budget === undefined ? undefined : formatAmount(budget, currency),
  };
  return Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
}

/** Places, dates and a budget that were not said stay empty: not even the home airport is assumed. */
export const emptyForm = (currency: Currency): AlertForm => ({
  ...TRIP_DEFAULTS,
  origin_codes: [],
  dest_codes: [],
  depart_from: '',
  depart_to: '',
  budget: '',
  budget_for: 'each',
  currency,
});

/** What the sentence asks about a chip that it could not fill. */
function questionOf(said: CopilotDraft, name: ChipName): unknown {
  const unknown = said.unsettled.some((topic) => topic === CHIPS[name].topic) && said.unknown_places;
  if (name === 'From') return said.origin_suggestions ?? unknown;
  if (name === 'To') return said.dest_suggestions ?? unknown;
  return name === 'Budget' && said.party_amount;
}

/** An edited chip holds until the sentence says something new about it. */
export function editsThatHold(
  edits: Partial<AlertForm>,
  before: CopilotDraft,
  now: CopilotDraft,
  ownCurrency: Currency,
) {
  const readBefore = fieldsOfSentence(before, ownCurrency);
  const readNow = fieldsOfSentence(now, ownCurrency);
  const isNew = (value: unknown, earlier: unknown) =>
    value !== undefined && value !== false && value !== '' && String(value) !== String(earlier);
  const held = { ...edits };
  for (const name of CHIP_NAMES) {
    const { fields } = CHIPS[name];
    const isRetold =
      fields.some((field) => isNew(readNow[field], readBefore[field])) ||
      isNew(questionOf(now, name), questionOf(before, name));
    if (isRetold) for (const field of fields) delete held[field];
  }
  return held;
}

/** What Create starts from. It supplies the home airport, unless another origin was named and not understood. */
export function draftOfForm(form: AlertForm, isOriginInDoubt: boolean): Draft {
  const budget = readBudget(form);
  const { origin_codes, ...trip } = pickTrip(form);
  return {
    ...trip,
    ...((origin_codes.length > 0 || isOriginInDoubt) && { origin_codes }),
    ...('each' in budget && { max_price: budget.each }),
  };
}
