import type { Alert, Device, DropNotification, User } from '@fpt/core/api';
import { TRIP_DEFAULTS } from '@fpt/core/trips';
import { offerWith } from '../../../packages/core/src/itineraries/testing/offers';

export const NOW = '2027-03-10T12:00:00.000Z';

export const OFFER = offerWith({ id: 'offer-1', booking_url: 'https://seller.example/book/81' });

export const USER: Omit<User, 'id'> = {
  created_at: NOW,
  home_airport_code: 'LHR',
  currency: 'EUR',
  theme_id: 1,
  icon_id: 1,
  animated_bg: false,
  is_premium: false,
  premium_expires_at: null,
  has_key: false,
  device_id: 'device-1',
  device_name: null,
  push_subscription: null,
  push_token: null,
  push_platform: null,
};

export const ALERT: Omit<Alert, 'user_id'> = {
  ...TRIP_DEFAULTS,
  id: 'alert-1',
  origin_codes: ['LHR'],
  dest_codes: ['BCN'],
  depart_from: '2027-07-01',
  depart_to: '2027-07-15',
  max_price: 80,
  currency: 'EUR',
  status: 'active',
  paused_reason: null,
  last_price: OFFER.price,
  last_price_approx: false,
  last_checked_at: NOW,
  trend: [],
  ruled_out: null,
  last_notified_price: null,
  created_via: 'form',
  created_at: NOW,
  watching_since: NOW,
};

export const DROP: DropNotification = {
  id: 'drop-1',
  alert_id: ALERT.id,
  offer_id: OFFER.id,
  title: 'London to Barcelona for €74',
  body: 'Under your €80 budget.',
  created_at: NOW,
  price: OFFER.price,
  currency: 'EUR',
  state: 'current',
  pushed: false,
  to_raise: true,
};

export const messageOf = ({ id, title, body, alert_id, offer_id, price, currency }: DropNotification) => ({
  id,
  title,
  body,
  alert_id,
  offer_id,
  price,
  currency,
});

export const KEY = 'k'.repeat(43);

const DEVICE = { created_at: NOW, last_seen_at: NOW, gets_pushes: false };
export const DEVICES: Device[] = [
  { ...DEVICE, id: 'device-1', name: 'iPhone app', is_current: true },
  { ...DEVICE, id: 'device-2', name: 'Firefox on Linux', is_current: false },
];
