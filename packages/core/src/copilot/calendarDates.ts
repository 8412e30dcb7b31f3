import { addDays } from '../dates';
import {
  daysOf,
  monthOf,
  monthSpan,
  oneDay,
  SATURDAY,
  twoDays,
  weekdayOnOrAfter,
  wholeMonth,
  yearOf,
  type CalendarDate,
  type DayPicker,
  type Span,
} from './calendar';
import { COUNT, numberOf, ordinalOf, SPELLED_ORDINAL } from './counts';
import { leadIn, phrase, type Sentence } from './sentence';
import { isJoiningWord } from './vocabulary';

export interface CalendarTerm extends CalendarDate {
  end: number;
  /** A date only as one end of a range, such as the "1" of "1-15 July". */
  needsPartner?: boolean;
  isWholeMonth?: boolean;
  /** The weekday said with a day, 0 for Monday. */
  weekday?: number;
}

const MONTH_STARTS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** The long names are loose in the middle, where they are mistyped: "Febuary", "Septmber". */
export const MONTH =
  '(jan(?:[uar]{2,4}y)?|feb(?:[uar]{2,5}y)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:[ust]{2,4})?|' +
  'sep(?:t|[temb]{3,7}r)?|oct(?:[obe]{2,4}r)?|nov(?:[emb]{3,5}r)?|dec(?:[emb]{3,5}r)?)';
export const WEEKDAY =
  'mon(?:day)?|tue(?:s|sday)?|wed(?:s|nesday)?|thu(?:r|rs|rsday)?|fri(?:day)?|sat(?:urday)?|sun(?:day)?';
const WEEKDAY_STARTS = 'mon tue wed thu fri sat sun'.split(' ');
export const weekdayNumber = (name = ''): number => WEEKDAY_STARTS.indexOf(name.slice(0, 3));

/** An ordinal before one of these words counts something else. */
const NOT_A_DAY = `(?! (?:weeks?|weekend|half|time|birthday|anniversary|two|(?:${WEEKDAY}) (?:of|in)) )`;
const DAY = `(\\d\\d?|(?:\\d\\d?(?:st|nd|rd|th)|${SPELLED_ORDINAL})${NOT_A_DAY})`;
const YEAR = '(?: (?:, |of )?(20[1-4]\\d|next year|this year))?';
const LEAD = `(?:(?:this |next )?(?:${WEEKDAY}) (?:, )?)?(?:the )?`;
const LEADING_WEEKDAY = phrase(`(?:this |next )?(${WEEKDAY})`);

const DAY_MONTH = phrase(`${LEAD}${DAY} (?:of |- )?${MONTH}${YEAR}`);
const MONTH_DAY = phrase(`${LEAD}${MONTH} (?:the )?${DAY}${YEAR}`);
const DAY_FROM_NOW = phrase(`${LEAD}${DAY} (?:of )?(this|next) month`);
const DAY_ALONE = phrase(`${LEAD}${DAY}${YEAR}`);
const MONTH_ALONE = phrase(`(?:(this|next) )?${MONTH}${YEAR}`);
export const AFTER_A_MONTH = leadIn(MONTH);
const MONTH_FROM_NOW = phrase('(?:later )?(this|next|the) month');
const NTH = 'first|1st|second|2nd|third|3rd|fourth|4th|last';
const PART = phrase(
  `(?:the )?(?:(early|beginning|start|mid|middle|late|end)|(${NTH}) (?:(${COUNT}) )?(half|weekend|weeks?|days?|${WEEKDAY}))(?: (?:of|in|-))?`,
);
const PART_AFTER_MONTH = phrase(
  `(?:(mid|end)|(${NTH}) (half|week))(?! (?:of|up|on|soon|long|board|morning|afternoon|day|(?:- )?week|(?:in |- )?${MONTH}) )`,
);
const PART_LINK = phrase('(?:to|or|-|/) (?:mid|middle|late|end|second|2nd|third|3rd|last)');
const ISO_DATE = phrase('(20\\d\\d)[-/.](\\d\\d?)[-/.](\\d\\d?)');
const NUMERIC_DATE = phrase(`${LEAD}(\\d\\d?)([-/.])(\\d\\d?)(?:\\2(?:20)?(\\d\\d)|(\\.))?`);
const DOTTED_DAY = '\\d\\d?\\.(?:0?[1-9]|1[0-2])';
const DOTTED_RANGE = phrase(
  `${DOTTED_DAY} (?:-|to) ${DOTTED_DAY}(?! (?:k|m|grand|thousand|million|lakhs?|weeks|months) )`,
);
const SHORT_YEAR = phrase('(\\d\\d)(?= (?:$|,|-|#|to |return|back ))');
const TO_AN_ORDINAL = phrase('(?:to|-|until|till) (?:the )?\\d\\d?(?:st|nd|rd|th)');
const TO_A_DAY = phrase(`(?:to|-|until|till|and) ${LEAD}(?:\\d\\S* (?:of )?)?${MONTH}`);
const ON_A_DAY = leadIn('on|by|from|after|before|until|till|leaving|departing');

