import type { Message } from '../api';

/** The screen that a tap on a notification opens, relative to the web app's root. */
export const screenOf = ({ offer_id, alert_id = '' }: Message): string =>
  offer_id ? `flight/${encodeURIComponent(offer_id)}?alert=${encodeURIComponent(alert_id)}` : 'settings';
