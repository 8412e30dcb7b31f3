import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { countEvent, type ScreenName } from '@/lib/analytics';

export function useScreenView(screen: ScreenName): void {
  useFocusEffect(useCallback(() => countEvent('screen_view', screen), [screen]));
}
