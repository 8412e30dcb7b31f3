import { messageOf } from '../errors';
import { createJsonClient } from '../jsonClient';
import { SEND_TIMEOUT_MS, type PushSender } from './sender';

export function createWebhookSender(
  url: string,
  token: string | undefined,
  timeoutMs = SEND_TIMEOUT_MS,
): PushSender {
  const post = createJsonClient(token);
  return {
    kind: 'webhook',
    async send(push) {
      try {
        const { status, discard } = await post(url, AbortSignal.timeout(timeoutMs), push);
        discard();
        if (status >= 200 && status < 300) return { status: 'delivered' };
        return status === 410
          ? { status: 'dead_token' }
          : { status: 'failed', reason: `it answered ${status}` };
      } catch (error) {
        return { status: 'failed', reason: messageOf(error) };
      }
    },
  };
}
