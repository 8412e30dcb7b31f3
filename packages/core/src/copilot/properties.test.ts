import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { allAirports, findCity } from '../airports';
import { addDays } from '../dates';
import { CURRENCIES, CURRENCY_CODES, formatMoney } from '../money';
import { CABIN_NAMES, CABINS } from '../trips';
import { parseSentence, type CopilotDraft } from './index';
import { fieldsOf } from './testing/labels';
import { isEverydayWord } from './vocabulary';

const RUNS = { seed: 20270106, numRuns: 1000 };
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

interface Part {
  text: string;
  fields: Partial<CopilotDraft>;
}

const anyToday = fc.integer({ min: 0, max: 1500 }).map((days) => addDays('2026-01-01', days));

/** In a sentence of one letter case, nothing tells GOA from Goa, or HER from her. */
const isAlsoWord = (code: string) =>
  findCity(code)?.name.toUpperCase() === code || isEverydayWord(code.toLowerCase());
const busyAirport = fc.constantFrom(...allAirports().slice(0, 400));
const place = fc.oneof(
  busyAirport.map(({ city }) => ({ text: city, codes: findCity(city)!.codes })),

  busyAirport.filter(({ code }) => !isAlsoWord(code)).map(({ code }) => ({ text: code, codes: [code] })),
);
const route = fc
  .tuple(place, place, fc.constantFrom('A to B', 'from A to B', 'to B from A', 'A → B', 'between A and B'))
  .map(([a, b, form]): Part => ({
    text: form.replace(/[AB]/g, (side) => (side === 'A' ? a.text : b.text)),
    fields: { origin_codes: a.codes, dest_codes: b.codes },
  }));

const dayWordings: ((day: number, month: string, iso: string) => string)[] = [
  (day, month) => `${day} ${month}`,
  (day, month) => `${month.slice(0, 3)} ${day}`,
  (_day, _month, iso) => iso,
];
const dates = (today: string) =>
  fc
    .tuple(fc.nat(300), fc.nat(60), fc.option(fc.nat(30)), fc.constantFrom(...dayWordings))
    .map(([wait, length, nights, wording]): Part => {
      const say = (iso: string) => wording(Number(iso.slice(8)), MONTHS[Number(iso.slice(5, 7)) - 1]!, iso);
      const date_from = addDays(today, wait);
      const date_to = addDays(date_from, length);
      const out = { text: `from ${say(date_from)} to ${say(date_to)}`, fields: { date_from, date_to } };
      if (nights === null) return out;
      const back = addDays(date_to, nights);
      return {
        text: `${out.text} back ${say(back)}`,
        fields: { ...out.fields, return_from: back, return_to: back },
      };
    });

const price = fc
  .tuple(fc.integer({ min: 1000, max: 50_000_000 }), fc.constantFrom(...CURRENCY_CODES), fc.boolean())
  .map(([minor, currency, asSymbol]): Part => {
    const budget = minor / 10 ** CURRENCIES[currency].decimals;
    const text = asSymbol ? `max ${formatMoney(budget, currency)}` : `under ${budget} ${currency}`;
    return { text, fields: { budget, currency } };
  });
const cabin = fc
  .constantFrom(...CABINS)
  .map((name): Part => ({ text: `${CABIN_NAMES[name]} class`, fields: { cabin: name } }));
const stops = fc.constantFrom<Part[]>(
  { text: 'direct', fields: { stops: 'direct' } },
  { text: 'up to 1 stop', fields: { stops: 'one' } },
  { text: 'any stops', fields: { stops: 'any' } },
);

const request = anyToday.chain((today) =>
  fc.record({
    today: fc.constant(today),
    parts: fc.tuple(route, dates(today), price, cabin, stops).chain((parts) => fc.shuffledSubarray(parts)),
    separator: fc.constantFrom(' ', ', '),
    letterCase: fc.constantFrom('trim', 'toLowerCase', 'toUpperCase'),
  }),
);

const ownCurrency = (parts: Part[]) => parts.find(({ fields }) => fields.currency)?.fields.currency;

const PIECES = `to from in back between and or - / , . → ± may July 31 0 999 1st the next last weekend weeks days half
  of early for under € $ k kr 2027-02-30 13/13 99/99/99 1,2,3 2049 0.0 London Nice New Texas constructor stop
  friday return not 2 adults me my wife nights 9am bag each total Spain a`;
const jumble = fc
  .tuple(fc.array(fc.constantFrom(...PIECES.split(/\s+/)), { maxLength: 14 }), fc.constantFrom(' ', ''))
  .map(([pieces, separator]) => pieces.join(separator));

describe('any sentence', () => {
  it('gives back the fields it was built from, in any order and letter case', () => {
    fc.assert(
      fc.property(request, ({ today, parts, separator, letterCase }) => {
        const text = parts.map((part) => part.text).join(separator);
        const draft = parseSentence(text[letterCase](), { today, currency: ownCurrency(parts) });
        const expected = Object.assign({ unread: [], unsettled: [] }, ...parts.map((part) => part.fields));
        expect(fieldsOf(draft)).toEqual(expected);
      }),
      RUNS,
    );
  });

  it('reports a strange word wherever it is put, and empties the fields that it splits or touches', () => {
    fc.assert(
      fc.property(request, fc.nat(), ({ today, parts }, position) => {
        const words = parts
          .map((part) => part.text)
          .join(' ')
          .split(' ');
        const at = position % (words.length + 1);
        const text = [...words.slice(0, at), 'qzx', ...words.slice(at)].join(' ');
        const draft = parseSentence(text, { today, currency: ownCurrency(parts) });
        expect(draft.unread.join(), text).toContain('qzx');

        const last = parts.at(-1);
        if (at < words.length || !last) return;
        const [field] = Object.keys(last.fields).slice(-1) as [keyof CopilotDraft];
        if (field !== 'dest_codes' || !last.text.startsWith('to '))
          expect(draft[field], text).toBeUndefined();
      }),
      RUNS,
    );
  });

  it('never throws, and gives only days that exist and budgets above zero', () => {
    const text = fc.oneof(jumble, jumble, fc.string({ unit: 'binary', maxLength: 200 }));
    fc.assert(
      fc.property(text, anyToday, (typed, today) => {
        const draft = parseSentence(typed, { today });
        expect(draft.raw_text).toBe(typed);
        expect(draft.budget ?? 1).toBeGreaterThan(0);
        for (const day of [draft.date_from, draft.date_to, draft.return_from, draft.return_to]) {
          if (day !== undefined) expect(addDays(day, 0)).toBe(day);
        }
      }),
      { ...RUNS, numRuns: 3000 },
    );
  });
});
