import { CURRENCIES, isCurrency, type Currency } from './currencies';

export const MAX_BUDGET = 1_000_000_000;

/** Whole minor units, rounded half up. */
export function toMinor(amount: number, currency: Currency): number {
  const { decimals } = CURRENCIES[currency];
  const whole = Math.round(amount * 10 ** decimals);
  if (whole < 1e15 && whole / 10 ** decimals === amount) return whole;
  // It needs rounding, so the decimal point is moved in the text: 1.005 * 100 is not 100.5.
  const [digits, exponent] = amount.toExponential().split('e');
  return Math.round(Number(`${digits}e${Number(exponent) + decimals}`));
}

export const toMajor = (minor: number, currency: Currency): number =>
  minor / 10 ** CURRENCIES[currency].decimals;

export const fitsDecimals = (amount: number, currency: Currency): boolean =>
  toMajor(toMinor(amount, currency), currency) === amount;

export const subtractAmounts = (from: number, amount: number, currency: Currency): number =>
  toMajor(toMinor(from, currency) - toMinor(amount, currency), currency);

/**
 * One traveller's share of a party's fare or budget, in minor units. It is rounded up, so a fare is within a
 * budget per person exactly when the party's total is within that budget times the party.
 */
export const perPersonMinor = (total: number, passengers: number): number => Math.ceil(total / passengers);

export const perPerson = (total: number, passengers: number, currency: Currency): number =>
  toMajor(perPersonMinor(toMinor(total, currency), passengers), currency);

/** A budget per person, for the whole party. It undoes the rounding of a round sum: 3 × 333.34 reads 1,000. */
export function partyBudget(each: number, passengers: number, currency: Currency): number {
  const total = toMinor(each, currency) * passengers;
  const excess = total % 100;
  return toMajor(excess < passengers ? total - excess : total, currency);
}

function toFraction(value: number): [numerator: bigint, denominator: bigint] {
  const [mantissa = '', exponent] = value.toExponential().split('e');
  const digits = mantissa.replace('.', '');
  const shift = Number(exponent) - (digits.length - 1);
  return shift >= 0 ? [BigInt(digits) * 10n ** BigInt(shift), 1n] : [BigInt(digits), 10n ** BigInt(-shift)];
}

/** `amount` in minor units of `target`, rounded half up. Both rates are units for one of the same base. */
export function convertToMinor(amount: number, sourceRate: number, targetRate: number, target: Currency) {
  const [amountTop, amountBottom] = toFraction(amount);
  const [sourceTop, sourceBottom] = toFraction(sourceRate);
  const [targetTop, targetBottom] = toFraction(targetRate);
  const top = amountTop * targetTop * sourceBottom * 10n ** BigInt(CURRENCIES[target].decimals);
  const bottom = amountBottom * targetBottom * sourceTop;
  return Number((2n * top + bottom) / (2n * bottom));
}

/** "1,200" or "79.90": decimals only when they are not zero. A source may quote a currency we do not list. */
export function formatAmount(amount: number, currency: string): string {
  const decimals = isCurrency(currency) ? CURRENCIES[currency].decimals : 2;
  const [whole = '', fraction = ''] = amount.toFixed(decimals).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return Number(fraction) > 0 ? `${grouped}.${fraction}` : grouped;
}

export function formatMoney(amount: number, currency: string, approx = false): string {
  const symbol = isCurrency(currency) ? CURRENCIES[currency].symbol : currency;
  const gap = /[A-Z]$/.test(symbol) ? '\u00a0' : '';
  return `${approx ? 'approx. ' : ''}${symbol}${gap}${formatAmount(amount, currency)}`;
}
