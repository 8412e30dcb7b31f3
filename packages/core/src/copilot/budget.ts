import { parseAmount } from '../money';
import { MONTH } from './calendarDates';
import { MONEY_MARKS, type MoneyMark } from './currencyNames';
import { leadIn, phrase, wordSet, type Sentence, type Stretch } from './sentence';
import { isEverydayWord, isJoiningWord } from './vocabulary';

interface Amount extends Stretch {
  value: number;
}

interface CurrencyMark extends Stretch {
  mark: MoneyMark;
}

/** An amount, a currency or both. */
export interface Budget {
  value?: number;
  mark?: MoneyMark;
}

interface Price extends Amount, CurrencyMark {}

const NUMBER = phrase(
  "(\\d{1,3}(?: \\d{3})*|\\d[\\d.,'’]*)(?: (k|grand|thousand|hundred|lakhs?|million|mil|m))?",
);
const SPELLED_NUMBER = phrase(
  '(?:(a|one|two|three|four|five|six|seven|eight|nine) (hundred|thousand|grand|million)(?: and)? ?)?' +
    '(twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)?',
);
const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const MULTIPLIERS: Record<string, number> = {
  hundred: 100,
  lakh: 100_000,
  lakhs: 100_000,
  million: 1e6,
  mil: 1e6,
  m: 1e6,
};
const multiplierOf = (word: string | undefined) => (word ? (MULTIPLIERS[word] ?? 1000) : 1);

const CEILING = leadIn(
  '(?:under|below|beneath|sub|max|maximum|upto|up to|at most|within|budget|limit|cap|capped|price|spend|pay|afford|<|' +
    '(?:less|cheaper|lower) than|(?:no|not|nothing|never|dont|wont|cant|cannot)(?: [a-z]+){0,4} (?:more than|over|above|exceed|exceeding)|' +
    '(?:drops?|falls?|down|gets?) to|hits|reaches)(?: (?:is|of|at|about|around|approx|roughly|like|only|just|strictly|a|total|would be|will be|-))*',
);
/** The part of a ceiling that would mean something else to a later reader. */
const LIMIT_WORDS = leadIn(
  '(?:(?:no|not|nothing) )?(?:(?:more|less|cheaper|lower) than|over|above|exceed|exceeding)|within|(?:up|drops?|falls?|down|gets?) to|<|sub|upto|until',
);
const OR_LESS = '(?:or|and) (?:less|under|below|cheaper|lower)|at (?:the )?most';
const CLOSING = phrase(`${OR_LESS}|ish`);
const TRAILING_CEILING = phrase(
  `${OR_LESS}|max|maximum|tops|budget|pp|per [a-z]+|a (?:head|person|ticket|seat|pop)|a ?piece|each|combined|altogether|overall|(?:in )?total|in all|to spend`,
);
const ROUGHLY = leadIn('for|around|about|approx|roughly|have|got|with|saved(?: up)?|total(?: of)?');
const FLOOR = leadIn(
  'over|above|more than|at least|min|minimum|from|paid|usually|normally|currently|(?:budget|it|price) by|add|added',
);
const BEFORE_DAY_OR_PARTY = leadIn(
  `${MONTH}|(?:\\d+|${MONTH}) (?:-|to|and|until)|for|the|back|returning|return`,
);
const LABEL = leadIn('flight(?: (?!at|is|of)[a-z]{2})?|number|no|my|aged?|im|am|by');
const RANGE_LINK = wordSet('- to and');
/** Also everyday words, or a letter, unless they come straight after an amount. */
const ONLY_AFTER_AMOUNT = wordSet('try won ft e eu canadian australian sterling rand crown');
const LONGEST_CURRENCY_NAME = 3;
const LAST_DAY_OF_MONTH = 31;

const couldBeDate = (value: number) => value <= LAST_DAY_OF_MONTH || (value >= 2020 && value < 2050);

function spelledAmountAt(sentence: Sentence, start: number): Amount | undefined {
  const match = sentence.match(start, SPELLED_NUMBER);
  if (!match) return undefined;
  const [unit, multiplier, tens] = match.groups;
  const large = unit ? Math.max(UNITS.indexOf(unit) + 1, 1) * multiplierOf(multiplier) : 0;
  const ones = tens ? UNITS.indexOf(sentence.word(match.end)) + 1 : 0;
  const value = large + (tens ? (TENS.indexOf(tens) + 2) * 10 : 0) + ones;
  return value > 0 ? { start, end: match.end + Math.sign(ones), value } : undefined;
}

