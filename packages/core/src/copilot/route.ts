import type { CopilotDraft } from './draft';
import { findPlaces, type PlaceMention } from './placeMentions';
import { isWellKnown, placeByPartOfName, suggestionsFor, type NamedPlace } from './placeNames';
import { leadIn, phrase, type Sentence } from './sentence';
import { AMBIGUOUS_NAMES, isJoiningWord } from './vocabulary';

type Side = 'origin' | 'destination';
type RouteFields = Pick<CopilotDraft, Side | 'origin_codes' | 'dest_codes' | 'unknown_places'> & {
  /** For each side. Once a side is in doubt, the place that was read there leads its suggestions. */
  suggestions: Record<Side, (isInDoubt: boolean) => string[][] | undefined>;
};

/** One place, or several joined by "or". */
interface Candidate extends PlaceMention {
  choices: PlaceMention[];
  side?: Side;
}

const FILLER = '(?: (?:the|either|sunny|beautiful|lovely|any|all|near|around|central|(?:city|town) of))*';
const FROM = leadIn(
  `(?:from|frm|form|out of|outta|ex|leaving|departing|leaves?|departs?|flee|escape|(?:origin|departure|starting)(?: city| airport| point)?(?: is| will be| would be)?|` +
    `(?:live|living|based|located|stuck|here|(?:im|am|were|we are)(?: currently| here| now| out)?|live and work|i work|from (?:my )?home|(?:start|starting)(?: out)?) (?:in|at))${FILLER}`,
);
const TO = leadIn(
  `(?:to|into|2|towards|destination(?: is| will be| would be)?|visit|visiting|check out|explore|(?:arriving|landing) (?:in|at))${FILLER}`,
);
/** Here "to" leads a verb, so an unknown word after it is no place. */
const INFINITIVE = leadIn(
  '(?:want|wants|like|love|need|hope|hoping|plan|planning|looking|trying|have|able|happy|willing|nice|how) to',
);
const OFF_ROUTE = leadIn(
  '(?:via|through|thru|not|except|anywhere but|(?:other|rather) than|instead of|avoid|avoiding|with|air|(?:stop|stopover|layover|stopping|connecting) (?:in|at))(?: from| to)?',
);
const IS_HOME = phrase(
  '(?:is|being|as) (?:where i (?:live|am|call home)|(?:my )?home|(?:the|my) (?:origin|(?:point of )?departure|starting point))',
);
const WANTED_IN = leadIn(
  '(?:#|be|trip|holiday|vacation|honeymoon|getaway|break|week|weekend|stay|hotel|package|packages|place|something|anything|available|' +
    'have|to \\S+|spend \\S+|meeting|conference|business|interview|a wedding|do|party|festival|concert|reunion|internship|ski|skiing) in',
);
const WHEREABOUTS = leadIn('(?:be|being|staying|currently) in');
const FARTHER_ON = /^(?:,|and|, and|(?:, )?(?:and )?then(?: on)?(?: to)?|or(?: maybe| to| from)?|to|-)$/;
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
  return (
    isSure || !place || (word.length > 3 && !AMBIGUOUS_NAMES.has(word)) || isJoiningWord(sentence.word(end))
  );
}

function sideByLeadIn(sentence: Sentence, candidate: Candidate): Side | undefined {
  if (!couldBePlace(sentence, candidate)) return undefined;
  if (sentence.follows(candidate.start, FROM) || sentence.match(candidate.end, IS_HOME)) return 'origin';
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
  return /^(?:to|2|til|till)(?: the| sunny)?$/.test(link);
}

/** "Nice in July": a doubtful name that is the whole subject of a request. */
function standsAlone(sentence: Sentence, { place, start, end }: Candidate): boolean {
  const isSetApart =
    isJoiningWord(sentence.word(start - 1)) &&
    !sentence.follows(start, NOT_A_PLACE_BEFORE) &&
    !!sentence.match(end, PHRASE_END);
  return !!place && isWellKnown(place) && sentence.hasTakenWords && isSetApart;
}

const isIn = (place: NamedPlace | undefined, area: NamedPlace | undefined) =>
  area?.area?.airports.some(({ code }) => place?.codes.includes(code)) === true;

/** Whether it names a place of `chosen` again, or the country around it. */
const repeats = ({ place }: Candidate, chosen: Candidate | undefined) =>
  chosen?.choices.some(
    (one) => isIn(one.place, place) || one.place?.codes.some((code) => place?.codes.includes(code)),
  ) === true;

