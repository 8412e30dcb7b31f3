import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { AlertRef } from '../alerts/storeResults';
import { createBatcher } from '../db/batcher';
import type { Services } from '../services';
import { CLAIM_MS, claimDrops, settleDrops, wasDelivered, type Attempt, type Claim } from './claims';

const SENDS_AT_ONCE = 100;
/** Replies trickle in, and each record is a flush to disk. */
const RECORD_LINGER_MS = 20;
const BUSY_RETRY_MS = 500;

type Delivery = 'delivered' | 'failed' | 'skipped';

/** Delivers an alert's drop: claim, send, record. Many at once share their transactions. */
export function createCourier(services: Services): (alert: AlertRef) => Promise<Delivery> {
  const { push, log, stopping } = services;
  const claim = createBatcher((alerts: AlertRef[]) => claimDrops(services, alerts), {
    size: SENDS_AT_ONCE,
    lingerMs: 0,
  });
  const settle = createBatcher(
    async (attempts: Attempt[]) => {
      await settleDrops(services, attempts);
      return attempts.map(wasDelivered);
    },
    { size: SENDS_AT_ONCE, lingerMs: RECORD_LINGER_MS },
  );
  // The claim is taken inside the limit, so that it cannot run out while its drop waits for a turn.
  const limit = pLimit(SENDS_AT_ONCE);

  async function send({ token, platform, notification: { id, title, body, alert_id, offer_id } }: Claim) {
    if (token === null) return null;
    const result = await push.send({ id, token, platform, title, body, data: { alert_id, offer_id } });
    if (result.status === 'failed') log.warn({ id, reason: result.reason }, 'A push failed');
    return result;
  }

  async function attempt(alert: AlertRef): Promise<Delivery | 'busy'> {
    const claimed = stopping.aborted ? 'stale' : await claim(alert);
    if (claimed === 'busy') return 'busy';
    if (claimed === 'stale') return 'skipped';
    return (await settle({ claim: claimed, result: await send(claimed) })) ? 'delivered' : 'failed';
  }

  return async (alert) => {
    // Another sender's claim is waited out: if that sender has crashed, the drop must not wait for a whole cycle.
    for (let waited = 0; waited <= CLAIM_MS + BUSY_RETRY_MS; waited += BUSY_RETRY_MS) {
      const delivery = await limit(attempt, alert);
      if (delivery !== 'busy') return delivery;
      await sleep(BUSY_RETRY_MS);
    }
    return 'skipped';
  };
}
