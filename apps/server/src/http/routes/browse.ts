import {
  calendarMonthSchema,
  calendarRequestSchema,
  destinationsSchema,
  lowestPriceSchema,
  priceGuideRequestSchema,
  priceGuideSchema,
  searchResultSchema,
  type CalendarRequest,
} from '@fpt/core/api';
import {
  airportCodeSchema,
  airportCodesSchema,
  currencySchema,
  daySchema,
  tripRequestSchema,
  TRIP_DEFAULTS,
} from '@fpt/core/trips';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { hasPremium } from '../../accounts/premium';
import { callerOf } from '../caller';
import type { Routes } from '../routeTypes';
import { monthOfPrices } from '../../browse/calendar';
import { destinationsFrom } from '../../browse/explore';
import { priceGuide } from '../../browse/priceGuide';
import { lowestPrice, searchOffers } from '../../browse/search';

const exploreQuery = z.object({ origin: airportCodeSchema, currency: currencySchema });

const calendarQuery = exploreQuery
  .extend({ dest: airportCodeSchema, month: calendarRequestSchema.shape.month })
  .refine(({ origin, dest }) => origin !== dest, {
    path: ['dest'],
    error: 'Origin and destination must differ.',
  });

const codeList = z
  .string()
  .transform((list) => list.split(','))
  .pipe(airportCodesSchema);
const lowestQuery = z.object({
  ...tripRequestSchema.pick({ currency: true, cabin: true, stops: true, return_from: true, return_to: true })
    .shape,
  origin: codeList,
  dest: codeList,
  from: daySchema,
  to: daySchema,
});

export const browseRoutes: Routes = (app, services, limits) => {
  const preHandler = limits.fareLookup;

  app.post(
    '/search',
    { preHandler, schema: { body: tripRequestSchema, response: { 200: searchResultSchema } } },
    (request, reply) =>
      searchOffers(
        services,
        request.body,
        hasPremium(request.user, services.now()),
        callerOf(request, reply, 'search'),
      ),
  );

  app.post(
    '/price-guide',
    { preHandler, schema: { body: priceGuideRequestSchema, response: { 200: priceGuideSchema } } },
    (request, reply) => priceGuide(services, request.body, callerOf(request, reply, 'search')),
  );

  const calendarFor = (terms: CalendarRequest, request: FastifyRequest, reply: FastifyReply) =>
    monthOfPrices(
      services,
      terms,
      hasPremium(request.user, services.now()),
      callerOf(request, reply, 'search'),
    );

  app.post(
    '/calendar',
    { preHandler, schema: { body: calendarRequestSchema, response: { 200: calendarMonthSchema } } },
    (request, reply) => calendarFor(request.body, request, reply),
  );

  app.get(
    '/calendar',
    { preHandler, schema: { querystring: calendarQuery, response: { 200: calendarMonthSchema } } },
    (request, reply) => {
      const { origin, dest, ...terms } = request.query;
      const route = { origin_codes: [origin], dest_codes: [dest] };
      return calendarFor({ ...TRIP_DEFAULTS, ...terms, ...route, around: null }, request, reply);
    },
  );

  app.get(
    '/lowest',
    { preHandler, schema: { querystring: lowestQuery, response: { 200: lowestPriceSchema } } },
    (request, reply) => {
      const { origin, dest, from, to, ...terms } = request.query;
      const trip = {
        ...TRIP_DEFAULTS,
        ...terms,
        origin_codes: origin,
        dest_codes: dest,
        depart_from: from,
        depart_to: to,
      };
      return lowestPrice(services, trip, callerOf(request, reply, 'search'));
    },
  );

  app.get(
    '/explore',
    { preHandler, schema: { querystring: exploreQuery, response: { 200: destinationsSchema } } },
    (request, reply) => destinationsFrom(services, request.query, callerOf(request, reply, 'search')),
  );
};
