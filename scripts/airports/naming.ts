import { ABBREVIATIONS, foldText } from '../../packages/core/src/airports/fold';

const GENERIC_WORDS =
  /(?<![\p{L}])(international|intl\.?|int'l|internacional|airport|arpt|apt|aeropuerto|aeroporto|aéroport|lufthavn|flughafen)(?![\p{L}])/giu;
const GENERIC_ENDING = / (regional|municipal|aerodrome|airfield|airstrip|domestic|national|metropolitan)$/i;
const MAX_NAME_LENGTH = 26;

export function cleanCity(city: string): string {
  return city
    .replace(/\s*\(.*\)/, '')
    .replace(/[’‘]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

function withoutGenericWords(name: string): string {
  return name
    .replace(/\(.*?\)/g, ' ')
    .replace(/[’‘]/g, "'")
    .replace(GENERIC_WORDS, ' ')
    .replace(/\s+-\s*|\s*-\s+|[–—/,"]/g, ' ')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(GENERIC_ENDING, '')
    .replace(/^(de|of) /i, '');
}

const wordsOf = (text: string) => foldText(text).split(' ').filter(Boolean);

/**
 * A scheduled airport reads as its city, followed by its own name where that is short ("Boston Logan") or
 * tells it from another of the city's airports.
 */
export function shortName(
  official: string,
  city: string,
  use: { scheduled: boolean; shared: boolean },
): string {
  const name = withoutGenericWords(official).replace(`${city}-`, `${city} `);
  if (!name || foldText(name) === foldText(city)) return city;
  if (!use.scheduled) return name;

  const nameWords = wordsOf(name);
  const namesCity = wordsOf(city).some((word) => word.length > 2 && nameWords.includes(word));
  const respellsCity = foldText(name).slice(0, 4) === foldText(city).slice(0, 4);
  const full = namesCity || respellsCity ? name : `${city} ${name}`;
  return full.length <= MAX_NAME_LENGTH || use.shared ? full : city;
}

/** Words that should find the airport, though its shown name and city lack them. */
export function extraKeywords(shown: string, sourceNames: string[]): string {
  const known = new Set(wordsOf(shown));
  const candidates = [
    ...sourceNames.flatMap((name) => wordsOf(withoutGenericWords(name))),
    // "O'Hare" folds to one word, but is also typed as two.
    ...wordsOf(shown.replaceAll("'", ' ')),
    ...[...ABBREVIATIONS].filter((forms) => forms.some((form) => known.has(form))).flat(),
  ];
  return [...new Set(candidates)].filter((word) => !known.has(word)).join(' ');
}
