import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The format of everything the app stores. To change it, raise this and give `persist` a `migrate`. */
const CACHE_VERSION = 1;

const loading: Promise<void>[] = [];

/** A store that survives a restart. */
export function persistedStore<State extends object>(name: string, initial: State) {
  const key = `fpt.${name}`;
  let loaded: () => void;
  loading.push(new Promise((resolve) => (loaded = resolve)));
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      version: CACHE_VERSION,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => loaded(),
    }),
  );
  // Tabs share the storage, so each follows what the others write.
  if (Platform.OS === 'web') {
    window.addEventListener('storage', (event) => event.key === key && void store.persist.rehydrate());
  }
  return store;
}

export const storesLoaded = (): Promise<unknown> => Promise.all(loading);
