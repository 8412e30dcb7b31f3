import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';

/** Runs whenever this screen comes to the front, from another screen or another app. */
export function useOnReturn(action: () => void): void {
  useFocusEffect(
    useCallback(() => {
      action();
      const subscription = AppState.addEventListener('change', (state) => state === 'active' && action());
      return () => subscription.remove();
    }, [action]),
  );
}
