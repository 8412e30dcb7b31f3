import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { FONT_FILES } from '@/constants/fonts';
import { storesLoaded } from '@/lib/stores/persisted';
import { keepInSync } from '@/lib/sync/keepInSync';

void SplashScreen.preventAutoHideAsync();

/** True once the cache and the fonts are in. The server is never waited for. */
export function useAppStart(): boolean {
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const [hasCache, setHasCache] = useState(false);
  const isReady = hasCache && (hasFonts || fontError !== null);

  useEffect(() => void storesLoaded().then(() => setHasCache(true)), []);
  useEffect(() => (hasCache ? keepInSync() : undefined), [hasCache]);
  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);
  return isReady;
}
