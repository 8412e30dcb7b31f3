import { routeName } from '@fpt/core/trips';
import { Notice } from '@/components/ui/Notice';
import { useNavigate } from '@/hooks/useNavigate';
import { forgetStranded, type StrandedAlert } from '@/lib/stores/alerts';
import { fieldsFromToday } from '@/lib/sync/syncAlerts';

/** Tells of an alert that a new account would not take. One still being saved needs no telling. */
export function StrandedNotice({ alert, refusal }: StrandedAlert) {
  const { toNewAlert } = useNavigate();
  if (refusal === null) return null;
  return (
    <Notice
      title={`${routeName(alert)} is only on this device`}
      text={`The server gave you a new account, and this alert is not being checked. ${refusal}`}
      actions={[
        {
          label: 'Create again',
          onPress: () => toNewAlert(fieldsFromToday(alert), alert.created_via, alert.id),
        },
        { label: 'Remove', onPress: () => forgetStranded(alert.id) },
      ]}
    />
  );
}
