/** Turns the demand into jobs: which alerts wait for which fare calls. */
import { randomInt } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { routeOf, type Route, TRIP_DEFAULTS } from '@fpt/core/trips';
import { pairsOf } from '../source/callAirports';
import { overlap } from '../source/callDates';
import { planCalls, type PlannedCall } from '../source/planCalls';
import type { SourceShape } from '../source/shape';
import type { Crowd, Demand, Watcher } from './demand';

const STEPS_PER_TURN = 500;

/** Alerts on one route that need the same calls, so that a slow call holds up only those that need it. */
export interface Job {
  route: Route;
  /** Other jobs may hold the same call objects, and then share their answers. */
  calls: PlannedCall[];
  watchers: Watcher[];
}

/** Call it at each step of a long loop, and requests get a turn now and then. */
function createLoopSharer() {
  let steps = 0;
  return () => (++steps % STEPS_PER_TURN === 0 ? nextTurn() : undefined);
}

const tripOfCrowd = ({ terms, places }: Crowd) => ({ ...TRIP_DEFAULTS, ...terms, ...places });

/** Splits crowds into the sets that share airport pairs, by union-find. */
async function linkedByPairs(crowds: Crowd[], shareLoop: () => unknown): Promise<Crowd[][]> {
  const leaders = crowds.map((_, index) => index);
  function leaderOf(index: number): number {
    while (leaders[index] !== index) index = leaders[index] = leaders[leaders[index]!]!;
    return index;
  }
  const firstWithPair = new Map<string, number>();
  for (const [index, crowd] of crowds.entries()) {
    await shareLoop();
    for (const pair of pairsOf(routeOf(tripOfCrowd(crowd)))) {
      const first = firstWithPair.get(pair);
      if (first === undefined) firstWithPair.set(pair, index);
      else leaders[leaderOf(index)] = leaderOf(first);
    }
  }
  const sets = crowds.map((): Crowd[] => []);
  crowds.forEach((crowd, index) => sets[leaderOf(index)]!.push(crowd));
  return sets.filter((set) => set.length > 0);
}

function byCallsNeeded(watchers: Watcher[], calls: PlannedCall[]) {
  const sets = new Map<string, Pick<Job, 'calls' | 'watchers'>>();
  for (const watcher of watchers) {
    const isNeeded = (call: PlannedCall) => overlap(call.days, watcher);
    const key = calls.reduce((bits, call) => bits + Number(isNeeded(call)), '');
    let set = sets.get(key);
    if (!set) sets.set(key, (set = { calls: calls.filter(isNeeded), watchers: [] }));
    set.watchers.push(watcher);
  }
  return sets.values();
}

function shuffled<Item>(items: Item[]): Item[] {
  for (let last = items.length - 1; last > 0; last--) {
    const pick = randomInt(last + 1);
    [items[last], items[pick]] = [items[pick]!, items[last]!];
  }
  return items;
}

/**
 * In random order, so that an outage or a spent quota does not leave out the same alerts every cycle.
 * Each set of linked routes is planned only when its turn comes, and what was handed out is let go.
 */
export async function* jobsOf(demand: Demand, shape: SourceShape, now: () => number): AsyncGenerator<Job> {
  const shareLoop = createLoopSharer();
  const sets: Crowd[][] = [];
  for (const crowds of demand.takeCrowds()) {
    for (const linked of await linkedByPairs(crowds, shareLoop)) sets.push(linked);
  }
  shuffled(sets);
  for (let linked; (linked = sets.pop());) {
    const needs = linked.map((crowd) => ({
      trip: tripOfCrowd(crowd),
      days: demand.watchersOf(crowd, now()),
    }));
    const plan = shuffled([...planCalls(needs, shape)]);
    for (let planned; (planned = plan.pop());) {
      const [{ trip, days }, calls] = planned;
      const route = routeOf(trip);
      for (const set of byCallsNeeded(days, calls)) yield { route, ...set };
    }
    await shareLoop();
  }
}
