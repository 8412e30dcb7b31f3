import { describe, expect, it } from 'vitest';
import { placeName, placeTag, searchAirports, searchPlaces } from './index';

const LONDON = ['LHR', 'LGW', 'STN', 'LTN', 'LCY', 'SEN'];

describe('searchPlaces', () => {
  it.each(['lon', 'lond', 'London', 'london uk', 'Londres'])('leads %j with all of London', (query) => {
    const [city, ...airports] = searchPlaces(query);
    expect(city).toEqual({
      codes: LONDON,
      name: 'London, all airports',
      detail: 'United Kingdom',
      tag: 'LON',
    });
    expect(airports.map(({ tag }) => tag)).toEqual(searchAirports(query).map(({ code }) => code));
  });

  it('describes a single airport', () => {
    expect(searchPlaces('barc')[0]).toEqual({
      codes: ['BCN'],
      name: 'Barcelona El Prat',
      detail: 'Barcelona, Spain',
      tag: 'BCN',
    });
  });

  it.each(['heathrow', 'london gatwick', 'IST', 'newark', 'france', 'portland'])(
    'has no city row for %j',
    (query) => {
      expect(searchPlaces(query)[0]?.codes).toHaveLength(1);
    },
  );

  it('tells namesakes apart by their state', () => {
    const [oregon, maine] = searchPlaces('portland');
    expect(oregon?.detail).toBe('Portland, Oregon, United States');
    expect(maine?.detail).toBe('Portland, Maine, United States');
  });
});

describe('labels for picked airports', () => {
  it.each([
    [['BCN'], 'Barcelona', 'BCN'],
    [LONDON, 'London', 'LON'],
    [LONDON.toReversed(), 'London', 'LON'],
    [['LHR', 'LGW'], 'London', 'LHR +1'],
    [['LHR', 'BCN'], 'London +1', 'LHR +1'],
    [['LHR', 'LGW', 'CDG', 'ORY'], 'London +1', 'LHR +3'],
    [['EWR', 'JFK'], 'New York', 'EWR +1'],
    [['PDX', 'PWM'], 'Portland +1', 'PDX +1'],
    [['???', 'BCN'], '??? +1', '??? +1'],
    [[], '', ''],
  ])('%j reads %j and %j', (codes, name, tag) => {
    expect(placeName(codes)).toBe(name);
    expect(placeTag(codes)).toBe(tag);
  });
});
