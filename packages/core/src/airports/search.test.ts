import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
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

  it("keeps a city's airports together, ahead of its namesakes", () => {
    expect(codesFor('london').slice(0, 7)).toEqual(['LHR', 'LGW', 'STN', 'LTN', 'LCY', 'SEN', 'YXU']);
    expect(codesFor('san jose').slice(0, 2)).toEqual(['SJC', 'SJO']);
  });

  it('reads "st" before another word as "saint"', () => {
    expect(codesFor('st louis')).not.toContain('MSY');
  });

  it.each(['', '   ', '.*', 'zzzzqq', '__proto__', 'x'.repeat(1_000_000)])('finds nothing: %#', (query) => {
    expect(searchAirports(query)).toEqual([]);
  });

  it('puts any airport first for its code', () => {
    fc.assert(
      fc.property(anyAirport, ({ code }) => {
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
