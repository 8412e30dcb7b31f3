import { expect } from 'vitest';
import { setPremium } from '../accounts/premium';
import type { Tables } from '../db/schema';
import { LONDON_BARCELONA, offer } from './offers';
import { selling, startPeer, type Responder } from './peer';
import { startServer, type TestServer, type TestUser } from './server';

export const PUSH_TOKEN = 'phone-1';

type ServerOptions = NonNullable<Parameters<typeof startServer>[0]>;

/** A server on a gateway and a webhook of its own, with one user whose phone takes pushes. */
export async function startWithPeers(respond: Responder = selling(), options: ServerOptions = {}) {
  const [gateway, webhook] = await Promise.all([startPeer(respond), startPeer()]);
  const env = {
    FARE_PROVIDER_URL: gateway.url,
    PUSH_WEBHOOK_URL: webhook.url,
    LOG_LEVEL: 'silent',
    ...options.env,
  };
  const server = await startServer({ ...options, env });
  const user = await server.signUp();
  await user.patch('/me', { push_token: PUSH_TOKEN, push_platform: 'ios' });
  return {
    server,
    gateway,
    webhook,
    user,
    pushes: () => webhook.calls.map(({ body }) => body),
    searches: () => gateway.calls.filter(({ path }) => path === '/search').map(({ body }) => body),
    /** One cycle in which the gateway has these offers. */
    checkSelling(...offers: unknown[]) {
      gateway.respond = selling(...offers);
      return server.check();
    },
    /** A new server on the same database and peers, as after a restart or in a second process. */
    startAnother: () =>
      startServer({
        env: { ...env, DATABASE_URL: server.services.settings.DATABASE_URL },
        startAt: server.now(),
      }),
  };
}

/** Saves London to Barcelona for 80 EUR, with `changes`, and lets its first price land. */
export async function saveAlert(server: TestServer, user: TestUser, changes: object = {}) {
  const { status, body } = await user.send('POST', '/alerts', { ...LONDON_BARCELONA, ...changes });
  if (status !== 201) throw new Error(`The alert was refused: ${JSON.stringify(body)}`);
  await server.services.settled();
  const path = `/alerts/${body.id}`;
  return {
    id: body.id as string,
    path,
    read: () => user.get(path),
    edit: (change: object) => user.patch(path, change),
  };
}

/** The same, with one alert saved while the gateway had `offers`. */
export async function startWatching(offers: unknown[] = [offer(90)], changes = {}, options?: ServerOptions) {
  const scene = await startWithPeers(selling(...offers), options);
  return { ...scene, alert: await saveAlert(scene.server, scene.user, changes) };
}

export async function grantPremium({ services, now }: TestServer, user: TestUser, forMs = 1e10) {
  await setPremium(services.db, user.id, now() + forMs);
}

/** Keeps the first call waiting until `release`, so that a test can act while it is in flight. */
export function holdFirstCall(first: Responder, later: Responder = first) {
  let arrive: () => void;
  let release: () => void;
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  const released = new Promise<void>((resolve) => (release = resolve));
  let isFirst = true;
  const respond: Responder = async (call, response) => {
    if (!isFirst) return later(call, response);
    isFirst = false;
    arrive();
    await released;
    return first(call, response);
  };
  return { respond, arrived, release: () => release() };
}

export const pricesOf = (priced: { price: number }[]): number[] => priced.map(({ price }) => price);

/** What `send` gives for a refusal, to use with `toMatchObject`. */
export const refusal = (status: number, code: string, field?: string) => ({
  status,
  body: { error: { code, message: expect.stringMatching(/\w/), ...(field && { field }) } },
});

/** An alert whose best offer, `old`, can be confirmed against any reply. */
export async function startConfirming(offers: unknown[] = [offer(74)], changes = {}) {
  const scene = await startWatching(offers, changes);
  const [old] = (await scene.alert.read()).offers;
  async function confirm(respond: Responder, body?: object) {
    scene.gateway.respond = respond;
    scene.server.advanceClock(1000);
    const answer = await scene.user.post(`/offers/${old.id}/confirm`, body);
    await scene.server.services.settled();
    return answer;
  }
  return { ...scene, old, confirm };
}

/** Every row of every table, by table name. */
export async function tablesOf({ services: { db } }: TestServer): Promise<Record<string, unknown[]>> {
  const tables: Record<string, unknown[]> = {};
  for (const { name } of await db.introspection.getTables()) {
    tables[name] = await db
      .selectFrom(name as keyof Tables)
      .selectAll()
      .execute();
  }
  return tables;
}
