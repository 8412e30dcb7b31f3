import { laterDay } from '../dates';
import { nextOccurrence, type Span } from './calendar';
import { calendarTermAt, type CalendarTerm } from './calendarDates';
import { relativeTermAt, type RelativeTerm } from './relativeDates';
import { leadIn, phrase, type Sentence, type Stretch } from './sentence';

type Term = CalendarTerm | RelativeTerm;

/** A date or a range of dates in the sentence. */
export interface DateMention extends Stretch {
  first: Term;
  last?: Term;
}

const LINK = phrase('-|/|to|until|untill|till|til|through(?: to)?|thru|or|and');
const RUNS_ON = phrase('early|mid');
const RETURN_WORD = leadIn('(?:back|returning|return|home)(?: (?:on|between))?');

const isCalendar = (term: Term): term is CalendarTerm => 'pick' in term;
const lacksMonth = (term: Term): term is CalendarTerm => isCalendar(term) && term.month === undefined;

function termAt(sentence: Sentence, at: number, today: string): Term | undefined {
  const term = calendarTermAt(sentence, at, today);
  return term && !term.needsPartner ? term : (relativeTermAt(sentence, at, today) ?? term);
}

/** "Late June early July" needs no link. */
function linkedTermAt(sentence: Sentence, at: number, today: string): Term | undefined {
  const start = sentence.match(at, RUNS_ON) ? at : sentence.match(at, LINK)?.end;
  return start === undefined ? undefined : termAt(sentence, start, today);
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

function isRange(first: Term, last: Term, isReturn: boolean): boolean {
  // "July - 2 of us" and "for 2 - July": a bare number pairs only with another day.
  const namesDay = (term: Term) => !isCalendar(term) || term.day !== undefined;
  const isBareDay = (term: Term) => lacksMonth(term) && term.day !== undefined;
  if ((isBareDay(first) && !namesDay(last)) || (isBareDay(last) && !namesDay(first))) return false;
  return isReturn || !first.needsPartner || !last.needsPartner || (!lacksMonth(first) && !lacksMonth(last));
}

function mentionAt(sentence: Sentence, start: number, today: string): DateMention | undefined {
  const first = termAt(sentence, start, today);
  if (!first) return undefined;
  const isReturn = lacksMonth(first) && sentence.follows(start, RETURN_WORD);
  let last: Term | undefined;
  // A list, such as "June, July or August", runs to its last item.
  for (;;) {
    const next = linkedTermAt(sentence, (last ?? first).end, today);
    if (!next || !isRange(first, next, isReturn) || (last && next.needsPartner)) break;
    last = next;
  }
  if (last) return { start, end: last.end, first: completed(first, last), last };
  return first.needsPartner && !isReturn ? undefined : { start, end: first.end, first };
}

export function findDates(sentence: Sentence, today: string): DateMention[] {
  const mentions: DateMention[] = [];
  for (let at = 0; at < sentence.length;) {
    const mention = mentionAt(sentence, at, today);
    if (mention) mentions.push(mention);
    at = mention?.end ?? at + 1;
  }
  return mentions;
}

export const isWeekdayOrRelative = ({ first }: DateMention): boolean => !isCalendar(first);

export const namesTwoDays = ({ first, last }: DateMention): boolean =>
  [first, last].every((term) => term && isCalendar(term) && term.day !== undefined);

const spanOfTerm = (term: Term, notBefore: string) =>
  isCalendar(term) ? nextOccurrence(term, notBefore) : term.spanFrom(notBefore);

function spanFrom({ first, last }: DateMention, notBefore: string): Span | undefined {
  const start = spanOfTerm(first, notBefore);
  const end = start && last ? spanOfTerm(last, start.from) : start;
  return start && end && { from: start.from, to: end.to };
}

/** Its next occurrence. One that is under way starts at `notBefore`; one in a stated past year stays there. */
export function spanOfMention(mention: DateMention, notBefore: string): Span | undefined {
  const underWay = isCalendar(mention.first) ? spanFrom(mention, `${notBefore.slice(0, 8)}01`) : undefined;
  const span = underWay && underWay.to >= notBefore ? underWay : spanFrom(mention, notBefore);
  return span && span.to >= notBefore ? { from: laterDay(span.from, notBefore), to: span.to } : span;
}
