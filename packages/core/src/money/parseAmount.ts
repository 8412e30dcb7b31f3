import { CURRENCIES, type Currency } from './currencies';

export type ParsedAmount = { amount: number } | { problem: string };

const NOT_AN_AMOUNT = { problem: 'Type an amount, such as 80 or 79.99.' };
const MARKER_NUMBER_MARKER = /^([^\d.,-]*)([.,]?\d(?:[\d.,' ]*\d)?)[.,]?-?([^\d]*)$/;
// Thousands, or India's lakhs, with one separator throughout.
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/;

function namesCurrency(marker: string, currency: Currency): boolean {
  const { symbol, name } = CURRENCIES[currency];
  const unit = name.slice(name.lastIndexOf(' ') + 1);
  return ['', currency, symbol, symbol.replace(/^[A-Z]+/, ''), unit, `${unit}s`].some(
    (spelling) => spelling.toLowerCase() === marker,
  );
}

function readNumber(text: string, currency: Currency): ParsedAmount {
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(text) && CURRENCIES[currency].decimals > 0) {
    return {
      problem: `${text} can be read two ways. Type ${text.replace('.', '')}, or use 2 decimals at most.`,
    };
  }
  if (GROUPED.test(text)) return { amount: Number(text.replace(/\D/g, '')) };
  const [, whole = text, mark, fraction = '0'] = /^(.*)([.,])(\d+)$/.exec(text) ?? [];
  const isWhole = /^\d*$/.test(whole) || (GROUPED.test(whole) && mark !== undefined && !whole.includes(mark));
  return isWhole ? { amount: Number(`${whole.replace(/\D/g, '')}.${fraction}`) } : NOT_AN_AMOUNT;
}

/** An amount as people type it: 80, 79,99, 1,200, 1 200, €80, ８０. Range and decimals are judged elsewhere. */
export function parseAmount(typed: string, currency: Currency): ParsedAmount {
  if (typed.length > 40) return NOT_AN_AMOUNT;
  const text = typed.normalize('NFKC').replace(/’/g, "'").replace(/\s+/g, ' ').trim();
  const [, before = '', number, after = ''] = MARKER_NUMBER_MARKER.exec(text) ?? [];
  if (number === undefined) return NOT_AN_AMOUNT;
  const stray = [before.trim(), after.trim()].find(
    (marker) => !namesCurrency(marker.toLowerCase(), currency),
  );
  if (stray) return { problem: `This budget is in ${currency}. Remove "${stray}" or change the currency.` };
  return readNumber(number, currency);
}
