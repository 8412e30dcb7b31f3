import { FREE_CALENDAR_DAYS } from '@fpt/core/accounts';
import { formatDay } from '@fpt/core/dates';
import { formatMoney } from '@fpt/core/money';
import Lock from 'lucide-react-native/icons/lock';
import { AppText } from '@/components/ui/AppText';
import { RowsCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { size } from '@/constants/spacing';
import type { PriceCalendar } from '@/hooks/usePriceCalendar';
import { pricedDays } from '@/lib/browse/calendar';
import { CheapestMark } from './DayPrice';

/** Under the grid: the key to its marks with the exact lowest fare, and the way to the locked days. */
export function MonthSummary({ days, upgrade }: PriceCalendar) {
  const [lowest] = pricedDays(days);
  return (
    <Column gap="md">
      {lowest ? (
        <Row>
          <CheapestMark width={size.smallIcon} />
          <Column fill>
            <AppText variant="row" role="status" aria-live="polite">
              Cheapest shown: {formatMoney(lowest.min_price, lowest.currency, lowest.approx)} on{' '}
              {formatDay(lowest.date)}
            </AppText>
          </Column>
        </Row>
      ) : (
        <Notice tone="muted" title="No fares found for these days" text="Try another month or airport." />
      )}
      {days.some(({ approx }) => approx) && (
        <AppText variant="secondary">Prices are approx.: they were converted from another currency.</AppText>
      )}
      {days.some(({ locked }) => locked) && (
        <RowsCard>
          <ListRow
            glyph={Lock}
            title="See every day with Premium"
            detail={`Free shows the first ${FREE_CALENDAR_DAYS} days of each month.`}
            onPress={upgrade}
          />
        </RowsCard>
      )}
    </Column>
  );
}
