import { AFTER_A_MONTH, MONTH, WEEKDAY } from './calendarDates';
import { COUNT, NUMERAL } from './counts';
import { daysIn } from './relativeDates';
import { leadIn, phrase, type Match, type Sentence } from './sentence';

export interface Stay {
  nights_min: number;
  nights_max: number;
}

const UNIT = '(d|days?|nights?|weeks?|fortnight|months?)';
const STAY = phrase(
  `(?:(${COUNT}) (?:${UNIT} )?(?:-|to|or|and(?! a half)) )?(${COUNT}) (and a half )?(?:- )?${UNIT}` +
    '( and a half)?( or (?:two|2)(?! (?:adults|people|weeks|days|nights)))?(?: (?:- )?long| later)?' +
    '(?! (?:from (?:now|today|tomorrow)|ago|before|after|early|earlier|notice|ahead|in advance|time|either) )',
);
/** These make a length of time a date instead: "in 2 weeks", "the first two weeks of May". */
const NOT_A_STAY = leadIn('(?:in|within|next|first|1st|second|2nd|middle|last)(?: about| a)?');
/** The "2nd" of "June 2nd, 2 weeks" is a day. */
const AFTER_A_DAY = leadIn(`${MONTH} (?:1st|2nd)`);
const BACK_IN = leadIn('(?:back|returning|return|home) (?:in|within|after)');
const AT_MOST = leadIn('up to|max|maximum(?: of)?|at most|no (?:more|longer) than');
/** An open end, or the leave that someone has, is not yet a stay. */
const BEFORE_NO_LENGTH = leadIn(
  'at least|min|minimum(?: of)?|(?:more|less|fewer|longer|shorter) than|over|under|have|got',
);
const AFTER_NO_LENGTH = phrase('off|free|or (?:more|less|longer)|min|minimum|max');
const NO_LENGTH = phrase(
  '(?:a few|few|several|some) (?:days|nights|weeks|months)|long weekends?|open (?:- )?(?:return|ended)',
);
const DAY_TRIP = phrase(
  '(?:(?:a|one|1) (?:- )?)?day (?:trip|return)|(?:back|return|returning) (?:on )?(?:the )?same day|same (?:- )?day return',
);
/** "5D4N", "4N5D", "5 days 4 nights" and "7n". */
const DAYS_AND_NIGHTS = phrase(
  '(?:\\d\\d? (?:d|days) (?:/ |and |, )?(?=\\d\\d? n(?:ights)? )|(?=\\d\\d? n ))(\\d\\d?) n(?:ights)?(?: (?:/ )?\\d\\d? d)?|' +
    '(\\d\\d?) nights (?:/ |and )?\\d\\d? days',
);
const UNCOUNTED = phrase('(fortnight)|(week) (?:- )?long');
/** "Week in Rome", with the "a" left out. */
const OPENING_WEEK = phrase('(week)(?= (?:in|away) )');
const A_CERTAIN_ONE = leadIn(`the|this|upcoming|${MONTH}`);
const NEXT_DAY = phrase(
  '(?:back|return|returning|home) (?:on )?(?:the )?(?:(?:next|following) day|day after(?= (?:$|,|#|for |under )))',
);
/** "£50 a night" and "one day I will". */
const MERE_DAY = phrase('an? (?:day|night)|one day');
/** "A week on Friday" may be a date, or a stay that starts on Friday. */
const FROM_A_WEEKDAY = phrase(`(?:on|from) (?:${WEEKDAY})`);
const ONE_NIGHT = phrase('\\d\\d? night(?! (?:stay|trip|break|holiday|vacation|in) )');
const AFTER_A_NUMBER = leadIn(`(?:${NUMERAL})(?: -)?`);

/** The 3 of "July 3 - 7 nights", but not the 5 of "in July 5-7 nights". */
const isDayOfMonth = (sentence: Sentence, at: number) =>
  sentence.follows(at, AFTER_A_MONTH) &&
  sentence.word(at + 1) !== 'or' &&
  !(sentence.word(at + 1) === '-' && sentence.tokens[at + 1]?.attached);

/** "May 18 night flight", but not "May, 3 night stay" or "5 May 3 night". */
const isNightOfDate = (sentence: Sentence, at: number) =>
  sentence.follows(at, AFTER_A_MONTH) &&
  !/^\d/.test(sentence.word(at - 2)) &&
  !!sentence.match(at, ONE_NIGHT);

