import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { colors, type Theme } from '@/constants/colors';

const DOUBLE_TAP_MS = 1000;

let isOpening = false;
let lastOpenedAt = -Infinity;

/** A browser's popup blocker drops the page without a word unless a tap is still fresh. */
const wouldBeBlocked = () => Platform.OS === 'web' && navigator.userActivation?.isActive === false;

/**
 * Opens a checked link. Nothing may be awaited before it, or the tap no longer counts.
 * It settles when the page is closed on iOS, and as soon as it opens elsewhere.
 */
export async function openSeller(url: string, theme: Theme): Promise<'opened' | 'failed' | 'ignored'> {
  if (isOpening || performance.now() - lastOpenedAt < DOUBLE_TAP_MS) return 'ignored';
  if (wouldBeBlocked()) return 'failed';
  isOpening = true;
  try {
    const startedAt = performance.now();
    const { type } = await openBrowserAsync(url, {
      toolbarColor: colors.card,
      controlsColor: theme.accent,
      windowFeatures: { noopener: true, noreferrer: true },
    });
    lastOpenedAt = startedAt;
    return String(type) === 'locked' ? 'ignored' : 'opened';
  } catch {
    return 'failed';
  } finally {
    isOpening = false;
  }
}
