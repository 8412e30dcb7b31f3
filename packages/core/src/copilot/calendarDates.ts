import { addDays } from '../dates';
import {
  daysOf,
  monthOf,
  SATURDAY,
  twoDays,
  weekdayOnOrAfter,
  wholeMonth,
  yearOf,
  type CalendarDate,
  type DayPicker,
} from './calendar';
import { COUNT, numberOf } from './counts';
import { leadIn, phrase, type Sentence } from './sentence';

export interface CalendarTerm extends CalendarDate {
  end: number;
  /** A date only as one end of a range, such as the "1" of "1-15 July". */
  needsPartner?: boolean;
}

const MONTH_STARTS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
/** The long names are loose in the middle, where they are mistyped: "Febuary", "Septmber". */
export const MONTH =
  '(jan(?:[uar]{2,4}y)?|feb(?:[uar]{2,5}y)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:[ust]{2,4})?|' +
  'sep(?:t|[temb]{3,6}r)?|oct(?:[obe]{2,4}r)?|nov(?:[emb]{3,5}r)?|dec(?:[emb]{3,5}r)?)';
export const WEEKDAY =
  'mon(?:day)?|tue(?:s|sday)?|wed(?:s|nesday)?|thu(?:r|rs|rsday)?|fri(?:day)?|sat(?:urday)?|sun(?:day)?';
const DAY = '(\\d\\d?)(?:st|nd|rd|th)?';
const YEAR = '(?: (?:, |of )?(20[2-4]\\d|next year|this year))?';
const LEAD = `(?:(?:${WEEKDAY}) (?:, )?)?(?:the )?`;

const DAY_MONTH = phrase(`${LEAD}${DAY} (?:of )?${MONTH}${YEAR}`);
const MONTH_DAY = phrase(`${LEAD}${MONTH} (?:the )?${DAY}${YEAR}`);
const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);
const SPELLED_DAY = phrase(
  `${LEAD}(?:(twenty|thirty) (?:- )?)?(${ORDINALS.join('|')}|thirtieth) of ${MONTH}${YEAR}`,
);
const DAY_ALONE = phrase(`${LEAD}${DAY}${YEAR}`);
const MONTH_ALONE = phrase(`(?:(this|next) )?${MONTH}${YEAR}`);
const MONTH_FROM_NOW = phrase('(this|next|the) month');
const NTH = 'first|1st|second|2nd|third|3rd|fourth|4th|last';
const PART = phrase(
  `(?:the )?(?:(early|beginning|start|mid|middle|late|end)|(${NTH}) (?:(${COUNT}) )?(half|weekend|weeks?|days))(?: (?:of|in|-))?`,
);
const PART_LINK = phrase('(?:to|or|-|/) (?:mid|middle|late|end|second|2nd|third|3rd|last)');
const ISO_DATE = phrase('(20\\d\\d)[-/.](\\d\\d?)[-/.](\\d\\d?)');
const NUMERIC_DATE = phrase(`${LEAD}(\\d\\d?)([-/.])(\\d\\d?)(?:\\2(?:20)?(\\d\\d)|(\\.))?`);
const HOLIDAYS: [RegExp, month: number, day: number][] = [
  [phrase('(?:christmas|xmas) eve'), 12, 24],
  [phrase('(?:christmas|xmas) day'), 12, 25],
  [phrase('boxing day'), 12, 26],
  [phrase('new years? eve|nye'), 12, 31],
  [phrase('new years? day'), 1, 1],
  [phrase('valentines(?: day)?'), 2, 14],
];
const CHRISTMAS = phrase('(?:christmas|xmas)(?! island )');
/** "Before Christmas" is by the day itself, where "over Christmas" names none. */
const BY_THE_DAY = leadIn('on|by|before|after');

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

function monthAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const fromNow = sentence.match(at, MONTH_FROM_NOW);
  if (fromNow) {
    const month = fromNow.groups[0] === 'next' ? (monthOf(today) % 12) + 1 : monthOf(today);
    return { end: fromNow.end, pick: wholeMonth, month, needsPartner: fromNow.groups[0] === 'the' };
  }
  const named = sentence.match(at, MONTH_ALONE);
  if (!named) return undefined;
  const [which, name, year] = named.groups;
  const month = monthNumber(name);
  const isYearAway = which === 'next' && month === monthOf(today);
  return {
    end: named.end,
    pick: wholeMonth,
    month,
    year: yearNumber(year ?? (isYearAway ? 'next year' : year), today),
  };
}

