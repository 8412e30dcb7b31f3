import { addDays } from '../dates';
import { oneDay, SATURDAY, twoDays, weekdayOf, weekdayOnOrAfter, type Span } from './calendar';
import { WEEKDAY } from './calendarDates';
import { COUNT, numberOf } from './counts';
import { leadIn, phrase, type Sentence } from './sentence';

export interface RelativeTerm {
  end: number;
  /** A bare weekday counts from `notBefore`, so that "back Sunday" follows the departure. */
  spanFrom: (notBefore: string) => Span;
  needsPartner?: boolean;
}

type Rule = [RegExp, (today: string, groups: (string | undefined)[]) => Span];

const WEEKDAY_STARTS = 'mon tue wed thu fri sat sun'.split(' ');
const weekdayNumber = (name = '') => WEEKDAY_STARTS.indexOf(name.slice(0, 3));
const mondayOf = (today: string, weeksAhead: number) => addDays(today, weeksAhead * 7 - weekdayOf(today));

export function daysIn(count: string | undefined, unit = ''): number {
  const length = { f: 14, w: 7, m: 30 }[unit.charAt(0)] ?? 1;
  return numberOf(count ?? '1') * length;
}

/** Weeks start on Monday, and "next" always means the week after this one. */
const RULES: Rule[] = [
  [phrase('(?:the )?day after tomorrow'), (today) => oneDay(addDays(today, 2))],
  [phrase('today|tonight'), oneDay],
  [phrase('tomm?orr?ow|tmrw|2 (?:moro|morrow)'), (today) => oneDay(addDays(today, 1))],
  [phrase('(?:the )?weekend after next'), (today) => twoDays(addDays(mondayOf(today, 2), SATURDAY))],
  [phrase('next (?:weekend|wknd)'), (today) => twoDays(addDays(mondayOf(today, 1), SATURDAY))],
  [phrase('this (?:coming )?(?:weekend|wknd)'), (today) => twoDays(addDays(mondayOf(today, 0), SATURDAY))],
  [
    phrase(`next week (?:on )?(${WEEKDAY})|(${WEEKDAY}) (?:of )?next week|next (${WEEKDAY})`),
    (today, names) => oneDay(addDays(mondayOf(today, 1), weekdayNumber(names.find(Boolean)))),
  ],
  [
    phrase(`this (?:coming )?(${WEEKDAY})`),
    (today, [name]) => oneDay(weekdayOnOrAfter(today, weekdayNumber(name))),
  ],
  [
    phrase(`(?:within (?:the next )?|(?:the )?next )(${COUNT}) (days?|weeks?|months?)`),
    (today, [count, unit]) => ({ from: today, to: addDays(today, daysIn(count, unit)) }),
  ],
  [phrase('next week'), (today) => ({ from: mondayOf(today, 1), to: addDays(mondayOf(today, 1), 6) })],
  [phrase('this week'), (today) => ({ from: today, to: addDays(mondayOf(today, 0), 6) })],
  [
    phrase(`in (${COUNT}) (days?|weeks?|fortnight)|(${COUNT}) (days?|weeks?) from (?:now|today)`),
    (today, groups) => oneDay(addDays(today, daysIn(groups[0] ?? groups[2], groups[1] ?? groups[3]))),
  ],
];
const WEEKDAY_ALONE = phrase(`(?:the )?(?:following )?(${WEEKDAY})`);
const BEFORE_A_WEEKDAY = leadIn('on|leaving|out|back|returning|return');

/** Days that are counted from today, named at `at`. */
export function relativeTermAt(sentence: Sentence, at: number, today: string): RelativeTerm | undefined {
  for (const [pattern, spanOf] of RULES) {
    const match = sentence.match(at, pattern);
    if (match) return { end: match.end, spanFrom: () => spanOf(today, match.groups) };
  }
  if (sentence.word(at) === 'now') return { end: at + 1, spanFrom: () => oneDay(today), needsPartner: true };
  const match = sentence.match(at, WEEKDAY_ALONE);
  if (!match) return undefined;
  const [name] = match.groups;
  return {
    end: match.end,
    spanFrom: (notBefore) => oneDay(weekdayOnOrAfter(notBefore, weekdayNumber(name))),
    needsPartner: (name === 'sun' || name === 'sat') && !sentence.follows(at, BEFORE_A_WEEKDAY),
  };
}
