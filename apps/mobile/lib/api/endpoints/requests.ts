import { unreachable } from '../failure';
import { sendAsUser } from '../session';

/** Longer than the server's own wait for its fare source. */
export const FARE_TIMEOUT_MS = 65_000;

export const get = <Reply>(url: string, params?: object, timeout?: number) =>
  sendAsUser<Reply>({ url, params, timeout });
export const post = <Reply>(url: string, data?: object, timeout?: number) =>
  sendAsUser<Reply>({ method: 'POST', url, data, timeout });
export const patch = <Reply>(url: string, data: object) => sendAsUser<Reply>({ method: 'PATCH', url, data });

/** For replies that are cached: other JSON at the server's address must not replace what the device has. */
export async function having<Reply extends object>(
  field: keyof Reply,
  request: Promise<Reply>,
): Promise<Reply> {
  const reply = await request;
  if (reply?.[field] === undefined) throw unreachable();
  return reply;
}
