import { messageOf } from '../errors';
import { createJsonClient } from '../jsonClient';
import { relayPushOf, resultOf, SEND_TIMEOUT_MS, type PushSender } from './sender';

/** Sends to phones through the operator's push relay. */
export function createWebhookSender(url: string, token: string | undefined): PushSender {
  const post = createJsonClient(token);
  return {
    kind: 'webhook',
    addressOf: (device) => device.push_token,
    async send(device, message) {
      try {
        const reply = await post(url, AbortSignal.timeout(SEND_TIMEOUT_MS), relayPushOf(device, message));
        reply.discard();
        return resultOf(reply.status, [410]);
      } catch (error) {
        return { status: 'failed', reason: messageOf(error) };
      }
    },
  };
}
