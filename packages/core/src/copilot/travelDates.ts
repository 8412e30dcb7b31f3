import { addDays, dayFromNumber, dayNumber, laterDay } from '../dates';
import { SATURDAY, weekdayOnOrAfter, type Span } from './calendar';
import { MONTH } from './calendarDates';
import { COUNT } from './counts';
import { findDates, isWeekdayOrRelative, namesTwoDays, spanOfMention, type DateMention } from './dateRanges';
import type { CopilotDraft } from './draft';
import { daysIn } from './relativeDates';
import { leadIn, phrase, type Sentence } from './sentence';

type TravelDates = Pick<CopilotDraft, 'date_from' | 'date_to' | 'return_from' | 'return_to'>;

const STAY = phrase(
  `(?:(${COUNT}) (?:-|to|or) )?(${COUNT}) (?:- )?(days?|nights?|weeks?|wks?|fortnight|months?)(?! (?:from now|from today|ago) )`,
);
/** These make a length of time a date instead: "in 2 weeks", "the first two weeks of May". */
const NOT_A_STAY = leadIn('in|within|next|first|last');
const DAY_TRIP = phrase('(?:a|one|1) day');
const MONTH_NAME = leadIn(MONTH);
const BACK_IN = leadIn('(?:back|returning|return|home) (?:in|within)');
const LEEWAY = phrase(
  `(?:±|plus or minus|give or take) (${COUNT}) (days?|weeks?)|(${COUNT}) (days?) either (?:side|way)`,
);
const COMING_BACK = leadIn(
  '(?:back|returning|inbound)(?: (?:home|on|in|between|from|around|by|before|after|sometime|anytime))*',
);
const RETURN_WORD = /\b(?:back|return|returning|ret|rtn|home|inbound|until|till)\b/;
const ROUND_TRIP = phrase('round (?:- )?trip|roundtrip|rt');
const UP_TO = leadIn('(?:before|by|until|till|through|thru|no later than)(?: the)?');
const AFTER = leadIn('after(?: the)?');
const WEEK_OF = leadIn('week (?:of|commencing|beginning|starting)');
const WEEKEND_OF = leadIn('weekend of');
const ONWARDS = phrase('onwards?|or later');
const EXCLUDED = leadIn('(?:not|except|excluding|avoid|avoiding)(?: (?:in|on|a))*');

const isRealDay = (day: string) =>
  /^[2-8]\d{3}-\d\d-\d\d$/.test(day) && dayNumber(day) > 0 && dayFromNumber(dayNumber(day)) === day;

function readLeeway(sentence: Sentence): number {
  const [match] = sentence.takeAll(LEEWAY);
  const [count, unit] = match?.groups.filter(Boolean) ?? [];
  return match ? daysIn(count, unit) : 0;
}

/** The 3 of "July 3 - 7 nights", but not the 5 of "in July 5-7 nights". */
const isDayOfMonth = (sentence: Sentence, at: number) =>
  sentence.follows(at, MONTH_NAME) && sentence.word(at + 1) === '-' && !sentence.tokens[at + 1]?.attached;

function readStay(sentence: Sentence): { fewest: number; most: number } | undefined {
  for (const match of sentence.findAll(STAY)) {
    if (sentence.follows(match.start, NOT_A_STAY) && !sentence.follows(match.start, BACK_IN)) continue;
    if (sentence.match(match.start, DAY_TRIP)) continue;
    const [low, high, unit] = match.groups;
    const most = daysIn(high, unit);

    const isRange = low !== undefined && daysIn(low, unit) < most && !isDayOfMonth(sentence, match.start);
    const start = isRange || low === undefined ? match.start : match.start + 2;
    sentence.take({ start, end: match.end });
    return { fewest: isRange ? daysIn(low, unit) : most, most };
  }
  return undefined;
}

/** "After 5 May" has no last day, and "before 5 May" starts as soon as it can. */
function daysMeant(
  sentence: Sentence,
  mention: DateMention,
  notBefore: string,
  leeway: number,
): Partial<Span> {
  const span = spanOfMention(mention, notBefore);
  if (!span) return {};
  if (span.from === span.to && sentence.follows(mention.start, WEEK_OF))
    return { ...span, to: addDays(span.from, 6) };
  if (span.from === span.to && sentence.follows(mention.start, WEEKEND_OF)) {
    return { ...span, to: weekdayOnOrAfter(span.from, SATURDAY + 1) };
  }
  if (sentence.follows(mention.start, AFTER)) return { from: addDays(span.to, 1) };
  if (sentence.match(mention.end, ONWARDS)) return { from: span.from };
  if (sentence.follows(mention.start, UP_TO) && span.to >= notBefore) {
    const isDayBefore =
      sentence.word(mention.start - 1) === 'before' &&
      span.from > notBefore &&
      sentence.word(mention.start) !== 'the';
    return { from: notBefore, to: isDayBefore ? addDays(span.from, -1) : span.to };
  }
  if (leeway === 0 || span.to < notBefore) return span;
  return { from: laterDay(addDays(span.from, -leeway), notBefore), to: addDays(span.to, leeway) };
}

/** A plain "return" may be the kind of ticket, so it marks the way back only after another date. */
function isWayBack(sentence: Sentence, mention: DateMention, previous: DateMention | undefined): boolean {
  if (sentence.follows(mention.start, COMING_BACK)) return true;
  return (
    !!previous && RETURN_WORD.test(sentence.wordsOf({ start: previous.end, end: mention.start }).join(' '))
  );
}

/** "Round trip June 10 - June 24" names the day out and the day back, unless a way back is given apart. */
const isOutAndBack = (sentence: Sentence, mention: DateMention) =>
  namesTwoDays(mention) &&
  !sentence.wordsOf(mention).some((word) => word === 'or' || word === 'and') &&
  sentence.findAll(ROUND_TRIP).length > 0;

export function readTravelDates(sentence: Sentence, today: string): TravelDates {
  if (!isRealDay(today)) return {};
  const leeway = readLeeway(sentence);
  const stay = readStay(sentence);
  const all = findDates(sentence, today);
  const mentions = all.filter(({ start }) => !sentence.follows(start, EXCLUDED));
  const back = mentions.find((mention, index) => isWayBack(sentence, mention, mentions[index - 1]));
  const outbound = mentions.filter((mention) => mention !== back);
  // In "a Friday in May" the month is the firmer fact.
  const out = outbound.find((mention) => !isWeekdayOrRelative(mention)) ?? outbound[0];

  const { from, to } = out ? daysMeant(sentence, out, today, leeway) : ({} as Partial<Span>);
  if (out && !back && !stay && leeway === 0 && isOutAndBack(sentence, out)) {
    sentence.take(...all);
    return { date_from: from, date_to: from, return_from: to, return_to: to };
  }
  let wayBack: Partial<Span> = {};
  if (back && sentence.word(back.start - 1) === 'until') wayBack = spanOfMention(back, from ?? today) ?? {};
  else if (back) wayBack = daysMeant(sentence, back, from ?? today, leeway);
  else if (stay && from && to) wayBack = { from: addDays(from, stay.fewest), to: addDays(to, stay.most) };
  sentence.take(...all);
  return { date_from: from, date_to: to, return_from: wayBack.from, return_to: wayBack.to };
}
