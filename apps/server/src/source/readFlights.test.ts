import { expect, it } from 'vitest';
import { flight, flightBack, offer } from '../testing/offers';
import { readFlights } from './readFlights';
import { sourceOfferSchema } from './replies';

const read = (changes: Record<string, unknown>) => readFlights(sourceOfferSchema.parse(offer(74, changes)));

/** From ends written as `LHR 07-09T06:40`, in 2027. */
const leg = (from: string, to: string, changes = {}) =>
  flight({
    from_code: from.slice(0, 3),
    to_code: to.slice(0, 3),
    depart_at: `2027-${from.slice(4)}`,
    arrive_at: `2027-${to.slice(4)}`,
    ...changes,
  });

function minutesOf(segments: unknown[], total_minutes?: number) {
  const { departsAt, arrivesAt } = read({ segments, total_minutes }).outbound;
  return (arrivesAt - departsAt) / 60_000;
}

it.each([
  ['YVR 02-10T09:00', 'SFO 02-10T10:30', undefined, 150],
  ['YVR 02-10T09:00', 'SEA 02-10T08:58', undefined, 58],
  ['ORD 11-06T23:50', 'SFO 11-07T01:30', 280, 280],
  ['ORD 11-06T23:50', 'SFO 11-07T01:30', 220, 220],
  ['ORD 11-06T23:50', 'SFO 11-07T01:30', 999, 220],
  ['SFO 11-07T01:30', 'ORD 11-07T07:30', 240, 240],
  ['SFO 11-07T01:50', 'LAX 11-07T01:40', undefined, 50],
])('%s to %s with no offsets, stated as %s minutes, takes %d', (from, to, stated, minutes) => {
  expect(minutesOf([leg(from, to)], stated)).toBe(minutes);
});

it.each(['TRN', 'Bus', undefined])(
  "reads a leg by %s to a station's code on its neighbour's clock",
  (aircraft) => {
    const { segments } = read({
      segments: [
        leg('LHR 07-09T06:40', 'FRA 07-09T09:10'),
        leg('FRA 07-09T10:30', 'QZX 07-09T11:30', { aircraft }),
        leg('QZX 07-09T12:00', 'CGN 07-09T12:20', { aircraft }),
      ],
    }).outbound;
    expect(segments[1]).toMatchObject({ arrive_at: '2027-07-09T11:30+02:00', layover_minutes: 30 });
  },
);

it('lets a stated duration place a station in the next zone', () => {
  expect(minutesOf([leg('CDG 07-09T10:00', 'QZX 07-09T11:20', { aircraft: 'TRN' })], 140)).toBe(140);
});

it('does not guess the zone of a flight to an unknown airport', () => {
  expect(() => minutesOf([leg('LHR 07-09T06:40', 'QZX 07-09T11:30')])).toThrow('needs an offset');
});

const viaParis = (changes = {}) => [
  leg('LHR 07-09T06:40', 'CDG 07-09T09:00', changes),
  leg('CDG 07-09T11:00', 'BCN 07-09T13:00'),
];
const backViaParis = [leg('BCN 07-20T06:40', 'CDG 07-20T09:00'), leg('CDG 07-20T11:00', 'LHR 07-20T11:20')];

it.each([
  ['stated for one segment', { stops: 1 }, [1, undefined]],
  ['stated on a segment', { segments: viaParis({ stops: 1 }) }, [2, undefined]],
  ['stated on both', { stops: 1, segments: [flight({ stops: 1 })] }, [1, undefined]],
  ['understated', { stops: 0, segments: viaParis() }, [1, undefined]],
  ['stated for the way back', { stops: 0, return_stops: 1, return_segments: [flightBack()] }, [0, 1]],
  ['stated once for both directions', { stops: 1, return_segments: backViaParis }, [0, 1]],
  ['stated beyond the legs of both', { stops: 1, return_segments: [flightBack()] }, [1, 0]],
])('counts stops %s', (_name, changes, stops) => {
  const { outbound, homeward } = read(changes);
  expect([outbound.stops, homeward?.stops]).toEqual(stops);
});

it('gives a renamed airport its current code, and a number its plain form', () => {
  const segments = [leg('PBI 07-09T06:40', 'KIV 07-10T06:00', { flight_no: '0178*' })];
  expect(read({ segments }).outbound.segments).toMatchObject([
    { from_code: 'DJT', to_code: 'RMO', flight_no: 'XY178' },
  ]);
});
