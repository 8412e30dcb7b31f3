import { placeName, placeTag } from '@fpt/core/airports';
import { formatDayRange } from '@fpt/core/dates';
import { formatMoney } from '@fpt/core/money';
import { CABIN_NAMES, STOP_LIMIT_NAMES } from '@fpt/core/trips';
import type { AlertForm, FormErrors } from '@/lib/trips/form';
import { budgetOf, CHIP_FIELDS, type ChipName } from './form';

export interface FieldChip {
  name: ChipName;
  /** Empty when it is missing. */
  value: string;
  error?: string;
}

/** With its code, since many places share a name. */
const describePlace = (codes: string[]) =>
  codes.length > 0 ? `${placeName(codes)} (${placeTag(codes)})` : '';

export function chipsOf(form: AlertForm, errors: FormErrors, today: string): FieldChip[] {
  const describeDays = (from: string | null, to: string | null) =>
    from && to ? formatDayRange(from, to, today) : '';
  const amount = budgetOf(form);
  const values: Record<ChipName, string> = {
    From: describePlace(form.origin_codes),
    To: describePlace(form.dest_codes),
    Depart: describeDays(form.depart_from, form.depart_to),
    Return: describeDays(form.return_from, form.return_to) || 'none',
    Budget: amount === undefined ? form.budget : formatMoney(amount, form.currency),
    Currency: form.currency,
    Cabin: CABIN_NAMES[form.cabin],
    Stops: STOP_LIMIT_NAMES[form.stops],
  };
  return (Object.keys(CHIP_FIELDS) as ChipName[]).map((name) => ({
    name,
    value: values[name],
    error: values[name] ? CHIP_FIELDS[name].map((field) => errors[field]).find(Boolean) : undefined,
  }));
}
