import type { Alert } from '@fpt/core/api';
import { expect, it } from 'vitest';
import { whyRearm } from './silence';

const GONE = 'The fare you heard about has gone';

it.each([
  ['triggered', 74, 74, null],
  ['triggered', 74, 76, null],
  ['triggered', 74, 81, 'The fare is back above your budget'],
  ['triggered', 74, null, GONE],
  ['triggered', 1, 70, GONE],
  ['paused', 1, 95, null],
  ['active', null, 95, null],
])(
  'a %s alert for 80 that told of %s and is now at %s: %s',
  (status, last_notified_price, last_price, why) => {
    expect(whyRearm({ status, last_notified_price, last_price, max_price: 80 } as Alert)).toBe(why);
  },
);
