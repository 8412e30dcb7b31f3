import { ABBREVIATIONS, foldText, nameKey } from './fold';
import { currentAirportCode } from './renamed';

export interface Query {
  /** The folded words, with one space between them. */
  phrase: string;
  /** Folded words, each with a space before it, so that `includes` finds only the start of a word. */
  wordStarts: string[];
  /** The whole query, to compare with the `nameKey` of a name. */
  key: string;
  /** The upper-case code that the query could be. */
  code: string | undefined;
  /** Capitals say that a code is meant: "GOA" is Genoa, while "Goa" is in India. */
  inCapitals: boolean;
}

const MAX_LENGTH = 200;
/** "U.S.A.", or the closing "D.C." of "Washington D.C.". */
const DOTTED_INITIALS = /\b([a-z])\.([a-z])\b(?:\.([a-z])\b)?(?!\.\s*[a-z])/gi;
/** People type these, but the short names leave them out. */
const FILLER_WORDS = new Set([
  'the',
  'airport',
  'airports',
  'international',
  'intl',
  'aeroport',
  'aeropuerto',
  'aeroporto',
  'flughafen',
]);

const SHORT_FORMS = new Set(ABBREVIATIONS.values());

function toQuery(words: string[], inCapitals: boolean): Query {
  const phrase = words.join(' ');
  // The "st" of "st louis" is a whole word, and must not find "United States, Louisiana".
  const wordStarts = words.map((word, at) =>
    SHORT_FORMS.has(word) && at < words.length - 1 ? ` ${word} ` : ` ${word}`,
  );
  return {
    phrase,
    wordStarts: [...new Set(wordStarts)],
    key: nameKey(phrase),
    code: phrase.length === 3 ? currentAirportCode(phrase.toUpperCase()) : undefined,
    inCapitals,
  };
}

const couldBecomeFiller = (word: string) => [...FILLER_WORDS].some((filler) => filler.startsWith(word));

/** The ways to read the text, to be tried in order until one finds something. */
export function readingsOf(text: string): Query[] {
  const typed = text.trim().slice(0, MAX_LENGTH);
  const inCapitals = typed === typed.toUpperCase();
  const allWords = foldText(typed.replace(DOTTED_INITIALS, '$1$2$3'))
    .replace(/ all airports$/, '')
    .split(' ')
    .filter(Boolean);
  const meaningful = allWords.filter((word) => !FILLER_WORDS.has(word));
  const words = meaningful.length > 0 ? meaningful : allWords;

  const readings = [words];
  if (words.length > 1) {
    // The list must not blank out half-way through "heathrow airport".
    if (couldBecomeFiller(words[words.length - 1]!)) readings.push(words.slice(0, -1));
    readings.push([words.join('')]);
  }
  return words.length > 0 ? readings.map((reading) => toQuery(reading, inCapitals)) : [];
}
