import { isWellKnownAirport, placeInFull, placeName, placeTag } from '@fpt/core/airports';
import type { CopilotDraft } from '@fpt/core/copilot';
import { formatDayRange } from '@fpt/core/dates';
import { formatAmount, formatMoney } from '@fpt/core/money';
import {
  CABIN_NAMES,
  describeChoices,
  describeDealBreakers,
  isWeekend,
  STOP_LIMIT_NAMES,
} from '@fpt/core/trips';
import { readBudget } from '@/lib/trips/budget';
import type { AlertForm, FormErrors } from '@/lib/trips/form';
import { describeReturn } from '@/lib/trips/returns';
import { CHIP_NAMES, CHIPS, setsChip, type ChipName } from './form';

export interface FieldChip {
  name: ChipName;
  value: string;
  /** `given` by the sentence or by an edit. A field is also `missing` when the sentence left it in doubt. */
  state: 'given' | 'default' | 'missing';
  error?: string;
}

/** One tap that answers a question which the sentence left open. */
export interface Suggestion {
  label: string;
  change: Partial<AlertForm>;
}

export interface Reading {
  said: CopilotDraft;
  /** The fields that the sentence gave. */
  read: Partial<AlertForm>;
  edits: Partial<AlertForm>;
  form: AlertForm;
}

const withTag = (name: string, codes: string[]) => `${name} (${placeTag(codes)})`;

/** With its country when it is small or has a rival, since "Sidney" is in Montana. */
function describePlace(codes: string[], hasRivals: boolean): string {
  if (codes.length === 0) return '';
  return withTag(hasRivals || !isWellKnownAirport(codes[0]!) ? placeInFull(codes) : placeName(codes), codes);
}

function describeBudget(form: AlertForm): string {
  const budget = readBudget(form);
  if ('problem' in budget) return form.budget;
  const each = formatMoney(budget.each, form.currency);
  return form.passengers === 1 ? each : `${each} each, ${formatMoney(budget.all, form.currency)} in all`;
}

function describeLimits(form: AlertForm): string {
  const weekdays = isWeekend(form) ? [] : describeChoices(form, ['weekdays']);
  return [...weekdays, ...describeDealBreakers(form)].join(', ');
}

export const isInDoubt = ({ said, edits }: Reading, name: ChipName): boolean =>
  said.unsettled.some((topic) => topic === CHIPS[name].topic) && !setsChip(edits, name);

/** An unknown place is dealt with once an airport has been picked for it. */
export const unknownPlacesOf = (reading: Reading): string[] =>
  isInDoubt(reading, 'From') || isInDoubt(reading, 'To') ? (reading.said.unknown_places ?? []) : [];

export const unreadOf = (reading: Reading): string[] =>
  reading.said.unread.filter(
    (phrase) => !reading.said.unknown_places?.includes(phrase) || unknownPlacesOf(reading).includes(phrase),
  );

export function chipsOf(reading: Reading, errors: FormErrors, today: string): FieldChip[] {
  const { said, read, edits, form } = reading;
  const limits = describeLimits(form);
  const values: Record<ChipName, string> = {
    From: describePlace(form.origin_codes, said.origin_suggestions !== undefined),
    To: describePlace(form.dest_codes, said.dest_suggestions !== undefined),
    Depart: form.depart_from && form.depart_to && formatDayRange(form.depart_from, form.depart_to, today),
    Return: describeReturn(form, today),
    Travellers: String(form.passengers),
    Budget: describeBudget(form),
    Currency: form.currency,
    Cabin: CABIN_NAMES[form.cabin],
    Stops: STOP_LIMIT_NAMES[form.stops],
    'Deal-breakers': limits,
  };
  return CHIP_NAMES.filter((name) => name !== 'Deal-breakers' || limits || isInDoubt(reading, name)).map(
    (name) => {
      const value = values[name];
      if (!value || isInDoubt(reading, name)) return { name, value: '', state: 'missing' };
      const error = CHIPS[name].fields.map((field) => errors[field]).find(Boolean);
      return { name, value, error, state: setsChip({ ...read, ...edits }, name) ? 'given' : 'default' };
    },
  );
}

/** For each chip that has them, and until it is edited. */
export function suggestionsOf({ said, edits, form }: Reading): { title: string; options: Suggestion[] }[] {
  const places = (name: 'From' | 'To', found: string[][] = []) => ({
    name,
    title: `${name}: ${form[CHIPS[name].fields[0]].length > 0 ? 'or did you mean' : 'pick one'}`,
    options: found.map((codes) => ({
      label: withTag(placeInFull(codes), codes),
      change: { [CHIPS[name].fields[0]]: codes },
    })),
  });
  const amount = said.party_amount;
  const budgets = (['each', 'all'] as const).flatMap((budget_for) =>
    amount === undefined
      ? []
      : {
          label: `${formatMoney(amount, form.currency)} ${budget_for === 'all' ? 'in all' : 'each'}`,
          change: { budget: formatAmount(amount, form.currency), budget_for },
        },
  );
  return [
    places('From', said.origin_suggestions),
    places('To', said.dest_suggestions),
    { name: 'Budget' as const, title: 'Budget: each or in all?', options: budgets },
  ].filter(({ name, options }) => options.length > 0 && !setsChip(edits, name));
}

export const quoted = (phrases: string[]): string => phrases.map((phrase) => `“${phrase}”`).join(', ');
