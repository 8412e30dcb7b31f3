// The smallest fare gateway: one airport pair and one date a call. Replace findOffers with your own source.
// Start it with `node fare-gateway.mjs [port]`, and give the server FARE_PROVIDER_MAX_PAIRS=1 and FARE_PROVIDER_MAX_DAYS=1.
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** Every offer for one pair and date, priced for the whole party. These are made up. */
async function findOffers(origin, dest, day, returnDay, { cabin, currency, passengers }) {
  const flight = (from_code, to_code, depart_at) => [
    { airline_code: 'ZZ', flight_no: '100', from_code, to_code, depart_at },
  ];
  const price = (60 + 5 * new Date(day).getUTCDay()) * passengers * (returnDay ? 2 : 1);
  const out = { segments: flight(origin, dest, `${day}T09:00`), total_minutes: 120 };
  const back = returnDay && {
    return_segments: flight(dest, origin, `${returnDay}T18:00`),
    return_total_minutes: 120,
  };
  const seller = { seller: 'Sample fare, not for sale', booking_url: 'https://seller.example/sample' };
  return [{ price, currency, cabin, ...seller, ...out, ...back }];
}

const token = process.env.FARE_PROVIDER_TOKEN;
const server = createServer(async (request, response) => {
  const answer = (status, body) => response.writeHead(status).end(JSON.stringify(body));
  if (token && request.headers.authorization !== `Bearer ${token}`) return answer(401);
  if (request.url !== '/search') return answer(404);
  try {
    const { origins, dests, depart_from, depart_to, return_from, return_to, ...terms } = await json(request);
    // Answering a part of a wider question, or a failure with no offers, would say that nothing is on sale.
    if (origins[1] || dests[1] || depart_from !== depart_to || return_from !== return_to) return answer(400);
    answer(200, { offers: await findOffers(origins[0], dests[0], depart_from, return_from, terms) });
  } catch (error) {
    console.error(error);
    answer(502);
  }
});
server.listen(Number(process.argv[2] ?? 9100), '127.0.0.1', () => {
  console.log(`Sample fares at http://127.0.0.1:${server.address().port}`);
});
