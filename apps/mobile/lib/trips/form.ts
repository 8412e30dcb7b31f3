import { alertProblems, budgetSchema, type AlertFields } from '@fpt/core/alerts';
import { amountAtPosition, formatAmount, parseAmount } from '@fpt/core/money';
import {
  pickTrip,
  tripProblems,
  tripSchema,
  type DepartureRange,
  type Problem,
  type Trip,
} from '@fpt/core/trips';
import type { Draft } from '@/lib/links';
import type { Preferences } from '@/lib/stores/account';

/** 150 in euros. */
const STARTING_SLIDER_POSITION = 100;

/** In a form, a list or a day that is not chosen yet is empty. */
export const tripFormOf = (draft: Draft, { home_airport_code, currency }: Preferences): Trip =>
  pickTrip({
    origin_codes: home_airport_code ? [home_airport_code] : [],
    dest_codes: [],
    origin_nearby_km: null,
    dest_nearby_km: null,
    depart_from: '',
    depart_to: '',
    return_from: null,
    return_to: null,
    currency,
    cabin: 'economy',
    stops: 'any',
    ...draft,
  });

export type AlertForm = Trip & { budget: string };

export function alertFormOf(draft: Draft, preferences: Preferences): AlertForm {
  const trip = tripFormOf(draft, preferences);
  const budget = draft.max_price ?? amountAtPosition(STARTING_SLIDER_POSITION, trip.currency);
  return { ...trip, budget: formatAmount(budget, trip.currency) };
}

export type FormErrors = Partial<Record<keyof AlertForm, string>>;

function fieldProblems(trip: Trip): Problem[] {
  return (tripSchema.safeParse(pickTrip(trip)).error?.issues ?? []).map(({ path, message }) => {
    const field = String(path[0]);
    return { field, message: trip[field as keyof Trip] === '' ? 'Pick a date.' : message };
  });
}

export const formFieldOf = (field: string) => (field === 'max_price' ? 'budget' : field) as keyof AlertForm;

/** The first problem of each field. */
const errorsOf = (problems: Problem[]): FormErrors =>
  Object.fromEntries(problems.reverse().map(({ field, message }) => [formFieldOf(field), message]));

export const tripErrors = (trip: Trip, now: number): FormErrors =>
  errorsOf([...fieldProblems(trip), ...tripProblems(trip, now)]);

/** The server's own rules, applied to the form. `fields` is set when nothing is wrong. */
export function readAlertForm(
  form: AlertForm,
  now: number,
  saved?: DepartureRange,
): { fields?: AlertFields; errors: FormErrors } {
  const typed = parseAmount(form.budget, form.currency);
  const fields = { ...pickTrip(form), max_price: 'amount' in typed ? typed.amount : 0 };
  const budgetProblem =
    'problem' in typed ? typed.problem : budgetSchema.safeParse(typed.amount).error?.issues[0]?.message;
  const problems = [
    ...fieldProblems(form),
    ...(budgetProblem ? [{ field: 'budget', message: budgetProblem }] : []),
    ...alertProblems(fields, now, saved),
  ];
  return problems.length === 0 ? { fields, errors: {} } : { errors: errorsOf(problems) };
}

/** Before a first try to submit, a field that is merely not filled in yet shows no error. */
export function errorsToShow(errors: FormErrors, form: Trip, wasSubmitted: boolean): FormErrors {
  const isBlank = (field: string) => field !== 'budget' && String(form[field as keyof Trip]) === '';
  return wasSubmitted
    ? errors
    : Object.fromEntries(Object.entries(errors).filter(([field]) => !isBlank(field)));
}
