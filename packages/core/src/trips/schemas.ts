import * as z from 'zod';
import { currentAirportCode, findAirport } from '../airports';
import { CURRENCY_CODES } from '../money';

export const MAX_PICKED_AIRPORTS = 10;
export const MAX_AIRPORTS_WITH_NEARBY = 100;
export const MAX_RANGE_DAYS = 60;
export const MAX_MONTHS_AHEAD = { departure: 18, return: 30 };
export const MAX_PASSENGERS = 9;
export const MAX_NIGHTS = 90;
export const MAX_HOURS = 72;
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

const wholeNumber = (min: number, max: number, problem: string) =>
  z.int(problem).min(min, problem).max(max, problem);

export const passengersSchema = wholeNumber(
  1,
  MAX_PASSENGERS,
  `A party is 1 to ${MAX_PASSENGERS} passengers.`,
);
const nightsSchema = wholeNumber(0, MAX_NIGHTS, `A stay is 0 to ${MAX_NIGHTS} nights.`);
const hoursSchema = wholeNumber(
  1,
  MAX_HOURS,
  `The longest journey is a whole number from 1 to ${MAX_HOURS} hours.`,
);
const radiusSchema = wholeNumber(
  NEARBY_KM.min,
  NEARBY_KM.max,
  `The radius is a whole number from ${NEARBY_KM.min} to ${NEARBY_KM.max} km.`,
);

const weekdaysSchema = z
  .array(wholeNumber(1, 7, 'A weekday is 1 (Monday) to 7 (Sunday).'))
  .min(1, 'Pick a weekday, or leave the list out for any day.')
  .overwrite((weekdays) => [...new Set(weekdays)].sort());

const clockProblem = 'Give a time from 00:00 to 23:59, as HH:MM.';
const clockSchema = z
  .string(clockProblem)
  .trim()
  .overwrite((text) => text.replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, clockProblem);

/**
 * A trip's fields, each with its own rules. Requests, replies, stored alerts, links and forms derive from it.
 * The rules between fields are in `tripProblems`.
 */
export const tripSchema = z.strictObject({
  origin_codes: airportCodesSchema,
  dest_codes: airportCodesSchema,
  origin_nearby_km: radiusSchema.nullable(),
  dest_nearby_km: radiusSchema.nullable(),
  depart_from: daySchema,
  depart_to: daySchema,
  depart_weekdays: weekdaysSchema.nullable(),
  return_from: daySchema.nullable(),
  return_to: daySchema.nullable(),
  nights_min: nightsSchema.nullable(),
  nights_max: nightsSchema.nullable(),
  passengers: passengersSchema,
  currency: currencySchema,
  cabin: cabinSchema,
  stops: stopLimitSchema,
  earliest_departure: clockSchema.nullable(),
  latest_departure: clockSchema.nullable(),
  max_hours: hoursSchema.nullable(),
  checked_bag: z.boolean('Give true or false.'),
  no_self_transfer: z.boolean('Give true or false.'),
});
export type Trip = z.output<typeof tripSchema>;

export const TRIP_FIELDS = tripSchema.keyof().options;

export const pickTrip = (source: Trip): Trip =>
  Object.fromEntries(TRIP_FIELDS.map((field) => [field, source[field]])) as Trip;

type RequiredField = 'origin_codes' | 'dest_codes' | 'depart_from' | 'depart_to' | 'currency';
export type TripOptions = Omit<Trip, RequiredField>;

/** What each option is when it is not chosen. Spread it under the required fields to make a trip. */
export const TRIP_DEFAULTS: TripOptions = {
  origin_nearby_km: null,
  dest_nearby_km: null,
  depart_weekdays: null,
  return_from: null,
  return_to: null,
  nights_min: null,
  nights_max: null,
  passengers: 1,
  cabin: 'economy',
  stops: 'any',
  earliest_departure: null,
  latest_departure: null,
  max_hours: null,
  checked_bag: false,
  no_self_transfer: false,
};

const optionsWithDefaults = Object.fromEntries(
  Object.entries(TRIP_DEFAULTS).map(([field, value]) => {
    const schema: z.ZodType = tripSchema.shape[field as keyof TripOptions];
    return [field, schema.default(value)];
  }),
) as { [Field in keyof TripOptions]: z.ZodDefault<(typeof tripSchema.shape)[Field]> };

/** A trip as a request states it, where the options may be left out. */
export const tripRequestSchema = tripSchema.extend(optionsWithDefaults);
