import Bell from 'lucide-react-native/icons/bell';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { FlatList, StyleSheet } from 'react-native';
import { CopilotRow } from '@/components/copilot/CopilotRow';
import { ReachLine } from '@/components/drops/ReachNotice';
import { ADD_BUTTON_ROOM } from '@/components/ui/AddButton';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { useContentStyle } from '@/components/ui/Screen';
import { space } from '@/constants/spacing';
import type { AlertListing } from '@/hooks/useAlertList';
import { useNow } from '@/hooks/useNow';
import { AlertCard } from './AlertCard';
import { AlertListNotices } from './AlertListNotices';
import { DeletedAlertRow } from './DeletedAlertRow';
import { LastUpdated } from './LastUpdated';

type Props = AlertListing & { onCreate: () => void };

function Foot({ state, onCreate }: Pick<Props, 'state' | 'onCreate'>) {
  switch (state) {
    case 'filled':
      return null;
    case 'loading':
      return <Loading label="Loading your alerts" />;
    case 'unknown':
      return (
        <EmptyState
          glyph={CloudOff}
          title="Waiting for the server"
          text="Your alerts will show here as soon as it answers."
        />
      );
    case 'empty':
      return (
        <EmptyState
          glyph={Bell}
          title="No alerts yet"
          text="Name a trip and a budget, and hear when a fare falls under it."
        >
          <Button label="Create alert" onPress={onCreate} />
        </EmptyState>
      );
  }
}

export function AlertList({ rows, state, updatedAt, isRefreshing, refresh, onCreate }: Props) {
  const now = useNow();
  return (
    <FlatList
      data={rows}
      keyExtractor={({ alert }) => alert.id}
      renderItem={({ item: { alert, isDeleted } }) =>
        isDeleted ? <DeletedAlertRow alert={alert} /> : <AlertCard alert={alert} now={now} />
      }
      refreshControl={<PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />}
      // Copilot's sheet is a child of this list, which would otherwise take its first tap to close the keyboard.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle('tab'), styles.cards]}
      ListHeaderComponent={
        <Column>
          {updatedAt !== null && (
            <LastUpdated at={updatedAt} now={now} isRefreshing={isRefreshing} onRefresh={refresh} />
          )}
          <AlertListNotices />
          <CopilotRow />
        </Column>
      }
      ListFooterComponent={
        <Column style={state === 'filled' && styles.aboveButton}>
          <Foot state={state} onCreate={onCreate} />
          <ReachLine />
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm, paddingTop: 0 },
  aboveButton: { paddingBottom: ADD_BUTTON_ROOM - space.lg },
});
