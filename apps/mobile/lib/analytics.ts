import type { EventName, ScreenName } from '@fpt/core/api';
import { api } from '@/lib/api/endpoints';

export type { ScreenName };

/** Sent together and a moment later, so that counting never holds up the screen that is opening. */
const BATCH_MS = 500;
const waiting: { name: EventName; screen?: ScreenName }[] = [];

export function countEvent(name: EventName, screen?: ScreenName): void {
  if (waiting.push({ name, screen }) > 1) return;
  // A lost count matters to no traveller.
  setTimeout(() => api.events(waiting.splice(0)).catch(() => {}), BATCH_MS);
}
