import { isRunning } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { routeName } from '@fpt/core/trips';
import { Column } from '@/components/ui/Flex';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { useAlertDetail } from '@/hooks/useAlertDetail';
import { useNow } from '@/hooks/useNow';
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
  const [now, isDemo] = [useNow(), useIsDemo()];
  const runs = isRunning(alert.status);
  return (
    <Screen name="alert_detail" kind="page" title={routeName(alert)}>
      <AlertHeadline alert={alert} now={now} />
      {history.length > 0 && <PriceHistory alert={alert} history={history} />}
      <Column>
        <AlertDetailNotices alert={alert} now={now} />
        <FailureNotice error={error} onRetry={retry} />
        <NextAlertCard alert={alert} now={now} />
        {isDemo && runs && <SimulateDrop alertId={alert.id} />}
      </Column>
      <AlertOffers alert={alert} offers={offers} isLoading={isLoading} />
      <AlertActions alert={alert} />
    </Screen>
  );
}