/** "May I", "we may", "Mar del Plata" and "JAN to ATL" hold no month. */
function isUsedAsMonth(sentence: Sentence, at: number): boolean {
  if (sentence.standsOut(at) && sentence.isBesideRouteWord(at) && !sentence.follows(at, DATE_PREPOSITION))
    return false;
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
  if (unit === 'weekend') {
    return ({ from, to }) =>
      twoDays(weekdayOnOrAfter(nth === 'last' ? addDays(to, -6) : addDays(from, index * 7), SATURDAY));
  }
  const length = numberOf(count ?? '1') * (unit === 'days' ? 1 : 7);
  if (nth === 'last') return ({ to }) => (length > 0 ? { from: addDays(to, 1 - length), to } : undefined);
  return daysOf(index * length + 1, (index + 1) * length);
}

function partOfMonthAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const part = sentence.match(at, PART);
  if (!part) return undefined;
  const pick = pickerOfPart(part.groups);
  const month = monthAt(sentence, part.end, today);
  if (month) return { ...month, pick, needsPartner: false };
  // The "mid" of "mid to late May", whose link may have been read as a hyphen.
  const end = [part.end, part.end - 1].find((linkAt) => sentence.match(linkAt, PART_LINK));
  return end === undefined ? undefined : { end, pick, needsPartner: true };
}

/** Whether the day comes first, if any of the sentence's dates in figures shows it. */
function isDayFirst(sentence: Sentence): boolean | undefined {
  for (const { groups } of sentence.findAll(NUMERIC_DATE)) {
    const [first, second] = [Number(groups[0]), Number(groups[2])];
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
  const [a, b] = [Number(first), Number(second)];
  if (
    mark === '.' &&
    !year &&
    !closingDot &&
    (second.length < 2 || b > 12 || sentence.follows(at, BEFORE_A_QUANTITY))
  )
    return undefined;
  const dayFirst = a > 12 || b > 12 || a === b ? a >= b : isDayFirst(sentence);
  if (dayFirst === undefined) return undefined;
  return dayTerm(match.end, dayFirst ? a : b, dayFirst ? b : a, year ? 2000 + Number(year) : undefined);
}

function namedDayAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const dayMonth = sentence.match(at, DAY_MONTH);
  if (dayMonth) {
    const [day, month, year] = dayMonth.groups;
    // "Under 30 July 5" and "for 2 July 5": the month has its own day.
    const hasOwnDay = sentence.follows(at, BEFORE_A_QUANTITY) && sentence.match(dayMonth.end - 1, MONTH_DAY);
    if (Number(day) <= 31 && !hasOwnDay)
      return dayTerm(dayMonth.end, Number(day), monthNumber(month), yearNumber(year, today));
  }
  const monthDay = sentence.match(at, MONTH_DAY);
  if (monthDay) {
    const [month, day, year] = monthDay.groups;
    if (Number(day) <= 31)
      return dayTerm(monthDay.end, Number(day), monthNumber(month), yearNumber(year, today));
  }
  const spelled = sentence.match(at, SPELLED_DAY);
  if (spelled) {
    const [tens, ordinal = '', month, year] = spelled.groups;
    const day = (ORDINALS.indexOf(ordinal) + 1 || 30) + (tens === 'twenty' ? 20 : tens ? 30 : 0);
    return dayTerm(spelled.end, day, monthNumber(month), yearNumber(year, today));
  }
  for (const [pattern, month, day] of HOLIDAYS) {
    const holiday = sentence.match(at, pattern);
    if (holiday) return dayTerm(holiday.end, day, month);
  }
  const christmas = sentence.match(at, CHRISTMAS);
  return christmas && sentence.follows(at, BY_THE_DAY) ? dayTerm(christmas.end, 25, 12) : undefined;
}

function dayAloneAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const match = sentence.match(at, DAY_ALONE);
  const day = Number(match?.groups[0]);
  if (!match || day > 31) return undefined;
  const isTheNth = /(?:^| )the \d+[a-z]/.test(sentence.wordsOf(match).join(' '));
  return {
    ...dayTerm(match.end, day, undefined, yearNumber(match.groups[1], today)),
    needsPartner: !isTheNth,
  };
}

/** A day, a month or a part of one that starts at `at`. */
export function calendarTermAt(sentence: Sentence, at: number, today: string): CalendarTerm | undefined {
  const term =
    numericDateAt(sentence, at) ?? namedDayAt(sentence, at, today) ?? partOfMonthAt(sentence, at, today);
  if (term) return term.month === undefined || (term.month >= 1 && term.month <= 12) ? term : undefined;
  const month = monthAt(sentence, at, today);
  if (!month) return dayAloneAt(sentence, at, today);
  return isUsedAsMonth(sentence, at) ? month : { ...month, needsPartner: true };
}
