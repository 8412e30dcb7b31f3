import { CURRENCIES, type Currency } from './currencies';

const BANDS = [
  { upTo: 100, step: 1 },
  { upTo: 300, step: 5 },
  { upTo: 600, step: 10 },
  { upTo: 1000, step: 25 },
  { upTo: 2000, step: 50 },
  { upTo: 5000, step: 200 },
];

const STOPS = [10];
for (const { upTo, step } of BANDS) {
  for (let amount = STOPS[STOPS.length - 1]! + step; amount <= upTo; amount += step) STOPS.push(amount);
}

export const LAST_SLIDER_POSITION = STOPS.length - 1;

export const amountAtPosition = (position: number, currency: Currency): number =>
  STOPS[Math.min(Math.max(Math.round(position), 0), LAST_SLIDER_POSITION)]! * CURRENCIES[currency].scale;

export function positionOfAmount(amount: number, currency: Currency): number {
  const position = STOPS.findIndex((stop) => stop * CURRENCIES[currency].scale >= amount);
  return position === -1 ? LAST_SLIDER_POSITION : position;
}
