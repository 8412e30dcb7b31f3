import { countOf } from '@fpt/core/trips';
import { RuledOutNotice } from '@/components/trip/RuledOutNotice';
import { AppText } from '@/components/ui/AppText';
import { Loading } from '@/components/ui/EmptyState';
import { Column, Row } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Segments } from '@/components/ui/Segments';
import { SampleFaresTag } from '@/components/ui/Tag';
import type { SearchResults } from '@/hooks/useSearchResults';
import { ORDER_NAMES } from '@/lib/browse/results';
import { PriceStatus } from './PriceStatus';
import { SearchQueue } from './SearchQueue';

export function ResultsHeader({ search, summary, query, isQueued, offers, order, setOrder }: SearchResults) {
  const { data } = query;
  return (
    <Column gap="md">
      <AppText variant="secondary">{summary}</AppText>
      <PriceStatus
        query={query}
        offlineText={data ? 'These prices may have changed.' : 'This search runs when you are back online.'}
        loading={isQueued ? <SearchQueue /> : <Loading label="Finding flights" />}
      />
      {data?.complete === false && (
        <Notice title="Some fares may be missing" text="Not every airport or day could be checked." />
      )}
      <RuledOutNotice ruledOut={data?.ruled_out} trip={search} />
      {data?.ruled_out && (
        <Row>
          <SampleFaresTag />
        </Row>
      )}
      {offers.length > 0 && (
        <>
          <Segments label="Sort by" options={ORDER_NAMES} value={order} onChange={setOrder} />
          <Row wrap spread>
            <AppText variant="label" role="status" aria-live="polite">
              {data?.has_more ? `The ${offers.length} cheapest flights` : countOf(offers.length, 'flight')}
            </AppText>
            <SampleFaresTag />
          </Row>
        </>
      )}
    </Column>
  );
}
