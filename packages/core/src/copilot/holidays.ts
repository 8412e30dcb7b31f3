import { addDays } from '../dates';
import { monthSpan, oneDay, yearOf, type Span } from './calendar';
import { leadIn, phrase, type Sentence } from './sentence';

/** Gauss's rule for the Western churches, as Meeus gives it. */
function easterSunday(year: number): string {
  const cycle = year % 19;
  const century = Math.floor(year / 100);
  const moonShift = Math.floor((century - Math.floor((century + 8) / 25) + 1) / 3);
  const toFullMoon = (19 * cycle + century - Math.floor(century / 4) - moonShift + 15) % 30;
  const toSunday = (32 + 2 * (century % 4) + 2 * Math.floor((year % 100) / 4) - toFullMoon - (year % 4)) % 7;
  const weekEarlier = Math.floor((cycle + 11 * toFullMoon + 22 * toSunday) / 451);
  return addDays(`${year}-03-22`, toFullMoon + toSunday - 7 * weekEarlier);
}

const fixed = (month: number, day: number) => (year: number) => addDays(monthSpan(year, month).from, day - 1);
const fromEaster = (days: number) => (year: number) => addDays(easterSunday(year), days);
const holiday = (name: string) => phrase(`(?:${name})(?: (20[2-4]\\d))?`);

const HOLIDAYS: [RegExp, (year: number) => string][] = [
  [holiday('(?:christmas|xmas) eve'), fixed(12, 24)],
  [holiday('(?:christmas|xmas) day'), fixed(12, 25)],
  [holiday('boxing day'), fixed(12, 26)],
  [holiday('new years? eve|nye'), fixed(12, 31)],
  [holiday('new years? day'), fixed(1, 1)],
  [holiday('valentines(?: day)?(?! (?:day )?week)'), fixed(2, 14)],
  [holiday('(?:st |saint )?(?:patricks|paddys) day(?! week)'), fixed(3, 17)],
  [holiday('palm sunday'), fromEaster(-7)],
  [holiday('(?:maundy|holy) thursday'), fromEaster(-3)],
  [holiday('good friday'), fromEaster(-2)],
  [holiday('(?:easter|holy) saturday'), fromEaster(-1)],
  [holiday('easter (?:sunday|day)'), fromEaster(0)],
  [holiday('easter monday'), fromEaster(1)],
];
const CHRISTMAS = holiday('(?:christmas|xmas)(?! island )');
/** "Before Christmas" is by the day itself, where "over Christmas" names none. */
const BY_THE_DAY = leadIn('on|by|before');

/** A holiday that is one day, the same in every country that keeps it. */
export function holidayAt(
  sentence: Sentence,
  at: number,
): { end: number; spanFrom: (notBefore: string) => Span } | undefined {
  const holidays = sentence.follows(at, BY_THE_DAY)
    ? [...HOLIDAYS, [CHRISTMAS, fixed(12, 25)] as const]
    : HOLIDAYS;
  for (const [pattern, dayIn] of holidays) {
    const match = sentence.match(at, pattern);
    if (!match) continue;
    const spanFrom = (notBefore: string) => {
      const year = yearOf(notBefore);
      return oneDay(dayIn(Number(match.groups[0] ?? (dayIn(year) >= notBefore ? year : year + 1))));
    };
    return { end: match.end, spanFrom };
  }
  return undefined;
}

/** Times of year whose days differ by country, school or person. They are never turned into dates. */
export const OCCASION = phrase(
  '(?:(?:orthodox )?easter|christmas|xmas)(?! island | markets? )(?: (?:week|weekend|break|holidays?|time))?|(?:chinese |lunar )?new years?|' +
    'thanksgiving|halloween|half (?:- )?term|(?:school|bank|public) holidays?(?: (?:weekend|monday))?|the holidays|' +
    '(?:valentines|(?:st )?(?:patricks|paddys)|mlk|memorial|presidents)(?: day)? week(?:end)?|(?:spring|fall|winter|march|term) break|(?:labou?r|memorial|presidents|independence|mothers|fathers|mlk|columbus|australia|anzac|may) day(?: weekend)?|' +
    '(?:black|cyber|whit|ash|shrove|super) (?:mon|tues|wednes|fri|satur|sun)day|' +
    'ramadan|eid|diwali|durga puja|dussehra|navratri|onam|pongal|passover|hanukkah|carnival|mardi gras|oktoberfest|(?:golden|reading) week|semana santa|toussaint|ferragosto|songkran|chuseok|tet|holi|hogmanay|whitsun|pentecost',
);

/** Wider than a month, so any dates that the sentence gives say more. */
export const SEASON = phrase(
  '(?:(?:this|next|early|late|mid) )?(?:spring|summer|autumn|winter)|(?:this|next|in|the) fall|asap|as soon as possible|q[1-4]',
);
