/** All that the app counts and the server takes. Fixed names, so that no id, route or typed text can be sent. */
export const EVENT_NAMES = [
  'screen_view',
  'alert_saved',
  'alert_edited',
  'alert_paused',
  'alert_resumed',
  'alert_deleted',
  'alert_delete_undone',
  'notification_opened',
  'book_opened',
  'booked',
  'search_run',
  'live_price_checked',
  'calendar_day_opened',
  'map_airport_picked',
  'copilot_confirmed',
  'purchase_made',
  'purchase_failed',
  'restore_run',
] as const;
export type EventName = (typeof EVENT_NAMES)[number];

export const SCREEN_NAMES = [
  'onboarding',
  'alerts',
  'create_alert',
  'edit_alert',
  'alert_detail',
  'flight_detail',
  'airport_picker',
  'map',
  'copilot',
  'search',
  'results',
  'calendar',
  'explore',
  'settings',
  'drops',
  'join',
  'home_screen',
  'paywall',
] as const;
export type ScreenName = (typeof SCREEN_NAMES)[number];
