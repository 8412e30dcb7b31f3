import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allAirports, distanceKm, findAirport, withNearby } from './index';

describe('distanceKm', () => {
  it.each([
    ['London to New York', { lat: 51.47, lon: -0.46 }, { lat: 40.64, lon: -73.78 }, 5540],
    ['across the date line', { lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111],
    ['over the pole', { lat: 89.5, lon: 0 }, { lat: 89.5, lon: 180 }, 111],
    ['to the antipode', { lat: 10, lon: 20 }, { lat: -10, lon: -160 }, 20015],
  ])('measures %s', (_, a, b, km) => {
    expect(Math.abs(distanceKm(a, b) - km)).toBeLessThan(1);
  });
});

describe('withNearby', () => {
  it('lists the picked airport, then its neighbours, nearest first', () => {
    expect(withNearby(['BCN'], 100)).toEqual(['BCN', 'REU', 'GRO']);
  });

  it.each([null, undefined, 0, -5, NaN])('adds nothing for a radius of %s', (radius) => {
    expect(withNearby(['LHR', 'BCN'], radius)).toEqual(['LHR', 'BCN']);
  });

  it('keeps unknown and unscheduled picks, and each code once', () => {
    expect(withNearby(['???', 'TEB', 'TEB'], 25)).toEqual(['???', 'TEB', 'LGA', 'EWR']);
  });

  it('reaches across the date line', () => {
    expect(withNearby(['TVU'], 300)).toEqual(expect.arrayContaining(['SVU', 'LBS']));
  });

  it('is not affected by a change to an earlier answer', () => {
    withNearby(['BCN'], 100).length = 0;
    expect(withNearby(['BCN'], 100)).toHaveLength(3);
  });

  it('agrees with measuring every airport', () => {
    const picks = fc.uniqueArray(fc.constantFrom(...allAirports().map(({ code }) => code)), {
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(picks, fc.integer({ min: 25, max: 600 }), (codes, radius) => {
        const kmTo = (code: string) =>
          Math.min(...codes.map((picked) => distanceKm(findAirport(picked)!, findAirport(code)!)));
        const expected = allAirports()
          .filter(({ code, scheduled }) => scheduled && !codes.includes(code) && kmTo(code) <= radius)
          .map(({ code }) => code);

        const answer = withNearby(codes, radius);
        const added = answer.slice(codes.length);
        expect(answer.slice(0, codes.length)).toEqual(codes);
        expect(added.toSorted()).toEqual(expected.toSorted());
        expect(added.map(kmTo)).toEqual(added.map(kmTo).toSorted((a, b) => a - b));
      }),
      { seed: 1, numRuns: 150, examples: [[['LYR', 'TVU'], 600]] },
    );
  });
});
