import { healthSchema } from '@fpt/core/api';
import { toInstant } from '@fpt/core/dates';
import { readState } from '../../db/serverState';
import type { Routes } from '../routeTypes';

export const healthRoutes: Routes = (app, { db, standIn, push, settings }) => {
  app.get('/health', { schema: { security: [], response: { 200: healthSchema } } }, async () => {
    const last = await readState(db, 'last_cycle');
    return {
      status: 'ok' as const,
      demo: standIn !== undefined,
      push: push.kind,
      last_check_at: last ? toInstant(last.ended_at) : null,
      last_check: last?.report ?? null,
      check_interval_minutes: settings.CHECK_INTERVAL_MINUTES,
    };
  });
};
