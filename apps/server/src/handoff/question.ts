import { findAirport } from '@fpt/core/airports';
import { dayFromNumber } from '@fpt/core/dates';
import { belongsTo } from '@fpt/core/itineraries';
import { TRIP_DEFAULTS, tripProblems, whenNew, type Trip } from '@fpt/core/trips';
import { findOwnAlert } from '../alerts/queries';
import { statusOf, tripOf } from '../alerts/rows';
import type { AlertRow, Database } from '../db/schema';
import { refuseProblems } from '../errors';
import { requireFare } from '../offers/store';
import type { Fare } from '../source/fare';
import type { FareSource } from '../source/source';

export interface HandOffNeeds {
  db: Database;
  fares: FareSource;
  now(): number;
}

/** What a traveller asks about a fare. */
export interface Question {
  fare: Fare;
  /** The fare's own airports and days, for the traveller's party. One call answers it on any source. */
  ownTrip: Trip;
  /** The alert's or the search's trip that it was found for, for the same party. */
  widerTrip?: Trip;
  /** The alert that the answer corrects. A fare that is gone for three may stand for one, so parties must match. */
  alert?: AlertRow;
}

interface QuestionRequest {
  passengers?: number;
  alert_id?: string | null;
  search?: Trip | null;
}

const PAIRS_OF_TWO_AIRPORTS_A_SIDE = 4;

function tripOfFare(fare: Fare, passengers: number, maxPairs: number): Trip {
  const day = dayFromNumber(fare.day);
  const returnDay = fare.returnDay === null ? null : dayFromNumber(fare.returnDay);
  // A source may sell a way back by other airports only when it is asked about them too.
  const withReturn = (code: string, other: string | null) =>
    other && other !== code && findAirport(other) && maxPairs >= PAIRS_OF_TWO_AIRPORTS_A_SIDE
      ? [code, other]
      : [code];
  return {
    ...TRIP_DEFAULTS,
    origin_codes: withReturn(fare.origin, fare.returnDest),
    dest_codes: withReturn(fare.dest, fare.returnOrigin),
    depart_from: day,
    depart_to: day,
    return_from: returnDay,
    return_to: returnDay,
    passengers,
    currency: fare.facts.currency,
    cabin: fare.cabin,
    stops: (['direct', 'one'] as const)[fare.stops] ?? 'any',
  };
}

export async function readQuestion(
  { db, fares, now }: HandOffNeeds,
  userId: string,
  offerId: string,
  request: QuestionRequest,
): Promise<Question> {
  const fare = await requireFare(db, offerId);
  const { passengers = fare.facts.passengers, search } = request;
  // The first day of a search may have passed since it was made. Its other rules still hold.
  if (search) refuseProblems(tripProblems(search, whenNew(search, now())));
  // A notification outlives its alert, so one that was deleted, or edited into another trip, is no error.
  const alert = request.alert_id ? await findOwnAlert(db, userId, request.alert_id) : undefined;
  const trip = alert ? tripOf(alert) : search;
  const ownTrip = tripOfFare(fare, passengers, fares.shape.maxPairs);
  if (!trip || !belongsTo(fare.facts, trip)) return { fare, ownTrip };
  const widerTrip = { ...trip, passengers };
  // An expired alert keeps its last price.
  const corrects = alert?.passengers === passengers && statusOf(alert, now()) !== 'expired';
  return { fare, ownTrip, widerTrip, alert: corrects ? alert : undefined };
}
