/** An endpoint is a user's text, and the server posts to it: it must not lead into the server's own network. */
import { ECDH } from 'node:crypto';
import dns from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import type { WebPushSubscription } from '@fpt/core/accounts';
import ipaddr from 'ipaddr.js';
import { ApiError } from '../../errors';

const LOCAL_NAME = /^[^.]+\.?$|\.(localhost|local|internal|lan|home\.arpa)\.?$/;
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');
const AUTH_SECRET_BYTES = 16;

class PrivateAddressError extends Error {
  override message = 'its name leads to an address that is not public';
}

export function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.parse(address);
  return parsed.range() === 'unicast' && (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6));
}

/** Resolves a name as Node does, and fails unless all of its addresses are public. */
export const lookupPublic: LookupFunction = (hostname, options, done) =>
  dns.lookup(hostname, { ...options, all: true }, (error, addresses) => {
    if (error) return done(error, []);
    if (!addresses.every(({ address }) => isPublicAddress(address)))
      return done(new PrivateAddressError(), []);
    return options.all ? done(null, addresses) : done(null, addresses[0]!.address, addresses[0]!.family);
  });

/** Judges by the text alone. A `public` one that has a name must still be resolved with `lookupPublic`. */
export function judgeEndpoint(
  endpoint: string,
  trustedHosts: readonly string[],
): 'trusted' | 'public' | 'refused' {
  if (!URL.canParse(endpoint)) return 'refused';
  const { protocol, hostname, port, username, password } = new URL(endpoint);
  if (username || password || !/^https?:$/.test(protocol)) return 'refused';
  if (trustedHosts.includes(`${hostname}:${port || (protocol === 'https:' ? 443 : 80)}`)) return 'trusted';
  const host = hostname.replace(/^\[|\]$/g, '');
  const isPublic = isIP(host) ? isPublicAddress(host) : !LOCAL_NAME.test(host);
  return protocol === 'https:' && isPublic ? 'public' : 'refused';
}

/** A name that cannot be resolved just now passes: it is checked again at every send. */
const resolvesToPrivate = (endpoint: string) =>
  new Promise<boolean>((answer) =>
    lookupPublic(new URL(endpoint).hostname, {}, (error) => answer(error instanceof PrivateAddressError)),
  );

function hasUsableKeys({ keys }: WebPushSubscription): boolean {
  try {
    const point = Buffer.from(keys.p256dh, 'base64url');
    return (
      point.equals(ECDH.convertKey(point, 'prime256v1') as Buffer) &&
      Buffer.from(keys.auth, 'base64url').length === AUTH_SECRET_BYTES
    );
  } catch {
    return false;
  }
}

export async function refuseBadSubscription(
  subscription: WebPushSubscription,
  trustedHosts: readonly string[],
): Promise<void> {
  const refusal = (message: string) => new ApiError('invalid', message, 'push_subscription');
  if (!hasUsableKeys(subscription))
    throw refusal('The keys must be a P-256 public key and a 16-byte secret, as the browser gives them.');
  const verdict = judgeEndpoint(subscription.endpoint, trustedHosts);
  if (verdict === 'refused' || (verdict === 'public' && (await resolvesToPrivate(subscription.endpoint))))
    throw refusal('The endpoint must be a public https address.');
}
