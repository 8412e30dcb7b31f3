import { api } from '@/lib/api/endpoints';

/** Fixed names only, so that no id, route or typed text can leave the device this way. */
export type ScreenName =
  | 'onboarding'
  | 'alerts'
  | 'create_alert'
  | 'edit_alert'
  | 'alert_detail'
  | 'flight_detail'
  | 'airport_picker'
  | 'map'
  | 'copilot'
  | 'search'
  | 'results'
  | 'calendar'
  | 'explore'
  | 'settings'
  | 'paywall';

type EventName =
  | 'screen_view'
  | 'alert_saved'
  | 'alert_edited'
  | 'alert_paused'
  | 'alert_resumed'
  | 'alert_deleted'
  | 'alert_delete_undone'
  | 'notification_opened'
  | 'book_opened'
  | 'booked'
  | 'search_run'
  | 'live_price_checked'
  | 'calendar_day_opened'
  | 'map_airport_picked'
  | 'copilot_confirmed'
  | 'purchase_made'
  | 'purchase_failed'
  | 'restore_run';

/** Sent together and a moment later, so that counting never holds up the screen that is opening. */
const BATCH_MS = 500;
const waiting: { name: EventName; screen?: ScreenName }[] = [];

export function countEvent(name: EventName, screen?: ScreenName): void {
  if (waiting.push({ name, screen }) > 1) return;
  // A lost count matters to no traveller.
  setTimeout(() => api.events(waiting.splice(0)).catch(() => {}), BATCH_MS);
}
