import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** The format of everything the app stores. 0.1.0 wrote version 1. */
const CACHE_VERSION = 2;

const loading: Promise<void>[] = [];
const resets: (() => unknown)[] = [];

/** A store that survives a restart. Fields that `fromVersion1` leaves out start as in `initial`. */
export function persistedStore<State extends object, Version1 = State>(
  name: string,
  initial: State,
  fromVersion1?: (stored: Version1) => Partial<State>,
) {
  const key = `fpt.${name}`;
  let loaded: () => void;
  loading.push(new Promise((resolve) => (loaded = resolve)));
  const store = create<State>()(
    persist(() => initial, {
      name: key,
      version: CACHE_VERSION,
      migrate: (stored, version) =>
        (version === 1 && fromVersion1 ? fromVersion1(stored as Version1) : stored) as State,
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => loaded(),
    }),
  );
  resets.push(() => store.setState(initial, true));
  // Tabs share the storage, so each follows what the others write.
  if (Platform.OS === 'web') {
    window.addEventListener('storage', (event) => event.key === key && void store.persist.rehydrate());
  }
  return store;
}

export const storesLoaded = (): Promise<unknown> => Promise.all(loading);

/** Empties every store at once, and resolves when that has been written. */
export const resetStores = (): Promise<unknown> => Promise.all(resets.map((reset) => reset()));
