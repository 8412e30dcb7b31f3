import { hash } from 'node:crypto';
import type { Message } from '@fpt/core/api';
import type { DeviceRow } from '../db/schema';

/** `dead`: the push service no longer knows the device, whose address is then forgotten. */
export type SendResult = { status: 'delivered' } | { status: 'dead' } | { status: 'failed'; reason: string };

export interface PushSender {
  /** A `local` sender reaches no device, so what it takes counts as listed, not pushed. */
  readonly kind: 'local' | 'webhook' | 'web_push';
  /** The device's address for this sender: a push token or an endpoint. */
  addressOf(device: DeviceRow): string | null;
  /** Never rejects, and settles within `SEND_TIMEOUT_MS`. */
  send(device: DeviceRow, message: Message): Promise<SendResult>;
}

export const SEND_TIMEOUT_MS = 10_000;

export function resultOf(status: number, deadStatuses: readonly number[]): SendResult {
  if (status >= 200 && status < 300) return { status: 'delivered' };
  return deadStatuses.includes(status)
    ? { status: 'dead' }
    : { status: 'failed', reason: `it answered ${status}` };
}

/** A relay passes each id on once, so each further device of an account needs an id of its own. */
const pushIdOf = (device: DeviceRow, dropId: string) =>
  device.id === device.user_id ? dropId : hash('sha256', `${dropId} ${device.id}`).slice(0, dropId.length);

/** What a relay is sent. `data` travels on to the phone. */
export const relayPushOf = (device: DeviceRow, { title, body, ...data }: Message) => ({
  id: pushIdOf(device, data.id),
  token: device.push_token,
  platform: device.push_platform,
  title,
  body,
  data,
});
