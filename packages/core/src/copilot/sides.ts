/** Works out which of a sentence's places is the origin and which the destination. */
import { isCommonWord } from './commonWords';
import type { PlaceMention } from './placeMentions';
import { isWellKnown, type NamedPlace } from './placeNames';
import { leadIn, phrase, type Sentence } from './sentence';
import { AMBIGUOUS_NAMES, isJoiningWord } from './vocabulary';

export type Side = 'origin' | 'destination';

/** One place, or several joined by "or". */
export interface Candidate extends PlaceMention {
  choices: PlaceMention[];
  side?: Side;
}

const FILLER = '(?: (?:the|either|sunny|beautiful|lovely|any|all|near|around|central|(?:city|town) of))*';
const FROM = leadIn(
  `(?:from|frm|fro|form|out of|get out|outta|ex|leaving|departing|leaves?|departs?|flee|escape|from (?:my|our) (?:home|hometown|city) of|(?:origin|departure|starting)(?: city| airport| point| location)?(?: is| will be| would be)?|` +
    `(?:live|s?he lives|living|reside|settled|based|located|stuck(?: [a-z]+)?|here|(?:from|out of) (?:my |our |the )?(?:homes?|airport)|(?:i|we) go to (?:school|college|uni|university)|(?:im|am|were|we are)(?: currently(?: staying)?| presently| here| now| out)?|leaving|depart|departing|departure|catch (?:the|a|my) (?:plane|flight)|live and work|i work|(?:start|starting)(?: out)?) (?:in|at))${FILLER}`,
);
const TO = leadIn(
  `(?:to|into|2|towards|(?:destination|arrival)(?: city| airport)?(?: is| will be| would be)?|visit|visiting|check out|explore|(?:need|have|got|want) to be in|(?:arriving|landing) (?:in|at))${FILLER}`,
);
/** "Anything in Kobe?" asks for it as plainly as "to Kobe" does. */
const ASKED_ABOUT = leadIn(
  '(?:anything|something|(?:is|whats|anything|you have) available|options|packages?|(?:you|whatcha) (?:have|got|offer)) in',
);
/** Here "to" leads a verb, so an unknown word after it is no place. */
const INFINITIVE = leadIn(
  '(?:want|wants|like|love|need|hope|hoping|plan|planning|looking|trying|have|able|happy|willing|nice|how) to',
);
const IS_HOME = phrase(
  'based(?! in )|(?:is|being|as) (?:where (?:i|we) (?:live|am|are|call home)|(?:my )?home|(?:the|my) (?:origin|(?:point of )?departure|starting point))',
);
/** Where someone is or was, which may be either end of the trip. */
const PRESENT_IN = leadIn(
  '(?:am|is|are|was|were|been|lived|born|you|married|school|college)(?: [a-z]+ing)? in',
);
/** These put a place forward without saying "to". */
const PROPOSED = leadIn(
  '(?:how|what|hows) about|check|try|book|do|(?:look|looking) (?:at|into)|considering|thinking(?: of| about)?|fancy|maybe|perhaps|guess|(?:one|considering|list|choice) is',
);
const IS_REMARKED_ON = phrase('is|was|sounds|looks|seems|would|wants|needs');
const NAMES_A_TRIP = phrase('trips?|flights?|packages?');
const FROM_THERE = phrase('(?:from|out of) t?here');
const WHEREABOUTS = leadIn('(?:be|being|staying|currently) in');
const OPEN_ENDED = phrase('to (?:anywhere|somewhere|wherever|the|a|#|$)');
/** Stricter than a joining word: "nice flights" and "nice and cheap" go on. */
const PHRASE_END = phrase('#|,|-|$|in|on|for|from|under|below|max|between');
const NOT_A_PLACE_BEFORE = leadIn('a|an|the|be|is|its|very|really|so|somewhere|something|anywhere|my|our');

export const gap = (sentence: Sentence, left: PlaceMention, right: PlaceMention) =>
  sentence.wordsOf({ start: left.end, end: right.start }).join(' ');

