export interface Push {
  id: string;
  token: string;
  platform: string | null;
  title: string;
  body: string;
  data: { alert_id: string; offer_id: string };
}

export type SendResult =
  { status: 'delivered' } | { status: 'dead_token' } | { status: 'failed'; reason: string };

export interface PushSender {
  readonly kind: 'local' | 'webhook';
  /** Never rejects, and settles within `SEND_TIMEOUT_MS`. */
  send(push: Push): Promise<SendResult>;
}

export const SEND_TIMEOUT_MS = 10_000;
