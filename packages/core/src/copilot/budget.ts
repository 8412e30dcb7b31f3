import { parseAmount, type Currency } from '../money';
import { MONTH } from './calendarDates';
import { CURRENCY_BY_NAME } from './currencyNames';
import type { CopilotDraft } from './draft';
import { leadIn, phrase, wordSet, type Sentence, type Stretch } from './sentence';
import { isEverydayWord } from './vocabulary';

interface Amount extends Stretch {
  value: number;
}

interface CurrencyMark extends Stretch {
  currency: Currency | undefined;
}

interface Price extends Amount, CurrencyMark {}

const NUMBER = phrase("(\\d{1,3}(?: \\d{3})*|\\d[\\d.,'’]*)(?: (k|grand|thousand|hundred|lakhs?))?");
const SPELLED_NUMBER = phrase(
  '(?:(a|one|two|three|four|five|six|seven|eight|nine) (hundred|thousand|grand)(?: and)? ?)?' +
    '(twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)?',
);
const UNITS = 'one two three four five six seven eight nine'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const MULTIPLIERS: Record<string, number> = { hundred: 100, lakh: 100_000, lakhs: 100_000 };
const multiplierOf = (word: string | undefined) => (word ? (MULTIPLIERS[word] ?? 1000) : 1);

const CEILING = leadIn(
  '(?:under|below|beneath|sub|max|maximum|upto|up to|at most|within|budget|limit|cap|capped|price|spend|pay|afford|<|' +
    '(?:less|cheaper|lower) than|(?:no|not|nothing|never|dont|wont|cant)(?: [a-z]+){0,3} (?:more than|over|above|exceed|exceeding)|' +
    '(?:drops?|falls?|down|gets?) to|hits|reaches)(?: (?:is|of|at|about|around|approx|roughly|like|-))*',
);
const TRAILING_CEILING = phrase(
  'max|maximum|tops|budget|or (?:less|under|below|cheaper|lower)|pp|per person|each',
);
const ROUGHLY = leadIn('for|around|about|approx|roughly');
const FLOOR = leadIn('over|above|more than|at least|min|minimum|from|paid|usually|normally|currently');
const BEFORE_DAY_OR_PARTY = leadIn(
  `${MONTH}|(?:\\d+|${MONTH}) (?:-|to|and|until)|for|the|back|returning|return`,
);
const PAUSE_BEFORE = leadIn('#|,|-');
const PAUSE_AFTER = phrase('#|,|-|$');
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
  return CURRENCY_BY_NAME.has(name) && !isApart && !isFort
    ? { start, end, currency: CURRENCY_BY_NAME.get(name) }
    : undefined;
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

/** How sure it is that an amount with a currency mark is the budget, and not a day beside the mark. */
function certainty(sentence: Sentence, price: Price): number {
  const isOneWord = sentence.tokens.slice(price.start + 1, price.end).every(({ attached }) => attached);
  const isCeiling = sentence.follows(price.start, CEILING) || sentence.match(price.end, TRAILING_CEILING);
  return (isCeiling ? 4 : 0) + (isOneWord ? 2 : 0) + (couldBeDate(price.value) ? 0 : 1);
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
  // The later mark is the more exact: "$500 CAD".
  const currency = after?.currency ?? before?.currency;
  return {
    start: before?.start ?? amount.start,
    end: after?.end ?? amount.end,
    value: amount.value,
    currency,
  };
}

/** The top of "£50-80", or the amount itself. */
function withRangeTop<T extends Amount>(sentence: Sentence, bottom: T): T {
  if (!RANGE_LINK.has(sentence.word(bottom.end))) return bottom;
  const top = amountAt(sentence, markAt(sentence, bottom.end + 1)?.end ?? bottom.end + 1);
  if (!top || top.value <= Math.max(bottom.value, LAST_DAY_OF_MONTH)) return bottom;
  return { ...bottom, end: markAt(sentence, top.end)?.end ?? top.end, value: top.value };
}

function currencyNamedAlone(sentence: Sentence): Currency | undefined {
  for (let at = 0; at < sentence.length; at++) {
    const mark = markAt(sentence, at);
    if (!mark?.currency || (mark.end === at + 1 && ONLY_AFTER_AMOUNT.has(sentence.word(at)))) continue;
    // Some currency codes are airports too.
    if (sentence.standsOut(at) && sentence.isBesideRouteWord(at)) continue;
    sentence.take(mark);
    return mark.currency;
  }
  return undefined;
}

/** An amount with a currency beside it, or else a currency alone: "prices in euros". */
export function readPrice(sentence: Sentence): Pick<CopilotDraft, 'budget' | 'currency'> {
  const prices = allAmounts(sentence).flatMap((amount) => {
    const price = priceOf(sentence, amount);
    if (!price) return [];
    const top = withRangeTop(sentence, price);
    const isFloor =
      top === price && sentence.follows(price.start, FLOOR) && !sentence.follows(price.start, CEILING);
    return isFloor ? [] : [top];
  });
  const [best] = prices.sort((a, b) => certainty(sentence, b) - certainty(sentence, a));
  if (best) sentence.take(best);
  return { budget: best?.value, currency: best?.currency ?? currencyNamedAlone(sentence) };
}

/** With no currency, only the words around an amount make it a budget: "under 80", "300 max", "July, 100". */
function isBareBudget(sentence: Sentence, { start, end, value }: Amount): boolean {
  if (sentence.follows(start, CEILING) || sentence.match(end, TRAILING_CEILING)) return true;
  if (couldBeDate(value) || sentence.follows(start, FLOOR)) return false;
  const isSetApart = sentence.follows(start, PAUSE_BEFORE) && !!sentence.match(end, PAUSE_AFTER);
  return isSetApart || sentence.follows(start, ROUGHLY) || sentence.word(end - 1) === 'k';
}

export function readBareBudget(sentence: Sentence): number | undefined {
  for (const amount of allAmounts(sentence)) {
    const top = withRangeTop(sentence, amount);
    if (!isBareBudget(sentence, top)) continue;
    sentence.take(top);
    return top.value;
  }
  return undefined;
}
