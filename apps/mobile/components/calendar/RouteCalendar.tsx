import { airportLabel } from '@fpt/core/itineraries';
import { PriceStatus } from '@/components/search/PriceStatus';
import { AppText } from '@/components/ui/AppText';
import { Loading } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { SampleFaresTag } from '@/components/ui/Tag';
import type { PriceCalendar } from '@/hooks/usePriceCalendar';
import { MonthSummary } from './MonthSummary';
import { PriceGrid } from './PriceGrid';

export function RouteCalendar(calendar: PriceCalendar) {
  const { origin, dest, currency, query } = calendar;
  const status = (
    <PriceStatus
      query={query}
      offlineText="Prices and searches need a connection."
      loading={<Loading label="Loading prices" />}
    />
  );
  return (
    <Column gap="lg">
      <Column gap="xs">
        <AppText variant="cardTitle">
          {airportLabel(origin)} to {airportLabel(dest)}
        </AppText>
        <Row wrap spread>
          <AppText variant="secondary">One way, economy, per person, in {currency}</AppText>
          <SampleFaresTag />
        </Row>
      </Column>
      {query.data && status}
      <PriceGrid {...calendar} standIn={query.data ? undefined : status} />
      {query.data && <MonthSummary {...calendar} />}
    </Column>
  );
}
