import type { Flag } from './values';

export interface NotificationRow {
  id: string;
  user_id: string;
  alert_id: string;
  offer_id: string;
  title: string;
  body: string;
  created_at: number;
  pushed: Flag;
}

export interface DeliveryTables {
  notifications: NotificationRow;
}
