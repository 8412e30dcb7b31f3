import { isRunning } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { useRouter } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { PillButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Flex';
import { editAlertHref } from '@/lib/links';
import { useIsOnline } from '@/lib/stores/device';

interface Props {
  alert: Alert;
  isPausing: boolean;
  onPause: (isPaused: boolean) => void;
}

/** In the header, so that they stay in reach however many offers there are. */
export function AlertActions({ alert: { id, status }, isPausing, onPause }: Props) {
  const router = useRouter();
  const isOnline = useIsOnline();
  const runs = isRunning(status);
  return (
    <Row>
      {status !== 'expired' && (
        <PillButton
          glyph={runs ? Pause : Play}
          label={runs ? 'Pause' : 'Resume'}
          aria-busy={isPausing}
          disabled={!isOnline || isPausing}
          onPress={() => onPause(runs)}
        />
      )}
      <PillButton glyph={Pencil} label="Edit" onPress={() => router.push(editAlertHref(id))} />
    </Row>
  );
}
