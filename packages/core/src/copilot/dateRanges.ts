import { addDays, laterDay } from '../dates';
import { nextOccurrence, weekdayOf, type Span } from './calendar';
import { calendarTermAt, type CalendarTerm } from './calendarDates';
import { holidayAt, OCCASION } from './holidays';
import { relativeTermAt, type RelativeTerm } from './relativeDates';
import { leadIn, phrase, type Sentence, type Stretch } from './sentence';

type Term = CalendarTerm | RelativeTerm;

/** A date, a range of dates or a list of them in the sentence. */
export interface DateMention extends Stretch {
  terms: [Term, ...Term[]];
  /** "3 or 4 May" names each of its days, where "3 to 9 May" names those between too. */
  isList: boolean;
}

const RANGE_LINK = phrase('(?:-|to|until|untill|till|til|through(?: to)?|thru|though)(?: on)?');
const LIST_LINK = phrase('(?:, )?(?:/|or|and)(?: on| in)?');
/** Time off is a range to leave in, where a trip that "ends on" a day comes back then. */
const TIME_OFF_STARTS = leadIn('(?:break|leave|off|window|term|holidays) (?:starts?|begins?)(?: \\S+){1,5}');
const AND_ENDS = phrase('(?:, )?(?:and )?(?:ends?|finish(?:es)?)(?: on)?');
const RUNS_ON = phrase('early|mid|start|beginning');
const RETURN_WORD = leadIn('(?:back|returning|return|home)(?: (?:on|between|by|around))?');
const BETWEEN = leadIn('between(?: the dates(?: of)?| like(?: ,)?)?');

export const isCalendar = (term: Term): term is CalendarTerm => 'pick' in term;
export const lacksMonth = (term: Term): term is CalendarTerm => isCalendar(term) && term.month === undefined;
export const isWholeMonth = (term: Term): term is CalendarTerm =>
  isCalendar(term) && term.isWholeMonth === true;
const isWeekday = (term: Term) => !isCalendar(term) && term.weekday !== undefined;

function termAt(sentence: Sentence, at: number, today: string): Term | undefined {
  const holiday = holidayAt(sentence, at);
  if (holiday || sentence.match(at, OCCASION)) return holiday && { ...holiday, isHoliday: true };
  const term = calendarTermAt(sentence, at, today);
  return term && !term.needsPartner ? term : (relativeTermAt(sentence, at, today) ?? term);
}

function linkedTermAt(
  sentence: Sentence,
  before: Term,
  today: string,
): { term: Term; isList: boolean } | undefined {
  const at = before.end;
  const rangeLink =
    sentence.match(at, RANGE_LINK) ??
    (sentence.follows(at, TIME_OFF_STARTS) ? sentence.match(at, AND_ENDS) : undefined);
  // "Late June early July" needs no link.
  const rangeStart = sentence.match(at, RUNS_ON) ? at : rangeLink?.end;
  const listStart = sentence.match(at, LIST_LINK)?.end;
  const start = rangeStart ?? listStart ?? (sentence.word(at) === ',' ? at + 1 : undefined);
  const term = start === undefined ? undefined : termAt(sentence, start, today);
  if (!term) return undefined;
  // A comma joins only months or weekdays: "June, July or August".
  const areAlike = [isWholeMonth, isWeekday].some((isKind) => isKind(before) && isKind(term));
  return (rangeStart ?? listStart) !== undefined || areAlike
    ? { term, isList: rangeStart === undefined }
    : undefined;
}

/** Gives the start of "1-15 July 2027" its month and year, and the start of "July 1-15, 2027" its year. */
function completed(first: Term, last: Term): Term {
  if (!isCalendar(first) || !isCalendar(last)) return first;
  const startsMonthBefore = (first.day ?? 0) > (last.day ?? Infinity);
  const month =
    first.month ?? (last.month && (startsMonthBefore ? ((last.month + 10) % 12) + 1 : last.month));
  const startsYearBefore = (month ?? 0) > (last.month ?? Infinity);
  return { ...first, month, year: first.year ?? (last.year && last.year - Number(startsYearBefore)) };
}

