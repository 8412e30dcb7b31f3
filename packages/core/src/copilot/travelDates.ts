import { addDays, dayFromNumber, dayNumber, daysBetween } from '../dates';
import { WEEKEND } from '../trips';
import { weekdayOf, yearOf, type Span } from './calendar';
import { daysMeant, readLeeway } from './dateBounds';
import {
  findDates,
  isCalendar,
  isWholeMonth,
  lacksMonth,
  namesDays,
  spanOfMention,
  weekdaysOf,
  type DateMention,
} from './dateRanges';
import { directionsOf, withDirectionWords, type Direction } from './directions';
import type { DraftFields, TOPIC_FIELDS } from './draft';
import { SEASON } from './holidays';
import { phrase, type Sentence } from './sentence';
import { readStay } from './stay';

type TravelDates = Pick<DraftFields, (typeof TOPIC_FIELDS)['departure' | 'return'][number]>;

const RETURN_WORDS = phrase('returns?|returning|rtn|(?:and|come|coming) back(?! to)');
const ANY_WEEKEND = phrase('(?:(?:any|every|one) )?(?:weekends?|wknds?)');
const ANY_WEEKDAY = phrase('(?:any )?weekdays?');
const ANY_DAY = phrase('any days?');
const LONE_YEAR = phrase('(next|this) year|in (20[2-4]\\d)');
/** Left over when nothing shows whether the day or the month comes first: "03/04". */
const DATE_IN_FIGURES = phrase('\\d\\d?/\\d\\d?(?:/\\d+)?|\\d\\d?[-.]\\d\\d?[-.]\\d*');
const WEEK = 7;

const isRealDay = (day: string) =>
  /^[2-8]\d{3}-\d\d-\d\d$/.test(day) && dayNumber(day) > 0 && dayFromNumber(dayNumber(day)) === day;

/** "In March, on the 8th" and "next year in March" are one date, said in two places. */
function merged(sentence: Sentence, mentions: DateMention[], today: string): DateMention[] {
  let dates = mentions;
  const month = dates.find(({ terms }) => terms.length === 1 && isWholeMonth(terms[0]));
  const days = dates.find(({ terms }) => terms.every(lacksMonth));
  const withFirst = (mention: DateMention, parts: object): DateMention => {
    const [first, ...rest] = mention.terms;
    return { ...mention, terms: [{ ...first, ...parts }, ...rest] };
  };
  if (month && days && dates.length === 2 && isCalendar(month.terms[0])) {
    dates = [withFirst(days, { month: month.terms[0].month, year: month.terms[0].year })];
  }
  for (const match of sentence.findAll(LONE_YEAR)) {
    const [which, stated] = match.groups;
    const first = dates[0]?.terms[0];
    if (which === 'this') sentence.take(undefined, match);
    else if (first && isCalendar(first) && first.month !== undefined && first.year === undefined) {
      sentence.take('departure', match);
      dates = [withFirst(dates[0]!, { year: Number(stated ?? yearOf(today) + 1) }), ...dates.slice(1)];
    } else sentence.doubt(match, 'departure');
  }
  return dates;
}

/** "Friday to Sunday" and "out Friday, back Sunday", in any week of a longer range. */
function weeklyPattern(
  out: DateMention,
  back: DateMention | undefined,
  isReturn: boolean | undefined,
): TravelDates {
  const weekdays = weekdaysOf(out)!;
  const [first = 0, last = first] = weekdays;
  const isOutAndBack = weekdays.length === 2 && !out.isList && isReturn !== false && !back;
  const backOn = isOutAndBack ? [last] : back && weekdaysOf(back);
  const leaveOn = isOutAndBack
    ? [first]
    : out.isList
      ? weekdays
      : Array.from({ length: ((last - first + WEEK) % WEEK) + 1 }, (_, ahead) => (first + ahead) % WEEK);
  const depart_weekdays = leaveOn.map((weekday) => weekday + 1).sort();
  if (!backOn || leaveOn.length > 1) return { depart_weekdays };
  const nights = backOn.map((weekday) => (weekday - first + WEEK) % WEEK || WEEK);
  return { depart_weekdays, nights_min: Math.min(...nights), nights_max: Math.max(...nights) };
}

/** The way out's days, if they can be told. */
function readDays(
  sentence: Sentence,
  topic: 'departure' | 'return',
  mention: DateMention,
  notBefore: string,
  leeway: number,
) {
  const isLastDay = topic === 'return' && /^(?:until|till)$/.test(sentence.word(mention.start - 1));
  const { days, words } = isLastDay
    ? { days: spanOfMention(mention, notBefore), words: { ...mention, start: mention.start - 1 } }
    : daysMeant(sentence, mention, notBefore, leeway);
  sentence.take(topic, withDirectionWords(sentence, words));
  if (!days) sentence.doubt(mention, topic);
  return days ?? {};
}

/** An exclusion is of no account outside the range. Inside it, one range cannot say what was asked. */
function checkExcluded(
  sentence: Sentence,
  excluded: DateMention[],
  { from, to }: Partial<Span>,
  today: string,
) {
  for (const mention of excluded) {
    const span = weekdaysOf(mention) ? undefined : spanOfMention(mention, from ?? today);
    const words = withDirectionWords(sentence, mention);
    if (span && from && to && (span.to < from || span.from > to)) sentence.take(undefined, words);
    else sentence.doubt(words, 'departure');
  }
}