function amountAt(sentence: Sentence, start: number): Amount | undefined {
  if (start < 0) return undefined;
  const match = sentence.match(start, NUMBER);
  if (!match) return spelledAmountAt(sentence, start);
  const [digits = '', multiplier] = match.groups;
  // In "July 15 300 euros" the space parts two numbers; in "1 300 euros" it groups one.
  if (/^\d+ [1-9]/.test(digits) && sentence.follows(start, BEFORE_DAY_OR_PARTY)) return undefined;
  // No currency has three decimals, so "1.200" is read as it would be in yen.
  const parsed = parseAmount(digits, 'JPY');
  if (!('amount' in parsed)) return undefined;
  const value = Number((parsed.amount * multiplierOf(multiplier)).toPrecision(15));
  return value > 0 && Number.isFinite(value) ? { start, end: match.end, value } : undefined;
}

function markOf(sentence: Sentence, start: number, end: number): CurrencyMark | undefined {
  if (start < 0 || end > sentence.length) return undefined;
  const name = sentence.wordsOf({ start, end }).join(' ');
  // "A$300" is Australian, "a $300 fare" is not.
  const isApart = /^[a-z]+ [$¥]$/.test(name) && !sentence.tokens[end - 1]?.attached;
  const isFort = name === 'ft' && !isEverydayWord(sentence.word(end));
  const mark = MONEY_MARKS.get(name);
  return mark && !isApart && !isFort ? { start, end, mark } : undefined;
}

function markAt(sentence: Sentence, start: number): CurrencyMark | undefined {
  for (let length = LONGEST_CURRENCY_NAME; length > 0; length--) {
    const mark = markOf(sentence, start, start + length);
    if (mark) return mark;
  }
  return undefined;
}

function markBefore(sentence: Sentence, at: number): CurrencyMark | undefined {
  const isLira =
    sentence.word(at - 1) === 'try' && (sentence.standsOut(at - 1) || sentence.follows(at - 1, CEILING));
  const isOtherWord = ONLY_AFTER_AMOUNT.has(sentence.word(at - 1)) && !isLira;
  return isOtherWord ? undefined : (markOf(sentence, at - 2, at) ?? markOf(sentence, at - 1, at));
}

function allAmounts(sentence: Sentence): Amount[] {
  const amounts: Amount[] = [];
  for (let at = 0; at < sentence.length;) {
    const amount = amountAt(sentence, at);
    if (amount) amounts.push(amount);
    at = amount?.end ?? at + 1;
  }
  return amounts;
}

const isCeiling = (sentence: Sentence, { start, end }: Stretch) =>
  sentence.follows(start, CEILING) || sentence.match(end, TRAILING_CEILING) !== undefined;

/** How sure it is that an amount with a currency mark is the budget, and not a day beside the mark. */
function certainty(sentence: Sentence, price: Price): number {
  const isOneWord = sentence.tokens.slice(price.start + 1, price.end).every(({ attached }) => attached);
  return (isCeiling(sentence, price) ? 4 : 0) + (isOneWord ? 2 : 0) + (couldBeDate(price.value) ? 0 : 1);
}

function priceOf(sentence: Sentence, amount: Amount): Price | undefined {
  const before = markBefore(sentence, amount.start);
  const after = markAt(sentence, amount.end);
  if (!before && !after) return undefined;
  // "To MYR 5 July" is a flight to Myrtle Beach.
  const isAirport =
    before && /^[a-z]{3}$/.test(sentence.word(before.start)) && sentence.isBesideRouteWord(before.start);
  if (isAirport && !after && couldBeDate(amount.value) && !sentence.follows(before.start, CEILING))
    return undefined;
  // The mark that names one currency is the more exact: "$500 CAD", "CAD 500 dollars".
  const { mark } = (after?.mark.byCountry ? (before ?? after) : (after ?? before))!;
  return {
    start: before?.start ?? amount.start,
    end: after?.end ?? amount.end,
    value: amount.value,
    mark,
  };
}

