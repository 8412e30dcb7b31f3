import { addDays, laterDay } from '../dates';
import { SATURDAY, weekdayOnOrAfter, type Span } from './calendar';
import { COUNT } from './counts';
import { spanOfMention, type DateMention } from './dateRanges';
import { daysIn } from './relativeDates';
import { leadIn, phrase, type Sentence, type Stretch } from './sentence';

const LEEWAY = phrase(
  `(?:±|plus or minus|plus / minus|give or take) (${COUNT}) (days?|weeks?)|(${COUNT}) (days?) either (?:side|way)`,
);

/** The days of "± 3 days". */
export function readLeeway(sentence: Sentence): number {
  const [match] = sentence.takeAll('departure', LEEWAY);
  const [count, unit] = match?.groups.filter(Boolean) ?? [];
  return match ? daysIn(count, unit) : 0;
}

type Widening = (span: Span, notBefore: string) => Partial<Span>;

const upTo: Widening = (span, notBefore) => (span.to >= notBefore ? { from: notBefore, to: span.to } : span);
const onwards: Widening = ({ from }) => ({ from });
/** "The week before 5 May" and "2 days after" are left for the doubt that their first words cast. */
const BY_LEAD: [RegExp, Widening][] = [
  [
    leadIn('week (?:of|commencing|beginning|starting)|wc'),
    ({ from, to }) => ({ from, to: from === to ? addDays(from, 6) : to }),
  ],
  [
    leadIn('weekend of'),
    ({ from, to }) => ({ from, to: from === to ? weekdayOnOrAfter(from, SATURDAY + 1) : to }),
  ],
  [
    leadIn(
      'on or after|no earlier than|(?:not|cant|cannot|wont|dont)(?: (?:be|able|to|want|have|leave|go|fly|travel|depart|free|available))* (?:before|until|till)',
    ),
    onwards,
  ],
  [
    leadIn(
      '(?:on or before|not after|no later than|by|until|till|til|through|thru|up to)(?: the)?|before the',
    ),
    upTo,
  ],
  [leadIn('after(?: the)?'), ({ to }) => ({ from: addDays(to, 1) })],
  [
    leadIn('before|prior to'),
    (span, notBefore) =>
      upTo(span.from > notBefore ? { ...span, to: addDays(span.from, -1) } : span, notBefore),
  ],
];
const BY_TRAIL: [RegExp, Widening][] = [
  [
    phrase(
      'onwards|onward(?! (?:, |and )?#)|(?:, )?or (?:(?:any|some) ?(?:time|day|point) )?(?:soon |shortly )?(?:later|after(?: that)?|thereafter)|and beyond|at the earliest',
    ),
    onwards,
  ],
  [phrase('or (?:earlier|before|sooner)|at the latest'), upTo],
];

/** A mention's days with the words around it: "after 5 May" has no last day, and "before 5 May" starts at once. */
export function daysMeant(
  sentence: Sentence,
  mention: DateMention,
  notBefore: string,
  leeway: number,
): { days?: Partial<Span>; words: Stretch } {
  const span = spanOfMention(mention, notBefore);
  if (!span) return { words: mention };
  for (const [lead, widen] of BY_LEAD) {
    const words = sentence.withLead(mention, lead);
    if (words.start === mention.start) continue;
    // "Before the end of May" takes in the end of May.
    const said = sentence.tokens.slice(words.start, words.end).map(({ word }) => word);
    const isByEnd = /^before (?:[a-z]+ )?(?:end|middle|last)\b/.test(said.join(' '));
    return { days: (isByEnd ? upTo : widen)(span, notBefore), words };
  }
  for (const [trail, widen] of BY_TRAIL) {
    const match = sentence.match(mention.end, trail);
    if (match) return { days: widen(span, notBefore), words: { start: mention.start, end: match.end } };
  }
  if (leeway === 0 || span.to < notBefore) return { days: span, words: mention };
  return {
    days: { from: laterDay(addDays(span.from, -leeway), notBefore), to: addDays(span.to, leeway) },
    words: mention,
  };
}
