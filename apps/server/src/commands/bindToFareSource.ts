import { NO_PRICE, REARMED } from '../alerts/rows';
import { withdrawDemoPremium } from '../accounts/premium';
import { readState, writeState } from '../db/serverState';
import { OperatorError } from '../errors';
import type { Services } from '../services';

/** Keeps sample fares and real ones from ever sharing a database. */
export async function bindToFareSource({ db, now, standIn, log }: Services): Promise<void> {
  const source = standIn ? 'sample' : 'real';
  await db.transaction().execute(async (trx) => {
    const stored = await readState(trx, 'fare_source');
    if (stored === source) return;
    if (stored === 'real') {
      throw new OperatorError(
        'This database holds real fares, and its users would be sent samples. ' +
          'Set FARE_PROVIDER_URL, or give the demo another DATABASE_URL.',
      );
    }
    if (stored === 'sample') {
      await trx.updateTable('alerts').set({ status: 'active' }).where('status', '=', 'triggered').execute();
      await trx
        .updateTable('alerts')
        .set((alert) => ({ ...NO_PRICE, ...REARMED, drop_serial: alert('drop_serial', '+', 1) }))
        .execute();
      for (const table of [
        'price_points',
        'offers',
        'sample_changes',
        'watched_dates',
        'check_cycles',
      ] as const)
        await trx.deleteFrom(table).execute();
      await withdrawDemoPremium(trx, now());
      // With no cycle on record the next is due at once, so the cleared prices do not wait for hours.
      await trx.deleteFrom('server_state').where('name', '=', 'last_cycle').execute();
      log.info('Real fares are connected: alerts are kept, and sample prices and demo purchases are cleared');
    }
    await writeState(trx, 'fare_source', source);
  });
}
