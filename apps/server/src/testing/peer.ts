import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface Call {
  path: string;
  body: any;
  headers: IncomingHttpHeaders;
}

/** What it returns is sent as JSON. To answer otherwise, or never, use `response` and return nothing. */
export type Responder = (call: Call, response: ServerResponse) => unknown;

/** A local HTTP server that plays the fare gateway or the push webhook for one test. */
export async function startPeer(respond: Responder = () => ({})) {
  const server = createServer(async (request, response) => {
    const sent = await text(request).catch(() => undefined);
    if (sent === undefined) return;
    const call = { path: request.url!, body: sent ? JSON.parse(sent) : undefined, headers: request.headers };
    peer.calls.push(call);
    const reply = await peer.respond(call, response);
    if (reply !== undefined)
      response.setHeader('content-type', 'application/json').end(JSON.stringify(reply));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  const peer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    calls: [] as Call[],
    respond,
  };
  return peer;
}
export type Peer = Awaited<ReturnType<typeof startPeer>>;

export const status =
  (code: number, headers = {}): Responder =>
  (_call, response) =>
    void response.writeHead(code, headers).end();

export const silence: Responder = () => undefined;

export const selling =
  (...offers: unknown[]): Responder =>
  () => ({ offers });
