/** An airline's two or three characters, the digits without leading zeros, and any one letter after them. */
const FLIGHT_NUMBER = /^\W*([A-Z]{2,3}|[A-Z]\d|\d[A-Z])?\D*0*(\d+)([A-Z](?![A-Z]))?/;

export function readFlightNumber(text: string) {
  const plain = text.replace(/\s/g, '').toUpperCase();
  const [, airline, digits, suffix = ''] = FLIGHT_NUMBER.exec(plain) ?? [];
  return digits === undefined ? { airline: '', digits: plain, suffix } : { airline, digits, suffix };
}

/** "VY178", from "0178", "vy 178" or "VY-0178*". */
export function tidyFlightNumber(airlineCode: string, text: string): string {
  const { airline = airlineCode, digits, suffix } = readFlightNumber(text);
  return airline + digits + suffix;
}