function stayOf(sentence: Sentence, match: Match): Stay & { start: number } {
  const [low, lowUnit, high, halfBefore, unit, halfAfter, orTwo] = match.groups;
  const length = daysIn(high, unit);
  const half = halfBefore || halfAfter ? daysIn('1', unit) / 2 : 0;
  const fewest = daysIn(low, lowUnit ?? unit);
  if (low !== undefined && fewest < length && !isDayOfMonth(sentence, match.start)) {
    return { start: match.start, nights_min: fewest, nights_max: Math.ceil(length + half) };
  }
  return {
    start:
      low === undefined ? match.start : match.start + `${low} ${lowUnit ?? ''}`.trim().split(' ').length + 1,
    nights_min: sentence.follows(match.start, AT_MOST) ? 1 : Math.floor(length + half),
    nights_max: orTwo ? daysIn('2', unit) : Math.ceil(length + half),
  };
}

/** "For a week", "7-10 nights". Days count as nights, as airlines count them. */
export function readStay(sentence: Sentence): Stay | undefined {
  const stays: Stay[] = [];
  const isLonger = (at: number) => sentence.word(at) === 'day' && sentence.follows(at, AFTER_A_NUMBER);
  const dayTrips = sentence.findAll(DAY_TRIP).filter(({ start }) => !isLonger(start));
  sentence.take('return', ...dayTrips);
  if (dayTrips.length > 0) stays.push({ nights_min: 0, nights_max: 0 });
  if (sentence.takeAll('return', NEXT_DAY).length > 0) stays.push({ nights_min: 1, nights_max: 1 });
  for (const { groups } of sentence.takeAll('return', DAYS_AND_NIGHTS)) {
    const nights = Number(groups.find(Boolean));
    stays.push({ nights_min: nights, nights_max: nights });
  }
  for (const match of sentence.findAll(NO_LENGTH)) {
    // "In a few days" and "the May long weekend" are dates too.
    const isDate = sentence.follows(match.start, NOT_A_STAY) || sentence.follows(match.start, A_CERTAIN_ONE);
    sentence.doubt(match, 'return', ...(isDate ? (['departure'] as const) : []));
  }
  for (const match of sentence.findAll(STAY)) {
    const isStayAnyway = [BACK_IN, AFTER_A_DAY].some((lead) => sentence.follows(match.start, lead));
    if (sentence.follows(match.start, NOT_A_STAY) && !isStayAnyway) continue;
    if (sentence.match(match.start, MERE_DAY) && sentence.word(match.start - 1) !== 'for') continue;
    if (isNightOfDate(sentence, match.start)) continue;
    const countedFrom = sentence.match(match.end, FROM_A_WEEKDAY);
    if (
      countedFrom &&
      /^(?:week|fortnight)/.test(match.groups[4]!) &&
      sentence.word(match.start - 1) !== 'for'
    ) {
      sentence.doubt({ start: match.start, end: countedFrom.end }, 'departure');
      continue;
    }
    const { start, ...stay } = stayOf(sentence, match);
    const words = { start, end: match.end };
    const after = sentence.match(match.end, AFTER_NO_LENGTH);
    const isOpen =
      sentence.follows(start, BEFORE_NO_LENGTH) ||
      (after && (sentence.word(match.end) !== 'max' || /^[,]?$/.test(sentence.word(after.end))));
    if (isOpen)
      sentence.doubt(sentence.withLead({ start, end: after?.end ?? match.end }, BEFORE_NO_LENGTH), 'return');
    else {
      sentence.take('return', sentence.withLead(sentence.withLead(words, AT_MOST), BACK_IN));
      stays.push(stay);
    }
  }
  const opening = sentence.match(0, OPENING_WEEK);
  for (const match of [...sentence.findAll(UNCOUNTED), ...(opening ? [opening] : [])]) {
    if (sentence.follows(match.start, NOT_A_STAY)) continue;
    const nights = daysIn('1', match.groups.find(Boolean));
    sentence.take('return', match);
    stays.push({ nights_min: nights, nights_max: nights });
  }
  if (new Set(stays.map((stay) => `${stay.nights_min} ${stay.nights_max}`)).size > 1)
    sentence.doubtAll('return');
  return stays[0];
}
