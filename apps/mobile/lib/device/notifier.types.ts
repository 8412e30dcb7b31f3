import type { Message } from '@fpt/core/api';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** The system's notifications. */
export interface Notifier {
  permission(): Promise<NotificationPermission>;
  /** May never settle in a browser, so nothing should wait on it. */
  askPermission(): Promise<NotificationPermission>;
  raise(message: Message): Promise<void>;
  /** Takes down every notification of the app. */
  clear(): Promise<void>;
  /** Also reports the tap that started the app. Returns the way to stop listening. */
  onTap(listener: (message: Message) => void): () => void;
  /** Null where the app cannot open them. */
  openSettings: (() => Promise<void>) | null;
}