/** "Any weekend in May", or a weekend with no dates yet. Beside dates of its own the word is only a remark. */
function readWeekends(sentence: Sentence, said: TravelDates): TravelDates {
  const { date_from, date_to } = said;
  const isShort = date_from && date_to && daysBetween(date_from, date_to) < WEEK - 1;
  const hasReturn = said.return_from !== undefined || said.nights_min !== undefined;
  sentence.takeAll(undefined, ANY_DAY);
  if (sentence.takeAll('departure', ANY_WEEKDAY).length > 0)
    return { ...said, depart_weekdays: [1, 2, 3, 4, 5] };
  const [weekend] = sentence.takeAll('departure', ANY_WEEKEND);
  if (!weekend) return said;
  // "July 4th weekend"
  if (/^\d+[a-z]/.test(sentence.word(weekend.start - 1))) {
    sentence.doubt(weekend, 'departure');
    return said;
  }
  if (isShort && !hasReturn) sentence.doubt(weekend, date_from === date_to ? 'departure' : 'return');
  if (isShort) return said;
  if (said.is_return === false) return { depart_weekdays: [6, 7], ...said };
  return { ...(hasReturn ? { depart_weekdays: WEEKEND.depart_weekdays } : WEEKEND), ...said };
}

/** `ticket` is whether "round trip" or "one way" has been said. */
export function readTravelDates(sentence: Sentence, today: string, ticket: boolean | undefined): TravelDates {
  if (!isRealDay(today)) return {};
  const leeway = readLeeway(sentence);
  const stay = readStay(sentence);
  const { mentions, occasions } = findDates(sentence, today);
  const directions = directionsOf(sentence, mentions);
  const going = (direction: Direction) => mentions.filter((_, index) => directions[index] === direction);
  const isReturn = ticket ?? (sentence.findAll(RETURN_WORDS).length > 0 || undefined);
  sentence.take('departure', ...going('out'));
  sentence.take('return', ...going('back'));
  for (const mention of going('unclear')) sentence.doubt(mention, 'departure', 'return');
  for (const mention of going('event')) sentence.doubt(mention);

  // In "a Friday in May" the month is the range, and the weekday picks from it.
  const outbound = merged(sentence, going('out'), today);
  const isRecurring = ({ terms: [first] }: DateMention) => !isCalendar(first) && first.isRecurring;
  const weekly = outbound.find((one) => weekdaysOf(one) && (outbound.length > 1 || isRecurring(one)));
  const daysOf = (mention: DateMention) => JSON.stringify(spanOfMention(mention, today));
  const [out, ...rest] = outbound.filter((one) => one !== weekly);
  const otherOuts = rest.filter((other) => daysOf(other) !== daysOf(out!));
  const [named, ...otherBacks] = going('back');
  const isTwoDates =
    isReturn && !named && !stay && out && otherOuts.length === 1 && [out, ...otherOuts].every(namesDays);
  let back = isTwoDates ? otherOuts.pop() : named;
  if (otherOuts.length > 0) sentence.doubtAll('departure');
  if (otherBacks.length > 0) sentence.doubtAll('return');

  let said: TravelDates = { ...stay };
  let leaving = out;
  // "Round trip 10-17 July" and "Friday to Sunday" name the day out and the day back.
  const link = out?.terms.length === 2 ? sentence.tokens[out.terms[0].end]?.word : undefined;
  const isPair = out && link && !/^(?:or|and|,)$/.test(link) && !back && !stay && !weekly && leeway === 0;
  if (isPair && (weekdaysOf(out) ? isReturn !== false : isReturn && namesDays(out))) {
    leaving = { ...out, terms: [out.terms[0]] };
    back = { ...out, start: out.terms[0].end + 1, terms: [out.terms[1]!] };
  }
  const { from, to } = leaving
    ? readDays(sentence, 'departure', leaving, today, leeway)
    : ({} as Partial<Span>);
  said = { ...said, date_from: from, date_to: to };

  const pattern = weekly && weeklyPattern(weekly, back, isReturn);
  if (pattern && from && from === to) {
    if (!pattern.depart_weekdays!.includes(weekdayOf(from) + 1)) sentence.doubtAll('departure');
    said = { ...pattern, ...said, depart_weekdays: undefined };
  } else said = { ...pattern, ...said };

  if (back && weekdaysOf(back) && (from ? from !== to : weekly)) {
    sentence.take('return', withDirectionWords(sentence, back));
    if (pattern?.nights_min === undefined) sentence.doubt(back, 'return');
  } else if (back) {
    const notBefore = from && weekdaysOf(back) ? addDays(from, 1) : (from ?? today);
    const days = readDays(sentence, 'return', back, notBefore, leeway);
    said = { ...said, return_from: days.from, return_to: days.to };
  }
  checkExcluded(sentence, going('excluded'), { from, to }, today);

  for (const figures of sentence.findAll(DATE_IN_FIGURES)) {
    const words = withDirectionWords(sentence, figures);
    sentence.doubt(words, out || words.start < figures.start ? 'return' : 'departure');
  }
  for (const occasion of occasions) {
    if (out && namesDays(out)) sentence.take(undefined, occasion);
    else sentence.doubt(occasion, 'departure');
  }
  for (const season of sentence.findAll(SEASON)) {
    if (out && !weekdaysOf(out)) sentence.take(undefined, season);
    else sentence.doubt(season, 'departure');
  }
  sentence.takeAll('ticket', RETURN_WORDS);
  said = readWeekends(sentence, { ...said, is_return: isReturn });

  const comesBack = back !== undefined || said.nights_min !== undefined;
  if (comesBack && ticket === false) sentence.doubtAll('return');
  return { ...said, is_return: comesBack || isReturn };
}
