import { namesDays, type DateMention } from './dateRanges';
import { leadIn, phrase, type Sentence, type Stretch } from './sentence';

/** Which journey a date is for. That of an `event` is for neither. */
export type Direction = 'out' | 'back' | 'excluded' | 'event' | 'unclear';

const LIGHT_WORDS =
  '(?: (?:home|on|in|between|from|around|by|before|after|or|sometime|anytime|no later than|the|date|day|of|is|be|should|will|would|for|as|town|(?:my|our) trip))*';
const COMING_BACK = leadIn(
  `(?:back|returning(?: flight)?|returns|inbound|(?:come|coming) home|date of return|(?:to|will|ill|well|and|i|we|that|should|must|then|can) return|(?:my|the|and) return(?: flight| trip| journey| leg)?|with (?:a )?return(?: flight)?|return (?:date|day|by|before)|(?:stay|staying|stayed)(?: there)? (?:until|till))${LIGHT_WORDS}`,
);
/** "Return 14 March" is the day back to some, and a return ticket for that day to others. */
const RETURN_OF_EITHER_KIND = leadIn('return(?: (?:flights?|tickets?|trip))?(?: on| for)?');
const A_RETURN_FLIGHT = leadIn('return flight(?: on| for)?');
/** "With a March 14th return" */
const WITH_A = leadIn('(?:with|and) an?');
const BACK_AFTER = phrase('back(?= (?:$|,|#|for |under |max ))');
const AND_BACK = leadIn('and back(?: from)?');
const RETURN_DATE = phrase('return');
const OF_AN_EVENT = leadIn(
  '(?:married|engaged|paid|graduate|graduating|(?:wedding|birthday|anniversary|conference|exams?|funeral|concert|event|reception)(?: is| are| starts| will be|(?: will)? takes? place))' +
    '(?: (?:in(?: [a-z]+){1,2}|on|in|is|like|-))*',
);
/** "Back in Leeds by Friday", "returning from Rome on the 9th" */
const BACK_AT_A_PLACE = leadIn(
  '(?:back (?:in|from)|(?:returning|to return) from)(?: (?!to |and |leav|depart)[a-z,]+){1,4} (?:on|by|for|before)',
);
const SPEAKS_OF_COMING_BACK =
  /\b(?:returning|(?:that|which|it) returns|ends|ending|(?:we|to) end|(?:to|will) return|(?:be|come|coming) back)\b/;
const LEAVING = leadIn(`(?:leave|leaves|leaving|depart|departs|departing|out)${LIGHT_WORDS}`);
const EXCLUDED = leadIn(
  '(?:not|except|excluding|avoid|avoiding|no|(?:anything|anytime|any time|any day) but|cant (?:do|fly|travel|go))(?: (?:in|on|a|for|during))*',
);
const IS_REFUSED = phrase(
  '(?:is|are) (?:not? good|(?:way )?too (?:late|early|soon))|(?:wont|doesnt|does not|will not) work',
);
const CUE =
  /\b(?:(back|return|returning|returns|home|inbound|until|till|ends?|ending)|leave|leaves|leaving|depart\w*|out|outbound|start\w*)\b/g;

function directionOf(sentence: Sentence, mention: DateMention, previous: DateMention | undefined): Direction {
  const { start } = mention;
  if (sentence.follows(start, EXCLUDED) || sentence.match(mention.end, IS_REFUSED)) return 'excluded';
  if (sentence.follows(start, OF_AN_EVENT)) return 'event';
  // "To Rome and back, 5-12 May" holds both days.
  if (!previous && mention.terms.length === 2 && sentence.follows(start, AND_BACK)) return 'out';
  const isNamedAfter = sentence.match(mention.end, RETURN_DATE) && sentence.follows(start, WITH_A);
  // Once "round trip" has named the ticket, "a return flight" is its second half.
  const isSecondHalf = sentence.claimsOf('ticket').length > 0 && sentence.follows(start, A_RETURN_FLIGHT);
  if (
    [COMING_BACK, BACK_AT_A_PLACE].some((lead) => sentence.follows(start, lead)) ||
    isNamedAfter ||
    isSecondHalf
  )
    return 'back';
  const gap = sentence.wordsOf({ start: previous?.end ?? 0, end: start }).join(' ');
  const backCue = [...gap.matchAll(CUE)].pop()?.[1];
  // "Out 3 June, in 10 June"
  const isInbound = /^(?:, )?in$/.test(gap) && namesDays(mention);
  // "5 March out, 8 March back"
  const isMarkedAfter = sentence.match(mention.end, BACK_AFTER);
  if (previous) return backCue || isInbound || isMarkedAfter ? 'back' : 'out';
  const isOneDay = mention.terms.length === 1 && namesDays(mention);
  const isUnclear =
    SPEAKS_OF_COMING_BACK.test(gap) || (isOneDay && sentence.follows(start, RETURN_OF_EITHER_KIND));
  return isUnclear && !sentence.follows(start, LEAVING) ? 'unclear' : 'out';
}

export function directionsOf(sentence: Sentence, mentions: DateMention[]): Direction[] {
  const directions = mentions.map((mention, index) => directionOf(sentence, mention, mentions[index - 1]));
  // The other date settles it: "return 20 July, leaving on the 3rd".
  if (directions[0] === 'unclear' && directions.includes('back')) directions[0] = 'out';
  if (
    directions[0] === 'unclear' &&
    directions.includes('out') &&
    /leav|depart|out/.test(gapAfterFirst(sentence, mentions))
  ) {
    directions[0] = 'back';
  }
  return directions;
}

const gapAfterFirst = (sentence: Sentence, [first, second]: DateMention[]) =>
  sentence.wordsOf({ start: first!.end, end: second!.start }).join(' ');

/** The mention with the words that made it excluded, or the way back. */
export function withDirectionWords(sentence: Sentence, mention: Stretch): Stretch {
  const { start, end } = sentence.withLead(sentence.withLead(mention, EXCLUDED), BACK_WORD);
  return {
    start,
    end: sentence.subjectAt(end - 1) === 'return' ? (sentence.match(end, BACK_AFTER)?.end ?? end) : end,
  };
}

const BACK_WORD = leadIn(`(?:back|end|ends)${LIGHT_WORDS}`);
