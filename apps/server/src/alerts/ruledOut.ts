import type { RuledOut } from '@fpt/core/api';
import { perPerson } from '@fpt/core/money';
import type { NearMiss } from '@fpt/core/trips';
import type { Fare } from '../source/fare';

export function ruledOutOf(miss: NearMiss<Fare> | null | undefined): RuledOut | null {
  if (!miss) return null;
  const { price, passengers, currency, approx } = miss.fare.facts;
  return { choices: miss.choices, price: perPerson(price, passengers, currency), approx };
}
