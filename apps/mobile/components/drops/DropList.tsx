import TrendingDown from 'lucide-react-native/icons/trending-down';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineNotice } from '@/components/ui/ProblemNotices';
import { useContentStyle } from '@/components/ui/Screen';
import { space } from '@/constants/spacing';
import { useNow } from '@/hooks/useNow';
import { useIsOnline } from '@/lib/stores/device';
import type { Drop } from '@/lib/stores/drops';
import { DropCard } from './DropCard';

export function DropList({ drops, onOpen }: { drops: Drop[]; onOpen: (drop: Drop) => void }) {
  const now = useNow();
  const isOnline = useIsOnline();
  return (
    <FlatList
      data={drops}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <DropCard drop={item} now={now} onPress={() => onOpen(item)} />}
      contentContainerStyle={[useContentStyle('page'), styles.cards]}
      ListHeaderComponent={
        isOnline ? undefined : <OfflineNotice text="These fares may have changed since." />
      }
      ListEmptyComponent={
        <EmptyState
          glyph={TrendingDown}
          title="No drops yet"
          text="Each time a fare falls under one of your budgets, it is listed here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ cards: { gap: space.sm } });
