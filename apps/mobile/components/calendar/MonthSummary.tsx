import { FREE_CALENDAR_DAYS } from '@fpt/core/accounts';
import { formatDay } from '@fpt/core/dates';
import Lock from 'lucide-react-native/icons/lock';
import { AppText } from '@/components/ui/AppText';
import { RowsCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { size } from '@/constants/spacing';
import type { PriceCalendar } from '@/hooks/usePriceCalendar';
import { describeDayAge, describeDayPrice, pricedDays } from '@/lib/browse/calendar';
import { CheapestMark } from './DayPrice';

function WhyNoPrices({ days, query }: PriceCalendar) {
  if (days.length === 0)
    return <Notice tone="muted" title="No day of this month fits the trip" text="Try another month." />;
  return query.data?.complete ? (
    <Notice tone="muted" title="No fares found for these days" text="Try another month or airport." />
  ) : (
    <Notice tone="muted" title="No prices known for these days yet" text="Tap a day to search it." />
  );
}

/** Under the grid: the key to its marks with the exact lowest fare, and the way to the locked days. */
export function MonthSummary(calendar: PriceCalendar) {
  const { days, now, query, upgrade } = calendar;
  const [lowest] = pricedDays(days);
  return (
    <Column gap="md">
      {lowest ? (
        <Row>
          <CheapestMark width={size.smallIcon} />
          <Column fill>
            <AppText variant="row" role="status" aria-live="polite">
              Cheapest shown: {describeDayPrice(lowest)} on {formatDay(lowest.date)}
              {describeDayAge(lowest, now)}
            </AppText>
          </Column>
        </Row>
      ) : (
        <WhyNoPrices {...calendar} />
      )}
      {lowest && !query.data?.complete && (
        <AppText variant="secondary">
          Only prices already seen are shown, with their age. Tap any day to search it.
        </AppText>
      )}
      {days.some(({ approx }) => approx) && (
        <AppText variant="secondary">Prices are approx.: they were converted from another currency.</AppText>
      )}
      {days.some(({ locked }) => locked) && (
        <RowsCard>
          <ListRow
            glyph={Lock}
            title="See every day with Premium"
            detail={`Free shows ${FREE_CALENDAR_DAYS} days of each month.`}
            onPress={upgrade}
          />
        </RowsCard>
      )}
    </Column>
  );
}
