export interface CurrencyInfo {
  name: string;
  symbol: string;
  decimals: number;
  /** The power of ten that makes the slider's 10 to 5,000 a useful range in this currency. */
  scale: number;
}

const currency = (name: string, symbol: string, decimals = 2, scale = 1): CurrencyInfo => ({
  name,
  symbol,
  decimals,
  scale,
});

/** Decimals follow ISO 4217. Stored prices are in these minor units, so changing one needs a migration. */
export const CURRENCIES = {
  EUR: currency('Euro', '€'),
  USD: currency('US dollar', '$'),
  GBP: currency('British pound', '£'),
  CHF: currency('Swiss franc', 'CHF'),
  CAD: currency('Canadian dollar', 'CA$'),
  AUD: currency('Australian dollar', 'A$'),
  NZD: currency('New Zealand dollar', 'NZ$'),
  JPY: currency('Japanese yen', '¥', 0, 100),
  INR: currency('Indian rupee', '₹', 2, 100),
  CNY: currency('Chinese yuan', 'CN¥', 2, 10),
  HKD: currency('Hong Kong dollar', 'HK$', 2, 10),
  SGD: currency('Singapore dollar', 'S$'),
  KRW: currency('South Korean won', '₩', 0, 1000),
  THB: currency('Thai baht', 'THB', 2, 10),
  MYR: currency('Malaysian ringgit', 'RM', 2, 10),
  AED: currency('UAE dirham', 'AED', 2, 10),
  SEK: currency('Swedish krona', 'SEK', 2, 10),
  NOK: currency('Norwegian krone', 'NOK', 2, 10),
  DKK: currency('Danish krone', 'DKK', 2, 10),
  PLN: currency('Polish zloty', 'PLN', 2, 10),
  CZK: currency('Czech koruna', 'CZK', 2, 10),
  HUF: currency('Hungarian forint', 'HUF', 2, 100),
  TRY: currency('Turkish lira', 'TRY', 2, 100),
  BRL: currency('Brazilian real', 'R$', 2, 10),
  MXN: currency('Mexican peso', 'MX$', 2, 10),
  ZAR: currency('South African rand', 'ZAR', 2, 10),
} as const;

export type Currency = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as [Currency, ...Currency[]];

export const isCurrency = (code: string): code is Currency => Object.hasOwn(CURRENCIES, code);
