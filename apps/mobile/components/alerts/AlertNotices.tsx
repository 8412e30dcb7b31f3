import { Notice } from '@/components/ui/Notice';
import { FailureNotice, OfflineNotice } from '@/components/ui/ProblemNotices';
import { routeName } from '@fpt/core/trips';
import { useNavigate } from '@/hooks/useNavigate';
import { useNotificationStatus } from '@/hooks/useNotificationStatus';
import { undoDelete } from '@/lib/alerts/actions';
import { forgetStranded, useAlerts } from '@/lib/stores/alerts';
import { useDevice } from '@/lib/stores/device';
import { sync } from '@/lib/sync/sync';
import { fieldsFromToday } from '@/lib/sync/syncAlerts';

export function AlertNotices({ now }: { now: number }) {
  const { alerts, deleting, stranded } = useAlerts();
  const { isOnline, syncFailure } = useDevice();
  const notifications = useNotificationStatus();
  const { toNewAlert } = useNavigate();
  const lapsed = alerts.filter((alert) => alert.paused_reason === 'premium_lapsed');
  return (
    <>
      <OfflineNotice text="These are your alerts as last updated." />
      {isOnline && <FailureNotice error={syncFailure} onRetry={sync} />}
      {notifications.isOff && (
        <Notice
          title="Notifications are off"
          text={notifications.text}
          actions={notifications.action && [notifications.action]}
        />
      )}
      {lapsed.length > 0 && (
        <Notice title="Premium has ended" text={`No longer checked: ${lapsed.map(routeName).join(', ')}.`} />
      )}
      {deleting
        .filter(({ undoUntil }) => undoUntil > now)
        .map(({ id }) => (
          <Notice
            key={id}
            tone="text"
            title="Alert deleted"
            actions={[{ label: 'Undo', onPress: () => undoDelete(id) }]}
          />
        ))}
      {stranded.map(({ alert, refusal }) => (
        <Notice
          key={alert.id}
          title={`${routeName(alert)} is only on this device`}
          text={refusal ?? 'It is being saved to your new account.'}
          actions={[
            { label: 'Create again', onPress: () => toNewAlert(fieldsFromToday(alert)) },
            { label: 'Remove', onPress: () => forgetStranded(alert.id) },
          ]}
        />
      ))}
    </>
  );
}
