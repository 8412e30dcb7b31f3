import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { foldText } from './index';

describe('foldText', () => {
  it.each([
    ['  São   PAULO ', 'sao paulo'],
    ['Tromsø Łódź Gießen', 'tromso lodz giessen'],
    ['İzmir, Diyarbakır', 'izmir diyarbakir'],
    ['ＢＣＮ', 'bcn'],
    ['O’Hare', 'ohare'],
    ['St.-Denis', 'st denis'],
    ['東京', '東京'],
    ['?! ✈️', ''],
  ])('folds %j to %j', (text, folded) => {
    expect(foldText(text)).toBe(folded);
  });

  it('leaves folded text as it is', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(foldText(foldText(text))).toBe(foldText(text));
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
