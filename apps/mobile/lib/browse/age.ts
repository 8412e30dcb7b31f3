import { formatAge, HOUR_MS, MINUTE_MS } from '@fpt/core/dates';

/** For this long a price passes as current. After that it is shown with its age. */
const CURRENT_MS = 5 * MINUTE_MS;

/** "20 min ago", or null while a price is current. */
export const ageOfPrice = (seenAt: number, now: number): string | null =>
  now - seenAt < CURRENT_MS ? null : formatAge(seenAt, now);

/** "20m", "3h" or "2d", for a day's cell. */
export function shortAgeOfPrice(seenAt: number, now: number): string | null {
  if (ageOfPrice(seenAt, now) === null) return null;
  const hours = Math.floor((now - seenAt) / HOUR_MS);
  if (hours === 0) return `${Math.floor((now - seenAt) / MINUTE_MS)}m`;
  return hours < 48 ? `${hours}h` : `${Math.floor(hours / 24)}d`;
}