function areJoined(first: Term, last: Term, isReturn: boolean): boolean {
  // "July - 2 of us" and "for 2 - July": a bare number pairs only with another day.
  const namesDay = (term: Term) => !isCalendar(term) || term.day !== undefined;
  const isBareDay = (term: Term) => lacksMonth(term) && term.day !== undefined;
  if ((isBareDay(first) && !namesDay(last)) || (isBareDay(last) && !namesDay(first))) return false;
  if ((isWeekday(first) && isWholeMonth(last)) || (isWholeMonth(first) && isWeekday(last))) return false;
  return isReturn || !first.needsPartner || !last.needsPartner || (!lacksMonth(first) && !lacksMonth(last));
}

function mentionAt(sentence: Sentence, start: number, today: string): DateMention | undefined {
  const first = termAt(sentence, start, today);
  if (!first) return undefined;
  const isReturn = lacksMonth(first) && sentence.follows(start, RETURN_WORD);
  const rest: Term[] = [];
  let isList = false;
  for (let last = first; ;) {
    const next = linkedTermAt(sentence, last, today);
    if (!next || !areJoined(first, next.term, isReturn)) break;
    // Only a list runs past two items, or a range with a loose end: "May 3 to the 9th or 10th".
    const isLooseEnd = sentence.word(last.end) === 'or' && lacksMonth(next.term);
    if (rest.length > 0 && !isLooseEnd && (next.term.needsPartner || !isList || !next.isList)) break;
    if (rest.length === 0) isList = next.isList && !sentence.follows(start, BETWEEN);
    rest.push((last = next.term));
  }
  const last = rest[rest.length - 1];
  if (last) return { start, end: last.end, terms: [completed(first, last), ...rest], isList };
  return first.needsPartner && !isReturn ? undefined : { start, end: first.end, terms: [first], isList };
}

/** The sentence's dates, and apart from them the occasions that name no day, such as "half term". */
export function findDates(
  sentence: Sentence,
  today: string,
): { mentions: DateMention[]; occasions: Stretch[] } {
  const mentions: DateMention[] = [];
  const occasions: Stretch[] = [];
  for (let at = 0; at < sentence.length;) {
    const mention = mentionAt(sentence, at, today);
    const occasion = mention ? undefined : sentence.match(at, OCCASION);
    if (mention) mentions.push(mention);
    if (occasion) occasions.push(occasion);
    at = (mention ?? occasion)?.end ?? at + 1;
  }
  return { mentions, occasions };
}

/** The weekdays of a mention that holds nothing else, 0 for Monday. */
export function weekdaysOf({ terms }: DateMention): number[] | undefined {
  return terms.every(isWeekday) ? terms.map((term) => term.weekday!) : undefined;
}

/** Whether it names its days, as "3-9 May" and "Boxing Day" do and "May" and "Friday" do not. */
export const namesDays = ({ terms }: DateMention): boolean =>
  terms.every((term) => (isCalendar(term) ? term.day !== undefined : term.isHoliday));

/** Nothing for a day that does not exist, or that is not the weekday said with it. */
function spanOfTerm(term: Term, notBefore: string): Span | undefined {
  if (!isCalendar(term)) return term.spanFrom(notBefore);
  const isRightDay = (span: Span) => (term.weekday ?? weekdayOf(span.from)) === weekdayOf(span.from);
  const span = nextOccurrence(term, notBefore);
  if (!span || isRightDay(span)) return span;
  // "Sunday the 11th" may be next month's.
  const next = lacksMonth(term) ? nextOccurrence(term, addDays(span.to, 1)) : undefined;
  return next && isRightDay(next) ? next : undefined;
}

function spanFrom({ terms: [first, ...rest], isList }: DateMention, notBefore: string): Span | undefined {
  let span = spanOfTerm(first, notBefore);
  for (const term of rest) {
    const next = span && spanOfTerm(term, span.from);
    // An alert has one range, so "June or August" would take in July.
    if (!span || !next || (isList && next.from > addDays(span.to, 1))) return undefined;
    span = { from: span.from, to: next.to };
  }
  return span;
}

/** Its next occurrence. One that is under way starts at `notBefore`; one in a stated past year stays there. */
export function spanOfMention(mention: DateMention, notBefore: string): Span | undefined {
  const [first] = mention.terms;
  const underWay =
    isCalendar(first) && first.month !== undefined
      ? spanFrom(mention, `${notBefore.slice(0, 8)}01`)
      : undefined;
  const span = underWay && underWay.to >= notBefore ? underWay : spanFrom(mention, notBefore);
  return span && span.to >= notBefore ? { from: laterDay(span.from, notBefore), to: span.to } : span;
}
