import { isRunning } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { useRouter } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { useAlertSave } from '@/hooks/useAlertSave';
import { useNavigate } from '@/hooks/useNavigate';
import { deleteAlert, setPaused } from '@/lib/alerts/actions';
import { editAlertHref } from '@/lib/links';
import { useIsOnline } from '@/lib/stores/device';

export function AlertActions({ alert: { id, status } }: { alert: Alert }) {
  const [router, { toAlerts }, isOnline] = [useRouter(), useNavigate(), useIsOnline()];
  const pausing = useAlertSave((isPaused: boolean) => setPaused(id, isPaused));
  const runs = isRunning(status);

  function remove() {
    deleteAlert(id);
    toAlerts();
  }

  return (
    <Column>
      <FailureNotice error={pausing.error} />
      <Row wrap>
        <Button
          kind="secondary"
          glyph={Pencil}
          label="Edit"
          onPress={() => router.push(editAlertHref(id))}
          style={styles.half}
        />
        {status !== 'expired' && (
          <Button
            kind="secondary"
            glyph={runs ? Pause : Play}
            label={runs ? 'Pause' : 'Resume'}
            isBusy={pausing.isPending}
            disabled={!isOnline}
            onPress={() => pausing.run(runs)}
            style={styles.half}
          />
        )}
      </Row>
      <Button kind="danger" label="Delete" onPress={remove} />
    </Column>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '45%' } });