const DATE_PREPOSITION = leadIn('in|during|of|for|until|till|by|before|after|between|around');
const NOT_BEFORE_A_MONTH = leadIn(
  'i|we|you|he|she|they|it|that|which|who|prices?|fares?|dates|with|aunt|auntie|cape|to|is|visit|see',
);
const NOT_AFTER_A_MONTH = phrase('i|we|you|be|have|not|need|want|go|fly|as|also|change|vary|take|the|del');
const BEFORE_A_QUANTITY = leadIn('under|below|max|budget|than|<|for');

const monthNumber = (name = '') => MONTH_STARTS.indexOf(name.slice(0, 3)) + 1;

function yearNumber(words: string | undefined, today: string): number | undefined {
  if (words === undefined) return undefined;
  return words.endsWith('year') ? yearOf(today) + Number(words === 'next year') : Number(words);
}

const dayTerm = (end: number, day: number, month?: number, year?: number): CalendarTerm => ({
  end,
  pick: daysOf(day, day),
  day,
  month,
  year,
});

function monthFromNow(which: string | undefined, today: string): { month: number; year: number } {
  const { from } = monthSpan(yearOf(today), monthOf(today) + Number(which === 'next'));
  return { month: monthOf(from), year: yearOf(from) };
}

function monthAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const fromNow = sentence.match(at, MONTH_FROM_NOW);
  if (fromNow) {
    const [which] = fromNow.groups;
    return {
      end: fromNow.end,
      pick: wholeMonth,
      isWholeMonth: true,
      ...monthFromNow(which, today),
      needsPartner: which === 'the',
    };
  }
  const named = sentence.match(at, MONTH_ALONE);
  if (!named) return undefined;
  const [which, name, year] = named.groups;
  const month = monthNumber(name);
  const isYearAway = which === 'next' && month === monthOf(today);
  return {
    end: named.end,
    pick: wholeMonth,
    isWholeMonth: true,
    month,
    year: yearNumber(year ?? (isYearAway ? 'next year' : year), today),
  };
}

/** "May I", "we may", "Mar del Plata" and "JAN to ATL" hold no month. */
function isUsedAsMonth(sentence: Sentence, at: number): boolean {
  if (sentence.standsOut(at) && sentence.isBesideRouteWord(at) && !sentence.follows(at, DATE_PREPOSITION))
    return false;
  if (sentence.word(at) === 'this' && sentence.word(at + 1) === 'may')
    return !sentence.match(at + 2, NOT_AFTER_A_MONTH);
  if (!/^(?:may|mar|march|jan)$/.test(sentence.word(at))) return true;
  if (sentence.word(at + 1) === 'del') return false;
  if (sentence.follows(at, DATE_PREPOSITION)) return true;
  if (sentence.follows(at, NOT_BEFORE_A_MONTH)) return false;
  return sentence.word(at) !== 'may' || (sentence.length > 1 && !sentence.match(at + 1, NOT_AFTER_A_MONTH));
}

function pickerOfPart([third, nth = '', count, unit]: (string | undefined)[]): DayPicker {
  if (third) {
    if (third.startsWith('mid')) return daysOf(11, 20);
    return third === 'late' || third === 'end' ? daysOf(21) : daysOf(1, 10);
  }
  const index = Math.floor(NTH.split('|').indexOf(nth) / 2);
  if (unit === 'half') return index === 0 ? daysOf(1, 15) : daysOf(16);
  const nthWeekday = ({ from, to }: Span, weekday: number) =>
    weekdayOnOrAfter(nth === 'last' ? addDays(to, -6) : addDays(from, index * 7), weekday);
  if (unit === 'weekend') return (month) => twoDays(nthWeekday(month, SATURDAY));
  if (weekdayNumber(unit) >= 0) return (month) => oneDay(nthWeekday(month, weekdayNumber(unit)));
  const length = numberOf(count ?? '1') * (unit?.startsWith('day') ? 1 : 7);
  if (nth === 'last') return ({ to }) => (length > 0 ? { from: addDays(to, 1 - length), to } : undefined);
  return daysOf(index * length + 1, (index + 1) * length);
}

function partOfMonthAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const part = sentence.match(at, PART);
  if (!part) return undefined;
  const pick = pickerOfPart(part.groups);
  const month = monthAt(sentence, part.end, today);
  if (month) return { ...month, pick, isWholeMonth: false, needsPartner: false };
  // The "mid" of "mid to late May", whose link may have been read as a hyphen.
  const end = [part.end, part.end - 1].find((linkAt) => sentence.match(linkAt, PART_LINK));
  return end === undefined ? undefined : { end, pick, needsPartner: true };
}

/** "April 1st week" and "May end", as they are said in India. */
function monthThenPartAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const month = monthAt(sentence, at, today);
  const part = month && sentence.match(month.end, PART_AFTER_MONTH);
  if (!part || !isUsedAsMonth(sentence, at)) return undefined;
  const [third, nth, unit] = part.groups;
  return { ...month, end: part.end, pick: pickerOfPart([third, nth, undefined, unit]), isWholeMonth: false };
}

