import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { AlertTables } from './tables/alerts';
import type { CheckTables } from './tables/checks';
import type { DeliveryTables } from './tables/delivery';
import type { OfferTables } from './tables/offers';
import type { PurchaseTables } from './tables/purchases';
import type { SourceTables } from './tables/source';

export type * from './tables/accounts';
export type * from './tables/alerts';
export type * from './tables/checks';
export type * from './tables/delivery';
export type * from './tables/offers';

export interface Tables
  extends AccountTables, AlertTables, CheckTables, DeliveryTables, OfferTables, PurchaseTables, SourceTables {
  event_counts: { day: string; name: string; screen: string; count: number };
  server_state: { name: string; value: string };
}

export type Database = Kysely<Tables>;
