import type { Message } from '@fpt/core/api';
import { DAY_MS } from '@fpt/core/dates';
import { screenOf } from '@fpt/core/drops';
import { Agent, request } from 'undici';
import { generateRequestDetails } from 'web-push';
import { subscriptionOf } from '../../accounts/devices';
import type { DeviceRow } from '../../db/schema';
import { messageOf } from '../../errors';
import { resultOf, SEND_TIMEOUT_MS, type PushSender } from '../sender';
import { judgeEndpoint, lookupPublic } from './endpoints';
import { createSigner, type WebPushKeys } from './keys';

/** Marks the declarative format, which Safari can show even when it has thrown the worker away. */
const DECLARATIVE = 8030;
const CONNECT_TIMEOUT_MS = SEND_TIMEOUT_MS / 2;
const MAX_REPLY_BYTES = 64 * 1024;

const payloadOf = (device: DeviceRow, message: Message) =>
  JSON.stringify({
    web_push: DECLARATIVE,
    // Lets the worker reword it, where there is one.
    mutable: true,
    notification: {
      title: message.title,
      body: message.body,
      tag: message.id,
      navigate: `${device.app_origin ?? ''}/app/${screenOf(message)}`,
      data: message,
    },
  });

/** Sends to browsers, through whichever push service each one names. */
export function createWebPushSender(
  contact: string,
  keys: WebPushKeys,
  trustedHosts: readonly string[],
): PushSender {
  // Neither follows a redirect.
  const dispatchers = {
    trusted: new Agent({ connect: { timeout: CONNECT_TIMEOUT_MS } }),
    public: new Agent({ connect: { timeout: CONNECT_TIMEOUT_MS, lookup: lookupPublic } }),
  };

  const signFor = createSigner(contact, keys);

  async function post(device: DeviceRow, message: Message) {
    const subscription = subscriptionOf(device)!;
    const verdict = judgeEndpoint(subscription.endpoint, trustedHosts);
    if (verdict === 'refused') throw new Error('its endpoint is not a public https address');
    const { headers, body } = generateRequestDetails(subscription, payloadOf(device, message), {
      headers: signFor(subscription.endpoint),
      TTL: DAY_MS / 1000,
      urgency: 'high',
      // While the device is offline, an alert's later drop takes the place of its earlier one.
      topic: message.alert_id?.replaceAll('-', ''),
    });
    const signal = AbortSignal.timeout(SEND_TIMEOUT_MS);
    const reply = await request(subscription.endpoint, {
      dispatcher: dispatchers[verdict],
      method: 'POST',
      headers: Object.entries(headers).flat().map(String),
      body,
      signal,
    });
    reply.body.dump({ limit: MAX_REPLY_BYTES, signal }).catch(() => {});
    return reply.statusCode;
  }

  return {
    kind: 'web_push',
    addressOf: (device) => device.push_endpoint,
    send: (device, message) =>
      post(device, message).then(
        (status) => resultOf(status, [404, 410]),
        (error: unknown) => ({ status: 'failed', reason: messageOf(error) }),
      ),
  };
}
