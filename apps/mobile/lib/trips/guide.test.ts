import { expect, it } from 'vitest';
import { ALERT } from '@/testing/fixtures';
import { isFarUnderFares } from './guide';

it.each([
  ['far under every fare', {}, true],
  ['within reach', { max_price: 600 }, false],
  ['near an earlier fare', { trend: [200, 964] }, false],
  ['met before', { status: 'triggered', last_notified_price: 140 }, false],
  ['of a paused alert', { status: 'paused' }, false],
  ['with no fare to judge by', { last_price: null }, false],
])('judges a saved budget %s', (_name, changes, isFarUnder) => {
  expect(isFarUnderFares({ ...ALERT, max_price: 150, last_price: 964, ...changes })).toBe(isFarUnder);
});