/** The top of "£50-80", or the amount itself. */
function withRangeTop<T extends Amount>(sentence: Sentence, bottom: T): T {
  if (!RANGE_LINK.has(sentence.word(bottom.end))) return bottom;
  const top = amountAt(sentence, markAt(sentence, bottom.end + 1)?.end ?? bottom.end + 1);
  if (!top || top.value <= Math.max(bottom.value, LAST_DAY_OF_MONTH)) return bottom;
  return { ...bottom, end: markAt(sentence, top.end)?.end ?? top.end, value: top.value };
}

/** "50-80 euros" with its 50, unless that could be a day: "July 5 - €80". */
function withRangeBottom(sentence: Sentence, top: Amount): Stretch {
  const bottom = RANGE_LINK.has(sentence.word(top.start - 1)) ? amountAt(sentence, top.start - 2) : undefined;
  return bottom && bottom.value < top.value && !couldBeDate(bottom.value)
    ? { start: bottom.start, end: top.end }
    : top;
}

function currencyNamedAlone(sentence: Sentence): Budget | undefined {
  for (let at = 0; at < sentence.length; at++) {
    const found = markAt(sentence, at);
    if (!found?.mark.usual || (found.end === at + 1 && ONLY_AFTER_AMOUNT.has(sentence.word(at)))) continue;
    // Some currency codes are airports too.
    if (sentence.word(at).length <= 3 && sentence.word(at - 1) !== 'in' && sentence.isBesideRouteWord(at))
      continue;
    sentence.take('budget', found);
    return { mark: found.mark };
  }
  return undefined;
}

/** Takes the amount with the words that make it a limit: "no more than £80", "80 or less". */
function takeBudget(sentence: Sentence, amount: Stretch): void {
  const { start } = sentence.withLead(amount, LIMIT_WORDS);
  sentence.take('budget', { start, end: sentence.match(amount.end, CLOSING)?.end ?? amount.end });
}

/** An amount with a currency beside it, or else a currency alone: "prices in euros". */
export function readPrice(sentence: Sentence): Budget | undefined {
  const floors: Stretch[] = [];
  const prices = allAmounts(sentence).flatMap((amount) => {
    const price = priceOf(sentence, amount);
    if (!price) return [];
    const top = withRangeTop(sentence, price);
    const isFloor =
      top === price && sentence.follows(price.start, FLOOR) && !sentence.follows(price.start, CEILING);
    if (isFloor) floors.push(price);
    return isFloor ? [] : [top];
  });
  for (const floor of floors) sentence.doubt(sentence.withLead(floor, FLOOR));
  const [best, ...others] = prices
    .filter((price) => !prices.some(({ start, end }) => start < price.start && end >= price.end))
    .sort((a, b) => certainty(sentence, b) - certainty(sentence, a));
  if (!best) return currencyNamedAlone(sentence);
  // "£60 out and £50 back" gives no one budget. The two readings of "July 15 €80" overlap.
  const rivals = others.filter(
    (other) => (other.end <= best.start || other.start >= best.end) && other.value !== best.value,
  );
  const isContested = rivals.some((rival) => isCeiling(sentence, rival) || !isCeiling(sentence, best));
  takeBudget(sentence, withRangeBottom(sentence, best));
  for (const rival of rivals) sentence.doubt(rival);
  if (isContested) sentence.doubtAll('budget');
  return { value: best.value, mark: best.mark };
}

/** With no currency, an amount is a budget after a word like "under", or when it can be no day and counts nothing. */
function isBareBudget(sentence: Sentence, { start, end, value }: Amount): boolean {
  if (isCeiling(sentence, { start, end })) return true;
  if (couldBeDate(value) || sentence.follows(start, FLOOR) || sentence.follows(start, LABEL)) return false;
  return (
    isJoiningWord(sentence.word(end)) || sentence.follows(start, ROUGHLY) || sentence.word(end - 1) === 'k'
  );
}

export function readBareBudget(sentence: Sentence): Budget | undefined {
  const amounts = allAmounts(sentence)
    .map((amount) => withRangeTop(sentence, amount))
    .filter((amount, index, all) => isBareBudget(sentence, amount) && amount.end !== all[index - 1]?.end);
  const best = amounts.find((amount) => isCeiling(sentence, amount)) ?? amounts[0];
  if (!best) return undefined;
  const isContested = amounts.length > 1 && !isCeiling(sentence, best);
  takeBudget(sentence, best);
  if (isContested) sentence.doubtAll('budget');
  return { value: best.value };
}
