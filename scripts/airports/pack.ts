import {
  CITY_MARK,
  SEPARATOR,
  STEPS_PER_DEGREE,
  type PackedAirports,
} from '../../packages/core/src/airports/packed';
import type { CuratedAirport } from './curate';

const areaId = ({ country_code, country, time_zone }: CuratedAirport) =>
  [country_code, country, time_zone].join(SEPARATOR);

function differences(degrees: number[]): number[] {
  const steps = degrees.map((value) => Math.round(value * STEPS_PER_DEGREE));
  return steps.map((value, row) => value - (steps[row - 1] ?? 0));
}

const compareText = (a: string, b: string) => Number(a > b) - Number(a < b);

export function pack(airports: CuratedAirport[]): PackedAirports {
  const clash = airports.find(({ name, city }) =>
    [SEPARATOR, CITY_MARK].some((mark) => (name + city).includes(mark)),
  );
  if (clash) throw new Error(`The name or city of ${clash.code} holds a reserved character.`);

  // Within a rank, neighbours follow each other, which keeps the differences small.
  const rows = airports.toSorted(
    (a, b) =>
      b.rank - a.rank || compareText(areaId(a), areaId(b)) || a.lon - b.lon || compareText(a.code, b.code),
  );
  const areaIds = [...new Set(rows.map(areaId))].sort();

  return {
    areas: areaIds.map((id) => id.split(SEPARATOR)),
    codes: rows.map(({ code }) => code).join(''),
    cities: rows.map(({ city }) => city).join(SEPARATOR),
    names: rows.map(({ name, city }) => name.replace(city, CITY_MARK)).join(SEPARATOR),
    keywords: rows.map(({ keywords }) => keywords).join(SEPARATOR),
    area: rows.map((airport) => areaIds.indexOf(areaId(airport))),
    lat: differences(rows.map(({ lat }) => lat)),
    lon: differences(rows.map(({ lon }) => lon)),
    rank: rows.map(({ rank }) => rank),
  };
}
