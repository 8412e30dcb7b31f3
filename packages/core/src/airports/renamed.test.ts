import { describe, expect, it } from 'vitest';
import { airportCodesSchema } from '../trips';
import {
  allAirports,
  currentAirportCode,
  findAirport,
  FORMER_CODES,
  searchAirports,
  withNearby,
} from './index';

describe('a renamed airport', () => {
  it.each([...FORMER_CODES])('is one airport under %s and %s', (former, current) => {
    expect(currentAirportCode(former)).toBe(current);
    expect(currentAirportCode(current)).toBe(current);
    expect(findAirport(former)).toMatchObject({ code: current, scheduled: true });
    expect(allAirports().filter(({ code }) => code === former)).toEqual([]);
    expect(searchAirports(former)[0]?.code).toBe(current);
    expect(airportCodesSchema.parse([former.toLowerCase(), current])).toEqual([current]);
    expect(withNearby([former], 25)).not.toContain(former);
  });

  it('leaves other text as it is', () => {
    expect(['BCN', 'ZZZ', 'constructor'].map(currentAirportCode)).toEqual(['BCN', 'ZZZ', 'constructor']);
  });
});
