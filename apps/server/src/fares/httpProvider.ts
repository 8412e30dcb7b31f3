import { Agent, request } from 'undici';
import { SlowDownError, type FareProvider } from './provider';

const MAX_REPLY_BYTES = 32 * 1024 * 1024;
const DEFAULT_RETRY_AFTER_MS = 1000;

/** `Retry-After` is a number of seconds or an HTTP date. */
function waitAskedFor(header: string, now: number): number {
  const waitMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - now;
  return Number.isNaN(waitMs) ? DEFAULT_RETRY_AFTER_MS : waitMs;
}

export const jsonHeaders = (token: string | undefined) => ({
  'content-type': 'application/json',
  ...(token && { authorization: `Bearer ${token}` }),
});

export function createHttpProvider(
  baseUrl: string,
  token: string | undefined,
  now: () => number,
): FareProvider {
  const dispatcher = new Agent({ maxResponseSize: MAX_REPLY_BYTES });
  const headers = jsonHeaders(token);

  async function call(path: string, signal: AbortSignal, query?: object): Promise<unknown> {
    const url = new URL(baseUrl);
    url.pathname = url.pathname.replace(/\/*$/, path);
    const reply = await request(url, {
      dispatcher,
      signal,
      headers,
      ...(query && { method: 'POST', body: JSON.stringify(query) }),
    });
    if (reply.statusCode === 200) return reply.body.json();
    void reply.body.dump();
    if (reply.statusCode === 429)
      throw new SlowDownError(waitAskedFor(String(reply.headers['retry-after']), now()));
    throw new Error(`it answered ${reply.statusCode}`);
  }

  return {
    isSample: false,
    search: (query, signal) => call('/search', signal, query),
    calendar: (query, signal) => call('/calendar', signal, query),
    explore: (query, signal) => call('/explore', signal, query),
    rates: (signal) => call('/rates', signal),
  };
}
