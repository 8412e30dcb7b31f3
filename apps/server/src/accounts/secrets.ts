import { hash, randomBytes } from 'node:crypto';

/** A sign-in token or an account's key. */
export const newSecret = (): string => randomBytes(32).toString('base64url');

// A secret is 256 random bits, so a fast hash is enough.
export const hashOf = (secret: string): string => hash('sha256', secret);
