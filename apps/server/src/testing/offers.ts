/** Offers in the gateway's shape, written for tests. */
export const flight = (changes: Record<string, unknown> = {}, day = '2027-07-09') => ({
  airline_code: 'XY',
  flight_no: 'XY412',
  from_code: 'LHR',
  to_code: 'BCN',
  depart_at: `${day}T06:40+01:00`,
  arrive_at: `${day}T09:45+02:00`,
  aircraft: 'A320',
  ...changes,
});

export const flightBack = (day = '2027-07-20') =>
  flight({
    flight_no: 'XY413',
    from_code: 'BCN',
    to_code: 'LHR',
    depart_at: `${day}T18:00+02:00`,
    arrive_at: `${day}T19:20+01:00`,
  });

export const offer = (price: unknown, changes: Record<string, unknown> = {}) => ({
  id: 'of_81',
  price,
  currency: 'EUR',
  booking_url: 'https://seller.example/book/81',
  segments: [flight()],
  ...changes,
});

/** The same route on another flight, and optionally another day. */
export const otherOffer = (price: number, number: string, day?: string) =>
  offer(price, {
    booking_url: `https://seller.example/book/${number}`,
    segments: [flight({ flight_no: number }, day)],
  });

export const LONDON_BARCELONA = {
  origin_codes: ['LHR'],
  dest_codes: ['BCN'],
  depart_from: '2027-07-01',
  depart_to: '2027-07-15',
  max_price: 80,
  currency: 'EUR',
  cabin: 'economy',
  stops: 'any',
};
