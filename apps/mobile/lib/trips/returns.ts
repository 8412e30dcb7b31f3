/** The ways to come back that the form offers, and the fields that each stands for. */
import { formatDayRange } from '@fpt/core/dates';
import {
  describeNights,
  describeStay,
  describeWeekdays,
  isWeekend,
  WEEKEND,
  type Trip,
} from '@fpt/core/trips';
import dayjs from 'dayjs';

export const RETURN_KINDS = {
  oneWay: 'One way',
  stay: 'Length of stay',
  weekend: 'Weekend',
  dates: 'Exact dates',
};
export type ReturnKind = keyof typeof RETURN_KINDS;

const ONE_WAY = { return_from: null, return_to: null, nights_min: null, nights_max: null };

const STARTING_FIELDS: Record<ReturnKind, Partial<Trip>> = {
  oneWay: {},
  stay: { nights_min: 7, nights_max: 10 },
  weekend: WEEKEND,
  dates: { return_from: '', return_to: '' },
};

export function returnKindOf(trip: Trip): ReturnKind {
  if (trip.nights_min !== null) return isWeekend(trip) ? 'weekend' : 'stay';
  return trip.return_from === null ? 'oneWay' : 'dates';
}

/** Leaving the Weekend preset gives up its Friday too. */
export const switchReturn = (trip: Trip, kind: ReturnKind): Partial<Trip> => ({
  ...ONE_WAY,
  ...(isWeekend(trip) && { depart_weekdays: null }),
  ...STARTING_FIELDS[kind],
});

/** "Fri 9 Jul" or "1–15 Jul", with the year when it is not this one. Empty until both days are picked. */
export function describeDays(from: string | null, to: string | null, today: string): string {
  if (!from || !to) return '';
  if (to < from) return `${formatDayRange(from, from, today)} – ${formatDayRange(to, to, today)}`;
  const days = formatDayRange(from, to, today);
  return from === to ? `${dayjs(from).format('ddd')} ${days}` : days;
}

/** "One way", "Stay 7 to 10 nights", "Weekend" or "18–22 Jul" */
export function describeReturn(trip: Trip, today: string): string {
  const kind = returnKindOf(trip);
  const days = describeDays(trip.return_from, trip.return_to, today);
  if (kind === 'oneWay') return RETURN_KINDS.oneWay;
  if (kind === 'dates') return days;
  const stay = kind === 'weekend' ? RETURN_KINDS.weekend : `Stay ${describeStay(trip)}`;
  return days ? `${stay}, back ${days}` : stay;
}

/** What the two date fields do not show by themselves. */
export function noteOnDates(trip: Trip): string {
  const kind = returnKindOf(trip);
  if (kind === 'weekend') return 'Out on a Friday, back on the Sunday.';
  const weekdays = describeWeekdays(trip.depart_weekdays);
  const nights = kind === 'dates' && describeNights(trip);
  return [weekdays && `Out on a ${weekdays}.`, nights && `These dates allow ${nights} away.`]
    .filter(Boolean)
    .join(' ');
}
