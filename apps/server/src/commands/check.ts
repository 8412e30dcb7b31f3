import { countOf } from '@fpt/core/trips';
import { runCycle } from '../checks/cycle';
import { discardSpentCycle } from '../checks/cycleRow';
import { OperatorError } from '../errors';
import { bindToFareSource } from './bindToFareSource';
import type { Services } from '../services';

export async function check(services: Services, asJson: boolean): Promise<void> {
  await bindToFareSource(services);
  // To join a cycle that is only sending its pushes, or was killed doing so, would check nothing.
  await discardSpentCycle(services.db);
  const report = await runCycle(services);
  console.log(
    asJson
      ? JSON.stringify(report)
      : `Checked ${countOf(report.checked, 'alert')} with ${countOf(report.provider_calls, 'fare call')}: ` +
          `${report.failed} failed, ${report.expired} expired. ` +
          `Pushes: ${report.pushes_sent} sent, ${report.pushes_failed} failed. ` +
          `Drops only listed: ${report.drops_listed}.`,
  );
  if (services.stopping.aborted) throw new OperatorError('The cycle was stopped before its end.');
}
