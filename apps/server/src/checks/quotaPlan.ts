/** Under a quota a cycle makes only the calls that are due, and picks those likeliest to find a drop. */
import { giveWay } from '../db/bulk';
import { writeState } from '../db/serverState';
import { pairsOf } from '../source/callAirports';
import type { PlannedCall } from '../source/planCalls';
import type { Quota } from '../source/quota';
import type { SourceShape } from '../source/shape';
import { termsForBoth, termsOf, type Terms } from '../source/terms';
import { weighedCalls } from './candidates';
import { loadGroups, type Group, type RunningAlert } from './groups';
import { plannedJob, type PlannedJob } from './jobs';
import { daysAsked, wantsAnyOf } from './matching';
import type { CheckServices } from './services';
import { callsToday, choose, countCalls, largestShare, type Candidate, type Shares } from './shares';
import type { Survey } from './survey';

/** Candidates pile up to this many more than are due before the poorest are let go. */
const SPARE_CANDIDATES = 5000;

type Services = Pick<CheckServices, 'db' | 'fares' | 'now' | 'stopping'>;

interface CallCandidate extends Candidate {
  call: PlannedCall;
  /** The set of alerts that it comes from. */
  set: number[];
}

/** A call for one date can list all its offers for the alert that needs that. A wider one would grow too large. */
const kindOf = ({ purpose }: Terms, shape: SourceShape) => (shape.maxDays === 1 ? 'any' : purpose);

const sizeOf = ({ route }: Group) => route.origins.size * route.dests.size;

/** A set's calls. One that a wider call answers too only adds to that one's worth. */
async function candidatesOf({ db, fares, now }: Services, set: number[], shares: Shares, largest: number) {
  const { shape } = fares;
  const groups = (await loadGroups(db, set, now())).sort((a, b) => sizeOf(b) - sizeOf(a));
  const candidates: CallCandidate[] = [];
  const byPairAndDates = new Map<string, CallCandidate>();

  const paid = new Map<string, number>();
  const paidBy = ({ userId }: RunningAlert) => paid.get(userId) ?? shares.today.get(userId) ?? 0;
  function payerOf(alerts: RunningAlert[]): string {
    const payer =
      alerts.find((alert) => paidBy(alert) === 0) ??
      alerts.reduce((least, alert) => (paidBy(alert) < paidBy(least) ? alert : least));
    paid.set(payer.userId, paidBy(payer) + 1);
    return payer.userId;
  }

  for (const group of groups) {
    // With more accounts than calls, others always wait, and no group can get more than its accounts' shares.
    const maxNew = Math.min(
      shares.due,
      shares.accounts > shares.due ? largest * group.alerts.length : Infinity,
    );
    // One more than can be chosen, which shows that calls are short.
    const weighed = weighedCalls(db, group, { shape, maxNew: maxNew + 1, now: now() });
    for await (const { call, worth, alerts } of weighed) {
      const { days, returnDays } = call;
      const dates = `${kindOf(call.terms, shape)} ${days.from} ${days.to} ${returnDays?.from} ${returnDays?.to}`;
      const keys = groups.length > 1 ? pairsOf(call).map((pair) => pair + dates) : [];
      const wider = byPairAndDates.get(keys[0] ?? '');
      if (wider && keys.every((key) => byPairAndDates.get(key) === wider)) {
        wider.worth += worth;
        continue;
      }
      const candidate = { call, worth, set, userId: payerOf(alerts) };
      candidates.push(candidate);
      for (const key of keys) byPairAndDates.set(key, candidate);
    }
  }
  return candidates;
}

/** A call is for every alert that it can answer, whichever of them it was chosen for. */
async function jobOf(chosen: PlannedCall[], groups: Group[], shape: SourceShape): Promise<PlannedJob> {
  const calls = chosen.map((call) => ({ ...call }));
  const served = new Set<RunningAlert>();
  for (const group of groups) {
    const terms = termsOf(group.trip);
    const asked = new Set<number>();
    for (const call of calls.filter((each) => kindOf(each.terms, shape) === kindOf(terms, shape))) {
      await giveWay();
      const days = daysAsked(call, group, shape);
      if (days.length === 0 || !group.alerts.some((alert) => wantsAnyOf(days, alert))) continue;
      call.terms = termsForBoth(call.terms, terms);
      for (const day of days) asked.add(day);
    }
    const days = [...asked];
    for (const alert of group.alerts) if (wantsAnyOf(days, alert)) served.add(alert);
  }
  return plannedJob(calls, served);
}

/** A job for each set of alerts that has chosen calls. */
export async function* planUnderQuota(
  services: Services,
  quota: Quota,
  { sets, accounts }: Survey,
): AsyncGenerator<PlannedJob> {
  const { db, fares, now, stopping } = services;
  const shares = { due: await quota.due(), accounts, today: await callsToday(db, now()) };
  if (accounts === 0) return;
  const largest = largestShare(shares);

  let candidates: CallCandidate[] = [];
  let wanted = 0;
  for (const set of sets) {
    stopping.throwIfAborted();
    for (const candidate of await candidatesOf(services, set, shares, largest)) {
      wanted += 1;
      if (candidates.push(candidate) > 2 * shares.due + SPARE_CANDIDATES)
        candidates = choose(candidates, shares);
    }
  }
  const chosen = choose(candidates, shares);
  await countCalls(db, chosen, now());
  await writeState(db, 'equal_share', wanted > chosen.length ? quota.checksPerDay / accounts : null);

  const callsOfSet = new Map<number[], PlannedCall[]>();
  for (const { set, call } of chosen) {
    if (!callsOfSet.has(set)) callsOfSet.set(set, []);
    callsOfSet.get(set)!.push(call);
  }
  for (const [set, calls] of callsOfSet) {
    yield await jobOf(calls, await loadGroups(db, set, now()), fares.shape);
  }
}
