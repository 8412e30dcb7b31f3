import { requireOptionalNativeModule } from 'expo';
import { APP_ICONS, type AppIcon } from '@/constants/appIcons';

/** Changes the icon on the home screen. False where that cannot be done, as in Expo Go. */
export async function showAppIcon(icon: AppIcon): Promise<boolean> {
  // Without its native half the library throws as it loads, which Metro treats as fatal even inside a try.
  if (!requireOptionalNativeModule('ExpoAlternateAppIcons')) return false;
  try {
    const { supportsAlternateIcons, setAlternateAppIcon } = await import('expo-alternate-app-icons');
    if (!supportsAlternateIcons) return false;
    await setAlternateAppIcon(icon === APP_ICONS[0] ? null : icon.name);
    return true;
  } catch {
    return false;
  }
}
