import { isRunning, type AlertChange } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { ListRow } from '@/components/ui/ListRow';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { space } from '@/constants/spacing';
import { useAlertSave } from '@/hooks/useAlertSave';
import { changeAlert } from '@/lib/alerts/actions';
import { whatComesNext } from '@/lib/alerts/wording';
import { tellAgainLabel, whyRearm } from '@/lib/handoff/silence';
import { useIsOnline } from '@/lib/stores/device';
import { FreshnessRow } from './FreshnessRow';

/** The price that will notify next, and the way back to the budget once a fare has risen again. */
export function NextAlertCard({ alert, now }: { alert: Alert; now: number }) {
  const isOnline = useIsOnline();
  const rearm = useAlertSave((change: AlertChange) => changeAlert(alert.id, change), 'resume');
  const reason = whyRearm(alert);
  return (
    <RowsCard>
      <ListRow glyph={isRunning(alert.status) ? Bell : BellOff} title={whatComesNext(alert)} />
      {reason && (
        <Column gap="md" style={styles.rearm}>
          <AppText variant="row" tone="warning">
            {reason}
          </AppText>
          <FailureNotice error={rearm.error} />
          <Button
            kind="secondary"
            label={tellAgainLabel(alert)}
            isBusy={rearm.isPending}
            disabled={!isOnline}
            onPress={() => rearm.run({ last_notified_price: null })}
          />
        </Column>
      )}
      <FreshnessRow alert={alert} now={now} />
    </RowsCard>
  );
}

const styles = StyleSheet.create({ rearm: { padding: space.lg } });
