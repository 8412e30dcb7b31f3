export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970-01-01 of a `YYYY-MM-DD` day. */
export const dayNumber = (day: string): number => Date.parse(day) / DAY_MS;

/** The number of the UTC day that a time is in. */
export const utcDayAt = (time: number): number => Math.floor(time / DAY_MS);

export const dayFromNumber = (number: number): string => new Date(number * DAY_MS).toISOString().slice(0, 10);

export const addDays = (day: string, count: number): string => dayFromNumber(dayNumber(day) + count);

export const daysBetween = (from: string, to: string): number => dayNumber(to) - dayNumber(from);

export const laterDay = (a: string, b: string): string => (a > b ? a : b);

export const eachDay = (from: string, to: string): string[] =>
  Array.from({ length: Math.max(daysBetween(from, to) + 1, 0) }, (_, index) => addDays(from, index));

export function daysOfMonth(month: string): string[] {
  const first = `${month}-01`;
  return eachDay(first, addDays(first, 30)).filter((day) => day.startsWith(month));
}

export const toInstant = (time: number): string => new Date(time).toISOString();
