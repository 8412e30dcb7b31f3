import type { Currency } from '@fpt/core/money';
import type { Flag } from './values';

export interface UserRow {
  id: string;
  token_hash: string;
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
  push_token: string | null;
  push_platform: string | null;
}

export interface AccountTables {
  users: UserRow;
}
