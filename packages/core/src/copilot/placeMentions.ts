import { findCity, foldText } from '../airports';
import { RANK } from '../airports/packed';
import { isCommonWord } from './commonWords';
import {
  airportOfCity,
  areaNamed,
  isArea,
  isWellKnown,
  placeInArea,
  placeNamed,
  placeOfShortWord,
  type NamedPlace,
} from './placeNames';
import { wordSet, type Sentence, type Stretch } from './sentence';
import { AMBIGUOUS_NAMES, isEverydayWord, isJoiningWord, NAME_PREFIXES } from './vocabulary';

export interface PlaceMention extends Stretch {
  /** Missing for a name that no known place has. */
  place?: NamedPlace;
  /** Whether the name alone shows that a place is meant. If not, its position has to. */
  isSure: boolean;
}

const LONGEST_NAME = 6;
const LONGEST_QUALIFIER = 4;
const LONGEST_UNKNOWN_NAME = 4;
const AIRPORT_WORDS = wordSet('airport airports international intl');
const INITIALS = wordSet('nyc ny sf sd dc kc kl hk ldn');
const COUNTRY_INITIALS = wordSet('usa uk uae nz');
/** Everyday words that do tell a city's airports apart. */
const AIRPORT_QUALIFIERS = wordSet('city north south national');
const NAME_ENDINGS = wordSet('city town beach coast island islands');
const COMPASS = wordSet('north south east west');
const NAME_PARTICLES = wordSet('of the');

