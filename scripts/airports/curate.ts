import type { Airport } from '../../packages/core/src/airports/catalog';
import { RANK } from '../../packages/core/src/airports/packed';
import { FORMER_CODES } from '../../packages/core/src/airports/renamed';
import { COUNTRY_NAMES, LEFT_OUT, NOT_SCHEDULED, SCHEDULED } from './corrections';
import { CITIES, NAMES } from './labels';
import { cleanCity, extraKeywords, shortName } from './naming';
import type { SourceAirport } from './sources';
import { BUSIEST } from './traffic';

export interface CuratedAirport extends Airport {
  keywords: string;
}

const NOT_AN_AIRPORT =
  /heli(port|pad|stop)|sea ?plane|\bSPB\b|water aerodrome|\b(railway|rail|train|bus) (station|terminal)|harbour airport/i;
const CLOSED = /\((historical|closed)\)/i;
const RANK_BY_TYPE: Record<string, number> = {
  large_airport: RANK.large,
  medium_airport: RANK.medium,
  small_airport: RANK.small,
};

const regionNames = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });

function countryName(code: string): string {
  const name = COUNTRY_NAMES[code] ?? regionNames.of(code);
  if (!name) throw new Error(`No name for the country ${code}.`);
  return name.replace('&', 'and');
}

function rankOf({ code, name, type = '', scheduled }: SourceAirport): number {
  if (BUSIEST.includes(code)) return RANK.busy + BUSIEST.length - 1 - BUSIEST.indexOf(code);
  if (SCHEDULED.has(code)) return RANK.medium;
  if (!scheduled || NOT_SCHEDULED.has(code) || NOT_AN_AIRPORT.test(name)) return RANK.unscheduled;
  return RANK_BY_TYPE[type] ?? RANK.unscheduled;
}

/** Applies the corrections, and gives each airport its rank and the name that travellers use. */
export function curate(sources: SourceAirport[]): CuratedAirport[] {
  const open = sources
    .filter(({ code, name }) => !LEFT_OUT.has(code) && !FORMER_CODES.has(code) && !CLOSED.test(name))
    .map((source) => {
      const city = CITIES[source.code] ?? cleanCity(source.city);
      return { source, city, cityId: `${source.country_code} ${city}`, rank: rankOf(source) };
    });

  const scheduledCityIds = open.filter(({ rank }) => rank > RANK.unscheduled).map(({ cityId }) => cityId);

  return open.map(({ source, city, cityId, rank }) => {
    const { code, country_code, lat, lon, time_zone } = source;
    const scheduled = rank > RANK.unscheduled;
    const shared = scheduledCityIds.indexOf(cityId) !== scheduledCityIds.lastIndexOf(cityId);
    const name = NAMES[code] ?? shortName(source.name, city, { scheduled, shared });
    const keywords = extraKeywords(`${city} ${name}`, [source.name, source.city]);
    const country = countryName(country_code);
    return { code, name, city, country_code, country, lat, lon, time_zone, scheduled, rank, keywords };
  });
}
