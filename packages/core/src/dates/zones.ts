import { DAY_MS, MINUTE_MS } from './days';

const MAX_REMEMBERED_DAYS = 2000;
const zones = new Map<string, { format: Intl.DateTimeFormat; offsetByDay: Map<number, number> }>();

function zoneNamed(timeZone: string) {
  let zone = zones.get(timeZone);
  if (!zone) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    zones.set(timeZone, (zone = { format, offsetByDay: new Map() }));
  }
  return zone;
}

function askOffset(format: Intl.DateTimeFormat, time: number): number {
  const [month = 1, day, year = 0, hour = 0, minute] = (format.format(time).match(/\d+/g) ?? []).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(time / MINUTE_MS);
}

/** Minutes east of UTC. Intl is slow, so it is asked again only on days when the clocks change. */
export function zoneOffset(timeZone: string, time: number): number {
  const { format, offsetByDay } = zoneNamed(timeZone);
  const day = Math.floor(time / DAY_MS);
  const known = offsetByDay.get(day);
  if (known !== undefined) return known;
  const atStart = askOffset(format, day * DAY_MS);
  if (atStart !== askOffset(format, (day + 1) * DAY_MS)) return askOffset(format, time);
  if (offsetByDay.size >= MAX_REMEMBERED_DAYS) offsetByDay.clear();
  offsetByDay.set(day, atStart);
  return atStart;
}

/** The instant at which a zone's clocks read `clock`, itself given as if it were UTC. */
export function timeOfClock(timeZone: string, clock: number): number {
  const before = clock - zoneOffset(timeZone, clock - DAY_MS) * MINUTE_MS;
  const after = clock - zoneOffset(timeZone, clock + DAY_MS) * MINUTE_MS;
  const reads = (time: number) => time + zoneOffset(timeZone, time) * MINUTE_MS === clock;
  // A repeated hour means its first pass, and a skipped one the hour after.
  return !reads(before) && reads(after) ? after : before;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');

/** `2027-07-09T06:40+01:00` */
export function localTimeText(time: number, offset: number): string {
  const clock = new Date(time + offset * MINUTE_MS).toISOString().slice(0, 16);
  const size = Math.abs(offset);
  return `${clock}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

export const timeInZone = (timeZone: string, time: number): string =>
  localTimeText(time, zoneOffset(timeZone, time));

/** The day and the clock are read from a local time's own text, so the reader's zone never matters. */
export const dayOf = (localTime: string): string => localTime.slice(0, 10);
export const clockOf = (localTime: string): string => localTime.slice(11, 16);

export const minutesBetween = (from: string, to: string): number =>
  Math.round((Date.parse(to) - Date.parse(from)) / MINUTE_MS);
