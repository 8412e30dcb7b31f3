import { DAY_MS, MINUTE_MS } from '@fpt/core/dates';
import { rateLimited } from '../errors';
import type { Caller } from './callQueue';
import { reserveOf } from './quota';

/** What the widest one-way trip takes on a source that answers whole ranges. */
const CALLS_OF_WIDEST_TRIP = 100;
/** Under a very small quota a search may still take this many calls, if the reserve holds them. */
const CALLS_OF_SMALL_SEARCH = 10;

/** Lets each key spend `size` calls at once, and earn them back evenly over `refillMs`. */
function createAllowance(size: number, refillMs: number) {
  const msPerCall = refillMs / size;
  /** When each key has earned everything back, least recently used first. */
  const fullAt = new Map<string, number>();

  function debtMs(key: string, now: number): number {
    const debt = (fullAt.get(key) ?? 0) - now;
    // Nobody can owe this much, so the clock was set back.
    return debt > 2 * refillMs ? 0 : Math.max(debt, 0);
  }

  return {
    waitMs: (key: string, calls: number, now: number) => debtMs(key, now) - (size - calls) * msPerCall,
    left: (key: string, now: number) => Math.floor(size - debtMs(key, now) / msPerCall),
    spend(key: string, calls: number, now: number) {
      const until = now + debtMs(key, now) + calls * msPerCall;
      fullAt.delete(key);
      fullAt.set(key, until);
      for (const [oldest, time] of fullAt) if (time > now || !fullAt.delete(oldest)) break;
    },
  };
}

/** Each account's and each address's share of the fare calls that travellers cause, in this process. */
export function createShares(perMinute: number, callsPerDay: number | null, now: () => number) {
  const burst = Math.max(perMinute, CALLS_OF_WIDEST_TRIP);
  const shares: { of: 'account' | 'address'; allowance: ReturnType<typeof createAllowance> }[] = [
    { of: 'account', allowance: createAllowance(burst, 5 * MINUTE_MS) },
    { of: 'address', allowance: createAllowance(2 * burst, 2 * MINUTE_MS) },
  ];
  let widestSearch = burst;
  if (callsPerDay !== null) {
    const reserve = reserveOf(callsPerDay);
    const atLeastSmall = (calls: number) =>
      Math.max(Math.ceil(calls), Math.min(reserve, CALLS_OF_SMALL_SEARCH));
    widestSearch = Math.min(burst, atLeastSmall(reserve / 5));
    shares.push(
      { of: 'account', allowance: createAllowance(atLeastSmall(reserve / 2), DAY_MS) },
      { of: 'address', allowance: createAllowance(reserve, DAY_MS) },
    );
  }

  // Confirms are counted apart, so that someone who has searched a lot can still book.
  const sharesOf = (caller: Caller) =>
    shares.flatMap(({ of, allowance }) =>
      caller.urgency !== 'check' && caller[of] ? { allowance, key: `${caller.urgency} ${caller[of]}` } : [],
    );

  function spend(caller: Caller, calls: number) {
    for (const { allowance, key } of sharesOf(caller)) allowance.spend(key, calls, now());
  }

  return {
    /** The most calls that one search may take. */
    widestSearch,

    /** The most calls that the caller's next search may take. */
    left: (caller: Caller): number =>
      Math.min(widestSearch, ...sharesOf(caller).map(({ allowance, key }) => allowance.left(key, now()))),

    /** Takes all of `calls` from the caller's shares, or refuses and takes none. */
    charge(caller: Caller, calls: number): void {
      const waits = sharesOf(caller).map(({ allowance, key }) => allowance.waitMs(key, calls, now()));
      const waitMs = Math.floor(Math.max(0, ...waits));
      if (waitMs > 0) throw rateLimited('fare look-ups', waitMs);
      spend(caller, calls);
    },

    /** Gives back calls that were charged but never sent. */
    refund: (caller: Caller, calls: number): void => spend(caller, -calls),
  };
}
