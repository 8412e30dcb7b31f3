import { addDays } from '../dates';
import { oneDay, SATURDAY, twoDays, weekdayOf, weekdayOnOrAfter, type Span } from './calendar';
import { WEEKDAY, weekdayNumber } from './calendarDates';
import { COUNT, numberOf } from './counts';
import { leadIn, phrase, type Sentence } from './sentence';
import { isEverydayWord } from './vocabulary';

export interface RelativeTerm {
  end: number;
  /** A bare weekday counts from `notBefore`, so that "back Sunday" follows the departure. */
  spanFrom: (notBefore: string) => Span;
  needsPartner?: boolean;
  isHoliday?: boolean;
  /** Set for a bare weekday, 0 for Monday. */
  weekday?: number;
  /** "Fridays" and "any Friday" are no one day. */
  isRecurring?: boolean;
}

type Rule = [RegExp, (today: string, groups: (string | undefined)[]) => Span];

const mondayOf = (today: string, weeksAhead: number) => addDays(today, weeksAhead * 7 - weekdayOf(today));

export function daysIn(count: string | undefined, unit = ''): number {
  const length = { f: 14, w: 7, m: 30 }[unit.charAt(0)] ?? 1;
  return numberOf(count ?? '1') * length;
}

/** Weeks start on Monday, and "next" always means the week after this one. */
const RULES: Rule[] = [
  [phrase('tomorrow or the day after(?: tomorrow)?'), (today) => twoDays(addDays(today, 1))],
  [phrase('(?:the )?day after tomorrow'), (today) => oneDay(addDays(today, 2))],
  [phrase('(?:later )?(?:today|tonight)'), oneDay],
  [phrase('tomm?orr?ow'), (today) => oneDay(addDays(today, 1))],
  [phrase('(?:the )?weekend after next'), (today) => twoDays(addDays(mondayOf(today, 2), SATURDAY))],
  [
    phrase('(?:the )?week after next'),
    (today) => ({ from: mondayOf(today, 2), to: addDays(mondayOf(today, 2), 6) }),
  ],
  [phrase('next weekend'), (today) => twoDays(addDays(mondayOf(today, 1), SATURDAY))],
  [phrase('this (?:coming )?weekend'), (today) => twoDays(addDays(mondayOf(today, 0), SATURDAY))],
  [
    phrase(`next week (?:on )?(${WEEKDAY})|(${WEEKDAY}) (?:of )?next week|next (${WEEKDAY})`),
    (today, names) => oneDay(addDays(mondayOf(today, 1), weekdayNumber(names.find(Boolean)))),
  ],
  [
    phrase(`(?:this (?:coming )?|coming )(${WEEKDAY})|(${WEEKDAY}) (?:of )?this week`),
    (today, names) => oneDay(weekdayOnOrAfter(today, weekdayNumber(names.find(Boolean)))),
  ],
  [
    phrase(`(?:within (?:the next )?|(?:over |in )?(?:the )?next )(${COUNT}) (days?|weeks?|months?)`),
    (today, [count, unit]) => ({ from: today, to: addDays(today, daysIn(count, unit)) }),
  ],
  [phrase('next week'), (today) => ({ from: mondayOf(today, 1), to: addDays(mondayOf(today, 1), 6) })],
  [phrase('this week'), (today) => ({ from: today, to: addDays(mondayOf(today, 0), 6) })],
  [
    phrase(
      `in (${COUNT}) (days?|weeks?|fortnight)(?: time| from (?:now|today))?|(${COUNT}) (days?|weeks?) from (?:now|today)`,
    ),
    (today, groups) => oneDay(addDays(today, daysIn(groups[0] ?? groups[2], groups[1] ?? groups[3]))),
  ],
];
const WEEKDAY_ALONE = phrase(
  `(?:(an?|any|every) |(?:the )?(?:following )?)(?:(${WEEKDAY})|((?:mon|tues|wednes|thurs|fri|satur|sun)days))(?: after(?= (?:$|,|#|for |under )))?`,
);
const BEFORE_A_WEEKDAY = leadIn('on|leaving|out|back|returning|return');
const AFTER_A_ROUTE = leadIn('[a-z]+ (?:to|-)(?: [a-z]+){1,2}');

/** Days that are counted from today, named at `at`. */
export function relativeTermAt(sentence: Sentence, at: number, today: string): RelativeTerm | undefined {
  for (const [pattern, spanOf] of RULES) {
    const match = sentence.match(at, pattern);
    if (match) return { end: match.end, spanFrom: () => spanOf(today, match.groups) };
  }
  if (sentence.word(at) === 'now') return { end: at + 1, spanFrom: () => oneDay(today), needsPartner: true };
  const match = sentence.match(at, WEEKDAY_ALONE);
  if (!match) return undefined;
  const [any, one, plural] = match.groups;
  const name = one ?? plural;
  return {
    end: match.end,
    spanFrom: (notBefore) => oneDay(weekdayOnOrAfter(notBefore, weekdayNumber(name))),
    weekday: weekdayNumber(name),
    isRecurring: Boolean(any ?? plural),
    needsPartner:
      (name === 'sun' || name === 'sat' || name === 'wed') &&
      any !== 'any' &&
      sentence.subjectAt(match.end) !== 'times' &&
      !sentence.follows(at, BEFORE_A_WEEKDAY) &&
      (isEverydayWord(sentence.word(at - 1)) || !sentence.follows(at, AFTER_A_ROUTE)),
  };
}
