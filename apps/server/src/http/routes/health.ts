import { healthSchema, type ServerFacts } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import { readState } from '../../db/serverState';
import { waitingPushes } from '../../delivery/deliveries';
import type { Services } from '../../services';
import type { Routes } from '../routeTypes';

export const serverFactsOf = ({ standIn, fares, senders, settings }: Services): ServerFacts => ({
  demo: standIn !== undefined,
  push: senders.phones.kind === 'webhook' ? 'webhook' : 'local',
  web_push_key: senders.webPushKey,
  check_interval_minutes: settings.CHECK_INTERVAL_MINUTES,
  has_quota: fares.quota !== null,
});

export const healthRoutes: Routes = (app, services) => {
  const { db, storage, fares } = services;
  app.get('/health', { schema: { security: [], response: { 200: healthSchema } } }, async () => {
    const last = await readState(db, 'last_cycle');
    const waiting = await waitingPushes(db);
    const fault = storage.fault();
    return {
      status: fault ? ('failing' as const) : ('ok' as const),
      storage: fault ?? ('ok' as const),
      fare_calls: fares.quota && { today: (await fares.quota.spent()).calls, limit: fares.quota.callsPerDay },
      ...serverFactsOf(services),
      last_check_at: last ? toInstant(last.ended_at) : null,
      last_check: last?.report ?? null,
      pushes_waiting: waiting.count,
      oldest_waiting_push_at: waiting.oldest === null ? null : toInstant(waiting.oldest),
    };
  });
};
