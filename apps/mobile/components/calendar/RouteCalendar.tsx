import { routeName } from '@fpt/core/trips';
import { PriceStatus } from '@/components/search/PriceStatus';
import { AppText } from '@/components/ui/AppText';
import { Loading } from '@/components/ui/EmptyState';
import { Facts } from '@/components/ui/Facts';
import { Column, Row } from '@/components/ui/Flex';
import { SampleFaresTag } from '@/components/ui/Tag';
import type { PriceCalendar } from '@/hooks/usePriceCalendar';
import { routeTags } from '@/lib/alerts/wording';
import { describeCalendar } from '@/lib/browse/calendar';
import { MonthSummary } from './MonthSummary';
import { PriceGrid } from './PriceGrid';

export function RouteCalendar(calendar: PriceCalendar) {
  const { request, today, query } = calendar;
  const status = (
    <PriceStatus
      query={query}
      offlineText="Prices and searches need a connection."
      loading={!query.data && <Loading label="Loading prices" />}
    />
  );
  return (
    <Column gap="md">
      <Column gap="xs">
        <Row wrap spread>
          <AppText variant="cardTitle">{routeName(request)}</AppText>
          <SampleFaresTag />
        </Row>
        <Facts facts={[routeTags(request), ...describeCalendar(request, today)]} />
      </Column>
      {query.data && status}
      <PriceGrid {...calendar} standIn={query.data ? undefined : status} />
      {query.data && <MonthSummary {...calendar} />}
    </Column>
  );
}
