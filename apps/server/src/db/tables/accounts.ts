import type { Currency } from '@fpt/core/money';
import type { Flag } from './values';

export interface UserRow {
  id: string;
  /** Of the key that signs another device in. Null until one is made. */
  key_hash: string | null;
  created_at: number;
  home_airport_code: string | null;
  currency: Currency;
  theme_id: number;
  icon_id: number;
  animated_bg: Flag;
  is_premium: Flag;
  premium_expires_at: number | null;
  /** The end of the operator's own grant. Premium past it was bought, for nothing, in demo mode. */
  granted_until: number | null;
}

/** Each sign-in token is a device. */
export interface DeviceRow {
  id: string;
  user_id: string;
  token_hash: string;
  name: string | null;
  created_at: number;
  last_seen_at: number;
  push_token: string | null;
  push_platform: string | null;
  push_endpoint: string | null;
  push_p256dh: string | null;
  push_auth: string | null;
  /** Where the browser that subscribed has the web app, such as `https://fares.example`. */
  app_origin: string | null;
}

export interface AccountTables {
  users: UserRow;
  devices: DeviceRow;
  /** The tokens of removed devices and deleted accounts, so that they are told so and do not sign up again. */
  ended_tokens: { token_hash: string };
}
