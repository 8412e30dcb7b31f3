import type { Message } from '@fpt/core/api';
import { forgetPushToken, forgetSubscription } from '../accounts/devices';
import type { Database, DeviceRow } from '../db/schema';
import type { Settings } from '../settings';
import { createLocalSender } from './localSender';
import type { PushSender } from './sender';
import { createWebhookSender } from './webhookSender';
import { loadWebPushKeys } from './webPush/keys';
import { createWebPushSender } from './webPush/webPushSender';

export interface Senders {
  /** The relay, or the local sender when there is none. */
  phones: PushSender;
  /** Unset when Web Push is off. */
  browsers?: PushSender;
  webPushKey: string | null;
}

export async function openSenders(db: Database, settings: Settings): Promise<Senders> {
  const { PUSH_WEBHOOK_URL: relayUrl, WEB_PUSH_CONTACT: contact } = settings;
  const phones = relayUrl ? createWebhookSender(relayUrl, settings.PUSH_WEBHOOK_TOKEN) : createLocalSender();
  if (!contact) return { phones, webPushKey: null };
  const keys = await loadWebPushKeys(db);
  const browsers = createWebPushSender(contact, keys, settings.WEB_PUSH_TRUSTED_HOSTS);
  return { phones, browsers, webPushKey: keys.publicKey };
}

const senderFor = ({ browsers, phones }: Senders, device: DeviceRow) =>
  [browsers, phones].find((sender) => sender?.addressOf(device));

export const getsPushes = (senders: Senders, device: DeviceRow): boolean =>
  (senderFor(senders, device)?.kind ?? 'local') !== 'local';

export type PushOutcome =
  | { status: 'pushed' | 'listed' }
  | { status: 'failed'; reason: string }
  | { status: 'dead'; sender: PushSender };

/** Pushes by whichever way the device has. With none, the message is left to the list. */
export async function pushTo(senders: Senders, device: DeviceRow, message: Message): Promise<PushOutcome> {
  const sender = senderFor(senders, device);
  if (!sender) return { status: 'listed' };
  const result = await sender.send(device, message);
  if (result.status === 'delivered') return { status: sender.kind === 'local' ? 'listed' : 'pushed' };
  return result.status === 'dead' ? { status: 'dead', sender } : result;
}

/** By its value, so that an address registered since the push began is kept. */
export async function forgetAddress(db: Database, sender: PushSender, device: DeviceRow): Promise<void> {
  const forget = sender.kind === 'web_push' ? forgetSubscription : forgetPushToken;
  await forget(db, sender.addressOf(device)!).execute();
}
