import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findArea } from './areas';
import { allAirports, searchAirports } from './index';

const codesFor = (query: string) => searchAirports(query).map(({ code }) => code);
const anyAirport = fc.constantFrom(...allAirports());
const scheduledAirport = anyAirport.filter(({ scheduled }) => scheduled);

describe('searchAirports', () => {
  it.each(
    Object.entries({
      BCN: ['barc', 'bcn', 'BCN', ' ＢＣＮ ', 'el prat', 'Barcelona (BCN)', 'tarradellas'],
      LHR: ['lon', 'heathrow', 'london heathrow', 'heathrow london', 'heathrow air', 'Heathrow Airport'],
      JFK: ['NYC', 'new york', 'newyork', 'new york city', 'kennedy'],
      CDG: ['par', 'paris, france'],
      IAD: ['washington', 'Washington D.C.'],
      ZRH: ['zurich', 'Zürich', 'zuerich'],
      GRU: ['sao paulo', 'SÃO PAULO'],
      MXP: ['milan', 'milano'],
      HND: ['tokyo', 'tok', 'haneda'],
      STL: ['st louis', 'Saint Louis', 'st. louis'],
      LED: ['st petersburg'],
      ORD: ["o'hare", 'ohare', 'o hare'],
      LGA: ['laguardia', 'la guardia'],
      LAX: ['L.A.', 'los a'],
      JNB: ['O.R. Tambo'],
      DPS: ['bali', 'denpasar'],
      MUC: ['München', 'munich'],
      FCO: ['Roma'],
      BOM: ['Bombay'],
      KBP: ['Kiev'],
      TOS: ['tromso'],
      LCJ: ['lodz'],
      MAD: ['spain'],
      PDX: ['portland', 'portland or'],
      PWM: ['portland maine'],
      YXU: ['london ontario'],
      SJO: ['san jose costa rica'],
      GOI: ['goa'],
      GOA: ['GOA', 'genoa'],
    }).flatMap(([code, queries]) => queries.map((query) => [query, code])),
  )('puts the airport meant by %j first: %s', (query, code) => {
    expect(codesFor(query)[0]).toBe(code);
  });

  it.each(
    Object.entries({
      BCN: ['Barcalona', 'barcalo', 'barcalona spain', 'Barselona airport'],
      BKK: ['Bankok', 'bangcock'],
      PHX: ['Pheonix'],
      EDI: ['Edinbrugh', 'Edinborough'],
      PHL: ['Filadelphia'],
      SFO: ['san fransisco', 'sanfransisco'],
      LAX: ['Los Angelos'],
      KEF: ['Reykavik', 'Rekjavik'],
      CUN: ['Cancoon'],
      CVG: ['Cincinatti'],
      ABQ: ['Albequerque'],
      LHR: ['Heatrow', 'Londn', 'Lodnon'],
      AMS: ['Amsterdamn', 'schipol'],
      LJU: ['Lubljana'],
      MNL: ['Phillipines'],
      LIS: ['Portugul'],
    }).flatMap(([code, queries]) => queries.map((query) => [query, code])),
  )('forgives %j: %s', (query, code) => {
    expect(codesFor(query)[0]).toBe(code);
  });

  it('lists a likelier spelling after the town that was typed', () => {
    expect(codesFor('Sidney')[0]).toBe('SDY');
    expect(codesFor('Sidney').slice(0, 5)).toContain('SYD');
  });

  it('finds a busy city with any one letter lost, added, changed or swapped', () => {
    const city = fc
      .constantFrom(...allAirports().slice(0, 300))
      .filter(({ city }) => /^[a-z]{6,}$/i.test(city));
    const slip = fc.constantFrom<((a: string, b: string) => string)[]>(
      (_a, b) => b,
      (a, b) => `${a}x${b}`,
      (_a, b) => `x${b}`,
      (a, b) => b + a,
    );
    fc.assert(
      fc.property(city, fc.nat(), slip, ({ city, code }, position, change) => {
        const at = position % (city.length - 1);
        const typed = city.slice(0, at) + change(city[at]!, city[at + 1]!) + city.slice(at + 2);
        expect(codesFor(typed), typed).toContain(code);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it.each([
    ['Tuscany', 'PSA FLR'],
    ['the Canary Islands', 'LPA TFS ACE FUE'],
    ['canaries', 'LPA TFS ACE FUE'],
    ['Scotland', 'EDI GLA ABZ INV'],
    ['Tuscanny', 'PSA FLR'],
    ['Sicily', 'CTA PMO TPS'],
    ['Wales', 'CWL'],
    ['UAE', 'DXB AUH'],
  ])('leads from %j to %s', (query, codes) => {
    expect(codesFor(query).join(' ').slice(0, codes.length)).toBe(codes);
  });

  it.each(['USA', 'usa', 'U.S.A.', 'America', 'the States'])('takes %j for the country', (query) => {
    const busiest = allAirports().filter(({ country_code }) => country_code === 'US');
    expect(searchAirports(query).slice(0, 4)).toEqual(busiest.slice(0, 4));
  });

  it('still lists the airport whose code spells a country', () => {
    expect(codesFor('USA').slice(0, 5)).toContain('USA');
  });

  it("keeps a city's airports together, ahead of its namesakes", () => {
    expect(codesFor('london').slice(0, 7)).toEqual(['LHR', 'LGW', 'STN', 'LTN', 'LCY', 'SEN', 'YXU']);
    expect(codesFor('san jose').slice(0, 2)).toEqual(['SJC', 'SJO']);
  });

  it('reads "st" before another word as "saint"', () => {
    expect(codesFor('st louis')).not.toContain('MSY');
  });

  it.each(['', '   ', '.*', 'zzzzqq', 'constructor', 'x'.repeat(1_000_000)])('finds nothing: %#', (query) => {
    expect(searchAirports(query)).toEqual([]);
  });

  it('puts any airport first for its code', () => {
    fc.assert(
      fc.property(anyAirport, ({ code }) => {
        fc.pre(!findArea(code.toLowerCase()));
        expect(codesFor(code)[0]).toBe(code);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('finds a scheduled airport by its city, and by its name in any word order', () => {
    fc.assert(
      fc.property(scheduledAirport, ({ code, city, name }) => {
        expect(codesFor(city)).toContain(code);
        expect(codesFor(name.split(' ').reverse().join(' '))).toContain(code);
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('answers any text with at most 30 different airports', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: 'binary' })), (query) => {
        const codes = codesFor(query);
        expect(codes.length).toBeLessThanOrEqual(30);
        expect(new Set(codes).size).toBe(codes.length);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