function assignSides(sentence: Sentence, candidates: Candidate[]): Partial<Record<Side, Candidate>> {
  for (const candidate of candidates) candidate.side = sideByLeadIn(sentence, candidate);
  candidates.forEach((left, index) => {
    const right = candidates[index + 1];
    if (right && isPair(sentence, left, right)) [left.side, right.side] = ['origin', 'destination'];
    else if (left.isSure && sentence.match(left.end, OPEN_ENDED)) left.side ??= 'origin';
  });

  const best = (side: Side) => {
    const onSide = candidates.filter((candidate) => candidate.side === side);
    const exact = onSide.filter(({ place }) => !place?.area);
    return exact.find(({ isSure }) => isSure) ?? onSide.find(({ place }) => place) ?? onSide[0];
  };
  let origin = best('origin');
  let destination = best('destination');
  // "To Spain, ideally Seville"
  const within = candidates.find(
    ({ side, place }) => !side && place && !place.area && isIn(place, destination?.place),
  );
  if (within) destination = within;
  const loose = candidates.filter(
    (one) =>
      !one.side &&
      one.isSure &&
      sentence.word(one.start - 1) !== 'of' &&
      one !== within &&
      !repeats(one, origin) &&
      !repeats(one, destination),
  );
  const [first, second] = loose;
  if (!origin && !destination && first && second) {
    // "Dublin, Faro" is a route. With other words between two places, nothing says which is which.
    if (!/^[,#/ -]*$/.test(gap(sentence, first, second))) return {};
    origin = loose.shift();
  }
  // "To Rome for Paris fashion week", "a wedding in Siena, flying to Pisa": the trip starts at neither.
  const isStart =
    first && (sentence.word(first.start - 1) !== 'in' || sentence.follows(first.start, WHEREABOUTS));
  if (!origin && destination && isStart && !first.place?.area && first.start < destination.start)
    origin = loose.shift();
  // With no origin, "I got married in Kobe" may name either end.
  const isEitherEnd =
    !origin &&
    loose[0] &&
    sentence.word(loose[0].start - 1) === 'in' &&
    !sentence.follows(loose[0].start, WANTED_IN);
  if (!isEitherEnd)
    destination ??=
      loose[0] ?? candidates.find((candidate) => !candidate.side && standsAlone(sentence, candidate));
  return { origin, destination };
}

function readSide(sentence: Sentence, side: Side, candidate: Candidate | undefined) {
  const places: NamedPlace[] = [];
  const unknown: string[] = [];
  const others: string[][] = [];
  for (const choice of candidate?.choices ?? []) {
    const words = sentence.wordsOf(choice).join(' ');
    const place = choice.place ?? placeByPartOfName(words);
    others.push(...suggestionsFor(words, place));
    if (place) places.push(place);
    else unknown.push(sentence.typed(choice));
  }
  const codes = [...new Set(places.flatMap((place) => place.codes))];
  if (candidate && unknown.length > 0) sentence.doubtPlace(candidate, side);
  else if (candidate && places.some((place) => place.codes.length === 0)) {
    // A country is understood, and still leaves its side to be picked.
    sentence.take(undefined, candidate);
    sentence.unsettled.add(side);
  } else if (candidate) sentence.take(side, candidate);

  return {
    name: [...new Set(places.map(({ name }) => name))].join(' or ') || undefined,
    codes: codes.length > 0 ? codes : undefined,
    unknown,
    suggest(isInDoubt: boolean) {
      const all = isInDoubt && codes.length > 0 ? [codes, ...others] : others;
      return all.length > 0 ? all : undefined;
    },
  };
}

/** A third place is reported. It empties a side when it could as well be that side: "to Rome and then Paris". */
function doubtOtherPlaces(
  sentence: Sentence,
  candidates: Candidate[],
  sides: Partial<Record<Side, Candidate>>,
) {
  const chosen = Object.entries(sides).filter((entry): entry is [Side, Candidate] => entry[1] !== undefined);
  for (const other of candidates) {
    if (chosen.some(([, one]) => one === other) || !other.place || !(other.isSure || other.side)) continue;
    if (chosen.some(([, one]) => repeats(other, one))) {
      sentence.take(undefined, other);
      continue;
    }
    const rivalled = chosen.filter(
      ([side, one]) =>
        other.side === side || (one.end <= other.start && FARTHER_ON.test(gap(sentence, one, other))),
    );
    sentence.doubt(other, ...rivalled.map(([side]) => side));
  }
}

/** Where places are written with a capital, an unknown word without one is no place: "to blog about Hamburg". */
function withoutPlainTalk(sentence: Sentence, mentions: PlaceMention[]): PlaceMention[] {
  const hasCapital = (mention: PlaceMention) => /^[^a-z]/.test(sentence.typed(mention));
  const sure = mentions.filter(({ isSure }) => isSure);
  const usesCapitals = sure.length > 0 && sure.every(hasCapital);
  return mentions.filter(
    (mention) =>
      mention.place ||
      hasCapital(mention) ||
      suggestionsFor(sentence.wordsOf(mention).join(' '), undefined).length > 0 ||
      (!usesCapitals && sentence.word(mention.start - 1) !== 'the') ||
      sentence.word(mention.start - 1) === 'from',
  );
}

export function readRoute(sentence: Sentence): RouteFields {
  const mentions = withoutPlainTalk(sentence, findPlaces(sentence)).filter((mention) => {
    const withLead = sentence.withLead(mention, OFF_ROUTE);
    const airline = sentence.match(mention.end, AIRLINE);
    if (airline || (withLead.start < mention.start && mention.isSure)) {
      sentence.doubt({ start: airline ? mention.start : withLead.start, end: airline?.end ?? mention.end });
    }
    return !airline && withLead.start === mention.start;
  });
  const candidates = joinChoices(sentence, mentions);
  const sides = assignSides(sentence, candidates);
  doubtOtherPlaces(sentence, candidates, sides);
  const toAt = (sides.destination?.start ?? 0) - 1;
  if (sentence.word(toAt) === '2') sentence.take(undefined, { start: toAt, end: toAt + 1 });
  const origin = readSide(sentence, 'origin', sides.origin);
  const destination = readSide(sentence, 'destination', sides.destination);
  const unknown = [...origin.unknown, ...destination.unknown];
  return {
    origin: origin.name,
    origin_codes: origin.codes,
    destination: destination.name,
    dest_codes: destination.codes,
    unknown_places: unknown.length > 0 ? unknown : undefined,
    suggestions: { origin: origin.suggest, destination: destination.suggest },
  };
}
