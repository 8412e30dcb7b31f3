import type { Session } from '@fpt/core/api';
import { wipeDevice } from '@/lib/account/wipe';
import { acrossTabs } from '@/lib/device/tabs';
import { useAccount } from '@/lib/stores/account';
import { storedSession, storeSession } from '@/lib/stores/session';
import { ApiFailure, failedWith } from './failure';
import { send, type Request } from './transport';

let signingIn: Promise<Session> | undefined;
/** The token of an account just made. If the server refuses that too, another would fare no better. */
let unprovenToken: string | undefined;

async function register(): Promise<Session> {
  const session = await send<Session>({ method: 'POST', url: '/auth/anonymous' });
  await storeSession(session);
  return session;
}

/** The stored session, or a new one when there is none or it is the `refused` one. Callers share one sign-in. */
export async function currentSession(refused?: Session): Promise<Session> {
  if (useAccount.getState().wipedBy) throw new ApiFailure('account_deleted', 'This device has no account.');
  const usable = async () => {
    const stored = await storedSession();
    return stored && stored.token !== refused?.token ? stored : undefined;
  };
  return (
    (await usable()) ??
    (signingIn ??= acrossTabs('sign-in', async () => (await usable()) ?? register()).finally(
      () => (signingIn = undefined),
    ))
  );
}

export const sendAs = <Reply>({ token }: Session, request: Request): Promise<Reply> =>
  send<Reply>({ ...request, headers: { Authorization: `Bearer ${token}` } });

const isStillOurs = async ({ token }: Session) =>
  (await storedSession())?.token === token && !useAccount.getState().wipedBy;

async function sendWhileOurs<Reply>(session: Session, request: Request): Promise<Reply> {
  try {
    const reply = await sendAs<Reply>(session, request);
    if (session.token === unprovenToken) unprovenToken = undefined;
    if (await isStillOurs(session)) return reply;
  } catch (error) {
    if (!failedWith(error, 'account_deleted')) throw error;
    if (await isStillOurs(session)) await wipeDevice('another_device');
  }
  // The device has left that account meanwhile, so its answer must not reach the cache.
  return sendAsUser(request);
}

/**
 * A request under the user's account. After a 401 it registers again, once, and repeats the request.
 * After a 410 the device wipes itself.
 */
export async function sendAsUser<Reply>(request: Request): Promise<Reply> {
  const session = await currentSession();
  try {
    return await sendWhileOurs(session, request);
  } catch (error) {
    if (!failedWith(error, 'unauthorized') || session.token === unprovenToken) throw error;
    const renewed = await currentSession(session);
    unprovenToken = renewed.token;
    return sendWhileOurs(renewed, request);
  }
}
