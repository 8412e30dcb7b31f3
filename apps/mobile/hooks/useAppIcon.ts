import { useEffect } from 'react';
import { Platform } from 'react-native';
import { APP_ICONS, type AppIcon } from '@/constants/appIcons';
import { showAppIcon } from '@/lib/device/appIcon';
import { useAccount } from '@/lib/stores/account';

export function useAppIcon(): AppIcon {
  const id = useAccount((state) => state.preferences.icon_id);
  return APP_ICONS.find((icon) => icon.id === id) ?? APP_ICONS[0];
}

/** A phone remembers its icon, but a page must be told at every load. */
export function useFavicon(): void {
  const icon = useAppIcon();
  useEffect(() => {
    if (Platform.OS === 'web') void showAppIcon(icon);
  }, [icon]);
}
