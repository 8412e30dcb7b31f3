import * as z from 'zod';
import { currentAirportCode, findAirport } from '../airports';
import { CURRENCY_CODES } from '../money';

export const MAX_PICKED_AIRPORTS = 10;
export const MAX_AIRPORTS_WITH_NEARBY = 100;
export const MAX_RANGE_DAYS = 60;
export const MAX_PASSENGERS = 9;
export const NEARBY_KM = { min: 25, max: 300 };

export const CABINS = ['economy', 'premium_economy', 'business', 'first'] as const;
export const STOP_LIMITS = ['any', 'direct', 'one'] as const;
export type Cabin = (typeof CABINS)[number];
export type StopLimit = (typeof STOP_LIMITS)[number];

const upperCased = z.string().trim().toUpperCase();
const snakeCased = z
  .string()
  .trim()
  .toLowerCase()
  .overwrite((text) => text.replace(/[ -]/g, '_'));

export const airportCodeSchema = upperCased
  .length(3, { error: 'An airport code has 3 letters.', abort: true })
  .refine((code) => findAirport(code) !== undefined, {
    error: (issue) => `No airport has the code ${String(issue.input)}.`,
  })
  .overwrite(currentAirportCode);

export const airportCodesSchema = z
  .array(airportCodeSchema)
  .min(1, 'Pick an airport.')
  .max(MAX_PICKED_AIRPORTS, `Pick at most ${MAX_PICKED_AIRPORTS} airports.`)
  .overwrite((codes) => [...new Set(codes)]);

// OpenAPI sees only the text that goes into a pipe, so `meta` says what it must be.
export const daySchema = z
  .string('Pick a date.')
  .trim()
  .pipe(z.iso.date('Give a date that exists, as YYYY-MM-DD.'))
  .meta({ format: 'date' });
export const currencySchema = upperCased.pipe(z.enum(CURRENCY_CODES)).meta({ enum: CURRENCY_CODES });
export const cabinSchema = snakeCased.pipe(z.enum(CABINS)).meta({ enum: CABINS });
export const stopLimitSchema = snakeCased.pipe(z.enum(STOP_LIMITS)).meta({ enum: STOP_LIMITS });

const partyProblem = `A party is 1 to ${MAX_PASSENGERS} passengers.`;
export const passengersSchema = z.int(partyProblem).min(1, partyProblem).max(MAX_PASSENGERS, partyProblem);

const radiusProblem = `The radius is a whole number from ${NEARBY_KM.min} to ${NEARBY_KM.max} km.`;
const radiusSchema = z.int(radiusProblem).min(NEARBY_KM.min, radiusProblem).max(NEARBY_KM.max, radiusProblem);

/** Each field's own rules. Those between fields are in `tripProblems`. */
export const tripSchema = z.strictObject({
  origin_codes: airportCodesSchema,
  dest_codes: airportCodesSchema,
  origin_nearby_km: radiusSchema.nullable(),
  dest_nearby_km: radiusSchema.nullable(),
  depart_from: daySchema,
  depart_to: daySchema,
  return_from: daySchema.nullable(),
  return_to: daySchema.nullable(),
  currency: currencySchema,
  cabin: cabinSchema,
  stops: stopLimitSchema,
});
export type Trip = z.output<typeof tripSchema>;

export const TRIP_FIELDS = tripSchema.keyof().options;

export const pickTrip = (source: Trip): Trip =>
  Object.fromEntries(TRIP_FIELDS.map((field) => [field, source[field]])) as Trip;

/** A trip as a request states it, where the options may be left out. */
export const tripRequestSchema = tripSchema.extend({
  origin_nearby_km: tripSchema.shape.origin_nearby_km.default(null),
  dest_nearby_km: tripSchema.shape.dest_nearby_km.default(null),
  return_from: tripSchema.shape.return_from.default(null),
  return_to: tripSchema.shape.return_to.default(null),
  cabin: cabinSchema.default('economy'),
  stops: stopLimitSchema.default('any'),
});

export const searchRequestSchema = tripRequestSchema.extend({ passengers: passengersSchema.default(1) });
export type SearchRequest = z.output<typeof searchRequestSchema>;
