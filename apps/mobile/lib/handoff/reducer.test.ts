import { MINUTE_MS } from '@fpt/core/dates';
import type { Offer } from '@fpt/core/itineraries';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { leg, offerWith } from '../../../../packages/core/src/itineraries/testing/offers';
import { nextHandOff, startHandOff, type Answer, type HandOffEvent, type Opening } from './reducer';
import { canBook, fareStateOf, type Check, type HandOff, type Trouble } from './state';

const START = Date.parse('2027-03-10T12:00Z');
const FAILURE: Trouble = { kind: 'failed', reason: 'Prices unavailable, try again' };

/** Its link spells out the price and the party that it would book. */
const fare = (each: number, passengers = 1, changes: Partial<Offer> = {}) =>
  offerWith({
    price: each * passengers,
    passengers,
    booking_url: `https://seller.example/${each * passengers}/${passengers}`,
    ...changes,
  });
const onSale = (offer: Offer, other_fares: Offer[] = []): Answer => ({
  isGone: false,
  offer,
  other_fares,
  alternatives: [],
  checked_at: offer.fetched_at,
});
const GONE: Answer = { ...onSale(fare(74)), isGone: true };

/** Flight detail, just opened on a fare of 74. */
function openScreen(opening: Partial<Opening> = {}) {
  const screen = {
    now: START,
    handOff: startHandOff(
      { opened: fare(74), shown: fare(74), wasGone: false, isOnline: true, ...opening },
      START,
    ),
    links: [] as (string | null)[],
    send(event: HandOffEvent) {
      const before = screen.handOff;
      screen.handOff = nextHandOff(before, event, (screen.now += 1));
      if (screen.handOff.opening !== before.opening)
        screen.links.push(screen.handOff.opening!.offer.booking_url);
      return screen;
    },
    answer: (answer: Answer) => screen.send({ type: 'answered', check: screen.handOff.check!, answer }),
    fail: () => screen.send({ type: 'failed', check: screen.handOff.check!, trouble: FAILURE }),
    tap: () => screen.send({ type: 'tapped', touchedAt: screen.now + 1 }),
    party: (passengers: number) => screen.send({ type: 'party changed', passengers }),
    wait(minutes: number) {
      screen.now += minutes * MINUTE_MS;
      return screen.send({ type: 'surprise passed' });
    },
    state: () => fareStateOf(screen.handOff, screen.now),
  };
  return screen;
}

describe('a tap before the answer', () => {
  it.each([74, 70])('opens the fresh link when that is %d', (price) => {
    const screen = openScreen().tap();
    expect(screen.links).toEqual([]);
    expect(screen.answer(onSale(fare(price))).links).toEqual([`https://seller.example/${price}/1`]);
  });

  it('opens a fare that now states a bag', () => {
    expect(
      openScreen()
        .tap()
        .answer(onSale(fare(74, 1, { bags: { checked: 1 } }))).links,
    ).toHaveLength(1);
  });

  it.each<[string, Answer]>([
    ['gone', GONE],
    ['a cent dearer', onSale(fare(74.01))],
    ['at other times', onSale(fare(74, 1, { segments: [leg('LHR 09T20:00+01:00', 'BCN 09T23:20+02:00')] }))],
    ['with another seller', onSale(fare(60, 1, { seller: 'An agency' }))],
    ['without a link', onSale(fare(74, 1, { booking_url: null }))],
  ])('opens nothing when the fare is %s', (_name, answer) => {
    expect(openScreen().tap().answer(answer).links).toEqual([]);
  });

  it.each<HandOffEvent>([
    { type: 'left' },
    { type: 'waited too long' },
    { type: 'party changed', passengers: 2 },
  ])('is forgotten after %j', (event) => {
    const screen = openScreen().tap().send(event);
    expect(screen.answer(onSale(fare(74, screen.handOff.passengers))).links).toEqual([]);
  });

  it('gives way to "Book unconfirmed" when none comes, which a second tap opens', () => {
    for (const screen of [openScreen().tap().send({ type: 'waited too long' }), openScreen().tap().fail()]) {
      expect([screen.state(), screen.tap().links]).toEqual(['unconfirmed', []]);
      expect(screen.wait(0).tap().links).toHaveLength(1);
    }
  });
});

