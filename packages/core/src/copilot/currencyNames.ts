import { CURRENCIES, CURRENCY_CODES, type Currency } from '../money';
import { tokenise } from './tokens';

/** Beside each currency's code, symbol and full name. */
const NICKNAMES: Partial<Record<Currency, string>> = {
  EUR: 'e, eu, eurs',
  USD: 'dollar, buck, us $',
  GBP: 'pound, quid, sterling, pounds sterling',
  CHF: 'franc, sfr',
  CAD: 'c $, canadian, cdn',
  AUD: 'au $, aussie dollar, australian',
  NZD: 'nz dollar',
  JPY: 'yen',
  INR: 'rupee, rs',
  CNY: 'yuan, rmb, renminbi',
  HKD: 'hk dollar',
  KRW: 'won, korean won',
  THB: 'baht, ฿',
  MYR: 'ringgit',
  AED: 'dirham, dhs',
  SEK: 'swedish kronor, swedish crown, swedish kr, kronor',
  NOK: 'norwegian kroner, norwegian crown, norwegian kr',
  DKK: 'danish kroner, danish crown, danish kr',
  PLN: 'zloty, zl',
  CZK: 'koruna, kc, czech crown',
  HUF: 'forint, ft',
  TRY: 'lira, tl, ₺',
  BRL: 'reais',
  ZAR: 'rand, r',
};

/** These mark an amount as money, but several currencies share them or the app has no such currency. */
const UNSETTLED =
  'kr, krone, kroner, krona, crown, peso, shekel, ruble, rouble, riyal, rupiah, lei, ₽, ₪, ₱, ₫';

const folded = (name: string) =>
  tokenise(name)
    .map(({ word }) => word)
    .join(' ');

const withPlurals = (names: string[]) =>
  names.flatMap((name) => (/[a-z]{4}$/.test(name) ? [name, `${name}s`] : [name]));

function namesOf(code: Currency): string[] {
  const { symbol, name } = CURRENCIES[code];
  return withPlurals([
    code.toLowerCase(),
    folded(symbol),
    name.toLowerCase(),
    ...(NICKNAMES[code]?.split(', ') ?? []),
  ]);
}

/** Folded words that name money, and the currency where they settle it. */
export const CURRENCY_BY_NAME: ReadonlyMap<string, Currency | undefined> = new Map([
  ...withPlurals(UNSETTLED.split(', ')).map((name) => [name, undefined] as const),
  ...CURRENCY_CODES.flatMap((code) => namesOf(code).map((name) => [name, code] as const)),
]);
