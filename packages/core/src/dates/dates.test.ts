import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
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
} from './index';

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

  it('agree with Intl, from an instant to a clock and back', () => {
    const zones = [
      'Europe/Madrid',
      'America/Santiago',
      'Australia/Lord_Howe',
      'Africa/Casablanca',
      'Pacific/Chatham',
    ];
    const holds = fc.property(fc.constantFrom(...zones), fc.nat(2 * 525_600), (timeZone, minutes) => {
      const time = Date.UTC(2027, 0) + minutes * MINUTE_MS;
      const clock = new Date(time).toLocaleString('sv', { timeZone }).replace(' ', 'T').slice(0, 16);
      expect(timeInZone(timeZone, time).slice(0, 16)).toBe(clock);
      expect(Date.parse(timeInZone(timeZone, time))).toBe(time);
      expect(timeInZone(timeZone, timeOfClock(timeZone, Date.parse(`${clock}Z`))).slice(0, 16)).toBe(clock);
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
