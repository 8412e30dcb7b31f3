import type { UseQueryResult } from '@tanstack/react-query';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { space } from '@/constants/spacing';
import { useNow } from '@/hooks/useNow';
import { useRetryWhenReachable } from '@/hooks/useRetryWhenReachable';
import { failedWith } from '@/lib/api/failure';
import { ageOfPrice } from '@/lib/browse/age';
import { useIsOnline } from '@/lib/stores/device';

interface Props {
  query: UseQueryResult;
  offlineText: string;
  /** Shown while prices are being fetched. */
  loading: ReactNode;
}

/** Why a screen's prices are missing or not current: offline, loading, failed or old. Otherwise nothing. */
export function PriceStatus({ query, offlineText, loading }: Props) {
  useRetryWhenReachable(query);
  const isOnline = useIsOnline();
  const now = useNow();
  const age = query.data === undefined ? null : ageOfPrice(query.dataUpdatedAt, now);
  const refetch = () => void query.refetch();
  const isIdle = isOnline && !query.isFetching;
  return (
    <>
      <OfflineNotice text={offlineText} />
      {isIdle && (
        <FailureNotice
          error={query.error}
          onRetry={failedWith(query.error, 'invalid') ? undefined : refetch}
        />
      )}
      {age && (
        <Row style={styles.age}>
          <Icon glyph={Clock} tone="warning" small />
          <AppText variant="secondary" tone="warning" style={styles.words}>
            Prices from {age}
          </AppText>
          <Button
            kind="quiet"
            label="Refresh"
            isBusy={query.isFetching}
            disabled={!isOnline}
            onPress={refetch}
          />
        </Row>
      )}
      {isOnline && query.isFetching && loading}
    </>
  );
}

const styles = StyleSheet.create({
  age: { marginVertical: -space.sm, marginRight: -space.lg },
  words: { flex: 1 },
});
