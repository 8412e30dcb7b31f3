import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import SearchX from 'lucide-react-native/icons/search-x';
import { Button } from '@/components/ui/Button';
import { EmptyState, Loading } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { SampleFaresTag } from '@/components/ui/Tag';
import { failedWith } from '@/lib/api/failure';
import { alertHref } from '@/lib/links';
import { useAlert } from '@/lib/stores/alerts';
import { useMessageAbout } from '@/lib/stores/drops';
import { BookButton } from './BookButton';

interface Props {
  offerId: string;
  alertId?: string;
  /** Null while the flight is being fetched. */
  failure: Error | null;
  onRetry: () => void;
}

/** Flight detail for a flight that is not on the device. */
export function MissingFlight({ offerId, alertId, failure, onRetry }: Props) {
  const router = useRouter();
  const message = useMessageAbout(offerId);
  const alert = useAlert(alertId);
  const isLost = failedWith(failure, 'not_found');
  const footer = !isLost && (
    <BookButton label="Book" caption="once the flight has loaded" disabled onPress={onRetry} />
  );
  return (
    <Screen name="flight_detail" kind="page" title="Flight" footer={footer}>
      <Column>
        {message && (
          <Notice tone="text" glyph={Bell} title={message.title} text={message.body} isStatic>
            <SampleFaresTag />
          </Notice>
        )}
        <OfflineNotice text="This flight loads once you are back online." />
        {!isLost && <FailureNotice error={failure} onRetry={onRetry} />}
      </Column>
      {!failure && <Loading label="Loading the flight" />}
      {isLost && (
        <EmptyState
          glyph={SearchX}
          title="This flight is no longer stored"
          text={alert ? 'Its alert has the latest offers.' : 'It has left, or its fare is too old to keep.'}
        >
          <Button
            label={alert ? 'Go to the alert' : 'Go to Alerts'}
            onPress={() => router.replace(alert ? alertHref(alert.id) : '/')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
