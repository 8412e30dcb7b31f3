import {
  DAY_MS,
  dayNumber,
  dayOf,
  HOUR_MS,
  localTimeText,
  MINUTE_MS,
  timesOfClock,
  zoneOffset,
} from '@fpt/core/dates';
import * as z from 'zod';

export class MalformedOffer extends Error {}

const TIME =
  /^\d{4}-\d\d-\d\d[T ]([01]\d|2[0-3]):([0-5]\d)(?::\d\d(?:\.\d+)?)?(?:(Z)|([+-])([01]\d):?([0-5]\d)?)?$/;

export interface Moment {
  time: number;
  /** The clock at that place, with its offset. */
  text: string;
}

/** Where a time was stated. A station that we do not list takes the zone of a place next to it. */
export interface Place {
  code: string;
  zone: string | undefined;
  neighbourZone?: string;
}

const MAX_REMEMBERED_DAYS = 2000;
const dayNumbers = new Map<string, number>();

/** The number of a `YYYY-MM-DD` day that exists. A cycle meets the same few hundred days millions of times. */
export function readDay(text: string): number | undefined {
  let day = dayNumbers.get(text);
  if (day === undefined && z.regexes.date.test(text)) {
    if (dayNumbers.size >= MAX_REMEMBERED_DAYS) dayNumbers.clear();
    dayNumbers.set(text, (day = dayNumber(text)));
  }
  return day;
}

const toMinutes = (hours?: string, minutes?: string) => Number(hours) * 60 + Number(minutes);

const momentAt = (time: number, offset: number): Moment => ({ time, text: localTimeText(time, offset) });

export const momentInZone = (time: number, zone: string): Moment => momentAt(time, zoneOffset(zone, time));

function momentsOfClock(clock: number, { code, zone, neighbourZone }: Place): Moment[] {
  if (zone) return timesOfClock(zone, clock).map((time) => momentInZone(time, zone));
  if (!neighbourZone) throw new MalformedOffer(`a time at ${code} needs an offset: its time zone is unknown`);
  // A train may cross into the next zone.
  const [nearby] = timesOfClock(neighbourZone, clock);
  return [nearby, nearby + HOUR_MS, nearby - HOUR_MS].map((time) =>
    momentAt(time, (clock - time) / MINUTE_MS),
  );
}

/** What a source's time can mean, likeliest first. With no offset, an hour that comes twice means two things. */
export function readTime(text: string, place: Place, sourceUsesUtc: boolean): Moment[] {
  const parts = TIME.exec(text);
  const day = parts ? readDay(dayOf(text)) : undefined;
  if (!parts || day === undefined) throw new MalformedOffer(`"${text.slice(0, 40)}" is not a time`);
  const [, hour, minute, zulu, sign, offsetHours, offsetMinutes = '00'] = parts;
  const clock = day * DAY_MS + toMinutes(hour, minute) * MINUTE_MS;
  if (!zulu && !sign) return momentsOfClock(clock, place);
  const offset = zulu ? 0 : (sign === '-' ? -1 : 1) * toMinutes(offsetHours, offsetMinutes);
  const time = clock - offset * MINUTE_MS;
  const zone = place.zone ?? place.neighbourZone;
  // Within an hour the source's own offset wins, as its summer-time rules may be newer than ours.
  const isLocal = !zulu && !sourceUsesUtc && (!zone || Math.abs(zoneOffset(zone, time) - offset) <= 60);
  if (isLocal)
    return [{ time, text: `${dayOf(text)}T${hour}:${minute}${sign}${offsetHours}:${offsetMinutes}` }];
  return [zone ? momentInZone(time, zone) : momentAt(time, offset)];
}

/**
 * One meaning for each time of a direction, given as departure, arrival, departure and so on. The ends are
 * those that make the stated duration, and each other time is the likeliest that keeps the order.
 */
export function settleTimes(meanings: Moment[][], statedMinutes: number | null | undefined): Moment[] {
  const lastIndex = meanings.length - 1;
  const stated = (statedMinutes ?? NaN) * MINUTE_MS;
  const endAfter = (start: Moment) => meanings[lastIndex]!.find(({ time }) => time - start.time === stated);
  const start = meanings[0]!.find(endAfter) ?? meanings[0]![0]!;
  const settled = [start];
  for (let index = 1; index <= lastIndex; index++) {
    const isArrival = index % 2 === 1;
    const earliest = settled[index - 1]!.time + (isArrival ? MINUTE_MS : 0);
    const preferred = index === lastIndex && endAfter(start);
    const moment = (preferred ? [preferred] : meanings[index]!).find(({ time }) => time >= earliest);
    if (!moment) {
      throw new MalformedOffer(
        isArrival ? 'a flight lands before it leaves' : 'a flight leaves before the last one lands',
      );
    }
    settled.push(moment);
  }
  return settled;
}