export function joinChoices(sentence: Sentence, mentions: PlaceMention[]): Candidate[] {
  const candidates: Candidate[] = [];
  for (const mention of mentions) {
    const last = candidates[candidates.length - 1];
    const isName = mention.place || sentence.hasCapital(mention.start);
    const link = last?.place && isName ? gap(sentence, last, mention).replace(/^, or$/, 'or') : '';
    const isListed =
      link === ',' && sentence.word(mention.end + Number(sentence.word(mention.end) === ',')) === 'or';
    // With only two places, "LHR/BCN" is the route.
    if (last && (link === 'or' || isListed || (link === '/' && mentions.length > 2))) {
      last.choices.push(mention);
      last.end = mention.end;
    } else candidates.push({ ...mention, choices: [mention] });
  }
  return candidates;
}

/** A doubtful name has to end its phrase: "to Split in May", but not "to split the cost". */
function couldBePlace(sentence: Sentence, { isSure, place, start, end }: Candidate): boolean {
  const word = sentence.word(start);
  if (isSure || !place || isJoiningWord(sentence.word(end))) return true;
  return !AMBIGUOUS_NAMES.has(word) && (word.length > 3 || (isWellKnown(place) && !isCommonWord(word)));
}

function sideByLeadIn(sentence: Sentence, candidate: Candidate): Side | undefined {
  if (!couldBePlace(sentence, candidate)) return undefined;
  if (sentence.follows(candidate.start, FROM) || sentence.match(candidate.end, IS_HOME)) return 'origin';
  const isLeftLater =
    sentence.word(candidate.start - 1) === 'in' &&
    candidate.place &&
    sentence.findAll(FROM_THERE).some(({ start }) => start >= candidate.end);
  if (isLeftLater) return 'origin';
  if (candidate.place && !candidate.place.area && sentence.follows(candidate.start, ASKED_ABOUT))
    return 'destination';
  const isVerb = !candidate.isSure && sentence.follows(candidate.start, INFINITIVE);
  return sentence.follows(candidate.start, TO) && !isVerb ? 'destination' : undefined;
}

/** Whether the two read as a route: "X to Y", "X-Y", "between X and Y" or just "X Y". */
function isPair(sentence: Sentence, left: Candidate, right: Candidate): boolean {
  if (left.side === 'destination' || right.side === 'origin' || !couldBePlace(sentence, right)) return false;
  if (!left.isSure && !left.side && sentence.follows(left.start, NOT_A_PLACE_BEFORE)) return false;
  const link = gap(sentence, left, right);
  if (link === 'and') return sentence.word(left.start - 1) === 'between';
  const isAnchored = left.isSure || right.isSure;
  const areKnown = !!left.place && !!right.place;
  if (link === '-') return areKnown || (isAnchored && !!sentence.tokens[right.start]?.attached);
  if (link === '' || link === '/') {
    // "Flights fro Philly" names no FRO.
    const isLikely = ({ place, start }: Candidate) =>
      place && (isWellKnown(place) || (isAnchored && sentence.word(start).length > 3));
    const areLikely = [left, right].every(
      (one) => one.isSure || isLikely(one) || sentence.standsOut(one.start),
    );
    return areKnown && areLikely && (left.isSure || !!sentence.match(right.end, PHRASE_END));
  }
  return /^(?:to|too|2|til|till)(?: the| sunny)?$/.test(link);
}

/** "Nice in July": a doubtful name that is the whole subject of a request. */
function standsAlone(sentence: Sentence, { place, start, end }: Candidate): boolean {
  const isSetApart =
    isJoiningWord(sentence.word(start - 1)) &&
    !sentence.follows(start, NOT_A_PLACE_BEFORE) &&
    !!sentence.match(end, PHRASE_END);
  return !!place && isWellKnown(place) && sentence.hasTakenWords && isSetApart;
}

