import { findAirport } from '../airports';
import { CURRENCIES, CURRENCY_CODES, type Currency } from '../money';
import { tokenise } from './tokens';

/** Beside each currency's code, symbol and full name. */
const NICKNAMES: Partial<Record<Currency, string>> = {
  EUR: 'e, eu, eurs',
  USD: 'us $, american dollar, u $ s',
  GBP: 'pound, quid, squid, sterling, pounds sterling',
  CHF: 'franc, sfr',
  CAD: 'c $, canadian, cdn',
  AUD: 'au $, aussie dollar, australian',
  NZD: 'nz dollar',
  JPY: 'yen',
  CNY: 'yuan, rmb, renminbi',
  HKD: 'hk dollar',
  KRW: 'won, korean won',
  THB: 'baht, ฿',
  MYR: 'ringgit',
  AED: 'emirati dirham',
  SEK: 'swedish kronor, swedish crown, swedish kr, kronor, skr',
  NOK: 'norwegian kroner, norwegian crown, norwegian kr, nkr',
  DKK: 'danish kroner, danish crown, danish kr, dkr',
  PLN: 'zloty, zl',
  CZK: 'koruna, kc, czech crown',
  HUF: 'forint, ft',
  TRY: 'lira, tl, ₺',
  BRL: 'reais',
  ZAR: 'rand, r',
};

/** What a word or a sign says about the currency. */
export interface MoneyMark {
  /** The currency that it names, or names more often than any other. */
  usual?: Currency;
  /** For a shared name, what it means in each country: null where that is a currency that the app lacks. */
  byCountry?: Record<string, Currency | null>;
  /** What it means only to those whose account is in that currency. */
  onOwnAccount?: Currency;
}

const lacking = (countries: string) => Object.fromEntries(countries.split(' ').map((code) => [code, null]));
const DOLLARS: Record<string, Currency> = {
  US: 'USD',
  CA: 'CAD',
  AU: 'AUD',
  NZ: 'NZD',
  SG: 'SGD',
  HK: 'HKD',
};

const SHARED: [names: string, MoneyMark][] = [
  ['$', { usual: 'USD', byCountry: { ...DOLLARS, ...lacking('AR CL CO UY TW') }, onOwnAccount: 'MXN' }],
  ['dollar, buck', { usual: 'USD', byCountry: { ...DOLLARS, TW: null } }],
  ['kr, krone, kroner, krona, crown', { byCountry: { SE: 'SEK', NO: 'NOK', DK: 'DKK', IS: null } }],
  ['peso', { byCountry: { MX: 'MXN', ...lacking('AR CL CO CU DO PH UY') } }],
  ['¥', { usual: 'JPY', byCountry: { JP: 'JPY', CN: 'CNY' } }],
  ['rupee, rs', { usual: 'INR', byCountry: { IN: 'INR', ...lacking('PK LK NP MU SC') } }],
  ['dirham, dhs', { usual: 'AED', byCountry: { AE: 'AED', MA: null } }],
  // Money, in currencies that the app lacks. Some of the codes are airports too.
  [
    'shekel, ruble, rouble, riyal, rial, rupiah, rp, lei, leva, dinar, dong, naira, taka, shilling, hryvnia, ₽, ₪, ₱, ₫',
    {},
  ],
  ['nt $, ars, clp, cop, egp, idr, ils, isk, php, pkr, qar, ron, rub, sar, twd, vnd', {}],
];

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

/** Folded words that name money. */
export const MONEY_MARKS = new Map<string, MoneyMark>([
  ...CURRENCY_CODES.flatMap((code) => namesOf(code).map((name) => [name, { usual: code }] as const)),
  ...SHARED.flatMap(([names, mark]) => withPlurals(names.split(', ')).map((name) => [name, mark] as const)),
]);

/** A shared name means the account's own currency if it can, and else that of the country flown from. */
export function currencyOf(
  { usual, byCountry = {}, onOwnAccount }: MoneyMark,
  own?: Currency,
  origin = '',
): Currency | undefined {
  const local = byCountry[findAirport(origin)?.country_code ?? ''];
  const isOwn = own !== undefined && [...Object.values(byCountry), onOwnAccount].includes(own);
  if (isOwn && (local !== null || own === usual)) return own;
  return local === undefined ? usual : (local ?? undefined);
}
