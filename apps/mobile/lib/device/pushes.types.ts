import type { Message } from '@fpt/core/api';
import type { UserChange } from '@fpt/core/accounts';

export type PushAddress = Pick<UserChange, 'push_token' | 'push_platform' | 'push_subscription'>;

export const NO_ADDRESS: PushAddress = { push_token: null, push_platform: null, push_subscription: null };

export const addressOf = (device: {
  push_token?: string | null;
  push_subscription?: { endpoint: string } | null;
}): string | null => device.push_subscription?.endpoint ?? device.push_token ?? null;

/** How the app runs, which decides what can reach it while it is closed. */
export type Host =
  'phone' | 'expo_go' | 'browser' | 'browser_without_push' | 'iphone_browser' | 'insecure_page';

/** The device's end of remote pushes: a relay's on a phone, and Web Push in a browser. */
export interface Pushes {
  host(): Host;
  /** `known` is the address that the server has. Null leaves it so. Rejects when the push service fails. */
  address(known: string | null, webPushKey: string | null): Promise<PushAddress | null>;
  /** The pushes that the device still has a trace of, also those that came while the app was closed. */
  received(): Promise<Message[]>;
  /** Pushes about these alerts are not shown, where the system leaves that to the app. */
  mute(alertIds: string[]): Promise<void>;
  /** Returns the way to stop listening. */
  listen(listeners: { onPush: () => void; onNewAddress: () => void }): () => void;
  /** Gives up the address, and forgets what was received. */
  stop(): Promise<void>;
}
