import fc from 'fast-check';
import moment from 'moment-timezone';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { allAirports } from '../airports';
import {
  addDays,
  daysBetween,
  daysOfMonth,
  eachDay,
  formatAge,
  formatDay,
  formatDayRange,
  formatDuration,
  MINUTE_MS,
  timeInZone,
  timeOfClock,
  timesOfClock,
  zoneOffset,
} from './index';
import generated from './zones.generated.json';

const RUNS = { seed: 1, numRuns: 1000 };

afterEach(() => void vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Pacific/Kiritimati'])('on a device in %s', (zone) => {
  it('days count across months, leap days and clock changes', () => {
    vi.stubEnv('TZ', zone);
    expect([addDays('2028-02-28', 1), addDays('2027-01-01', -1)]).toEqual(['2028-02-29', '2026-12-31']);
    expect(eachDay('2027-03-13', '2027-03-15')).toEqual(['2027-03-13', '2027-03-14', '2027-03-15']);
    expect(eachDay('2027-03-15', '2027-03-13')).toEqual([]);
    expect(['2027-02', '2028-02', '2027-04', '2027-12'].map((month) => daysOfMonth(month).length)).toEqual([
      28, 29, 30, 31,
    ]);
    const holds = fc.property(fc.integer({ min: -5000, max: 5000 }), (count) => {
      expect(daysBetween('2027-03-10', addDays('2027-03-10', count))).toBe(count);
    });
    fc.assert(holds, RUNS);
  });

  it('days read as written', () => {
    vi.stubEnv('TZ', zone);
    expect([
      formatDay('2027-07-09'),
      formatDayRange('2027-07-09', '2027-07-09'),
      formatDayRange('2027-07-01', '2027-07-15'),
      formatDayRange('2027-06-28', '2027-07-03'),
      formatDayRange('2028-01-01', '2028-01-05', '2027-12-01'),
    ]).toEqual(['Fri 9 Jul', '9 Jul', '1–15 Jul', '28 Jun – 3 Jul', '1–5 Jan 2028']);
  });
});

describe('zones', () => {
  it.each([
    ['Europe/London', '2027-03-28T00:59Z', '2027-03-28T00:59+00:00'],
    ['Europe/London', '2027-03-28T01:00Z', '2027-03-28T02:00+01:00'],
    ['America/Los_Angeles', '2027-03-20T01:12Z', '2027-03-19T18:12-07:00'],
    ['America/St_Johns', '2027-01-01T03:30Z', '2027-01-01T00:00-03:30'],
    ['America/Vancouver', '2027-02-10T16:00Z', '2027-02-10T09:00-07:00'],
    ['Europe/London', '2040-07-01T00:00Z', '2040-07-01T01:00+01:00'],
    ['Asia/Kathmandu', '2027-07-09T00:00Z', '2027-07-09T05:45+05:45'],
    ['Pacific/Kiritimati', '2027-12-31T10:00Z', '2028-01-01T00:00+14:00'],
  ])('%s at %s reads %s', (zone, instant, local) => {
    expect(timeInZone(zone, Date.parse(instant))).toBe(local);
  });

  it.each([
    ['a skipped hour as the one after', '2027-03-28T01:30Z', '2027-03-28T02:30+01:00'],
    ['a repeated hour as its first pass', '2027-10-31T01:30Z', '2027-10-31T01:30+01:00'],
  ])('take %s', (_name, clock, local) => {
    expect(timeOfClock('Europe/London', Date.parse(clock))).toBe(Date.parse(local));
  });

  it('are those of the installed moment-timezone (if not, run scripts/build-zones.ts)', () => {
    expect(generated.version).toBe(moment.tz.dataVersion);
    for (const { time_zone } of allAirports()) zoneOffset(time_zone, 0);
    const minutes = fc.integer({ min: Date.UTC(2015, 0) / MINUTE_MS, max: Date.UTC(2099, 11) / MINUTE_MS });
    const holds = fc.property(fc.constantFrom(...moment.tz.names()), minutes, (timeZone, minute) => {
      const time = minute * MINUTE_MS;
      const clock = moment.tz(time, timeZone).format('YYYY-MM-DDTHH:mm');
      expect(timeInZone(timeZone, time).slice(0, 16)).toBe(clock);
      expect(Date.parse(timeInZone(timeZone, time))).toBe(time);
      expect(timesOfClock(timeZone, Date.parse(`${clock}Z`))).toContain(time);
    });
    fc.assert(holds, RUNS);
  });
});

it('words durations and ages', () => {
  expect([45, 60, 125, 2790].map(formatDuration)).toEqual(['45 min', '1 h', '2 h 05', '46 h 30']);
  expect([-5, 0.9, 20, 60, 2879, 2880].map((minutes) => formatAge(0, minutes * MINUTE_MS))).toEqual([
    'just now',
    'just now',
    '20 min ago',
    '1 h ago',
    '47 h ago',
    '2 days ago',
  ]);
});
