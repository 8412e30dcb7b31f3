import { isCommonWord } from './commonWords';
import { wordSet, type Sentence } from './sentence';
import { AMBIGUOUS_NAMES, isTellingWord } from './vocabulary';

const SPEAKS_OF_SOMEONE =
  / (?:i|im|id|ive|ill|me|my|we|weve|were|us|our|you|youre|your|he|she|they|theyre|it|its|that|thats) /;
/** Words that ask for something, refuse it or bring someone along. */
const MAKES_A_WISH = new RegExp(
  ' (?:no|not|dont|cant|cannot|wont|never|without|with|only|must|needs?|needed|wants?|like|love|hate|prefer\\w*|rather|' +
    'require\\w*|avoid\\w*|should|has to|have to|fly|flying|flights?|planes?|seats?|tickets?|fares?|via|by|use|using|includ\\w+|' +
    'bring\\w*|take|taking|coming|join\\w*|along|too|plus|(?:me|myself) and|and (?:i|me|myself)(?= (?:$|are |will |would |to |from ))) ',
);
/** Everyday words for what may bear on a flight, however they are brought up. */
const BEARS_ON_A_FLIGHT = wordSet(`
  disabled disability blind deaf pregnant injured medical oxygen allergic allergy visa passport citizen military student
  senior elderly infant cat animal bike bicycle instrument guitar golf equipment meal vegetarian aisle lounge upgrade
  terminal transit transfer alliance member status credit refund cancel insurance spirit frontier virgin
  noon midnight dawn daylight dark hour season semester term tomorrow weekly monthly twice double cent percent
  dozen hundred thousand million twins`);

const isBreak = (word: string) => word === '' || word === '#' || word === ',';

/** The words around `at`, as far as punctuation or a field on either side. */
function clauseAround(sentence: Sentence, at: number): string {
  let start = at;
  let end = at + 1;
  while (!isBreak(sentence.word(start - 1))) start--;
  while (!isBreak(sentence.word(end))) end++;
  return ` ${sentence.wordsOf({ start, end }).join(' ')} `;
}

/**
 * Whether a word that no reader took is a remark, as in "my exams are over". It has to be common English, in a
 * clause about someone that asks for nothing. A word with no such clause, as in "LHR-BCN, propeller", is a wish.
 */
export function isSmallTalk(sentence: Sentence, at: number): boolean {
  const word = sentence.word(at);
  const isName = sentence.isTitled(at) && at > 0 && sentence.word(at - 1) !== ',';
  if (isName || !isCommonWord(word) || isTellingWord(word) || AMBIGUOUS_NAMES.has(word)) return false;
  if (BEARS_ON_A_FLIGHT.has(word) || BEARS_ON_A_FLIGHT.has(word.replace(/s$/, ''))) return false;
  const clause = clauseAround(sentence, at);
  return SPEAKS_OF_SOMEONE.test(clause) && !MAKES_A_WISH.test(clause);
}