it('opens at once for 5 minutes after a confirmation, and then checks again', () => {
  const screen = openScreen().answer(onSale(fare(74)));
  expect(screen.wait(4.9).tap().links).toHaveLength(1);
  expect([screen.wait(0.2).tap().links.length, screen.state()]).toEqual([1, 'checking']);
});

it('checks on coming back only after those 5 minutes', () => {
  const screen = openScreen().answer(onSale(fare(74)));
  expect([4, 2].map((minutes) => screen.wait(minutes).send({ type: 'returned' }).state())).toEqual([
    'same',
    'checking',
  ]);
});

it('ignores a finger that came down before the price rose', () => {
  const screen = openScreen();
  const touchedAt = screen.now;
  screen.answer(onSale(fare(110))).wait(1);
  expect(screen.send({ type: 'tapped', touchedAt }).links).toEqual([]);
  expect(screen.tap().links).toEqual(['https://seller.example/110/1']);
});

it('tells a change against the price last shown, also on a screen opened again', () => {
  const stayed = openScreen()
    .answer(onSale(fare(55)))
    .wait(20)
    .tap();
  for (const screen of [stayed, openScreen({ shown: fare(55) })]) {
    screen.answer(onSale(fare(72)));
    expect([screen.state(), screen.handOff.before.price, screen.links]).toEqual(['dearer', 55, []]);
  }
});

it('keeps a fare gone until an answer finds it', () => {
  const screen = openScreen().answer(GONE);
  expect(screen.party(2).fail().state()).toBe('gone');
  expect(openScreen({ wasGone: true }).fail().state()).toBe('gone');
  expect(
    screen
      .send({ type: 'retried' })
      .answer(onSale(fare(74, 2)))
      .state(),
  ).toBe('same');
});

it('takes a last seat for gone for two, and checks it again for one', () => {
  const screen = openScreen().party(2).answer(GONE);
  expect([screen.state(), screen.party(1).tap().state(), screen.links]).toEqual(['gone', 'checking', []]);
});

it('has no link for a party that could not be priced', () => {
  const screen = openScreen()
    .answer(onSale(fare(74)))
    .party(3)
    .fail()
    .wait(0);
  expect([canBook(screen.handOff, screen.now), screen.tap().links]).toEqual([false, []]);
});

it('books another fare from the same answer with no further check, and then asks about that one', () => {
  const withBag = fare(110, 1, { bags: { checked: 1 } });
  const screen = openScreen()
    .answer(onSale(fare(74), [withBag]))
    .send({ type: 'fare picked', fare: withBag });
  expect([screen.state(), screen.tap().links]).toEqual(['same', [withBag.booking_url]]);
  expect(screen.handOff.otherFares).toMatchObject([{ price: 74 }]);
  expect(screen.send({ type: 'retried' }).handOff.check?.offer).toBe(withBag);
});

it('asks nothing while offline or after departure', () => {
  const offline = openScreen({ isOnline: false });
  expect([offline.tap().state(), offline.handOff.check]).toEqual(['offline', null]);
  expect(offline.send({ type: 'connection changed', isOnline: true }).state()).toBe('checking');
  const late = openScreen()
    .fail()
    .wait(122 * 24 * 60)
    .send({ type: 'returned' })
    .tap();
  expect([late.state(), late.handOff.check, late.links]).toEqual(['departed', null, []]);
});

