import type { CycleReport } from '@fpt/core/api';
import { lapseAllDue } from '../accounts/premium';
import { writeState } from '../db/serverState';
import { pruneOffers } from '../offers/prune';
import type { Services } from '../services';
import { checkDemand } from './checkDemand';
import { gatherDemand } from './gatherDemand';

/** One full cycle: lapse, expire, check, send, prune. */
export async function runCycle(services: Services): Promise<CycleReport> {
  const { db, now, outbox, stopping } = services;
  const startedAt = now();
  await lapseAllDue(db, now());
  const { demand, expired } = await gatherDemand(services, now());
  const checked = await checkDemand(services, demand);
  await outbox.sendAll(startedAt);
  const report = { ...checked, ...outbox.takeCounts(), expired };
  // A cycle that was cut short is not recorded, so the next start runs it again.
  if (stopping.aborted) return report;
  await pruneOffers(db, now(), stopping);
  await writeState(db, 'last_cycle', { ended_at: now(), report });
  return report;
}
