import { createJsonClient } from '../jsonClient';
import { SlowDownError, type FareProvider } from './provider';

const DEFAULT_RETRY_AFTER_MS = 1000;
/** More than a sound reply has room or use for. Each unreadable entry takes time to reject. */
const MAX_ENTRIES = { offers: 250_000, days: 10_000, destinations: 20_000 };

function refuseLongLists(reply: unknown): unknown {
  for (const [name, max] of Object.entries(MAX_ENTRIES)) {
    const list = (reply as Record<string, unknown> | null)?.[name];
    if (Array.isArray(list) && list.length > max) throw new Error(`the reply holds over ${max} ${name}`);
  }
  return reply;
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function waitAskedFor(header: string, now: number): number {
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return Number.isNaN(waitMs) ? DEFAULT_RETRY_AFTER_MS : waitMs;
}

export function createHttpProvider(
  baseUrl: string,
  token: string | undefined,
  now: () => number,
): FareProvider {
  const send = createJsonClient(token);

  async function call(path: string, signal: AbortSignal, query?: object): Promise<unknown> {
    const url = new URL(baseUrl);
    url.pathname = url.pathname.replace(/\/*$/, path);
    const reply = await send(url, signal, query);
    if (reply.status === 200) return refuseLongLists(await reply.json());
    reply.discard();
    if (reply.status === 429)
      throw new SlowDownError(waitAskedFor(String(reply.headers['retry-after']), now()));
    throw new Error(`it answered ${reply.status}`);
  }

  return {
    isSample: false,
    search: (query, signal) => call('/search', signal, query),
    calendar: (query, signal) => call('/calendar', signal, query),
    explore: (query, signal) => call('/explore', signal, query),
    rates: (signal) => call('/rates', signal),
  };
}
