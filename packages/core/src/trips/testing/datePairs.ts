import { allowedDepartures } from '../allowedDates';
import type { DateRules, DaySpan } from '../route';

interface DatePair {
  day: number;
  returnDay: number | null;
}

/** Each allowed way out with each of its returns. Two wide ranges make thousands. */
export function* allowedDatePairs(rules: DateRules, days: DaySpan): Generator<DatePair> {
  for (const { day, returnDays } of allowedDepartures(rules, days)) {
    if (!returnDays) yield { day, returnDay: null };
    else
      for (let returnDay = returnDays.from; returnDay <= returnDays.to; returnDay++) yield { day, returnDay };
  }
}
