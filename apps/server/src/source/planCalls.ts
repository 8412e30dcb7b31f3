import { dayFromNumber } from '@fpt/core/dates';
import { routeOf, type DaySpan, type Route } from '@fpt/core/trips';
import { pairsOf, tiles, type CallAirports } from './callAirports';
import {
  lengthOf,
  MAX_BROWSED_PAIR_DATES,
  maxDaysFor,
  overlap,
  wantedDates,
  windowsOver,
  type CallDates,
} from './callDates';
import type { FareQuery } from './provider';
import type { SourceShape } from './shape';
import { termsForBoth, termsOf, type Terms, type UndatedTrip } from './terms';

/** The departure days that some alerts want of one trip. */
export interface Need {
  trip: UndatedTrip;
  days: readonly DaySpan[];
}

export interface PlannedCall extends CallAirports, CallDates {
  terms: Terms;
}

/** How many airport pairs a call for these terms and dates may hold. */
export function maxPairsFor({ purpose }: Terms, dates: CallDates, { maxPairs }: SourceShape): number {
  if (purpose === 'watch') return maxPairs;
  const dateCount = lengthOf(dates.days) * lengthOf(dates.returnDays);
  return Math.min(maxPairs, Math.floor(MAX_BROWSED_PAIR_DATES / dateCount) || 1);
}

/** What one need wants with one range of return days. */
interface Want<N> {
  need: N;
  route: Route;
  terms: Terms;
  days: readonly DaySpan[];
}

/** Wants that one call could answer together. */
interface AlikeWants<N> {
  returnDays: DaySpan | null;
  wants: Want<N>[];
}

function widen(span: DaySpan, toHold: DaySpan) {
  span.from = Math.min(span.from, toHold.from);
  span.to = Math.max(span.to, toHold.to);
}

function wantedIn(window: DaySpan, spans: readonly DaySpan[]): DaySpan | null {
  const wanted = { from: Infinity, to: -Infinity };
  for (const span of spans) if (overlap(span, window)) widen(wanted, span);
  return wanted.from > wanted.to
    ? null
    : { from: Math.max(wanted.from, window.from), to: Math.min(wanted.to, window.to) };
}

/** Tiles for those of a route's pairs that no call has yet. Origins that lack the same dests go together. */
function missingTiles(route: Route, taken: ReadonlyMap<string, unknown>, maxPairs: number) {
  const blocks = new Map<string, CallAirports>();
  for (const origin of route.origins) {
    const dests = [...route.dests].filter((dest) => dest !== origin && !taken.has(origin + dest));
    if (dests.length === 0) continue;
    const block = blocks.get(dests.join()) ?? { origins: [], dests };
    blocks.set(dests.join(), block);
    block.origins.push(origin);
  }
  return [...blocks.values()].flatMap(({ origins, dests }) => tiles(origins, dests, maxPairs));
}

function groupWants<N extends Need>(needs: readonly N[], shape: SourceShape): Iterable<AlikeWants<N>> {
  const sizeOf = ({ origins, dests }: Route) => origins.size * dests.size;
  const widestFirst = needs
    .map((need) => ({ need, route: routeOf(need.trip) }))
    .sort((a, b) => sizeOf(b.route) - sizeOf(a.route));
  // Otherwise one alert with deal-breakers would turn a call for many days into a reply that is too large.
  const anyCallMayBrowse = shape.maxPairs * shape.maxDays * shape.maxReturnDays <= MAX_BROWSED_PAIR_DATES;

  const groups = new Map<string, AlikeWants<N>>();
  for (const { need, route } of widestFirst) {
    const terms = termsOf(need.trip);
    const fare = [
      terms.cabin,
      terms.stops,
      terms.currency,
      terms.passengers,
      anyCallMayBrowse || terms.purpose,
    ].join();
    for (const { days, returnDays } of wantedDates(route, need.days, shape)) {
      const key = `${fare} ${returnDays?.from} ${returnDays?.to}`;
      if (!groups.has(key)) groups.set(key, { returnDays, wants: [] });
      groups.get(key)!.wants.push({ need, route, terms, days });
    }
  }
  return groups.values();
}

/**
 * Tells `use` of each call that each need has, and counts the calls. In each window of days a pair belongs to
 * one call. The widest routes come first, so that narrower ones ride along.
 */
function shareCalls<N extends Need>(
  needs: readonly N[],
  shape: SourceShape,
  use?: (need: N, call: PlannedCall) => void,
): number {
  let count = 0;
  for (const { wants, returnDays } of groupWants(needs, shape)) {
    const allDays = wants.flatMap((want) => want.days);
    for (const window of windowsOver(allDays, maxDaysFor(wants[0]!.route, returnDays, shape))) {
      const callOfPair = new Map<string, PlannedCall>();
      for (const { need, route, terms, days } of wants) {
        const wanted = wantedIn(window, days);
        if (!wanted) continue;
        const maxPairs = maxPairsFor(terms, { days: window, returnDays }, shape);
        for (const tile of missingTiles(route, callOfPair, maxPairs)) {
          const call = { ...tile, days: { ...wanted }, returnDays, terms };
          for (const pair of pairsOf(tile)) callOfPair.set(pair, call);
          count += 1;
        }
        if (!use) continue;
        for (const call of new Set(pairsOf(route).map((pair) => callOfPair.get(pair)!))) {
          widen(call.days, wanted);
          if (call.terms !== terms) call.terms = termsForBoth(call.terms, terms);
          use(need, call);
        }
      }
    }
  }
  return count;
}

/** The calls that answer each need. Needs that one call can answer hold the same object. */
export function planCalls<N extends Need>(needs: readonly N[], shape: SourceShape): Map<N, PlannedCall[]> {
  const plan = new Map(needs.map((need) => [need, [] as PlannedCall[]]));
  shareCalls(needs, shape, (need, call) => plan.get(need)!.push(call));
  return plan;
}

/** How many calls `planCalls` would give, without holding them. */
export const countCalls = (needs: readonly Need[], shape: SourceShape): number => shareCalls(needs, shape);

export const queryFor = ({
  origins,
  dests,
  days,
  returnDays,
  terms: { hints, ...terms },
}: PlannedCall): FareQuery => ({
  origins,
  dests,
  depart_from: dayFromNumber(days.from),
  depart_to: dayFromNumber(days.to),
  ...(returnDays && { return_from: dayFromNumber(returnDays.from), return_to: dayFromNumber(returnDays.to) }),
  ...terms,
  ...hints,
});
