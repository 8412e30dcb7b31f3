import type { Session } from '@fpt/core/api';
import { secretStore } from '@/lib/device/secretStore';

const SESSION_KEY = 'fpt.session';

interface StoredSession extends Session {
  /** Sign-ins that this device had before it joined this account, until the server has ended them. */
  former?: Session[];
}

export async function storedSession(): Promise<StoredSession | undefined> {
  const stored = await secretStore.read(SESSION_KEY);
  return stored ? (JSON.parse(stored) as StoredSession) : undefined;
}

export const storeSession = (session: StoredSession) =>
  secretStore.write(SESSION_KEY, JSON.stringify(session));

export const forgetSession = () => secretStore.remove(SESSION_KEY);
