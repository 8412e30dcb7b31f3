import type { UserChange } from '@fpt/core/accounts';
import type * as Api from '@fpt/core/api';
import { send } from '../transport';
import { get, having, patch } from './requests';

export const accountCalls = {
  health: () => having('demo', send<Api.Health>({ url: '/health' })),
  events: (events: { name: string; screen?: string }[]) =>
    send<void>({ method: 'POST', url: '/events', data: { events } }),

  me: () => having('is_premium', get<Api.User>('/me')),
  changeMe: (change: UserChange) => patch<Api.User>('/me', change),
  notifications: async (since?: string) =>
    (
      await having(
        'notifications',
        get<{ notifications: Api.DropNotification[] }>('/notifications', { since }),
      )
    ).notifications,
};
