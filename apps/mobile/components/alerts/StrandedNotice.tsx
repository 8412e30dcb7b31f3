import { routeName } from '@fpt/core/trips';
import { Notice } from '@/components/ui/Notice';
import { forgetStranded, useAlerts, type StrandedAlert } from '@/lib/stores/alerts';
import { NO_ROOM } from '@/lib/sync/restore';

const MOST_NAMED = 2;

function RefusedAlert({ alert, refusal }: StrandedAlert) {
  const outlook = refusal === NO_ROOM ? ' It comes back by itself when there is room.' : '';
  return (
    <Notice
      title={`${routeName(alert)} is only on this device`}
      text={`It is from the account that this device had before, and is not being checked. ${refusal}${outlook}`}
      actions={[{ label: 'Remove', onPress: () => forgetStranded(alert.id) }]}
    />
  );
}

/** Tells of the alerts that the device's new account would not take. One still being saved needs no telling. */
export function StrandedNotice() {
  const refused = useAlerts((state) => state.stranded).filter(({ refusal }) => refusal !== null);
  const others = refused.slice(MOST_NAMED).map(({ alert }) => routeName(alert));
  return (
    <>
      {refused.slice(0, MOST_NAMED).map((entry) => (
        <RefusedAlert key={entry.alert.id} {...entry} />
      ))}
      {others.length > 0 && (
        <Notice title={`${others.length} more, not being checked either`} text={others.join(', ')} />
      )}
    </>
  );
}
