import { routeName } from '@fpt/core/trips';
import { Notice } from '@/components/ui/Notice';
import { forgetStranded, type StrandedAlert } from '@/lib/stores/alerts';
import { NO_ROOM } from '@/lib/sync/restore';

/** Tells of an alert that the device's new account would not take. One still being saved needs no telling. */
export function StrandedNotice({ alert, refusal }: StrandedAlert) {
  if (refusal === null) return null;
  const outlook = refusal === NO_ROOM ? ' It comes back by itself when there is room.' : '';
  return (
    <Notice
      title={`${routeName(alert)} is only on this device`}
      text={`It is from the account that this device had before, and is not being checked. ${refusal}${outlook}`}
      actions={[{ label: 'Remove', onPress: () => forgetStranded(alert.id) }]}
    />
  );
}
