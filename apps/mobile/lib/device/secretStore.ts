import * as SecureStore from 'expo-secure-store';

/** The background task runs while the phone is locked. */
const WHILE_LOCKED = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

const write = (key: string, value: string) => SecureStore.setItemAsync(key, value, WHILE_LOCKED);

/** 0.1.0 stored its token for an unlocked phone only, and writing it again is the way to change that. */
async function rewrite(key: string) {
  const value = await SecureStore.getItemAsync(key);
  if (value !== null) await write(key, value);
}
const rewrites: Record<string, Promise<void>> = {};

export const secretStore = {
  async read(key: string): Promise<string | null> {
    await (rewrites[key] ??= rewrite(key).catch(() => {}));
    return SecureStore.getItemAsync(key);
  },
  write,
  remove: (key: string): Promise<void> => SecureStore.deleteItemAsync(key),
};
