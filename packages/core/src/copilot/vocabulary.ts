import { PLAIN_WORDS } from './plainWords';
import { wordSet } from './sentence';

/** Words that can come straight after a place's name, and so show where it ends. */
const JOINING_WORDS = wordSet(`
  to from in on at for by with without and or but under below over about around between
  during before after until till via if when whenever while as so then than into out of off up less no not
  only just any anytime sometime some this next early mid late max maximum budget cheap cheapest please pls
  plz thanks asap return returning back round roundtrip rt oneway leaving departing flying flight flights
  fare fares ticket tickets airport airports area i im we is drops goes gets falls sub within one ideally
  preferably either all instead too also again maybe perhaps including`);

/** Those that are named with no "Air" or "Airlines". Any other is unread too, as an unknown word. */
export const AIRLINES = wordSet(`
  ryanair easyjet wizz wizzair ba klm lufthansa emirates etihad delta united southwest jetblue qantas jetstar vueling
  iberia finnair icelandair eurowings transavia volotea westjet allegiant airasia indigo latam avianca aeromexico`);

/** They name no place, and no reader may pass over them in silence. */
const TELLING_WORDS = wordSet(`
  two three four five six seven eight nine ten class cabin bag bags luggage hotel hotels nearby overnight morning
  evening afternoon spring summer autumn winter christmas xmas easter thanksgiving pp jet airlines airways asap adult adults
  layover layovers stops connection refundable via ${[...AIRLINES].join(' ')}`);

/** Well-known places that are also everyday words, or people's names. */
export const AMBIGUOUS_NAMES = wordSet(
  'nice split male cork la was buffalo phoenix charlotte sofia austin victoria canton logan liberty midway hobby metro tours douglas hollywood bradley mitchell lambert hopkins man sea mad mobile reading page states java turkey jordan georgia chad',
);

const ALSO_PLAIN = wordSet('nice split was man mad sea');

/** Words that begin longer names: "New London" is not London. */
export const NAME_PREFIXES = wordSet('new san santa saint st port fort lake');

const STARTS_WITH_LETTER = /^[a-z\u00df-\u0e3e\u0e40-\u1fff\u3040-\ud7ff]/;

/** Numbers, punctuation, taken words and either end of the sentence count too. */
export const isJoiningWord = (word: string): boolean =>
  JOINING_WORDS.has(word) || !STARTS_WITH_LETTER.test(word);

export const isEverydayWord = (word: string): boolean =>
  isJoiningWord(word) || PLAIN_WORDS.has(word) || TELLING_WORDS.has(word);

export const isTellingWord = (word: string): boolean => TELLING_WORDS.has(word);

const MARKS = wordSet('# , - / <');

/** Whether a word that no reader took can be passed over. Numbers and signs cannot. */
export const isPlainWord = (word: string): boolean =>
  !TELLING_WORDS.has(word) &&
  [MARKS, JOINING_WORDS, PLAIN_WORDS, ALSO_PLAIN].some((words) => words.has(word));
