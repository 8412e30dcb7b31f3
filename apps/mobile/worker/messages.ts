/** What the web app's pages and its service worker agree on. */
import type { Message } from '@fpt/core/api';

export const WORKER_FILE = 'worker.js';

/** Holds each alert's latest pushed message as JSON, so that a page learns what was told while it was closed. */
export const TOLD_CACHE = 'fpt-told';

/** Where a page lists, as JSON, the ids of alerts deleted or paused here that the server may not know of yet. */
export const MUTED_ALERTS = { cache: 'fpt-muted', url: '/app/muted-alerts' };

/** What the worker posts to open pages: a push has arrived, or a notification was tapped. */
export interface WorkerMessage {
  type: 'push' | 'tap';
  message: Message;
}
