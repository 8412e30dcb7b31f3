import type { Currency } from '@fpt/core/money';
import type { Generated, Selectable } from 'kysely';
import type { Flag } from './values';

/** A price fall worth telling of, as it was found. It outlives its alert. */
interface DropTable {
  seq: Generated<number>;
  id: string;
  user_id: string;
  alert_id: string;
  alert_seq: number | null;
  /** The alert's when the drop was found. */
  drop_serial: number;
  offer_id: string;
  price: number | null;
  currency: Currency | null;
  title: string;
  body: string;
  created_at: number;
  /** It has set its alert's `last_notified_price`. */
  delivered: Flag;
  /** Null for at most one drop of an alert: the only one that can still be told. */
  ended: 'replaced' | 'over' | null;
}
export type DropRow = Selectable<DropTable>;

/** `sending` is a lease on the push. `listed` means that no push will be made, and `raised` that the app told it. */
export type DeliveryState = 'waiting' | 'sending' | 'pushed' | 'listed' | 'raised';

/** One drop on its way to one device. */
interface DeliveryTable {
  seq: Generated<number>;
  drop_seq: number;
  device_id: string;
  state: DeliveryState;
  attempts: number;
  tried_at: number | null;
  /** When to try next, or when the lease ends. Null once nothing is left to do. */
  due_at: number | null;
}
export type DeliveryRow = Selectable<DeliveryTable>;

export interface DeliveryTables {
  drops: DropTable;
  deliveries: DeliveryTable;
}
