import { describe, expect, it } from 'vitest';
import { allAirports, findAirport, findCity, placeName } from './index';

describe('findCity', () => {
  it('gives the best-known city of a name', () => {
    expect(findCity('barcelona')).toEqual({
      name: 'Barcelona',
      codes: ['BCN'],
      rank: findAirport('BCN')?.rank,
      country: 'Spain',
    });
  });

  it.each([
    ['LONDON', 'LHR LGW STN LTN LCY SEN'],
    ['nyc', 'JFK EWR LGA SWF'],
    ['München', 'MUC'],
    ['roma', 'FCO CIA'],
    ['saint louis', 'STL'],
    ['portland', 'PDX'],
    ['washington', 'IAD DCA BWI'],
    ['baltimore', 'BWI'],
    ['nairobi', 'NBO WIL'],
  ])('reads %j as %s', (name, codes) => {
    expect(findCity(name)?.codes.join(' ')).toBe(codes);
  });

  it.each(['', 'barc', 'heathrow', 'atlantis', '__proto__'])('does not know %j', (name) => {
    expect(findCity(name)).toBeUndefined();
  });

  it('gives every city 1 to 10 scheduled airports that are labelled with its name', () => {
    for (const airport of allAirports().filter(({ scheduled }) => scheduled)) {
      const { name, codes } = findCity(airport.city)!;
      expect(codes.length, name).toBeLessThanOrEqual(10);
      expect(codes.filter((code) => !findAirport(code)?.scheduled)).toEqual([]);
      expect(placeName(codes)).toBe(name);
    }
  });
});
