/** The gateway's replies. Lists hold `unknown`, so one unreadable entry does not sink the others. */
import { cabinSchema } from '@fpt/core/trips';
import * as z from 'zod';
import { JsonBody } from '../jsonClient';

const MAX_SOURCE_PRICE = 1e12;
const MAX_SEGMENTS = 12;
/** More than a sound reply has room or use for. Each unreadable entry takes time to reject. */
const MAX_ENTRIES = { offers: 250_000, days: 10_000, destinations: 20_000 };

const code = z
  .string()
  .regex(/^[A-Za-z]{3}$/, 'must be a three-letter code')
  .toUpperCase();
const day = z.iso.date();

const price = z
  .union(
    [
      z.number(),
      z
        .string()
        .regex(/^\d+(\.\d+)?$/)
        .transform(Number),
    ],
    'must be a number or a decimal string',
  )
  .pipe(z.number().positive('must be above 0').max(MAX_SOURCE_PRICE));

// A detail that cannot be read is merely unknown: it is no reason to miss a fare.
const detail = <Schema extends z.ZodType>(schema: Schema) => schema.nullish().catch(undefined);
const label = detail(z.string().trim().max(200));
const bagCount = detail(z.union([z.int().min(0).max(20), z.boolean().transform(Number)]));

const stopCount = detail(z.int().min(0).max(9));

const segmentSchema = z.object({
  airline_code: z.string().trim().min(1).max(10).toUpperCase(),
  flight_no: z.union([z.string().trim().min(1).max(20), z.int().transform(String)]),
  from_code: code,
  to_code: code,
  depart_at: z.string(),
  arrive_at: z.string().nullish(),
  aircraft: label,
  airline_name: label,
  operated_by: label,
  stops: stopCount,
});
export type SourceSegment = z.output<typeof segmentSchema>;

const statedMinutes = detail(z.int().positive().max(100_000));

// Compiled, since a cycle reads a million of them. An offer that fails is read again for its issues.
export const sourceOfferSchema = z.compile(
  z.object({
    price,
    currency: code,
    booking_url: z.unknown().optional(),
    total_minutes: statedMinutes,
    return_total_minutes: statedMinutes,
    stops: stopCount,
    return_stops: stopCount,
    segments: z.array(segmentSchema).min(1).max(MAX_SEGMENTS),
    return_segments: z.array(segmentSchema).max(MAX_SEGMENTS).nullish(),
    cabin: z.union([z.literal('').transform(() => null), cabinSchema]).nullish(),
    seller: label,
    self_transfer: detail(z.boolean()),
    bags: detail(z.object({ cabin: bagCount, checked: bagCount })),
  }),
);
export type SourceOffer = z.output<typeof sourceOfferSchema>;

/** As much of a malformed offer as tells whose it may have been. */
export const offerTraceSchema = z
  .object({ segments: z.array(z.object({ from_code: code, to_code: code, depart_at: z.string() })).min(1) })
  .optional()
  .catch(undefined);

export const searchReplySchema = z.object({
  offers: z.array(z.unknown()),
  complete: z.boolean().nullish(),
  error: z.unknown().optional(),
});

export const calendarReplySchema = z.object({ days: z.array(z.unknown()), error: z.unknown().optional() });
export const sourceDaySchema = z.object({ date: day, min_price: price, currency: code });

export const exploreReplySchema = z.object({
  destinations: z.array(z.unknown()),
  error: z.unknown().optional(),
});
export const sourceDestinationSchema = z.object({
  dest_code: code,
  min_price: price,
  currency: code,
  depart_date: day,
  return_date: day.nullish(),
});

export const ratesReplySchema = z.object({
  date: day,
  base: code,
  rates: z.record(z.string(), detail(price)),
});

export const describeIssues = (error: z.ZodError): string =>
  error.issues
    .slice(0, 3)
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
    .join('; ');

export function readReply<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const reply = body instanceof JsonBody ? body.parse() : body;
  for (const [name, max] of Object.entries(MAX_ENTRIES)) {
    const list = (reply as Record<string, unknown> | null)?.[name];
    if (Array.isArray(list) && list.length > max) throw new Error(`the reply holds over ${max} ${name}`);
  }
  const result = schema.safeParse(reply);
  if (result.success) return result.data;
  throw new Error(`the reply is not the contract's (${describeIssues(result.error)})`);
}
