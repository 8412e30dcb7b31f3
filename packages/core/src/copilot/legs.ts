import { daysBetween } from '../dates';
import { yearOf } from './calendar';
import {
  isCalendar,
  isWholeMonth,
  lacksMonth,
  namesDays,
  spanOfMention,
  weekdaysOf,
  type DateMention,
} from './dateRanges';
import { directionsOf, type Direction } from './directions';
import { phrase, type Sentence } from './sentence';
import type { Stay } from './stay';

/** The part that each date of a sentence plays. */
export interface Legs {
  out?: DateMention;
  back?: DateMention;
  /** In "a Friday in May" the month is the way out, and this picks from it. */
  weekly?: DateMention;
  excluded: DateMention[];
  /** Left out when the two dates already say it. */
  stay?: Stay;
}

interface Context {
  today: string;
  isReturn: boolean | undefined;
  /** With a stay or a leeway, two days are a range to leave in. */
  stay: Stay | undefined;
  leeway: number;
}

const LONE_YEAR = phrase('(next|this) year|in (20[2-4]\\d)');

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

/** "Round trip 10-17 July" and "Friday to Sunday" name the day out and the day back. */
function outAndBack(sentence: Sentence, dates: DateMention, isReturn: boolean | undefined) {
  const [first, second, third] = dates.terms;
  const link = sentence.tokens[first.end]?.word;
  const isChoice = link === 'or' || link === ',' || (link === 'and' && (!dates.isList || weekdaysOf(dates)));
  const isPair = second && !third && !isChoice;
  if (!isPair || !(weekdaysOf(dates) ? isReturn !== false : isReturn && namesDays(dates))) return undefined;
  const out: DateMention = { ...dates, terms: [first] };
  const back: DateMention = { ...dates, start: first.end + 1, terms: [second] };
  return { out, back, stay: undefined };
}

/** "Next week, on the 14th": leaves out each date that only repeats another, or is the wider time around it. */
function narrowest(mentions: DateMention[], today: string): DateMention[] {
  const spans = mentions.map((mention) => spanOfMention(mention, today));
  return mentions.filter((mention, index) => {
    const own = spans[index];
    return !spans.some((other, at) => {
      if (!own || !other || other.from < own.from || other.to > own.to) return false;
      return other.from === own.from && other.to === own.to
        ? at < index
        : !namesDays(mention) && namesDays(mentions[at]!);
    });
  });
}

/** "7 nights, 3-10 July" says one thing twice. Days may be counted with both ends. */
function spansStay(dates: DateMention, { nights_min, nights_max }: Stay, today: string): boolean {
  const span = spanOfMention(dates, today);
  return !!span && nights_min === nights_max && [0, 1].includes(nights_min - daysBetween(span.from, span.to));
}

const isRecurring = ({ terms: [first] }: DateMention) => !isCalendar(first) && first.isRecurring;

/** Takes the dates. One that is left without a part puts its direction in doubt. */
export function readLegs(
  sentence: Sentence,
  mentions: DateMention[],
  { today, isReturn, stay, leeway }: Context,
): Legs {
  const directions = directionsOf(sentence, mentions);
  const going = (direction: Direction) => mentions.filter((_, index) => directions[index] === direction);
  sentence.take('departure', ...going('out'));
  sentence.take('return', ...going('back'));
  for (const mention of going('unclear')) sentence.doubt(mention, 'departure', 'return');
  for (const mention of going('event')) sentence.doubt(mention);

  const outbound = merged(sentence, going('out'), today);
  const weekly = outbound.find((one) => weekdaysOf(one) && (outbound.length > 1 || isRecurring(one)));
  const [out, ...otherOuts] = narrowest(
    outbound.filter((one) => one !== weekly),
    today,
  );
  const [back, ...otherBacks] = going('back');
  const legs = { out, back, weekly, stay, excluded: going('excluded') };

  const isWholeStay = out && stay && spansStay(out, stay, today);
  const mayHoldBoth = out && !back && !weekly && leeway === 0 && (!stay || isWholeStay);
  if (mayHoldBoth && isReturn && otherOuts.length === 1 && [out, ...otherOuts].every(namesDays)) {
    return { ...legs, back: otherOuts[0] };
  }
  if (otherOuts.length > 0) sentence.doubtAll('departure');
  if (otherBacks.length > 0) sentence.doubtAll('return');
  return { ...legs, ...(mayHoldBoth && outAndBack(sentence, out, isWholeStay || isReturn)) };
}
