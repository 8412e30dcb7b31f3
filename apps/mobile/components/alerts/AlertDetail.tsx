import { isRunning } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { Button } from '@/components/ui/Button';
import { Loading } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { useAlertDetail } from '@/hooks/useAlertDetail';
import { useAlertSave } from '@/hooks/useAlertSave';
import { useNavigate } from '@/hooks/useNavigate';
import { useNow } from '@/hooks/useNow';
import { deleteAlert, setPaused } from '@/lib/alerts/actions';
import { useIsDemo } from '@/lib/stores/account';
import { AlertActions } from './AlertActions';
import { AlertDetailNotices } from './AlertDetailNotices';
import { AlertHeadline } from './AlertHeadline';
import { AlertOffers } from './AlertOffers';
import { NextAlertCard } from './NextAlertCard';
import { PriceHistory } from './PriceHistory';
import { SimulateDrop } from './SimulateDrop';

export function AlertDetail({ alert }: { alert: Alert }) {
  const { history, offers, isLoading, error, retry } = useAlertDetail(alert);
  const pausing = useAlertSave((isPaused: boolean) => setPaused(alert.id, isPaused), 'resume');
  const { toAlerts } = useNavigate();
  const now = useNow();
  const isDemo = useIsDemo();

  function remove() {
    deleteAlert(alert.id);
    toAlerts();
  }

  return (
    <Screen
      name="alert_detail"
      kind="page"
      accessory={<AlertActions alert={alert} isPausing={pausing.isPending} onPause={pausing.run} />}
      footer={pausing.error && <FailureNotice error={pausing.error} />}
    >
      <AlertHeadline alert={alert} now={now} />
      <PriceHistory alert={alert} history={history} />
      <AlertDetailNotices alert={alert} now={now} />
      <FailureNotice error={error} onRetry={retry} />
      {isLoading && offers.length === 0 && alert.last_price !== null && <Loading label="Loading offers" />}
      <AlertOffers alert={alert} title="Best offer" offers={offers.slice(0, 1)} />
      <Column>
        <NextAlertCard alert={alert} now={now} />
        {isDemo && isRunning(alert.status) && <SimulateDrop alertId={alert.id} />}
      </Column>
      <AlertOffers alert={alert} title="Latest offers" offers={offers.slice(1)} />
      <Button kind="danger" label="Delete" onPress={remove} />
    </Screen>
  );
}
