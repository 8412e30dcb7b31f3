import { slipsBetween } from '../airports/spelling';
import { isCommonWord } from './commonWords';
import { MONEY_MARKS } from './currencyNames';
import { placeNamed } from './placeNames';
import { wordSet, type Sentence } from './sentence';
import { isEverydayWord, isPlainWord, NAME_PREFIXES } from './vocabulary';

const KEYWORDS = wordSet(`
  january february march april june july august september october november december
  monday tuesday wednesday thursday friday saturday sunday tomorrow today weekend month weeks nights
  flight flights ticket tickets travel traveling travelling leave leaving depart departing departure return returning
  direct nonstop economy business premium adults people children passengers luggage baggage checked
  under below budget between around before after from cheap cheapest euros dollars pounds please looking require vacation
  prefer available spend flying instead`);
const SHORTEST = 4;
/** Below this, a changed letter gives other words and names: "Jane" is not June. */
const SHORTEST_FOR_ANY_SLIP = 6;

function isSlipFor(word: string, keyword: string, isCapitalised: boolean): boolean {
  if (word[0] !== keyword[0] || word === `${keyword}s` || slipsBetween(word, keyword) !== 1) return false;
  if (keyword.length >= SHORTEST_FOR_ANY_SLIP) return true;
  const hasSameLetters = word.length === keyword.length && [...keyword].every((one) => word.includes(one));
  return hasSameLetters || (word.length !== keyword.length && !isCapitalised);
}

/** Reads "retrun", "agust" and "sooo" as meant. A word that is English, a place or money is never taken for a slip. */
export function mendTypos(sentence: Sentence): void {
  sentence.tokens.forEach(({ word, typed }, at) => {
    if (word.length < SHORTEST || KEYWORDS.has(word) || isEverydayWord(word)) return;
    const unstretched = word.replace(/(.)\1{2,}/g, '$1');
    if (isPlainWord(unstretched)) return sentence.respell(at, unstretched);
    const meant = [...KEYWORDS].find((keyword) => isSlipFor(word, keyword, /^[A-Z]/.test(typed)));
    if (!meant || isCommonWord(word) || MONEY_MARKS.has(word)) return;
    const isPlace = placeNamed(word) ?? placeNamed(`${word} ${sentence.word(at + 1)}`);
    if (!NAME_PREFIXES.has(sentence.word(at - 1)) && !isPlace) sentence.respell(at, meant);
  });
}
