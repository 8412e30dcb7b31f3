import type { CalendarDay } from '@fpt/core/api';
import type { ReactNode } from 'react';
import { MonthGrid, type DayLook } from '@/components/ui/MonthGrid';
import type { PriceCalendar } from '@/hooks/usePriceCalendar';
import { shortAgeOfPrice } from '@/lib/browse/age';
import { cellPrice, cheapestDates, describeDayAge, describeDayPrice, isPriced } from '@/lib/browse/calendar';
import { useIsOnline } from '@/lib/stores/device';
import { DayAge, DayPrice, LockedPrice } from './DayPrice';

// A blank line keeps a day's number level with those that have more under them.
const BLANK = '\u00a0';
const NO_PRICE = <DayPrice price={BLANK} />;

export function PriceGrid({ standIn, ...calendar }: PriceCalendar & { standIn?: ReactNode }) {
  const { days, query, now, month, firstMonth, setMonth, openDay, upgrade } = calendar;
  const isOnline = useIsOnline();
  const cheapest = cheapestDates(days);
  const dayAt = (date: string) => days.find((day) => day.date === date);

  function lookOfDay(day: CalendarDay): DayLook {
    if (day.locked) return { content: <LockedPrice />, spoken: 'price shown with Premium' };
    if (!isPriced(day)) {
      return query.data?.complete || day.seen_at
        ? { content: <DayPrice price="–" />, spoken: 'no fare found' }
        : { content: NO_PRICE, spoken: 'price not known' };
    }
    const isCheapest = cheapest.includes(day.date);
    return {
      fill: isCheapest ? 'tinted' : undefined,
      content: <DayPrice price={cellPrice(day.min_price, day.currency)} isCheapest={isCheapest} />,
      spoken: describeDayPrice(day) + describeDayAge(day, now) + (isCheapest ? ', among the cheapest' : ''),
    };
  }

  const ageOf = (day?: CalendarDay) => day?.seen_at && shortAgeOfPrice(Date.parse(day.seen_at), now);
  // When every day was priced together, the line above the grid gives their age once.
  const showsAges = !query.data?.complete && days.some(ageOf);

  function lookOf(date: string): DayLook {
    const day = dayAt(date);
    const look = day ? lookOfDay(day) : { content: NO_PRICE };
    const content = (
      <>
        {look.content}
        {showsAges && <DayAge age={ageOf(day) || BLANK} />}
      </>
    );
    return { ...look, content, isDisabled: !day || !isOnline };
  }

  return (
    <MonthGrid
      month={month}
      firstMonth={firstMonth}
      onMonthChange={setMonth}
      lookOf={lookOf}
      standIn={standIn}
      isSnug
      onPressDay={(date) => (dayAt(date)?.locked ? upgrade() : openDay(date))}
    />
  );
}
