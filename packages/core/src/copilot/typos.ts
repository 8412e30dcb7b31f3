import { slipsBetween } from '../airports/spelling';
import { MONTH, WEEKDAY } from './calendarDates';
import { isCommonWord } from './commonWords';
import { MONEY_MARKS } from './currencyNames';
import { placeNamed } from './placeNames';
import { leadIn, phrase, wordSet, type Sentence } from './sentence';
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

/** Shorthand that the word before it gives away: the "n" of "7n" is nights, and "Christmas eve" is a day. */
const SHORT_AFTER: [lead: RegExp, short: RegExp, meant: string][] = [
  [leadIn('(?!to |from )[a-z]+'), phrase('n(?= (?:[a-z]|\\d ))'), 'and'],
  [leadIn('look|looking|search|searching'), phrase('4'), 'for'],
  [leadIn(`${WEEKDAY}|tomorrow|this`), phrase('eve'), 'evening'],
  [
    leadIn(`${WEEKDAY}|tomorrow|early|\\d\\S* ${MONTH}|\\d+(?:st|nd|rd|th)`),
    phrase('am(?! (?:i|a|on|in|not|free|flexible|[a-z]+ing) )'),
    'morning',
  ],
  [leadIn('(?:after|before|by) \\d\\d?'), phrase('p'), 'pm'],
];

function isSlipFor(word: string, keyword: string, isCapitalised: boolean): boolean {
  if (word[0] !== keyword[0] || word === `${keyword}s` || slipsBetween(word, keyword) !== 1) return false;
  if (keyword.length >= SHORTEST_FOR_ANY_SLIP) return true;
  const hasSameLetters = word.length === keyword.length && [...keyword].every((one) => word.includes(one));
  return hasSameLetters || (word.length !== keyword.length && !isCapitalised);
}

function spellOut(sentence: Sentence): void {
  for (const [lead, short, meant] of SHORT_AFTER) {
    for (const { start } of sentence.findAll(short))
      if (sentence.follows(start, lead)) sentence.respell(start, meant);
  }
}

/** Reads "retrun", "agust" and "sooo" as meant. A word that is English, a place or money is never taken for a slip. */
export function mendTypos(sentence: Sentence): void {
  spellOut(sentence);
  sentence.tokens.forEach(({ word }, at) => {
    if (word.length < SHORTEST || KEYWORDS.has(word) || isEverydayWord(word)) return;
    const unstretched = word.replace(/(.)\1{2,}/g, '$1');
    if (isPlainWord(unstretched)) return sentence.respell(at, unstretched);
    const meant = [...KEYWORDS].find((keyword) => isSlipFor(word, keyword, sentence.hasCapital(at)));
    if (!meant || isCommonWord(word) || MONEY_MARKS.has(word)) return;
    const isPlace = placeNamed(word) ?? placeNamed(`${word} ${sentence.word(at + 1)}`);
    if (!NAME_PREFIXES.has(sentence.word(at - 1)) && !isPlace) sentence.respell(at, meant);
  });
}
