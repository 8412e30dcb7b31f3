import { currentAirportCode, distanceKm, findAirport } from '../airports';
import { formatDuration } from '../dates';
import { countOf, type Trip } from '../trips';
import { airportLabel } from './names';
import type { Offer } from './offer';
import { directionsOf, type Direction, type Layover } from './timeline';

const SHORT_CONNECTION_MINUTES = 60;
const LONG_LAYOVER_MINUTES = 8 * 60;
const OVERNIGHT_MIN_MINUTES = 4 * 60;
const DEAD_OF_NIGHT_MINUTES = 3 * 60;

const WORST_FIRST = [
  'airport_change',
  'self_transfer',
  'surface_leg',
  'short_connection',
  'overnight_layover',
  'other_return_airport',
  'long_layover',
  'stop_on_the_way',
  'nearby_airport',
] as const;

export interface TripNotice {
  kind: (typeof WORST_FIRST)[number];
  title: string;
  text: string;
}

export type PickedAirports = Pick<Trip, 'origin_codes' | 'dest_codes'>;

function kmApart(a: string, b: string): number | null {
  const from = findAirport(a);
  const to = findAirport(b);
  return from && to ? Math.round(distanceKm(from, to)) : null;
}

function awayFrom(a: string, b: string): string {
  const km = kmApart(a, b);
  return km === null ? '' : `, ${km} km away`;
}

/** A wait of some hours that takes in 03:00 at that airport. */
function isOvernight({ minutes, arrival }: Layover): boolean {
  const landed = Number(arrival.clock.slice(0, 2)) * 60 + Number(arrival.clock.slice(3));
  return minutes >= OVERNIGHT_MIN_MINUTES && (DEAD_OF_NIGHT_MINUTES - landed + 1440) % 1440 <= minutes;
}

function* layoverNotices(layover: Layover, when: string): Generator<TripNotice> {
  const { arrival, departure, minutes } = layover;
  const changesAirport = arrival.code !== departure.code;
  const place = changesAirport
    ? `to get from ${airportLabel(arrival.code)} to ${airportLabel(departure.code)}`
    : `at ${airportLabel(arrival.code)}`;
  const wait = `${formatDuration(minutes)} ${place}${when}`;
  if (changesAirport) {
    const text =
      `You land at ${airportLabel(arrival.code)}${when} and leave from ${airportLabel(departure.code)}` +
      `${awayFrom(arrival.code, departure.code)}, ${formatDuration(minutes)} later.`;
    yield { kind: 'airport_change', title: 'Change of airport', text };
  }
  if (minutes < SHORT_CONNECTION_MINUTES) {
    yield { kind: 'short_connection', title: 'Short connection', text: `Only ${wait}.` };
  } else if (isOvernight(layover)) {
    const text = changesAirport
      ? `${wait}: you land at ${arrival.clock} and leave at ${departure.clock}.`
      : `${wait}, from ${arrival.clock} to ${departure.clock}.`;
    yield { kind: 'overnight_layover', title: 'Overnight layover', text };
  } else if (minutes >= LONG_LAYOVER_MINUTES) {
    yield { kind: 'long_layover', title: 'Long layover', text: `${wait}.` };
  }
}

function* directionNotices({ name, flights, stops }: Direction): Generator<TripNotice> {
  const when = name === 'Return' ? ' on the way back' : '';
  for (const { vehicle, departure, arrival, layover } of flights) {
    if (vehicle) {
      const leg = `${airportLabel(departure.code)} to ${airportLabel(arrival.code)}${when}`;
      const by = vehicle.toLowerCase();
      yield { kind: 'surface_leg', title: `Part by ${by}`, text: `${leg} is by ${by}, not by air.` };
    }
    if (layover) yield* layoverNotices(layover, when);
  }
  const landings = stops - (flights.length - 1);
  if (landings > 0) {
    const stopping = flights.filter((flight) => flight.stops > 0).map(({ number }) => number);
    const which = stopping.length === 1 ? stopping[0] : 'The journey';
    const text = `${which} makes ${countOf(landings, 'stop')}${when} with no change of flight number.`;
    yield { kind: 'stop_on_the_way', title: 'Stop on the way', text };
  }
}

function* returnNotices(outbound: Direction, homeward: Direction): Generator<TripNotice> {
  const kind = 'other_return_airport';
  const differs = (used: string, expected: string) =>
    `${airportLabel(used)}, not ${airportLabel(expected)}${awayFrom(used, expected)}.`;
  if (homeward.departure.code !== outbound.arrival.code) {
    const text = `You fly back from ${differs(homeward.departure.code, outbound.arrival.code)}`;
    yield { kind, title: 'Return from another airport', text };
  }
  if (homeward.arrival.code !== outbound.departure.code) {
    const text = `You come back to ${differs(homeward.arrival.code, outbound.departure.code)}`;
    yield { kind, title: 'Return to another airport', text };
  }
}

function* nearbyNotice(verb: string, used: string, picked: readonly string[]): Generator<TripNotice> {
  if (picked.map(currentAirportCode).includes(used)) return;
  const [nearest] = picked
    .map((code) => ({ code, km: kmApart(used, code) ?? 0 }))
    .sort((a, b) => a.km - b.km);
  if (!nearest) return;
  const text = `${verb} ${airportLabel(used)}, ${nearest.km} km from ${airportLabel(nearest.code)}.`;
  yield { kind: 'nearby_airport', title: 'Nearby airport', text };
}

/** What is awkward about a trip, worst first. `picked` are the airports the traveller asked for, where known. */
export function tripNotices(offer: Offer, picked?: PickedAirports): TripNotice[] {
  const directions = directionsOf(offer);
  const [outbound, homeward] = directions;
  const notices = directions.flatMap((direction) => [...directionNotices(direction)]);
  if (offer.self_transfer) {
    const text = 'Separate tickets: you check in again, and a missed connection may not be covered.';
    notices.push({ kind: 'self_transfer', title: 'Self-transfer', text });
  }
  if (homeward) notices.push(...returnNotices(outbound, homeward));
  if (picked) {
    notices.push(...nearbyNotice('Leaves from', outbound.departure.code, picked.origin_codes));
    notices.push(...nearbyNotice('Lands at', outbound.arrival.code, picked.dest_codes));
  }
  return notices.sort((a, b) => WORST_FIRST.indexOf(a.kind) - WORST_FIRST.indexOf(b.kind));
}
