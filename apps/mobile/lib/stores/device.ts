import { create } from 'zustand';
import type { ApiFailure } from '@/lib/api/failure';
import type { NotificationPermission } from '@/lib/device/notifier.types';

interface DeviceState {
  isOnline: boolean;
  /** Why the last sync failed, if it did. */
  syncFailure: ApiFailure | null;
  permission: NotificationPermission | null;
  canRunInBackground: boolean;
  isRegisteringPush: boolean;
  /** The alerts whose pause is on its way to the server. */
  pausing: string[];
}

export const useDevice = create<DeviceState>(() => ({
  isOnline: true,
  syncFailure: null,
  permission: null,
  canRunInBackground: false,
  isRegisteringPush: false,
  pausing: [],
}));

export const useIsOnline = () => useDevice((state) => state.isOnline);
