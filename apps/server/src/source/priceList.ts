import { toMajor, type Currency } from '@fpt/core/money';
import * as z from 'zod';
import { priceIn, type Rates } from './rates';

const noFareSchema = z.object({ min_price: z.null() });
const saysNoFare = (entry: unknown) => noFareSchema.safeParse(entry).success;

/** The readable entries of a calendar or a list of destinations, in `currency`. None is news only when nothing was amiss. */
export async function readPriceList<Entry extends { min_price: number; currency: string }>(
  { list, error }: { list: unknown[]; error?: unknown },
  entrySchema: z.ZodType<Entry>,
  currency: Currency,
  getRates: () => Promise<Rates | undefined>,
) {
  const entries = list.flatMap((entry) => entrySchema.safeParse(entry).data ?? []);
  const rates = entries.some((entry) => entry.currency !== currency) ? await getRates() : undefined;
  const priced = entries.flatMap((entry) => {
    const price = priceIn(currency, entry.min_price, entry.currency, rates);
    return price
      ? { ...entry, min_price: toMajor(price, currency), currency, approx: entry.currency !== currency }
      : [];
  });
  if (priced.length === 0 && (error || !list.every(saysNoFare))) throw new Error('no entry can be read');
  return priced;
}
