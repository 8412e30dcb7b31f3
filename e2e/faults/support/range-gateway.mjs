// The example gateway of release 0.1.0, unchanged below this comment. It answers whole ranges and every call.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

const PORT = Number(process.argv[2] ?? 9100);
const TOKEN = process.env.FARE_PROVIDER_TOKEN;

const DAY_MS = 86_400_000;
const CABIN_FACTORS = { economy: 1, premium_economy: 2, business: 4, first: 7 };
const SAMPLE_FLIGHTS = [
  { number: 100, leaves: '09:00', euros: 60 },
  { number: 200, leaves: '17:30', euros: 85 },
];

const dayAfter = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
const today = () => new Date().toISOString().slice(0, 10);

function daysOf(from, to) {
  const days = [];
  for (let day = from; day <= to; day = dayAfter(day, 1)) days.push(day);
  return days;
}

// A time with no offset is the clock at that airport. A lone segment may leave out arrive_at.
const segment = (from, to, day, number, leaves) => ({
  airline_code: 'ZZ',
  airline_name: 'Sample Air',
  flight_no: `ZZ${number}`,
  from_code: from,
  to_code: to,
  depart_at: `${day}T${leaves}`,
  aircraft: 'A320',
});

/** Every offer for one airport pair and departure day, cheapest first. */
function findOffers(origin, dest, day, { return_from, return_to, cabin = 'economy', passengers = 1 } = {}) {
  const returnDay = return_from && daysOf(return_from, return_to).find((back) => back >= dayAfter(day, 2));
  if (origin === dest || (return_from && !returnDay)) return [];
  const weekdayEuros = 5 * new Date(day).getUTCDay();
  return SAMPLE_FLIGHTS.map(({ number, leaves, euros }) => ({
    id: `${origin}-${dest}-${day}-${number}`,
    // For the whole party and both directions. The server converts it to the currency it asked for.
    price: (euros + weekdayEuros) * CABIN_FACTORS[cabin] * passengers * (returnDay ? 2 : 1),
    currency: 'EUR',
    cabin,
    seller: 'Sample fare, not for sale',
    booking_url: `https://seller.example/sample/${origin}-${dest}/${day}/${number}`,
    total_minutes: 120,
    segments: [segment(origin, dest, day, number, leaves)],
    ...(returnDay && {
      return_total_minutes: 120,
      return_segments: [segment(dest, origin, returnDay, number + 1, leaves)],
    }),
  }));
}

function lowest(origin, dest, day) {
  const [offer] = findOffers(origin, dest, day);
  return offer ? [{ min_price: offer.price, currency: offer.currency }] : [];
}

const routes = {
  'POST /search'(query) {
    const offers = [];
    for (const origin of query.origins) {
      for (const dest of query.dests) {
        for (const day of daysOf(query.depart_from, query.depart_to)) {
          const found = findOffers(origin, dest, day, query);
          offers.push(...(query.purpose === 'watch' ? found.slice(0, 1) : found));
        }
      }
    }
    // Add complete: false when a part of your source did not answer.
    return { offers };
  },

  'POST /calendar': ({ origin, dest, from, to }) => ({
    days: daysOf(from, to).flatMap((date) => lowest(origin, dest, date).map((price) => ({ date, ...price }))),
  }),

  'POST /explore': ({ origin }) => ({
    destinations: ['BCN', 'LIS', 'FCO', 'ATH'].flatMap((dest_code, index) => {
      const depart_date = dayAfter(today(), 14 + index);
      return lowest(origin, dest_code, depart_date).map((price) => ({ dest_code, depart_date, ...price }));
    }),
  }),

  'GET /rates': () => ({
    date: today(),
    base: 'EUR',
    rates: { USD: 1.16, GBP: 0.87, CHF: 0.93, CAD: 1.6, AUD: 1.75, JPY: 175, INR: 102 },
  }),
};

const server = createServer(async (request, response) => {
  if (TOKEN && request.headers.authorization !== `Bearer ${TOKEN}`) return response.writeHead(401).end();
  const route = routes[`${request.method} ${request.url}`];
  if (!route) return response.writeHead(404).end();
  try {
    const reply = await route(request.method === 'POST' ? await json(request) : undefined);
    response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify(reply));
  } catch (error) {
    // Never answer a failure with an empty list: that would say that nothing is on sale.
    console.error(error);
    response.writeHead(502).end();
  }
});

server.listen(PORT, '127.0.0.1', () => {
  console.log(`Sample fares at http://127.0.0.1:${server.address().port}`);
});
