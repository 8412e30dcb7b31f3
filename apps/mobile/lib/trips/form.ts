import { alertProblems, type AlertFields } from '@fpt/core/alerts';
import { pickTrip, tripProblems, tripSchema, TRIP_DEFAULTS, type Problem, type Trip } from '@fpt/core/trips';
import type { Resolver } from 'react-hook-form';
import type { Draft } from '@/lib/links';
import type { Preferences } from '@/lib/stores/account';
import { budgetOfEach, presetBudget, readBudget, type TypedBudget } from './budget';

/** In a form, a list or a day that is not chosen yet is empty. */
export const tripFormOf = (draft: Draft, { home_airport_code, currency }: Preferences): Trip =>
  pickTrip({
    ...TRIP_DEFAULTS,
    origin_codes: home_airport_code ? [home_airport_code] : [],
    dest_codes: [],
    depart_from: '',
    depart_to: '',
    currency,
    ...draft,
  });

export type AlertForm = Trip & TypedBudget;

export function alertFormOf(draft: Draft, preferences: Preferences): AlertForm {
  const trip = tripFormOf(draft, preferences);
  return { ...trip, ...budgetOfEach(draft.max_price ?? presetBudget(trip.currency), trip.currency) };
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

export const tripErrors = (trip: Trip, now: number, saved?: Trip): FormErrors =>
  errorsOf([...fieldProblems(trip), ...tripProblems(trip, now, saved)]);

/** The server's own rules, applied to the form. `fields` is set when nothing is wrong. */
export function readAlertForm(
  form: AlertForm,
  now: number,
  saved?: Trip,
): { fields?: AlertFields; errors: FormErrors } {
  const budget = readBudget(form);
  const fields = { ...pickTrip(form), max_price: 'each' in budget ? budget.each : 0 };
  const problems = [
    ...fieldProblems(form),
    ...('problem' in budget ? [{ field: 'budget', message: budget.problem }] : []),
    ...alertProblems(fields, now, saved),
  ];
  return problems.length === 0 ? { fields, errors: {} } : { errors: errorsOf(problems) };
}

/** Has react-hook-form judge the form by those rules, and submit the fields that the API takes. */
export const resolveAlertForm: Resolver<AlertForm, { saved?: Trip }, AlertFields> = (form, context) => {
  const { fields, errors } = readAlertForm(form, Date.now(), context?.saved);
  if (fields) return { values: fields, errors: {} };
  const byField = Object.entries(errors).map(([field, message]) => [field, { type: 'validate', message }]);
  return { values: {}, errors: Object.fromEntries(byField) };
};

const PARTS_OF_FORM = {
  origin: 'origin',
  dest: 'destination',
  depart: 'departure dates',
  return: 'return',
  nights: 'stay',
  latest: 'departure times',
  budget: 'budget',
};

/** "Check the destination and the budget.", since a field's own error may be scrolled out of sight. */
export function whatToCheck(errors: FormErrors): string | null {
  const parts = Object.entries(PARTS_OF_FORM)
    .filter(([prefix]) => Object.keys(errors).some((field) => field.startsWith(prefix)))
    .map(([, name]) => `the ${name}`);
  const last = parts.pop();
  return last ? `Check ${parts.length > 0 ? `${parts.join(', ')} and ` : ''}${last}.` : null;
}

/** Before a first try to submit, a field that is merely not filled in yet shows no error. */
export function errorsToShow(errors: FormErrors, form: Trip, wasSubmitted: boolean): FormErrors {
  const isBlank = (field: string) => field !== 'budget' && String(form[field as keyof Trip]) === '';
  return wasSubmitted
    ? errors
    : Object.fromEntries(Object.entries(errors).filter(([field]) => !isBlank(field)));
}
