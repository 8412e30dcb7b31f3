import SearchX from 'lucide-react-native/icons/search-x';
import { FlatList, StyleSheet } from 'react-native';
import { OfferRow } from '@/components/flight/OfferRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useContentStyle } from '@/components/ui/Screen';
import { space } from '@/constants/spacing';
import { useNavigate } from '@/hooks/useNavigate';
import type { SearchResults } from '@/hooks/useSearchResults';
import { ResultsHeader } from './ResultsHeader';

const NO_FLIGHTS = {
  title: 'No flights found',
  text: 'Try other dates or nearby airports, or watch this trip to hear when a fare turns up.',
};

const NONE_FITS = {
  title: 'No flight fits',
  text: 'Change the search, or watch this trip to hear when one does.',
};

export function ResultsList(results: SearchResults) {
  const { search, summary, problem, query, offers, changeSearch } = results;
  const { toFlight } = useNavigate();
  const contentStyle = useContentStyle('page');
  const none = query.data?.ruled_out ? NONE_FITS : NO_FLIGHTS;
  const deadEnd = problem ? { title: 'This search needs a change', text: problem } : query.data && none;
  return (
    <FlatList
      data={offers}
      keyExtractor={({ id }) => id}
      contentContainerStyle={[contentStyle, styles.rows]}
      renderItem={({ item }) => (
        <OfferRow offer={item} picked={search} onPress={() => toFlight(item, { search })} />
      )}
      ListHeaderComponent={
        problem ? <AppText variant="secondary">{summary}</AppText> : <ResultsHeader {...results} />
      }
      ListEmptyComponent={
        deadEnd && (
          <EmptyState glyph={SearchX} {...deadEnd}>
            <Button kind="secondary" label="Change search" onPress={changeSearch} />
          </EmptyState>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: space.sm } });