const isName = (word: string) => /^[^\d#,/<]/.test(word);

/** The words from `start` on, longest run first, with hyphens left out. */
function runsFrom(sentence: Sentence, start: number, longest: number): { words: string; end: number }[] {
  const runs: { words: string; end: number }[] = [];
  let words = '';
  for (let at = start; at < start + longest && isName(sentence.word(at)); at++) {
    if (sentence.word(at) === '-') {
      if (at === start) break;
      continue;
    }
    words = words ? `${words} ${sentence.word(at)}` : sentence.word(at);
    runs.unshift({ words, end: at + 1 });
  }
  return runs;
}

function oneWordAt(sentence: Sentence, start: number): PlaceMention | undefined {
  const word = sentence.word(start);
  const inCapitals = sentence.standsOut(start);
  const isEveryday = isEverydayWord(word);
  if (COUNTRY_INITIALS.has(word) || (word === 'us' && inCapitals))
    return { start, end: start + 1, place: areaNamed(word), isSure: true };
  if (isEveryday && !(inCapitals && word.length === 3)) return undefined;
  const place =
    word.length === 3
      ? placeOfShortWord(word, inCapitals)
      : word.length < 3
        ? findCity(word)
        : placeNamed(word);
  if (!place) return undefined;
  const isKnownByName = isWellKnown(place) || (place.rank >= RANK.large && word.length > 4);
  const isPlainName = word.length > 3 ? !AMBIGUOUS_NAMES.has(word) : inCapitals || INITIALS.has(word);
  return { start, end: start + 1, place, isSure: isKnownByName && isPlainName && !isEveryday };
}

function nameAt(sentence: Sentence, start: number): PlaceMention | undefined {
  if (isJoiningWord(sentence.word(start))) return oneWordAt(sentence, start);
  for (const { words, end } of runsFrom(sentence, start, LONGEST_NAME)) {
    if (end === start + 1) break;
    const place = placeNamed(words);
    // Look-ups ignore spaces, so "YUL in" spells Yulin and "POR to" Porto.
    const isByChance = () =>
      (isJoiningWord(sentence.word(end - 1)) || words.split(' ').every(isEverydayWord)) &&
      !place?.area &&
      foldText(place?.name ?? '') !== words;
    if (place && !isByChance()) return { start, end, place, isSure: true };
  }
  return oneWordAt(sentence, start);
}

/** "London Gatwick", "New York JFK", and the other way round. */
function withAirport(sentence: Sentence, mention: PlaceMention, place: NamedPlace): PlaceMention {
  const isHyphenated = sentence.word(mention.end) === '-' && sentence.tokens[mention.end]?.attached;
  const start = mention.end + Number(isHyphenated || sentence.word(mention.end) === ',');
  for (const { words, end } of runsFrom(sentence, start, LONGEST_QUALIFIER)) {
    const isCityBreak = words === 'city' && !isJoiningWord(sentence.word(end));
    if (isCityBreak || (isEverydayWord(words) && !AIRPORT_QUALIFIERS.has(words))) continue;
    const airport = airportOfCity(place, words);
    if (airport) return { ...mention, end, place: airport, isSure: true };
    const isOwnCity = place.codes.length === 1 && findCity(words)?.codes.includes(place.codes[0]!);
    if (isOwnCity) return { ...mention, end, isSure: true };
  }
  return mention;
}

/** "Valencia, Venezuela" and "Portland Maine". "Paris, Texas" is no known place, and must not be France's. */
function withArea(sentence: Sentence, mention: PlaceMention, place: NamedPlace): PlaceMention {
  const link = sentence.word(mention.end);
  const start = mention.end + Number(link === ',' || link === 'in');
  // "Portland me to Boston": here the word can be nothing but a state.
  const endsName =
    /^(?:to|from|)$/.test(sentence.word(start + 1)) ||
    (!isJoiningWord(sentence.word(start)) && sentence.subjectAt(start + 1) === 'departure');
  const isCode = sentence.standsOut(start) || endsName;
  const mayBeState = isCode || (link === ',' && isJoiningWord(sentence.word(start + 1)));
  if (isJoiningWord(sentence.word(start)) && !isCode) return mention;
  for (const { words, end } of runsFrom(sentence, start, LONGEST_QUALIFIER)) {
    if ((isEverydayWord(words) && !mayBeState) || !isArea(words)) continue;
    const there = placeInArea(place, words);
    if (there) return { ...mention, end, place: there, isSure: true };
    const isOneName =
      link === ',' || /^(?:to|from)$/.test(sentence.word(mention.start - 1)) || sentence.word(end) === 'to';
    if (isOneName && words.length > 2 && !findCity(words) && areaNamed(words)?.area?.kind !== 'region')
      return { start: mention.start, end, isSure: false };
  }
  return mention;
}

function knownPlaceAt(sentence: Sentence, start: number): PlaceMention | undefined {
  const named = nameAt(sentence, start);
  if (!named?.place) return undefined;
  if (named.place.area) return named;
  const exact = withAirport(sentence, named, named.place);
  const mention = withArea(sentence, exact, exact.place ?? named.place);
  let { end } = mention;
  while (AIRPORT_WORDS.has(sentence.word(end))) end++;
  return { ...mention, end };
}

/** "South London" is served by London's airports. */
function partOfCityAt(sentence: Sentence, start: number): PlaceMention | undefined {
  const city = COMPASS.has(sentence.word(start)) ? knownPlaceAt(sentence, start + 1) : undefined;
  return city?.isSure && city.place && isWellKnown(city.place) && !city.place.area
    ? { ...city, start }
    : undefined;
}

/** A run of words that are not everyday ones, up to the next sure place. */
function unknownNameAt(sentence: Sentence, start: number): PlaceMention | undefined {
  // "From Middle Earth"
  const isTitled =
    sentence.isBesideRouteWord(start) && /^[A-Z][a-z]+ [A-Z]/.test(sentence.typed({ start, end: start + 2 }));
  const isPrefix =
    NAME_PREFIXES.has(sentence.word(start)) ||
    (isTitled && !isJoiningWord(sentence.word(start)) && !nameAt(sentence, start + 1));
  const hasPrefix = isPrefix && !isEverydayWord(sentence.word(start + 1));
  if (isEverydayWord(sentence.word(start)) && !hasPrefix) return undefined;
  let end = start + (hasPrefix ? 2 : 1);
  while (end < start + LONGEST_UNKNOWN_NAME) {
    const next = end + Number(NAME_PARTICLES.has(sentence.word(end)));
    if (isEverydayWord(sentence.word(next)) || nameAt(sentence, next)?.isSure) break;
    if (!sentence.hasCapital(start) && sentence.hasCapital(next)) break;
    end = next + 1;
  }
  return { start, end: end + Number(NAME_ENDINGS.has(sentence.word(end))), isSure: false };
}

/** Everything that could be a place, known or not, from left to right. */
export function findPlaces(sentence: Sentence): PlaceMention[] {
  const mentions: PlaceMention[] = [];
  for (let at = 0; at < sentence.length;) {
    const known = knownPlaceAt(sentence, at) ?? partOfCityAt(sentence, at);
    const next = known && !known.isSure ? sentence.word(known.end) : '';
    // The "San" of "San Narnia" is not San Diego's code.
    const endsRoute = sentence.word(at - 1) === '-' && mentions[mentions.length - 1]?.end === at - 1;
    // "To Kabul suddenly": plain English is no part of a name.
    const isNameAlone =
      sentence.hasCapital(at) || (sentence.word(at).length > 3 && !isCommonWord(sentence.word(at)));
    const englishFollows = known && isNameAlone && !sentence.hasCapital(known.end) && isCommonWord(next);
    const startsLongerName =
      !isEverydayWord(next) && !endsRoute && !englishFollows && !nameAt(sentence, known!.end);
    const mention = known && !startsLongerName ? known : unknownNameAt(sentence, at);
    if (mention) mentions.push(mention);
    at = mention?.end ?? at + 1;
  }
  return mentions;
}
