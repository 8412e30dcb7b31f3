import type { Logger } from 'pino';
import type { Database } from '../db/schema';
import type { Outbox } from '../delivery/outbox';
import type { Settings } from '../settings';
import type { FareSource } from '../source/source';

/** What a cycle of checks works with. */
export interface CheckServices {
  db: Database;
  fares: FareSource;
  outbox: Outbox;
  settings: Pick<
    Settings,
    'CHECK_INTERVAL_MINUTES' | 'FARE_PROVIDER_CONCURRENCY' | 'FARE_PROVIDER_TIMEOUT_MS'
  >;
  log: Logger;
  stopping: AbortSignal;
  now(): number;
}
