import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { SampleFaresTag } from '@/components/ui/Tag';
import { formatAge } from '@fpt/core/dates';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import { FlatList } from 'react-native';
import { AlertCard } from '@/components/alerts/AlertCard';
import { AlertNotices } from '@/components/alerts/AlertNotices';
import { CopilotRow } from '@/components/copilot/CopilotRow';
import { Screen, useContentStyle } from '@/components/ui/Screen';
import { space } from '@/constants/spacing';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { useAlerts, withoutDeleted } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { sync } from '@/lib/sync/sync';

export default function AlertsScreen() {
  const cache = useAlerts();
  const { updatedAt } = cache;
  const now = useNow();
  const isReachable = useDevice((state) => state.isOnline && !state.syncFailure);
  const refresh = useMutation({ mutationFn: sync });
  const { toNewAlert } = useNavigate();
  const create = () => toNewAlert();
  const empty =
    updatedAt === null ? (
      isReachable ? (
        <Loading label="Loading your alerts" />
      ) : undefined
    ) : (
      <EmptyState
        glyph={Bell}
        title="No alerts yet"
        text="Name a trip and a budget, and hear when a fare falls under it."
      >
        <Button label="Create alert" onPress={create} />
      </EmptyState>
    );
  return (
    <Screen
      name="alerts"
      kind="tab"
      title="Alerts"
      hasOwnList
      accessory={
        <>
          <SampleFaresTag />
          <IconButton glyph={Plus} label="New alert" onPress={create} />
        </>
      }
    >
      <FlatList
        data={withoutDeleted(cache)}
        renderItem={({ item }) => <AlertCard alert={item} now={now} updatedAt={updatedAt ?? now} />}
        refreshing={refresh.isPending}
        onRefresh={() => refresh.mutate()}
        contentContainerStyle={[useContentStyle('tab'), { gap: space.sm }]}
        ListHeaderComponent={
          <Column>
            {updatedAt !== null && (
              <AppText variant="secondary">Last updated {formatAge(updatedAt, now)}</AppText>
            )}
            <AlertNotices now={now} />
            <CopilotRow />
          </Column>
        }
        ListEmptyComponent={empty}
      />
    </Screen>
  );
}
