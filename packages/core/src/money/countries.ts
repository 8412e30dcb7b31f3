import { CURRENCY_CODES, type Currency } from './currencies';

/** Where a currency is the everyday one, besides the country that its code begins with. */
const ALSO_USED_IN: Partial<Record<Currency, string>> = {
  EUR: 'AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM VA XK YT',
  USD: 'AS BQ EC FM GU MH MP PA PR PW SV TC TL UM VG VI',
  GBP: 'GG GI IM JE',
  AUD: 'CC CX KI NF NR TV',
  NZD: 'CK NU',
  CHF: 'LI',
  DKK: 'FO GL',
  NOK: 'SJ',
};

/** Undefined for a country whose currency is not one of ours. */
export const currencyOfCountry = (countryCode: string): Currency | undefined =>
  CURRENCY_CODES.find(
    (code) => code.slice(0, 2) === countryCode || ALSO_USED_IN[code]?.split(' ').includes(countryCode),
  );
