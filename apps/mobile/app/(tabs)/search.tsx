import { useLocalSearchParams } from 'expo-router';
import { useRef, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import { SearchForm } from '@/components/search/SearchForm';
import { OfflineNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import type { SearchParams } from '@/lib/browse/links';

export default function SearchScreen() {
  const params = useLocalSearchParams<SearchParams>();
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);
  return (
    <Screen name="search" kind="tab" title="Search" scrollRef={scroll}>
      <OfflineNotice text="Searching needs a connection." />
      <SearchForm key={params.draft} params={params} onRefused={() => scroll.current?.scrollTo({ y: 0 })} />
    </Screen>
  );
}
