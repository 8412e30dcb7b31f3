import { create } from 'zustand';
import type { ApiFailure } from '@/lib/api/failure';
import type { NotificationPermission } from '@/lib/device/notifier.types';

interface DeviceState {
  isOnline: boolean;
  /** Why the last sync failed, if it did. */
  syncFailure: ApiFailure | null;
  permission: NotificationPermission | null;
}

export const useDevice = create<DeviceState>(() => ({ isOnline: true, syncFailure: null, permission: null }));

export const useIsOnline = () => useDevice((state) => state.isOnline);
