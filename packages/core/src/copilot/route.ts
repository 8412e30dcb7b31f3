import { isCommonWord } from './commonWords';
import type { CopilotDraft } from './draft';
import { findPlaces, type PlaceMention } from './placeMentions';
import { placeByPartOfName, suggestionsFor, type NamedPlace } from './placeNames';
import { leadIn, phrase, type Sentence } from './sentence';
import { assignSides, gap, joinChoices, repeats, type Candidate, type Side } from './sides';

type RouteFields = Pick<CopilotDraft, Side | 'origin_codes' | 'dest_codes' | 'unknown_places'> & {
  /** For each side. Once a side is in doubt, the place that was read there leads its suggestions. */
  suggestions: Record<Side, (isInDoubt: boolean) => string[][] | undefined>;
};

const OFF_ROUTE = leadIn(
  '(?:via|through|thru|not|except|anywhere but|(?:other|rather) than|instead of|avoid|avoiding|(?:cant|cannot) (?:do|leave|fly|go)|not in|forget(?: about)?|(?:dont|not) (?:(?:want|like|wish) to|wanna) (?:go|fly|travel)|already been|(?:walk|(?:then|and)(?: take| get)?(?: a| the)? (?:drive|driving|train|bus|ferry))(?: over| on| down| up)?(?= (?:from|to) )|with|air|(?:stop|stopover|layover|stopping|connecting) (?:in|at))(?: from| to)?',
);
const FARTHER_ON = /^(?:,|and|, and|(?:, )?(?:and )?then(?: on)?(?: to)?|or(?: maybe| to| from)?|to|-)$/;
const AIRLINE = phrase('air|airlines?|airways');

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
    // Even a small town's name is no part of the date beside it.
    const isName = other.isSure || other.side || /^[A-Z][a-z]{3}/.test(sentence.typed(other));
    if (chosen.some(([, one]) => one === other) || !other.place || !isName) continue;
    if (chosen.some(([, one]) => repeats(other, one))) {
      sentence.take(undefined, other);
      continue;
    }
    const rivalled = chosen.filter(
      ([side, one]) =>
        (other.side === side && !other.place?.area) ||
        (one.end <= other.start &&
          !sentence.isFullStop(one.end) &&
          FARTHER_ON.test(gap(sentence, one, other))),
    );
    sentence.doubt(other, ...rivalled.map(([side]) => side));
  }
}

/** An English word with no capital is no place. Nor is any other, where places have one: "to vlog about Hamburg". */
function withoutPlainTalk(sentence: Sentence, mentions: PlaceMention[]): PlaceMention[] {
  const hasCapital = (mention: PlaceMention) => /^[^a-z]/.test(sentence.typed(mention));
  const sure = mentions.filter(({ isSure }) => isSure);
  const usesCapitals = sure.length > 0 && sure.every(hasCapital);
  return mentions.filter((mention) => {
    if (mention.place || hasCapital(mention) || sentence.word(mention.start - 1) === 'from') return true;
    const words = sentence.wordsOf(mention);
    if (words.every(isCommonWord)) return false;
    const isLikeAPlace = suggestionsFor(words.join(' '), undefined).length > 0;
    return isLikeAPlace || (!usesCapitals && sentence.word(mention.start - 1) !== 'the');
  });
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
