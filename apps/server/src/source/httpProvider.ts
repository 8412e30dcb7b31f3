import { createJsonClient } from '../jsonClient';
import { NotOfferedError, SlowDownError, type FareProvider } from './provider';

const DEFAULT_RETRY_AFTER_MS = 1000;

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
    if (reply.status === 200) return reply.body();
    reply.discard();
    if (reply.status === 404) throw new NotOfferedError();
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
