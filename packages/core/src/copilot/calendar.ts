import { addDays, dayNumber } from '../dates';

/** Days as `YYYY-MM-DD`, both included. */
export interface Span {
  from: string;
  to: string;
}

/** Picks days out of a month, or none if the month lacks them. */
export type DayPicker = (month: Span) => Span | undefined;

export const SATURDAY = 5;
/** Far enough to reach a 29 February. */
const MONTHS_AHEAD = 8 * 12;

export const oneDay = (day: string): Span => ({ from: day, to: day });
export const yearOf = (day: string): number => Number(day.slice(0, 4));
export const monthOf = (day: string): number => Number(day.slice(5, 7));

/** 0 for Monday. */
export const weekdayOf = (day: string): number => (dayNumber(day) + 3) % 7;

export const weekdayOnOrAfter = (day: string, weekday: number): string =>
  addDays(day, (weekday - weekdayOf(day) + 7) % 7);

export const twoDays = (from: string): Span => ({ from, to: addDays(from, 1) });

/** `month` counts from 1, and runs on past 12 into the next years. */
export function monthSpan(year: number, month: number): Span {
  const dayAt = (monthIndex: number, day: number) =>
    new Date(Date.UTC(year, monthIndex, day)).toISOString().slice(0, 10);
  return { from: dayAt(month - 1, 1), to: dayAt(month, 0) };
}

export const wholeMonth: DayPicker = (month) => month;

/** With no `last`, up to the month's end. */
export const daysOf =
  (first: number, last?: number): DayPicker =>
  (month) => {
    const from = addDays(month.from, first - 1);
    const to = last === undefined ? month.to : addDays(month.from, last - 1);
    return first >= 1 && from <= to && to <= month.to ? { from, to } : undefined;
  };

/** Days named by the calendar, perhaps without their month or year. */
export interface CalendarDate {
  pick: DayPicker;
  /** Set when one day is named. */
  day?: number;
  month?: number;
  year?: number;
}

/** The first time that the date comes round and is not over by `notBefore`. */
export function nextOccurrence({ pick, month, year }: CalendarDate, notBefore: string): Span | undefined {
  if (year !== undefined && month !== undefined) return pick(monthSpan(year, month));
  const step = month === undefined ? 1 : 12;
  for (let ahead = 0; ahead <= MONTHS_AHEAD; ahead += step) {
    const span = pick(monthSpan(yearOf(notBefore), (month ?? monthOf(notBefore)) + ahead));
    if (span && span.to >= notBefore) return span;
  }
  return undefined;
}
