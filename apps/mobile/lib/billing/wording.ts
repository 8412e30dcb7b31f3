import { FREE_CALENDAR_DAYS, FREE_SEARCH_WAIT_MS } from '@fpt/core/accounts';
import { FREE_ALERT_LIMIT, type Room } from '@fpt/core/alerts';
import type { User } from '@fpt/core/api';
import dayjs from 'dayjs';
import { lackOfRoom } from '@/lib/alerts/room';
import type { PaywallReason } from '@/lib/links';

/** What the free plan allows of each thing that premium frees. */
export const FREE_LIMITS = {
  alerts: `The free plan holds ${FREE_ALERT_LIMIT} alerts.`,
  search: `Free searches wait ${FREE_SEARCH_WAIT_MS / 1000} seconds.`,
  calendar: `The free calendar prices ${FREE_CALENDAR_DAYS} days a month.`,
  background: 'The free background stays still.',
};

const PITCHES: Record<PaywallReason, { title: string; text: string; room?: Room }> = {
  alerts: {
    title: 'Watch more trips',
    text: 'Premium lifts the limit on alerts.',
    room: 'toHold',
  },
  resume: {
    title: 'Keep every alert running',
    text: 'With premium, all your alerts can run at once.',
    room: 'toRun',
  },
  search: { title: 'Skip the queue', text: 'With premium, every search starts at once.' },
  calendar: { title: 'See every day priced', text: 'With premium, the whole month shows its fares.' },
  background: { title: 'Set your theme moving', text: 'The animated background comes with premium.' },
  settings: { title: 'Get more from every trip', text: 'Premium lifts the limits of the free plan.' },
};

/** Why the Paywall opened. The reason comes from an address, so it can be anything. */
export function pitchFor(reason: string | undefined): { title: string; text: string } {
  const { title, text, room } =
    Object.entries(PITCHES).find(([name]) => name === reason)?.[1] ?? PITCHES.settings;
  const remedy = room && lackOfRoom(room);
  return { title, text: remedy ? `${remedy} ${text}` : text };
}

/** What "Restore purchases" found. */
export const describeRestored = ({ is_premium }: User): string =>
  is_premium ? 'Premium restored' : 'Nothing to restore: this account has no premium running';

export const premiumUntil = (expiresAt: string | null): string =>
  expiresAt ? `Premium until ${dayjs(expiresAt).format('D MMM YYYY')}` : 'Premium';

export const LAPSE_EFFECTS = `Your ${FREE_ALERT_LIMIT} newest alerts keep running and the others are paused. The animated background goes off.`;
