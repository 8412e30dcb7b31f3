import { routeName } from '@fpt/core/trips';
import { useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { ResultsList } from '@/components/search/ResultsList';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useSearchResults, type ResultsParams } from '@/hooks/useSearchResults';

export default function ResultsScreen() {
  const results = useSearchResults(useLocalSearchParams<ResultsParams>());
  const { search, summary, canWatch, watch } = results;
  return (
    <Screen
      name="results"
      kind="page"
      title={summary ? routeName(search) : 'Flights'}
      hasOwnList
      footer={canWatch && <Button label="Watch this trip" glyph={Bell} onPress={watch} />}
    >
      <ResultsList {...results} />
    </Screen>
  );
}