/** A lesser place, where its name has no other meaning: "what is there in leon", "how about Kobe". */
function isPutForward(sentence: Sentence, { place, start, end }: Candidate): boolean {
  const word = sentence.word(start);
  const isOnlyAName = word.length > 3 && !isCommonWord(word) && !AMBIGUOUS_NAMES.has(word);
  const opensSentence = start === 0 || sentence.isFullStop(start - 1);
  const isSubject =
    opensSentence && (isJoiningWord(sentence.word(end)) || !!sentence.match(end, IS_REMARKED_ON));
  const isLedTo = sentence.word(start - 1) === 'in' || sentence.follows(start, PROPOSED);
  if (!place) return false;
  if (!isOnlyAName) return isLedTo && isWellKnown(place) && sentence.isTitled(start);
  return isLedTo || isSubject || !!sentence.match(end, NAMES_A_TRIP);
}

const isIn = (place: NamedPlace | undefined, area: NamedPlace | undefined) =>
  area?.area?.airports.some(({ code }) => place?.codes.includes(code)) === true;

/** Whether it names a place of `chosen` again, or the country around it. */
export const repeats = ({ place }: Candidate, chosen: Candidate | undefined) =>
  chosen?.choices.some(
    (one) => isIn(one.place, place) || one.place?.codes.some((code) => place?.codes.includes(code)),
  ) === true;

/** "To Rome for Paris fashion week", "a wedding in Siena, flying to Pisa": the trip starts at neither. */
function isStart(sentence: Sentence, { place, start, end }: Candidate, destination: Candidate): boolean {
  if (place?.area || start > destination.start || sentence.match(end, IS_REMARKED_ON)) return false;
  return sentence.word(start - 1) !== 'in' || sentence.follows(start, WHEREABOUTS);
}

export function assignSides(sentence: Sentence, candidates: Candidate[]): Partial<Record<Side, Candidate>> {
  for (const candidate of candidates) candidate.side = sideByLeadIn(sentence, candidate);
  const hasOrigin = candidates.some(({ side }) => side === 'origin');
  const firstPlace = candidates.find(({ place }) => place);
  candidates.forEach((left, index) => {
    const right = candidates[index + 1];
    // With no other origin, the first "to" of "to Leeds to Faro" is a slip for "from".
    const areTwoPlaces = left.place && right?.place && !repeats(left, right);
    if (!hasOrigin && left === firstPlace && areTwoPlaces && gap(sentence, left, right) === 'to')
      left.side = undefined;
    if (right && isPair(sentence, left, right)) [left.side, right.side] = ['origin', 'destination'];
    else if (left.isSure && sentence.match(left.end, OPEN_ENDED)) left.side ??= 'origin';
  });

  const best = (side: Side) => {
    const onSide = candidates.filter((candidate) => candidate.side === side);
    const exact = onSide.filter(({ place }) => !place?.area);
    return exact.find(({ isSure }) => isSure) ?? onSide.find(({ place }) => place) ?? onSide[0];
  };
  const origin = best('origin');
  let destination = best('destination');
  // "To Spain, ideally Seville"
  const within = candidates.find(
    ({ side, place }) => !side && place && !place.area && isIn(place, destination?.place),
  );
  if (within) destination = within;
  const loose = candidates.filter(
    (one) =>
      !one.side &&
      ((one.isSure && sentence.word(one.start - 1) !== 'of') || isPutForward(sentence, one)) &&
      one !== within &&
      !candidates.some((other) => (other.side || other === within) && repeats(one, other)),
  );
  const proposed = loose.filter(({ start }) => sentence.follows(start, PROPOSED));
  const choice = proposed.length === 1 ? proposed[0] : undefined;
  const [first, second] = loose.filter((one, index) => index === 0 || !repeats(one, loose[0]));
  if (!first)
    return {
      origin,
      destination: destination ?? candidates.find((one) => !one.side && standsAlone(sentence, one)),
    };
  if (origin) return { origin, destination: destination ?? choice ?? (second ? undefined : first) };
  if (destination) return { origin: isStart(sentence, first, destination) ? first : undefined, destination };
  // "Dublin, Faro" is a route. With other words between two places, at most one is known to be meant.
  if (second)
    return /^[,#/ -]*$/.test(gap(sentence, first, second))
      ? { origin: first, destination: second }
      : { destination: choice };
  const opensWithIn = first.start === 1 && sentence.word(0) === 'in';
  return opensWithIn || sentence.follows(first.start, PRESENT_IN) ? {} : { destination: first };
}
