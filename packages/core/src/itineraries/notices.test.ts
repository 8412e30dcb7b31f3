import { expect, it } from 'vitest';
import { tripNotices } from './index';
import { leg, offerWith } from './testing/offers';

const viaParis = (lands: string, leaves: string, from = 'CDG') => [
  leg('LHR 09T06:00+01:00', `CDG ${lands}+02:00`),
  leg(`${from} ${leaves}+02:00`, 'BCN 11T12:00+02:00'),
];

it.each([
  ['09T10:00', '09T10:59', ['short_connection']],
  ['09T10:00', '09T11:00', []],
  ['09T10:00', '09T17:59', []],
  ['09T10:00', '09T18:00', ['long_layover']],
  ['09T23:00', '10T00:30', []],
  ['10T02:00', '10T04:00', []],
  ['09T23:00', '10T06:00', ['overnight_layover']],
  ['10T01:00', '10T06:00', ['overnight_layover']],
  ['09T10:00', '10T12:00', ['overnight_layover']],
])('a layover from %s to %s is %j', (lands, leaves, kinds) => {
  expect(tripNotices(offerWith({ segments: viaParis(lands, leaves) })).map(({ kind }) => kind)).toEqual(
    kinds,
  );
});

it('warns of a change of airport with its distance, and of too little time for it', () => {
  expect(tripNotices(offerWith({ segments: viaParis('09T10:00', '09T10:45', 'ORY') }))).toMatchObject([
    {
      kind: 'airport_change',
      text: expect.stringMatching(/\(CDG\) and leave from .*\(ORY\), 3\d km away, 45 min later/),
    },
    { kind: 'short_connection' },
  ]);
});

it('warns of a self-transfer only when the source says so', () => {
  const notices = [true, false, undefined].map((self_transfer) => tripNotices(offerWith({ self_transfer })));
  expect(notices).toMatchObject([[{ kind: 'self_transfer' }], [], []]);
});

it('warns of the way back: its layovers, and other airports at either end', () => {
  const return_segments = [
    leg('GRO 20T10:00+02:00', 'CDG 20T12:00+02:00'),
    leg('CDG 20T12:30+02:00', 'LGW 20T12:40+01:00'),
  ];
  expect(tripNotices(offerWith({ return_segments }))).toMatchObject([
    { kind: 'short_connection', text: expect.stringContaining('on the way back') },
    {
      title: 'Return from another airport',
      text: expect.stringMatching(/\(GRO\), not .*\(BCN\), \d+ km away/),
    },
    {
      title: 'Return to another airport',
      text: expect.stringMatching(/\(LGW\), not .*\(LHR\), 4\d km away/),
    },
  ]);
  expect(
    tripNotices(offerWith({ return_segments: [leg('BCN 20T10:00+02:00', 'LHR 20T11:20+01:00')] })),
  ).toEqual([]);
});

it('names a nearby airport with its distance from the nearest one picked', () => {
  expect(tripNotices(offerWith(), { origin_codes: ['MAN', 'LGW'], dest_codes: ['GRO'] })).toMatchObject([
    { kind: 'nearby_airport', text: expect.stringMatching(/^Leaves from .*\(LHR\), 4\d km from .*\(LGW\)/) },
    { kind: 'nearby_airport', text: expect.stringMatching(/^Lands at .*\(BCN\), \d+ km from .*\(GRO\)/) },
  ]);
  expect(tripNotices(offerWith(), { origin_codes: ['LGW', 'LHR'], dest_codes: ['BCN'] })).toEqual([]);
});

it('gives each airport its own time when the change is overnight', () => {
  const [, overnight] = tripNotices(offerWith({ segments: viaParis('09T21:20', '10T06:00', 'ORY') }));
  expect(overnight?.text).toMatch(
    /^8 h 40 to get from .*\(CDG\) to .*\(ORY\): you land at 21:20 and leave at 06:00/,
  );
});

it.each([
  ['BUS', 'Part by bus'],
  ['Motor coach', 'Part by bus'],
  ['trn', 'Part by train'],
  ['TGV', 'Part by train'],
  ['High-speed train', 'Part by train'],
  ['LCH', 'Part by boat'],
  ['Airbus A320', undefined],
])('a leg on %s is named: %s', (aircraft, title) => {
  const segments = [leg('LHR 09T06:00+01:00', 'BCN 09T09:00+02:00', { aircraft })];
  expect(tripNotices(offerWith({ segments }))[0]?.title).toBe(title);
});

it('warns of a stop made under one flight number', () => {
  const segments = [leg('LHR 09T06:00+01:00', 'BCN 09T11:00+02:00', { stops: 1 })];
  expect(tripNotices(offerWith({ segments, stops: 1 }))).toMatchObject([
    { text: 'BA478 makes 1 stop with no change of flight number.' },
  ]);
});
