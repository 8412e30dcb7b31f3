import type { DropNotification } from '@fpt/core/api';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export type DropMessage = Pick<DropNotification, 'id' | 'alert_id' | 'offer_id' | 'title' | 'body'>;

/** The system's notifications. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  /** May never settle in a browser, so nothing should wait on it. */
  askPermission(): Promise<NotificationPermission>;
  /** Null where remote pushes cannot arrive, which is normal. */
  pushToken(): Promise<string | null>;
  raise(message: DropMessage): Promise<void>;
  /** Also reports the tap that started the app. Returns the way to stop listening. */
  onTap(listener: (message: DropMessage) => void): () => void;
  /** Null where the app cannot open them. */
  openSettings: (() => Promise<void>) | null;
}
