/** The calls that a group of alerts could make under a quota, each with its worth. */
import { allowedDepartures, type DaySpan } from '@fpt/core/trips';
import { returnColumnsOf, selectDates, type ReturnColumns } from '../alerts/watchedDates';
import { giveWay } from '../db/bulk';
import type { Database } from '../db/schema';
import { pairsOf, tiles, type CallAirports } from '../source/callAirports';
import { datesToAsk, lengthOf, overlap, type CallDates } from '../source/callDates';
import { maxPairsFor, type PlannedCall } from '../source/planCalls';
import type { SourceShape } from '../source/shape';
import { termsOf } from '../source/terms';
import { spanOf, type Group, type RunningAlert } from './groups';
import { worthOf, type KnownDate } from './worth';

export interface WeighedCall {
  call: PlannedCall;
  worth: number;
  alerts: RunningAlert[];
}

/** What is known of each pair, by departure day and return days. */
type KnownDates = Map<string, KnownDate[]>;

const keyOf = (day: number, { return_from, return_to }: ReturnColumns) =>
  `${day} ${return_from} ${return_to}`;

async function knownDates(
  db: Database,
  group: Group,
  tile: CallAirports,
  days: DaySpan,
): Promise<KnownDates> {
  const route = { ...group.route, origins: new Set(tile.origins), dests: new Set(tile.dests) };
  const rows = await selectDates(db, group.terms, route, days)
    .select(['day', 'return_from', 'return_to', 'price', 'asked_at', 'seen_at'])
    .execute();
  const known: KnownDates = new Map();
  for (const row of rows) {
    const key = keyOf(row.day, row);
    if (!known.has(key)) known.set(key, []);
    known.get(key)!.push(row);
  }
  return known;
}

async function knownPairs(db: Database, group: Group, days: DaySpan): Promise<Set<string>> {
  const rows = await selectDates(db, group.terms, group.route, days)
    .select(['origin', 'dest'])
    .distinct()
    .execute();
  return new Set(rows.map(({ origin, dest }) => origin + dest));
}

/** The sum, over the alerts and their days, of what that day's worthiest pair is worth. */
function weigh(dates: CallDates, pairCount: number, alerts: RunningAlert[], known: KnownDates, now: number) {
  const returns = returnColumnsOf(dates.returnDays);
  let worth = 0;
  // A call for a range also holds days on which these alerts cannot leave.
  for (const { day } of allowedDepartures(alerts[0]!.group.route, dates.days)) {
    const pairs = known.get(keyOf(day, returns)) ?? [];
    for (const alert of alerts) {
      if (day < alert.days.from || day > alert.days.to) continue;
      let most = pairs.length < pairCount ? worthOf(undefined, alert, now) : 0;
      for (const date of pairs) most = Math.max(most, worthOf(date, alert, now));
      worth += most;
    }
  }
  return worth;
}

/**
 * Every call that has been made before, and the first `maxNew` of the others, picked airports first.
 * A wide return trip has millions of calls on a one-date source, so they are never all listed.
 */
export async function* weighedCalls(
  db: Database,
  group: Group,
  { shape, maxNew, now }: { shape: SourceShape; maxNew: number; now: number },
): AsyncGenerator<WeighedCall> {
  const { route, alerts } = group;
  const terms = termsOf(group.trip);
  const days = spanOf(alerts);
  const allDates = datesToAsk(
    route,
    alerts.map((alert) => alert.days),
    shape,
  );
  const widest = {
    days: { from: 1, to: Math.min(lengthOf(days), shape.maxDays) },
    returnDays: allDates[0]?.returnDays ?? null,
  };
  let newLeft = maxNew;
  let pairsKnown: Set<string> | undefined;

  for (const tile of tiles([...route.origins], [...route.dests], maxPairsFor(terms, widest, shape))) {
    const pairs = pairsOf(tile);
    if (newLeft <= 0) {
      pairsKnown ??= await knownPairs(db, group, days);
      if (!pairs.some((pair) => pairsKnown!.has(pair))) continue;
    }
    await giveWay();
    const known = await knownDates(db, group, tile, days);
    for (const dates of allDates) {
      const isNew = !known.has(keyOf(dates.days.to, returnColumnsOf(dates.returnDays)));
      if (isNew && newLeft-- <= 0) continue;
      await giveWay();
      const served = alerts.filter((alert) => overlap(alert.days, dates.days));
      const worth = weigh(dates, pairs.length, served, known, now);
      yield { call: { ...tile, ...dates, terms }, worth, alerts: served };
    }
  }
}
