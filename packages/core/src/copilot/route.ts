import type { CopilotDraft } from './draft';
import { findPlaces, type PlaceMention } from './placeMentions';
import { isWellKnown, placeByPartOfName, type NamedPlace } from './placeNames';
import { leadIn, phrase, type Sentence } from './sentence';
import { isJoiningWord } from './vocabulary';

type Side = 'origin' | 'destination';
type RouteFields = Pick<CopilotDraft, Side | 'origin_codes' | 'dest_codes' | 'unknown_places'>;

/** One place, or several joined by "or". */
interface Candidate extends PlaceMention {
  choices: PlaceMention[];
  side?: Side;
}

const FILLER =
  '(?: (?:the|either|sunny|beautiful|lovely|any|all|near|around|north|south|east|west|central|of))*';
const FROM = leadIn(
  `(?:from|frm|form|out of|ex|origin|leaving|departing|leave|depart|(?:live|living|based|im|am|were|from (?:my )?home) in)${FILLER}`,
);
const TO = leadIn(`(?:to|into|2|towards|destination|visit|visiting|(?:arriving|landing) (?:in|at))${FILLER}`);
/** Here "to" leads a verb, so an unknown word after it is no place. */
const INFINITIVE = leadIn(
  '(?:want|wants|like|love|need|hope|hoping|plan|planning|looking|trying|have|able|happy|willing|nice|how) to',
);
const OFF_ROUTE = leadIn(
  '(?:via|through|thru|not|except|avoid|avoiding|with|air|(?:stop|stopover|layover|stopping|connecting) (?:in|at))(?: from| to)?',
);
const AIRLINE = phrase('air|airlines?|airways');
const OPEN_ENDED = phrase('to (?:anywhere|somewhere|wherever|the|a|#|$)');
/** Stricter than a joining word: "nice flights" and "nice and cheap" go on. */
const PHRASE_END = phrase('#|,|-|$|in|on|for|from|under|below|max|between');
const NOT_A_PLACE_BEFORE = leadIn('a|an|the|be|is|its|very|really|so|somewhere|something|anywhere|my|our');

const gap = (sentence: Sentence, left: PlaceMention, right: PlaceMention) =>
  sentence.wordsOf({ start: left.end, end: right.start }).join(' ');

function joinChoices(sentence: Sentence, mentions: PlaceMention[]): Candidate[] {
  const candidates: Candidate[] = [];
  for (const mention of mentions) {
    const last = candidates[candidates.length - 1];
    const isName = mention.place || /^[A-Z]/.test(sentence.typed(mention));
    const link = last?.place && isName ? gap(sentence, last, mention) : '';
    // With only two places, "LHR/BCN" is the route.
    if (last && (link === 'or' || (link === '/' && mentions.length > 2))) {
      last.choices.push(mention);
      last.end = mention.end;
    } else candidates.push({ ...mention, choices: [mention] });
  }
  return candidates;
}

/** A doubtful name has to end its phrase: "to Split in May", but not "to split the cost". */
const couldBePlace = (sentence: Sentence, { isSure, place, end }: Candidate) =>
  isSure || !place || isJoiningWord(sentence.word(end));

function sideByLeadIn(sentence: Sentence, candidate: Candidate): Side | undefined {
  if (!couldBePlace(sentence, candidate)) return undefined;
  if (sentence.follows(candidate.start, FROM)) return 'origin';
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
    const areLikely = isAnchored || [left, right].every(({ place }) => place && isWellKnown(place));
    return areKnown && areLikely && (left.isSure || !!sentence.match(right.end, PHRASE_END));
  }
  return /^(?:to|2)(?: the| sunny)?$/.test(link);
}

/** "Nice in July": a doubtful name that is the whole subject of a request. */
function standsAlone(sentence: Sentence, { place, start, end }: Candidate): boolean {
  const isSetApart = isJoiningWord(sentence.word(start - 1)) && !!sentence.match(end, PHRASE_END);
  return !!place && isWellKnown(place) && sentence.hasTakenWords && isSetApart;
}

function assignSides(sentence: Sentence, candidates: Candidate[]): Partial<Record<Side, Candidate>> {
  for (const candidate of candidates) candidate.side = sideByLeadIn(sentence, candidate);
  candidates.forEach((left, index) => {
    const right = candidates[index + 1];
    if (right && isPair(sentence, left, right)) [left.side, right.side] = ['origin', 'destination'];
    else if (left.isSure && sentence.match(left.end, OPEN_ENDED)) left.side ??= 'origin';
  });

  const best = (side: Side) => {
    const onSide = candidates.filter((candidate) => candidate.side === side);
    return onSide.find(({ isSure }) => isSure) ?? onSide.find(({ place }) => place) ?? onSide[0];
  };
  let origin = best('origin');
  let destination = best('destination');
  const loose = candidates.filter(({ side, isSure }) => !side && isSure);
  if (!origin && !destination && loose.length > 1) origin = loose.shift();
  // "To Rome for Paris fashion week": only a place named earlier can be where the trip starts.
  if (!origin && destination && loose[0] && loose[0].start < destination.start) origin = loose.shift();
  destination ??=
    loose[0] ?? candidates.find((candidate) => !candidate.side && standsAlone(sentence, candidate));
  return { origin, destination };
}

function placeOf(
  sentence: Sentence,
  candidate?: Candidate,
): { name?: string; codes?: string[]; unknown: string[] } {
  const places: NamedPlace[] = [];
  const unknown: string[] = [];
  for (const choice of candidate?.choices ?? []) {
    const place = choice.place ?? placeByPartOfName(sentence.wordsOf(choice).join(' '));
    if (place) places.push(place);
    else unknown.push(sentence.typed(choice));
  }
  if (places.length === 0) return { unknown };
  const names = new Set(places.map(({ name }) => name));
  return {
    name: [...names].join(' or '),
    codes: [...new Set(places.flatMap(({ codes }) => codes))],
    unknown,
  };
}

export function readRoute(sentence: Sentence): RouteFields {
  const mentions = findPlaces(sentence).filter(
    ({ start, end }) => !sentence.follows(start, OFF_ROUTE) && !sentence.match(end, AIRLINE),
  );
  const sides = assignSides(sentence, joinChoices(sentence, mentions));
  const origin = placeOf(sentence, sides.origin);
  const destination = placeOf(sentence, sides.destination);
  const unknown = [...origin.unknown, ...destination.unknown];
  return {
    origin: origin.name,
    origin_codes: origin.codes,
    destination: destination.name,
    dest_codes: destination.codes,
    unknown_places: unknown.length > 0 ? unknown : undefined,
  };
}
