import { dayFromNumber } from '@fpt/core/dates';
import { MAX_RANGE_DAYS, type DaySpan, type Route, type Trip } from '@fpt/core/trips';
import { MAX_PAIRS_PER_CALL, type FareQuery } from './provider';

/** The days that some alerts want on one set of airport pairs. */
export interface Need {
  route: Route;
  days: readonly DaySpan[];
}

export interface PlannedCall {
  origins: string[];
  dests: string[];
  days: DaySpan;
}

/** What a call has in common with every alert that it answers. */
export type Terms = Pick<Trip, 'cabin' | 'stops' | 'currency' | 'return_from' | 'return_to'>;

export const overlap = (a: DaySpan, b: DaySpan): boolean => a.from <= b.to && b.from <= a.to;

/** The fewest windows, each as long as one call may be, that hold every wanted day. */
function windowsOver(spans: DaySpan[]): DaySpan[] {
  const windows: DaySpan[] = [];
  let coveredTo = -Infinity;
  for (const span of spans.sort((a, b) => a.from - b.from)) {
    while (span.to > coveredTo) {
      const from = Math.max(span.from, coveredTo + 1);
      windows.push({ from, to: (coveredTo = from + MAX_RANGE_DAYS) });
    }
  }
  return windows;
}

function wantedIn(window: DaySpan, spans: readonly DaySpan[]): DaySpan | null {
  const wanted = { from: Infinity, to: -Infinity };
  for (const span of spans) if (overlap(span, window)) widen(wanted, span);
  return wanted.from > wanted.to
    ? null
    : { from: Math.max(wanted.from, window.from), to: Math.min(wanted.to, window.to) };
}

function widen(span: DaySpan, toHold: DaySpan) {
  span.from = Math.min(span.from, toHold.from);
  span.to = Math.max(span.to, toHold.to);
}

const chunks = (codes: string[], size: number) =>
  Array.from({ length: Math.ceil(codes.length / size) }, (_, index) =>
    codes.slice(index * size, (index + 1) * size),
  );

/** Cuts origins × dests into the fewest equal tiles that each fit one call. */
function tiles(origins: string[], dests: string[]) {
  const heightFor = (width: number) => Math.floor(MAX_PAIRS_PER_CALL / width);
  const countFor = (width: number) =>
    Math.ceil(dests.length / width) * Math.ceil(origins.length / heightFor(width));
  let best = Math.min(dests.length, MAX_PAIRS_PER_CALL);
  for (let width = best - 1; width >= 1; width--) if (countFor(width) < countFor(best)) best = width;
  return chunks(origins, heightFor(best)).flatMap((someOrigins) =>
    chunks(dests, best).map((someDests) => ({ origins: someOrigins, dests: someDests })),
  );
}

export function pairsOf({
  origins,
  dests,
}: {
  origins: Iterable<string>;
  dests: Iterable<string>;
}): string[] {
  const pairs: string[] = [];
  for (const origin of origins) for (const dest of dests) if (origin !== dest) pairs.push(origin + dest);
  return pairs;
}

/** Tiles for those of a route's pairs that no call has yet. Origins that lack the same dests go together. */
function missingTiles(route: Route, taken: ReadonlyMap<string, unknown>) {
  const blocks = new Map<string, { origins: string[]; dests: string[] }>();
  for (const origin of route.origins) {
    const dests = [...route.dests].filter((dest) => dest !== origin && !taken.has(origin + dest));
    if (dests.length === 0) continue;
    const block = blocks.get(dests.join()) ?? { origins: [], dests };
    blocks.set(dests.join(), block);
    block.origins.push(origin);
  }
  return [...blocks.values()].flatMap(({ origins, dests }) => tiles(origins, dests));
}

/**
 * The calls that answer each need, shared so that no day of an airport pair is asked for twice.
 * In each window a pair belongs to one call, and the widest routes go first so that narrower ones ride along.
 */
export function planCalls<N extends Need>(needs: readonly N[]): Map<N, PlannedCall[]> {
  const sizeOf = ({ route }: Need) => route.origins.size * route.dests.size;
  const plan = new Map(
    needs.toSorted((a, b) => sizeOf(b) - sizeOf(a)).map((need) => [need, [] as PlannedCall[]]),
  );
  for (const window of windowsOver(needs.flatMap((need) => need.days))) {
    const callOfPair = new Map<string, PlannedCall>();
    for (const [need, calls] of plan) {
      const wanted = wantedIn(window, need.days);
      if (!wanted) continue;
      for (const tile of missingTiles(need.route, callOfPair)) {
        const call = { ...tile, days: { ...wanted } };
        for (const pair of pairsOf(tile)) callOfPair.set(pair, call);
      }
      for (const call of new Set(pairsOf(need.route).map((pair) => callOfPair.get(pair)!))) {
        widen(call.days, wanted);
        calls.push(call);
      }
    }
  }
  return plan;
}

export const queryFor = (
  call: PlannedCall,
  terms: Terms,
  purpose: FareQuery['purpose'],
  passengers = 1,
): FareQuery => ({
  origins: call.origins,
  dests: call.dests,
  depart_from: dayFromNumber(call.days.from),
  depart_to: dayFromNumber(call.days.to),
  return_from: terms.return_from ?? undefined,
  return_to: terms.return_to ?? undefined,
  cabin: terms.cabin,
  stops: terms.stops,
  currency: terms.currency,
  passengers,
  purpose,
});
