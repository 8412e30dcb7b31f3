/** Time zones come from bundled rules, since those of a phone or of Node may be years old or missing. */
import { DAY_MS, MINUTE_MS } from './days';
import generated from './zones.generated.json';

/** In order of time. The first has always held. */
type Periods = { from: number; offset: number }[];

const periodsByZone = new Map<string, Periods>();

function periodsOf(timeZone: string): Periods {
  const known = periodsByZone.get(timeZone);
  if (known) return known;
  const zone = generated.zones.find(({ names }) => names.split(' ').includes(timeZone));
  if (!zone) throw new RangeError(`No time zone is named ${timeZone}.`);
  const [offset, ...changes] = zone.rule.split(' ').map(Number);
  const periods = [{ from: -Infinity, offset: offset! }];
  for (let index = 0, from = 0; index < changes.length; index += 2) {
    from += changes[index]! * MINUTE_MS;
    periods.push({ from, offset: changes[index + 1]! });
  }
  periodsByZone.set(timeZone, periods);
  return periods;
}

/** Minutes east of UTC. */
export function zoneOffset(timeZone: string, time: number): number {
  const periods = periodsOf(timeZone);
  let index = 0;
  while (index + 1 < periods.length && periods[index + 1]!.from <= time) index++;
  return periods[index]!.offset;
}

/**
 * The instants at which a zone's clocks read `clock`, itself given as if it were UTC.
 * A repeated hour has two, earliest first, and a skipped one means the hour after.
 */
export function timesOfClock(timeZone: string, clock: number): [number, ...number[]] {
  const before = clock - zoneOffset(timeZone, clock - DAY_MS) * MINUTE_MS;
  const after = clock - zoneOffset(timeZone, clock + DAY_MS) * MINUTE_MS;
  const reads = (time: number) => time + zoneOffset(timeZone, time) * MINUTE_MS === clock;
  if (before === after || !reads(after)) return [before];
  return reads(before) ? [before, after] : [after];
}

export const timeOfClock = (timeZone: string, clock: number): number => timesOfClock(timeZone, clock)[0];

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
