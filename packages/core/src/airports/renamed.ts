/** Former and second codes, each with the code that the same airport goes by now. */
export const FORMER_CODES: ReadonlyMap<string, string> = new Map([
  ['PBI', 'DJT'], // Palm Beach
  ['KIV', 'RMO'], // Chișinău
  ['FRU', 'BSZ'], // Bishkek
  ['TSE', 'NQZ'], // Astana
  ['ZGC', 'LHW'], // Lanzhou
  ['SDA', 'BGW'], // Baghdad
  ['PUM', 'KXB'], // Pomalaa
  ['SGS', 'TWT'], // Bongao
  ['MLH', 'BSL'], // EuroAirport, which has a French, a Swiss and a joint code
  ['EAP', 'BSL'],
]);

/** The code that an airport goes by now. Takes an upper-case code, and returns any other unchanged. */
export function currentAirportCode(code: string): string {
  return FORMER_CODES.get(code) ?? code;
}
