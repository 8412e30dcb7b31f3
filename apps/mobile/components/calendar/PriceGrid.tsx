import type { CalendarDay } from '@fpt/core/api';
import { formatMoney } from '@fpt/core/money';
import type { ReactNode } from 'react';
import { MonthGrid, type DayLook } from '@/components/ui/MonthGrid';
import type { PriceCalendar } from '@/hooks/usePriceCalendar';
import { cellPrice, cheapestDates } from '@/lib/browse/calendar';
import { useIsOnline } from '@/lib/stores/device';
import { DayPrice, LockedPrice } from './DayPrice';

// It keeps the day's number level with those that have a price under them.
const BLANK: DayLook = { isDisabled: true, content: <DayPrice price={'\u00a0'} /> };

function lookOfDay({ locked, min_price, currency, approx }: CalendarDay, isCheapest: boolean): DayLook {
  if (locked) return { content: <LockedPrice />, spoken: 'price shown with Premium' };
  if (min_price === null) return { content: <DayPrice price="–" />, spoken: 'no fare found' };
  return {
    fill: isCheapest ? 'tinted' : undefined,
    content: <DayPrice price={cellPrice(min_price, currency)} isCheapest={isCheapest} />,
    spoken: formatMoney(min_price, currency, approx) + (isCheapest ? ', among the cheapest' : ''),
  };
}

export function PriceGrid({ standIn, ...calendar }: PriceCalendar & { standIn?: ReactNode }) {
  const { days, month, firstMonth, setMonth, openDay, upgrade } = calendar;
  const isOnline = useIsOnline();
  const cheapest = cheapestDates(days);
  const dayAt = (date: string) => days.find((day) => day.date === date);

  function lookOf(date: string): DayLook {
    const day = dayAt(date);
    return day ? { ...lookOfDay(day, cheapest.includes(date)), isDisabled: !isOnline } : BLANK;
  }

  return (
    <MonthGrid
      month={month}
      firstMonth={firstMonth}
      onMonthChange={setMonth}
      lookOf={lookOf}
      standIn={standIn}
      onPressDay={(date) => (dayAt(date)?.locked ? upgrade() : openDay(date))}
    />
  );
}
