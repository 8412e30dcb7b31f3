import { describe, expect, it } from 'vitest';
import { CITY_ALIASES } from './aliases';
import { allAirports, findAirport } from './index';
import { METROS } from './metros';
import { AIRPORTS_BY_REGION } from './regions';

describe('the airport list', () => {
  it('holds more than 7,000 airports, each code once, best known first', () => {
    const airports = allAirports();
    const ranks = airports.map(({ rank }) => rank);
    expect(airports.length).toBeGreaterThan(7000);
    expect(new Set(airports.map(({ code }) => code)).size).toBe(airports.length);
    expect(ranks).toEqual(ranks.toSorted((a, b) => b - a));
  });

  it('describes an airport', () => {
    expect(findAirport('BCN')).toMatchObject({
      name: 'Barcelona El Prat',
      city: 'Barcelona',
      country_code: 'ES',
      country: 'Spain',
      lat: 41.3,
      lon: 2.08,
      time_zone: 'Europe/Madrid',
      scheduled: true,
    });
  });

  it('has Noida, near Delhi', () => {
    expect(findAirport('DXN')).toMatchObject({ city: 'Noida', time_zone: 'Asia/Kolkata', scheduled: true });
  });

  it('gives every airport a code, names and a position', () => {
    const unsound = allAirports().filter(
      (airport) =>
        !/^[A-Z]{3}$/.test(airport.code) ||
        !/^[A-Z]{2}$/.test(airport.country_code) ||
        [airport.name, airport.city, airport.country].some((text) => !text || text !== text.trim()) ||
        !(Math.abs(airport.lat) <= 90 && Math.abs(airport.lon) <= 180),
    );
    expect(unsound).toEqual([]);
  });

  it('gives every airport an IANA time zone', () => {
    for (const timeZone of new Set(allAirports().map(({ time_zone }) => time_zone))) {
      expect(timeZone).toContain('/');
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
  });

  it.each(['TXL', 'SXF', 'THF', 'LON', 'bcn', '', '__proto__', 'constructor'])('does not know %j', (code) => {
    expect(findAirport(code)).toBeUndefined();
  });

  it('counts no heliport, seaplane base or business airfield as scheduled', () => {
    const scheduled = ['JRA', 'QQW', 'CXH', 'LKE', 'TEB'].filter((code) => findAirport(code)?.scheduled);
    expect(scheduled).toEqual([]);
  });

  it('has every airport that the city and region tables name', () => {
    const named = [
      ...METROS.flatMap(({ airports }) => airports),
      ...Object.keys(CITY_ALIASES),
      ...Object.values(AIRPORTS_BY_REGION).flatMap((codes) => codes.split(' ')),
    ];
    expect(named.filter((code) => !findAirport(code)?.scheduled)).toEqual([]);
  });
});
