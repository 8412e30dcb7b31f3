import { COUNTRY_ALIASES } from './aliases';
import { findAirports, scheduledAirports, type Airport } from './catalog';
import { foldText } from './fold';
import { lazy } from './lazy';
import { AIRPORTS_BY_REGION } from './regions';
import { stateOf } from './states';

/** A country, a state or a well-known region. */
export interface Area {
  name: string;
  kind: 'country' | 'state' | 'region';
  /** Those with scheduled flights, the main one first. */
  airports: Airport[];
}

const regionNamesByAirport = lazy(() => {
  const byAirport = new Map<string, string[]>();
  for (const [names, codes] of Object.entries(AIRPORTS_BY_REGION)) {
    for (const code of codes.split(' '))
      byAirport.set(code, names.split(', ').concat(byAirport.get(code) ?? []));
  }
  return byAirport;
});

export function countryNames({ country, country_code }: Airport): string[] {
  return [country, ...(COUNTRY_ALIASES[country_code]?.split(', ') ?? [])];
}

/** Every name of the airport's state and of the regions that it serves. */
export function regionNames({ code }: Airport): string[] {
  const state = stateOf(code);
  return [...(state ? [state.name, state.abbreviation] : []), ...(regionNamesByAirport().get(code) ?? [])];
}

/** Under each folded name. Georgia is both a country and a state, and so has the airports of both. */
export const areasByName: () => ReadonlyMap<string, Area> = lazy(() => {
  const countries = new Map<string, Airport[]>();
  const states = new Map<string, Airport[]>();
  const file = (areas: Map<string, Airport[]>, name: string, airport: Airport) =>
    areas.get(name)?.push(airport) ?? areas.set(name, [airport]);
  for (const airport of scheduledAirports()) {
    file(countries, airport.country, airport);
    const state = stateOf(airport.code);
    if (state) file(states, `${state.name}, ${state.abbreviation}`, airport);
  }

  const byName = new Map<string, Area>();
  const add = (kind: Area['kind'], names: string[], airports: Airport[]) => {
    for (const folded of names.map(foldText)) {
      const namesake = byName.get(folded);
      if (!namesake) byName.set(folded, { name: names[0]!, kind, airports });
      else if (kind === 'state')
        byName.set(folded, { ...namesake, airports: [...namesake.airports, ...airports] });
    }
  };
  for (const [names, codes] of Object.entries(AIRPORTS_BY_REGION)) {
    add('region', names.split(', '), findAirports(codes.split(' ')));
  }
  for (const airports of countries.values()) add('country', countryNames(airports[0]!), airports);
  for (const [names, airports] of states) add('state', names.split(', '), airports);
  return byName;
});

export const findArea = (folded: string): Area | undefined => areasByName().get(folded);
