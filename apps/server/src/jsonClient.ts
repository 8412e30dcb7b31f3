import { addAbortListener } from 'node:events';
import { Agent, errors, request } from 'undici';

const MAX_REPLY_MB = 32;
/** Twice what a full reply of real offers has. Ten million empty ones would take seconds and gigabytes. */
const MAX_OBJECTS = 1_000_000;
const DISCARD_WAIT_MS = 1000;

/** Says what went wrong in an operator's words, and without quoting a reply, which may echo a token. */
function explain(error: unknown): never {
  if (error instanceof errors.ResponseExceededMaxSizeError)
    throw new Error(`the reply is over ${MAX_REPLY_MB} MB`);
  if (error instanceof errors.SocketError || error instanceof errors.ResponseContentLengthMismatchError)
    throw new Error('it closed the connection before the reply was whole');
  // A name with several addresses fails with one error for each, and no message of its own.
  throw error instanceof AggregateError ? error.errors[0] : error;
}

/** A whole reply, still as bytes outside the heap. Parsed, it takes several times its size. */
export class JsonBody {
  constructor(private readonly chunks: Buffer[]) {}

  get size(): number {
    return this.chunks.reduce((bytes, chunk) => bytes + chunk.length, 0);
  }

  parse(): unknown {
    const text = new TextDecoder().decode(Buffer.concat(this.chunks));
    let objects = 0;
    for (const opener of '{[')
      for (let at = text.indexOf(opener); at !== -1; at = text.indexOf(opener, at + 1))
        if (++objects > MAX_OBJECTS) throw new Error(`the reply holds over ${MAX_OBJECTS} objects and lists`);
    try {
      return JSON.parse(text);
    } catch {
      throw new Error('the reply is not JSON');
    }
  }
}

/** undici heeds a signal only once it is connected. */
const untilAborted = <Result>(work: Promise<Result>, signal: AbortSignal) =>
  new Promise<Result>((resolve, reject) => {
    const listener = addAbortListener(signal, () => reject(signal.reason));
    void work.then(resolve, reject).finally(() => listener[Symbol.dispose]());
  });

/** Calls one of the operator's services: a POST when there is a payload, else a GET. */
export function createJsonClient(token: string | undefined) {
  // The caller's signal is the one time limit on a reply.
  const dispatcher = new Agent({
    maxResponseSize: MAX_REPLY_MB * 2 ** 20,
    headersTimeout: 0,
    bodyTimeout: 0,
  });
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };

  return async (url: string | URL, signal: AbortSignal, payload?: object) => {
    const sending = request(url, {
      dispatcher,
      signal,
      headers,
      ...(payload && { method: 'POST', body: JSON.stringify(payload) }),
    });
    const reply = await untilAborted(sending, signal).catch(explain);
    return {
      status: reply.statusCode,
      headers: reply.headers,
      body: () => reply.body.toArray().then((chunks) => new JsonBody(chunks), explain),
      /** Reads the body away to keep the connection, but soon hangs up on one that would hold the process. */
      discard() {
        const limits = { limit: 128 * 1024, signal: AbortSignal.timeout(DISCARD_WAIT_MS) };
        reply.body.dump(limits).catch(() => {});
      },
    };
  };
}
