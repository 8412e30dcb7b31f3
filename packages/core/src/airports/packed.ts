/**
 * The shape of `airports.generated.json`. Each column has one entry an airport, best known first.
 * Columns compress far better than rows.
 */
export interface PackedAirports {
  /** Each pairing of country and time zone: country code, country name, IANA zone. */
  areas: string[][];
  /** Three letters an airport, with no separator. */
  codes: string;
  cities: string;
  /** `CITY_MARK` stands for the airport's city. */
  names: string;
  /** Folded words that only search uses, such as the rest of the official name. */
  keywords: string;
  /** Indexes into `areas`. */
  area: number[];
  /** In `1 / STEPS_PER_DEGREE` degrees, as the difference from the previous airport. */
  lat: number[];
  lon: number[];
  rank: number[];
}

export const SEPARATOR = '|';
export const CITY_MARK = '~';
export const STEPS_PER_DEGREE = 100;

/** Airports in the traffic table count up from `busy`; the rest share a rank by size. */
export const RANK = { unscheduled: 0, small: 1, medium: 2, large: 3, busy: 4 } as const;