/** Whether the day comes first, if any of the sentence's dates in figures shows it. */
function isDayFirst(sentence: Sentence): boolean | undefined {
  for (const { groups } of sentence.findAll(NUMERIC_DATE)) {
    const first = Number(groups[0]);
    const second = Number(groups[2]);
    const isDecimal = groups[1] === '.' && !groups[3] && !groups[4];
    if (!isDecimal && first > 12 !== second > 12) return first > 12;
  }
  return undefined;
}

function numericDateAt(sentence: Sentence, at: number): CalendarTerm | undefined {
  const iso = sentence.match(at, ISO_DATE);
  if (iso) return dayTerm(iso.end, Number(iso.groups[2]), Number(iso.groups[1]), Number(iso.groups[0]));
  const match = sentence.match(at, NUMERIC_DATE);
  if (!match) return undefined;
  const [first, mark, second = '', year, closingDot] = match.groups;
  const a = Number(first);
  const b = Number(second);
  const isInRange = sentence.match(at, DOTTED_RANGE) ?? (at > 1 && sentence.match(at - 2, DOTTED_RANGE));
  const isDotted = mark === '.' && Boolean(year ?? closingDot ?? isInRange);
  const mayBeAmount = second.length < 2 || b > 12 || sentence.follows(at, BEFORE_A_QUANTITY);
  if (mark === '.' && !isDotted && mayBeAmount) return undefined;
  // Those who write a date with dots put the day first.
  const dayFirst = a > 12 || b > 12 || a === b ? a >= b : (isDayFirst(sentence) ?? (isDotted || undefined));
  if (dayFirst === undefined) return undefined;
  return dayTerm(match.end, dayFirst ? a : b, dayFirst ? b : a, year ? 2000 + Number(year) : undefined);
}

function namedDayAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const named = (end: number, day?: string, month?: string, year?: string) =>
    ordinalOf(day) <= 31
      ? dayTerm(end, ordinalOf(day), monthNumber(month), yearNumber(year, today))
      : undefined;

  const fromNow = sentence.match(at, DAY_FROM_NOW);
  if (fromNow)
    return {
      ...dayTerm(fromNow.end, ordinalOf(fromNow.groups[0])),
      ...monthFromNow(fromNow.groups[1], today),
    };
  const dayMonth = sentence.match(at, DAY_MONTH);
  // "Under 30 July 5" and "for 2 July 5": the month has its own day.
  const hasOwnDay =
    dayMonth && sentence.follows(at, BEFORE_A_QUANTITY) && sentence.match(dayMonth.end - 1, MONTH_DAY);
  if (dayMonth && !hasOwnDay) {
    // "3 Mar 27", where any other number would be an amount.
    const [day, month, year] = dayMonth.groups;
    const short = `20${sentence.match(dayMonth.end, SHORT_YEAR)?.groups[0]}`;
    const isYear = !year && [0, 1].includes(Number(short) - yearOf(today));
    return named(dayMonth.end + Number(isYear), day, month, isYear ? short : year);
  }
  const monthDay = sentence.match(at, MONTH_DAY);
  return monthDay && named(monthDay.end, monthDay.groups[1], monthDay.groups[0], monthDay.groups[2]);
}

function dayAloneAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const match = sentence.match(at, DAY_ALONE);
  const [words = '', year] = match?.groups ?? [];
  if (!match || ordinalOf(words) > 31) return undefined;
  const hasThe = sentence.wordsOf(match).includes('the');
  const hasWeekday = sentence.match(at, LEADING_WEEKDAY) !== undefined;
  const isLedUpTo = sentence.follows(at, ON_A_DAY) || hasWeekday;
  // "The 3rd" and "on 3rd" are days. "The third" needs more: it is as often the third of something else.
  const isDay = /^\d+[a-z]/.test(words)
    ? hasThe || isLedUpTo || sentence.match(match.end, TO_AN_ORDINAL) !== undefined
    : isLedUpTo &&
      (hasThe || (hasWeekday && /^\d/.test(words))
        ? isJoiningWord(sentence.word(match.end))
        : !!sentence.match(match.end, TO_A_DAY));
  return {
    ...dayTerm(match.end, ordinalOf(words), undefined, yearNumber(year, today)),
    needsPartner: !isDay,
  };
}

function withWeekday(
  sentence: Sentence,
  at: number,
  term: CalendarTerm | undefined,
): CalendarTerm | undefined {
  const name = term?.day === undefined ? undefined : sentence.match(at, LEADING_WEEKDAY)?.groups[0];
  return term && name ? { ...term, weekday: weekdayNumber(name) } : term;
}

/** A day, a month or a part of one that starts at `at`. */
export function calendarTermAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const term =
    monthThenPartAt(sentence, at, today) ??
    withWeekday(sentence, at, numericDateAt(sentence, at) ?? namedDayAt(sentence, at, today)) ??
    partOfMonthAt(sentence, at, today);
  if (term) return term.month === undefined || (term.month >= 1 && term.month <= 12) ? term : undefined;
  const month = monthAt(sentence, at, today);
  if (!month) return withWeekday(sentence, at, dayAloneAt(sentence, at, today));
  return isUsedAsMonth(sentence, at) ? month : { ...month, needsPartner: true };
}
