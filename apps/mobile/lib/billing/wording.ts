import { FREE_CALENDAR_DAYS, FREE_SEARCH_WAIT_MS } from '@fpt/core/accounts';
import { FREE_ALERT_LIMIT } from '@fpt/core/alerts';
import dayjs from 'dayjs';
import type { PaywallReason } from '@/lib/links';

/** What the free plan allows of each thing that premium frees. */
export const FREE_LIMITS = {
  alerts: `The free plan holds ${FREE_ALERT_LIMIT} alerts.`,
  search: `Free searches wait ${FREE_SEARCH_WAIT_MS / 1000} seconds.`,
  calendar: `The free calendar prices ${FREE_CALENDAR_DAYS} days a month.`,
  background: 'The free background stays still.',
};

const PITCHES: Record<PaywallReason, { title: string; text: string }> = {
  alerts: {
    title: 'Watch more trips',
    text: `You have used your ${FREE_ALERT_LIMIT} free alerts. Get premium, or delete one to make room.`,
  },
  search: { title: 'Skip the queue', text: 'With premium, every search starts at once.' },
  calendar: { title: 'See every day priced', text: 'With premium, the whole month shows its fares.' },
  background: { title: 'Set your theme moving', text: 'The animated background comes with premium.' },
  settings: { title: 'Get more from every trip', text: 'Premium lifts the limits of the free plan.' },
};

/** Why the Paywall opened. The reason comes from an address, so it can be anything. */
export const pitchFor = (reason: string | undefined) =>
  Object.entries(PITCHES).find(([name]) => name === reason)?.[1] ?? PITCHES.settings;

export const premiumUntil = (expiresAt: string | null): string =>
  expiresAt ? `Premium until ${dayjs(expiresAt).format('D MMM YYYY')}` : 'Premium';

export const LAPSE_EFFECTS = `Your ${FREE_ALERT_LIMIT} newest alerts keep running and the others are paused. The animated background goes off.`;