it('opens only the link for the price and party on the button, in any order of events', () => {
  const step = fc.oneof(
    { weight: 5, arbitrary: fc.record({ do: fc.constant('tap'), ago: fc.constantFrom(0, 0, 3) }) },
    {
      weight: 5,
      arbitrary: fc.record({
        do: fc.constant('end a check'),
        ago: fc.constantFrom(0, 0, 0, 1, 2),
        as: fc.constantFrom<number | 'gone' | 'failed'>(55, 74, 74, 95, 'gone', 'failed'),
      }),
    },
    {
      weight: 2,
      arbitrary: fc.record({ do: fc.constant('party'), passengers: fc.integer({ min: 1, max: 3 }) }),
    },
    { weight: 3, arbitrary: fc.record({ do: fc.constant('wait'), minutes: fc.constantFrom(0, 0, 3, 20) }) },
    fc.record({ do: fc.constant('pick a fare') }),
    fc.record({ do: fc.constant('connect'), isOnline: fc.constantFrom(true, true, false) }),
    {
      weight: 2,
      arbitrary: fc.record({
        do: fc.constant('send'),
        type: fc.constantFrom('waited too long', 'retried', 'left', 'returned'),
      }),
    },
  );
  const openings = { confirmed: 0, waited: 0, unconfirmed: 0 };

  const holds = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    const screen = openScreen();
    const checks: Check[] = [];
    /** What the source last said, kept apart from the reducer's own account of it. */
    const seenOnSale = new Map<Offer, number>();
    let goneFor = Infinity;
    let tapped: HandOff | undefined;

    for (const step of steps) {
      const before = screen.handOff;
      if (before.check && !checks.includes(before.check)) checks.unshift(before.check);
      const check = step.do === 'end a check' ? checks[step.ago] : undefined;
      if (step.do === 'tap') screen.send({ type: 'tapped', touchedAt: screen.now + 1 - step.ago });
      if (step.do === 'party') screen.party(step.passengers);
      if (step.do === 'wait') screen.wait(step.minutes);
      if (step.do === 'connect') screen.send({ type: 'connection changed', isOnline: step.isOnline });
      if (step.do === 'send') screen.send({ type: step.type });
      if (step.do === 'pick a fare' && before.otherFares[0]) {
        screen.send({ type: 'fare picked', fare: before.otherFares[0] });
        if (screen.handOff.chosen !== before.chosen) goneFor = Infinity;
      }
      if (step.do === 'end a check' && check) {
        const { passengers, offer: asked } = check;
        if (step.as === 'failed') screen.send({ type: 'failed', check, trouble: FAILURE });
        else if (step.as === 'gone') {
          if (check === before.check) goneFor = Math.min(goneFor, passengers);
          screen.send({ type: 'answered', check, answer: GONE });
        } else {
          const found = fare(step.as, passengers, { bags: asked.bags });
          const other = fare(step.as + 36, passengers, { bags: { checked: asked.bags?.checked ? 0 : 1 } });
          seenOnSale.set(found, screen.now).set(other, screen.now);
          if (check === before.check && passengers >= goneFor) goneFor = Infinity;
          screen.send({ type: 'answered', check, answer: onSale(found, [other]) });
        }
      }

      const after = screen.handOff;
      if (step.do === 'tap' && !before.isWaiting) tapped = before;
      if (after.passengers >= goneFor) expect(screen.state()).toBe('gone');
      if (after.isWaiting) expect(after.check).not.toBeNull();
      if (after.opening === before.opening) continue;

      const { offer } = after.opening!;
      expect(offer).toBe(after.offer);
      expect(offer.booking_url).toBe(`https://seller.example/${after.offer.price}/${tapped!.passengers}`);
      expect(offer.price).toBeLessThanOrEqual(tapped!.offer.price);
      expect(offer.bags).toEqual(tapped!.offer.bags);
      expect([after.isOnline, after.passengers < goneFor]).toEqual([true, true]);
      if (!tapped!.trouble)
        expect(screen.now - seenOnSale.get(offer)!).toBeLessThanOrEqual(5 * MINUTE_MS + 1);
      openings[tapped!.trouble ? 'unconfirmed' : before.isWaiting ? 'waited' : 'confirmed']++;
      tapped = undefined;
    }
  });
  fc.assert(holds, { seed: 1, numRuns: 3000 });
  expect(Math.min(...Object.values(openings))).toBeGreaterThan(100);
});
