import { daysBetween } from '../dates';
import { WEEKEND } from '../trips';
import { weekdaysOf, type DateMention } from './dateRanges';
import type { TravelDates } from './draft';
import { phrase, type Sentence } from './sentence';

const ANY_WEEKEND = phrase('(?:(?:any|every|one) )?weekends?');
const ANY_WEEKDAY = phrase('(?:any )?weekdays?|(?:no|not|avoid)(?: on| at)?(?: the| a)? weekends?');
const ANY_DAY = phrase('any days?');
const WEEK = 7;

/** "Friday to Sunday" and "out Friday, back Sunday", in any week of a longer range. */
export function weeklyPattern(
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

/** "Any weekend in May", or a weekend with no dates yet. Beside dates of its own the word is only a remark. */
export function readWeekends(sentence: Sentence, said: TravelDates): TravelDates {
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
