import { request } from 'undici';
import { messageOf } from '../errors';
import { jsonHeaders } from '../fares/httpProvider';
import { SEND_TIMEOUT_MS, type PushSender } from './sender';

export function createWebhookSender(
  url: string,
  token: string | undefined,
  timeoutMs = SEND_TIMEOUT_MS,
): PushSender {
  const headers = jsonHeaders(token);
  return {
    kind: 'webhook',
    async send(push) {
      try {
        const signal = AbortSignal.timeout(timeoutMs);
        const { statusCode, body } = await request(url, {
          method: 'POST',
          headers,
          signal,
          body: JSON.stringify(push),
        });
        void body.dump().catch(() => {});
        if (statusCode >= 200 && statusCode < 300) return { status: 'delivered' };
        return statusCode === 410
          ? { status: 'dead_token' }
          : { status: 'failed', reason: `it answered ${statusCode}` };
      } catch (error) {
        return { status: 'failed', reason: messageOf(error) };
      }
    },
  };
}
