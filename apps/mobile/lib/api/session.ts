import type { Session } from '@fpt/core/api';
import type { AxiosRequestConfig } from 'axios';
import { secretStore } from '@/lib/device/secretStore';
import { failedWith } from './failure';
import { send } from './transport';

const SESSION_KEY = 'fpt.session';

let signingIn: Promise<Session> | undefined;
/** The token of an account just made. If the server refuses that too, another would fare no better. */
let unprovenToken: string | undefined;

async function storedSession(): Promise<Session | undefined> {
  const stored = await secretStore.read(SESSION_KEY);
  return stored ? (JSON.parse(stored) as Session) : undefined;
}

async function register(): Promise<Session> {
  const session = await send<Session>({ method: 'POST', url: '/auth/anonymous' });
  await secretStore.write(SESSION_KEY, JSON.stringify(session));
  return session;
}

/** The stored session, or a new one when there is none or it is the `refused` one. Callers share one sign-in. */
export async function currentSession(refused?: Session): Promise<Session> {
  const usable = async () => {
    const stored = await storedSession();
    return stored && stored.token !== refused?.token ? stored : undefined;
  };
  return (
    (await usable()) ??
    (signingIn ??= usable()
      .then((stored) => stored ?? register())
      .finally(() => (signingIn = undefined)))
  );
}

/** A request under the user's account. After a 401 it registers again, once, and repeats the request. */
export async function sendAsUser<Reply>(request: AxiosRequestConfig): Promise<Reply> {
  async function sendWith({ token }: Session) {
    const reply = await send<Reply>({ ...request, headers: { Authorization: `Bearer ${token}` } });
    if (token === unprovenToken) unprovenToken = undefined;
    return reply;
  }
  const session = await currentSession();
  try {
    return await sendWith(session);
  } catch (error) {
    if (!failedWith(error, 'unauthorized') || session.token === unprovenToken) throw error;
    const renewed = await currentSession(session);
    unprovenToken = renewed.token;
    return sendWith(renewed);
  }
}
