import { addDays, DAY_MS } from '@fpt/core/dates';
import { todayAt } from '@fpt/core/trips';
import Sqlite from 'better-sqlite3';
import { setPremium } from '../../../apps/server/src/accounts/premium';
import { flight, LONDON_BARCELONA, offer } from '../../../apps/server/src/testing/offers';
import { startPeer, type Responder } from '../../../apps/server/src/testing/peer';
import { clientOf, startServer } from '../../../apps/server/src/testing/server';
import { install, type Env } from './processes';

/** Real processes keep the real clock. */
const DAY = addDays(todayAt('LHR', Date.now()), 30);

export const OVER_BUDGET = 90;
export const UNDER_BUDGET = 74;
/** A cycle as soon as the last one has ended. */
export const NONSTOP = { CHECK_INTERVAL_MINUTES: '0.0001' };

export const DESTS = (
  'BCN MAD AGP ALC PMI VLC SVQ BIO LIS OPO FAO CDG ORY NCE LYS MRS TLS BOD NTE AMS BRU LUX FRA MUC BER ' +
  'HAM DUS CGN STR VIE ZRH GVA FCO MXP VCE NAP BLQ PSA CTA ATH PRG BUD WAW KRK CPH ARN OSL HEL DUB KEF'
).split(' ');

export const alertTo = (dest: string, origin = 'LHR') => ({
  ...LONDON_BARCELONA,
  origin_codes: [origin],
  dest_codes: [dest],
  depart_from: DAY,
  depart_to: DAY,
});

export const offerTo = (origin: string, dest: string, price: number, day = DAY) =>
  offer(price, {
    segments: [
      flight({ from_code: origin, to_code: dest, depart_at: `${day}T09:00Z`, arrive_at: `${day}T11:00Z` }),
    ],
  });

/** A gateway with one flight to wherever is asked. */
export const sellingAt =
  (priceTo: (dest: string) => number): Responder =>
  ({ body }) => ({ offers: body.dests.map((dest: string) => offerTo(body.origins[0], dest, priceTo(dest))) });

interface WorldOptions {
  origins?: string[];
  dests?: string[];
  travellers?: number;
  /** Laid over every alert. */
  trip?: object;
  env?: Env;
}

/** An installation with a gateway and a webhook, where each traveller watches each route, over budget. */
export async function createWorld({
  origins = ['LHR'],
  dests = ['BCN'],
  travellers = 1,
  trip,
  env,
}: WorldOptions = {}) {
  const gateway = await startPeer(sellingAt(() => OVER_BUDGET));
  const webhook = await startPeer();
  const site = install({ FARE_PROVIDER_URL: gateway.url, PUSH_WEBHOOK_URL: webhook.url, ...env });

  const setup = await startServer({ env: site.env, startAt: Date.now() });
  const users: { token: string; pushToken: string; alertIds: string[] }[] = [];
  for (let index = 0; index < travellers; index++) {
    const user = await setup.signUp();
    const pushToken = `push-token-of-${user.id}`;
    await setPremium(setup.services.db, user.id, Date.now() + DAY_MS);
    await user.patch('/me', { push_token: pushToken, push_platform: 'android' });
    const alerts = await Promise.all(
      origins.flatMap((origin) =>
        dests.map((dest) => user.post('/alerts', { ...alertTo(dest, origin), ...trip })),
      ),
    );
    users.push({ token: user.token, pushToken, alertIds: alerts.map(({ id }) => id) });
  }
  await setup.services.settled();
  await setup.close();
  gateway.calls.length = 0;

  async function listOfAll(url: string, name: string): Promise<any[]> {
    const replies = await Promise.all(users.map(({ token }) => clientOf(url, token).get(`/${name}`)));
    return replies.flatMap((reply) => reply[name]);
  }

  return {
    ...site,
    gateway,
    webhook,
    users,
    alertIds: users.flatMap(({ alertIds }) => alertIds),
    dropFares: () => void (gateway.respond = sellingAt(() => UNDER_BUDGET)),
    pushes: () => webhook.calls.map(({ body }) => body),
    pushedAlertIds: (): string[] => webhook.calls.map(({ body }) => body.data.alert_id).sort(),
    alertsAt: (url: string) => listOfAll(url, 'alerts'),
    notificationsAt: (url: string) => listOfAll(url, 'notifications'),
  };
}

export const healthAt = (url: string) => clientOf(url).get('/health');

/** Holds a peer's answers until it is opened. */
export function createGate() {
  let open!: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  const before =
    (respond: Responder): Responder =>
    (call, response) =>
      opened.then(() => respond(call, response));
  return { open, before };
}

/** What SQLite finds wrong with a database file. */
export function damageIn(path: string): unknown[] {
  const database = new Sqlite(path, { fileMustExist: true });
  try {
    const integrity = database.pragma('integrity_check', { simple: true });
    return [...(integrity === 'ok' ? [] : [integrity]), ...(database.pragma('foreign_key_check') as [])];
  } finally {
    database.close();
  }
}
