import { distance } from 'fastest-levenshtein';
import { areasByName } from './areas';
import { scheduledAirports, type Airport } from './catalog';
import { otherCityNames } from './cities';
import { foldText } from './fold';
import { lazy } from './lazy';
import { RANK } from './packed';

interface Spelling {
  folded: string;
  sound: string;
  /** A bit for each letter that is written or heard, and for each that is both. */
  anyLetters: number;
  sureLetters: number;
}

export interface KnownName extends Spelling {
  /** The best-known airport that goes by it. */
  airport: Airport;
}

const SHORTEST = 4;
const SHORTEST_BEGINNING = 6;
const SHORTEST_FOR_TWO_SLIPS = 8;
const LONGEST = 30;
const MAX_GUESSES = 3;

const SAME_SOUND: Record<string, string> = {
  ph: 'f',
  c: 'k',
  q: 'k',
  y: 'i',
  z: 's',
  oo: 'u',
  ou: 'u',
  ee: 'i',
  ' ': '',
};

/** Removes the differences that are not heard: "Filadelfia" and "Philadelphia", "Manilla" and "Manila". */
const soundOf = (folded: string) =>
  folded.replace(/ph|o[ou]|ee|[cqyz ]/g, (letters) => SAME_SOUND[letters]!).replace(/(.)\1+/g, '$1');

function lettersOf(text: string): number {
  let bits = 0;
  for (let at = 0; at < text.length; at++) bits |= 1 << (text.charCodeAt(at) & 31);
  return bits;
}

function spellingOf(folded: string): Spelling {
  const sound = soundOf(folded);
  const written = lettersOf(folded);
  const heard = lettersOf(sound);
  return { folded, sound, anyLetters: written | heard, sureLetters: written & heard };
}

/** The words of an airport's name that are not its city's: "heathrow", "charles de gaulle". */
export function ownName({ name, city }: Airport): string {
  return name === city ? '' : foldText(name.replace(city, ''));
}

/** Cities with a sizeable airport, the busy airports themselves, and areas. */
const knownNames = lazy(() => {
  const names = new Map<string, KnownName>();
  const add = (folded: string, airport: Airport) => {
    if (folded.length >= SHORTEST && !names.has(folded))
      names.set(folded, { ...spellingOf(folded), airport });
  };
  for (const airport of scheduledAirports()) {
    if (airport.rank < RANK.large) break;
    for (const name of [airport.city, ...otherCityNames(airport.code)]) add(foldText(name), airport);
    if (airport.rank >= RANK.busy) add(ownName(airport), airport);
  }
  for (const [name, { airports }] of areasByName()) add(name, airports[0]!);
  return [...names.values()];
});

const sorted = (text: string) => [...text].sort().join('');

/** Letters added, lost or changed. Two that changed places are one slip. */
export function slipsBetween(typed: string, known: string): number {
  const slips = distance(typed, known);
  return slips === 2 && sorted(typed) === sorted(known) ? 1 : slips;
}

/**
 * The names that folded text may be a misspelling of, likeliest first.
 * With `mayBeUnfinished`, also the busy places whose beginning it may be a misspelling of.
 */
export function namesSpelledLike(folded: string, mayBeUnfinished = false): KnownName[] {
  const { sound, anyLetters, sureLetters } = spellingOf(folded.slice(0, LONGEST));
  if (sound.length < SHORTEST) return [];
  const allowed = folded.length >= SHORTEST_FOR_TWO_SLIPS ? 2 : 1;
  const takesBeginnings = mayBeUnfinished && folded.length >= SHORTEST_BEGINNING;
  const slipsTo = (typed: string, known: string) =>
    Math.abs(typed.length - known.length) > allowed ? Infinity : slipsBetween(typed, known);
  const begins = (known: string) =>
    [0, 1].some((lost) => slipsTo(sound, known.slice(0, sound.length + lost)) <= 1);

  const guesses: { name: KnownName; slips: number }[] = [];
  for (const name of knownNames()) {
    // Each slip brings in at most one letter and takes at most one out, which spares measuring most names.
    const added = sureLetters & ~name.anyLetters;
    const addedButOne = added & (added - 1);
    if ((allowed > 1 ? addedButOne & (addedButOne - 1) : addedButOne) !== 0 || name.folded === folded)
      continue;
    let lost = name.sureLetters & ~anyLetters;
    for (let slip = 0; slip < allowed; slip++) lost &= lost - 1;

    const slips = lost === 0 ? Math.min(slipsTo(folded, name.folded), slipsTo(sound, name.sound)) : Infinity;
    const mayBegin = takesBeginnings && addedButOne === 0 && name.sound[0] === sound[0];
    if (slips <= allowed) guesses.push({ name, slips });
    else if (mayBegin && name.airport.rank >= RANK.busy && begins(name.sound))
      guesses.push({ name, slips: allowed + 1 });
  }
  return guesses
    .sort((a, b) => a.slips - b.slips || b.name.airport.rank - a.name.airport.rank)
    .slice(0, MAX_GUESSES)
    .map(({ name }) => name);
}
