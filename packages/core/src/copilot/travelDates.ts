import { addDays, dayFromNumber, dayNumber } from '../dates';
import { weekdayOf, type Span } from './calendar';
import { daysMeant, readLeeway } from './dateBounds';
import { findDates, namesDays, spanOfMention, weekdaysOf, type DateMention } from './dateRanges';
import { withDirectionWords } from './directions';
import type { TravelDates } from './draft';
import { SEASON } from './holidays';
import { readLegs, type Legs } from './legs';
import { phrase, type Sentence, type Stretch } from './sentence';
import { readStay } from './stay';
import { readWeekends, weeklyPattern } from './weekdays';

const RETURN_WORDS = phrase('returns?|returning|(?:and|come|coming) back(?! to)');
/** Left over when nothing shows whether the day or the month comes first: "03/04". */
const DATE_IN_FIGURES = phrase('\\d\\d?/\\d\\d?(?:/\\d+)?|\\d\\d?[-.]\\d\\d?[-.]\\d*');

const isRealDay = (day: string) =>
  /^[2-8]\d{3}-\d\d-\d\d$/.test(day) && dayNumber(day) > 0 && dayFromNumber(dayNumber(day)) === day;

/** One direction's days, if they can be told. */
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

function datesOfLegs(
  sentence: Sentence,
  { out, back, weekly }: Legs,
  today: string,
  leeway: number,
  isReturn?: boolean,
): TravelDates {
  const { from, to }: Partial<Span> = out ? readDays(sentence, 'departure', out, today, leeway) : {};
  const pattern = weekly && weeklyPattern(weekly, back, isReturn);
  const said = { ...pattern, date_from: from, date_to: to };
  if (pattern && from && from === to) {
    if (!pattern.depart_weekdays!.includes(weekdayOf(from) + 1)) sentence.doubtAll('departure');
    said.depart_weekdays = undefined;
  }
  if (!back) return said;

  // From a range of days, "back Sunday" is no one day. With a weekday out, it is a stay.
  if (weekdaysOf(back) && (from ? from !== to : weekly)) {
    sentence.take('return', withDirectionWords(sentence, back));
    if (pattern?.nights_min === undefined) sentence.doubt(back, 'return');
    return said;
  }
  const notBefore = from && weekdaysOf(back) ? addDays(from, 1) : (from ?? today);
  const days = readDays(sentence, 'return', back, notBefore, leeway);
  return { ...said, return_from: days.from, return_to: days.to };
}

/** "Half term" and "summer" are remarks beside dates that say more, and otherwise leave the dates open. */
function checkVagueDates(sentence: Sentence, occasions: Stretch[], out: DateMention | undefined) {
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
}

/** `ticket` is whether "round trip" or "one way" has been said. */
export function readTravelDates(sentence: Sentence, today: string, ticket: boolean | undefined): TravelDates {
  if (!isRealDay(today)) return {};
  const leeway = readLeeway(sentence);
  const stay = readStay(sentence);
  const isReturn = ticket ?? (sentence.findAll(RETURN_WORDS).length > 0 || undefined);
  const { mentions, occasions } = findDates(sentence, today);
  const legs = readLegs(sentence, mentions, { today, isReturn, stay, leeway });
  const dates = datesOfLegs(sentence, legs, today, leeway, isReturn);
  checkExcluded(sentence, legs.excluded, { from: dates.date_from, to: dates.date_to }, today);
  checkVagueDates(sentence, occasions, legs.out);
  sentence.takeAll('ticket', RETURN_WORDS);
  const said = readWeekends(sentence, { ...dates, ...legs.stay, is_return: isReturn });

  const comesBack = legs.back !== undefined || said.nights_min !== undefined;
  if (comesBack && ticket === false) sentence.doubtAll('return');
  return { ...said, is_return: comesBack || isReturn };
}
