import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { runCycle } from '../checks/cycle';
import { bindToFareSource } from '../commands/bindToFareSource';
import { buildApp } from '../http/app';
import { openServices } from '../services';
import { parseSettings } from '../settings';

/** Tests start here and time runs on from it, so that their July dates never pass. */
export const TEST_START = Date.parse('2027-03-10T12:00Z');

export function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'fpt-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function clientOf(url: string, token?: string) {
  async function send(method: string, path: string, body?: unknown): Promise<{ status: number; body: any }> {
    const response = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
      body: body === undefined ? undefined : JSON.stringify(body),
    });
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : undefined };
  }
  return {
    send,
    get: async (path: string) => (await send('GET', path)).body,
    post: async (path: string, body?: unknown) => (await send('POST', path, body)).body,
    patch: async (path: string, body: unknown) => (await send('PATCH', path, body)).body,
  };
}

export async function signUp(url: string) {
  const { token, user_id } = await clientOf(url).post('/auth/anonymous');
  return { ...clientOf(url, token), token: token as string, id: user_id as string };
}
export type TestUser = Awaited<ReturnType<typeof signUp>>;

interface ServerOptions {
  /** Settings by their names. With no FARE_PROVIDER_URL it is in demo mode. */
  env?: Record<string, string>;
  startAt?: number;
  webRoot?: string;
}

/** The real server in this process, on a free port and a new database, with cycles run by hand. */
export async function startServer({ env, startAt = TEST_START, webRoot = tmpdir() }: ServerOptions = {}) {
  let clockShift = startAt - Date.now();
  const now = () => Date.now() + clockShift;
  const settings = parseSettings({
    DATABASE_URL: env?.DATABASE_URL ?? join(temporaryFolder(), 'fares.db'),
    LOG_LEVEL: 'error',
    RATE_LIMIT_PER_MINUTE: '100000',
    PORT: '0',
    ...env,
  });
  const services = await openServices(settings, now);
  await bindToFareSource(services);
  const app = await buildApp(services, webRoot);
  const url = await app.listen({ host: '127.0.0.1', port: settings.PORT });

  let closing: Promise<void> | undefined;
  const close = () =>
    (closing ??= (async () => {
      services.stop();
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await services.close();
    })());
  onTestFinished(close);

  return {
    url,
    services,
    now,
    close,
    advanceClock: (ms: number) => void (clockShift += ms),
    signUp: () => signUp(url),
    /** One cycle, after any first fetch has landed. */
    check: () => services.settled().then(() => runCycle(services)),
  };
}
export type TestServer = Awaited<ReturnType<typeof startServer>>;
