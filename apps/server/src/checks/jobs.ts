/** Turns the demand into jobs: which alerts wait for which fare calls. */
import { setImmediate as nextTurn } from 'node:timers/promises';
import { routeOf, type Route } from '@fpt/core/trips';
import { overlap, pairsOf, planCalls, type PlannedCall, type Terms } from '../fares/planCalls';
import { watchersOf, type Crowd, type Demand, type Watcher } from './demand';

const CROWDS_PER_TURN = 500;

/** Alerts on one route that need the same calls, so that a slow call holds up only those that need it. */
export interface Job {
  terms: Terms;
  route: Route;
  /** Other jobs may hold the same call objects, and then share their answers. */
  calls: PlannedCall[];
  watchers: Watcher[];
}

/** Splits crowds into the sets that share airport pairs, by union-find. */
async function linkedByPairs(crowds: Crowd[]): Promise<Crowd[][]> {
  const leaders = crowds.map((_, index) => index);
  function leaderOf(index: number): number {
    while (leaders[index] !== index) index = leaders[index] = leaders[leaders[index]!]!;
    return index;
  }
  const firstWithPair = new Map<string, number>();
  for (const [index, { trip }] of crowds.entries()) {
    if (index % CROWDS_PER_TURN === CROWDS_PER_TURN - 1) await nextTurn();
    for (const pair of pairsOf(routeOf(trip))) {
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

/** Plans each set of linked routes only when its turn comes, and lets go of what it has handed out. */
export async function* jobsOf(demand: Demand, now: () => number): AsyncGenerator<Job> {
  for (const [key, byPlaces] of demand) {
    demand.delete(key);
    // In route order, so that popular routes are spread out and writes to the offers' index stay close.
    const crowds = [...byPlaces.keys()].sort().map((places) => byPlaces.get(places)!);
    for (const linked of await linkedByPairs(crowds)) {
      const terms = linked[0]!.trip;
      const plan = planCalls(
        linked.map((crowd) => ({ route: routeOf(crowd.trip), days: watchersOf(crowd, now()) })),
      );
      for (const [need, calls] of plan) {
        plan.delete(need);
        for (const set of byCallsNeeded(need.days, calls)) yield { terms, route: need.route, ...set };
      }
    }
  }
}
