/** How a trip moves to another departure day. Everything else about it stays. */
import type { CalendarRequest } from '@fpt/core/api';
import { addDays, daysBetween, laterDay } from '@fpt/core/dates';
import { MAX_NIGHTS, type Trip } from '@fpt/core/trips';

/** One day out and one day back make a stay, which moves with the departure. A range of returns stays put. */
function nightsOfExactDates({ depart_from, depart_to, return_from, return_to }: Trip): number | null {
  if (!depart_from || !return_from || depart_from !== depart_to || return_from !== return_to) return null;
  const nights = daysBetween(depart_from, return_from);
  return nights >= 0 && nights <= MAX_NIGHTS ? nights : null;
}

export function calendarRequest(trip: Trip, month: string): CalendarRequest {
  const { depart_from, depart_to: _, ...terms } = trip;
  const nights = nightsOfExactDates(trip);
  return {
    ...terms,
    ...(nights !== null && { return_from: null, return_to: null, nights_min: nights, nights_max: nights }),
    month,
    around: depart_from || null,
  };
}

export function tripOnDay(trip: Trip, day: string): Trip {
  const moved = { ...trip, depart_from: day, depart_to: day, depart_weekdays: null };
  const nights = nightsOfExactDates(trip);
  if (nights === null) return { ...moved, return_from: trip.return_from && laterDay(trip.return_from, day) };
  const back = addDays(day, nights);
  return { ...moved, return_from: back, return_to: back };
}
