import type { Alert } from '@fpt/core/api';
import { useMutation } from '@tanstack/react-query';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { changeAlert } from '@/lib/alerts/actions';
import { feelSuccess } from '@/lib/device/haptics';
import { describeOtherwise, describeRearmed, isSilenced, tellAgainLabel } from '@/lib/handoff/silence';

/** `price` is what the fare that the alert told of costs now, per person, or null when it is gone. */
export function TellMeAgain({ alert, price }: { alert: Alert; price: number | null }) {
  const rearm = useMutation({
    mutationFn: () => changeAlert(alert.id, { last_notified_price: null }),
    onSuccess: feelSuccess,
  });
  if (!isSilenced(alert, price)) {
    return rearm.isSuccess && <Notice tone="accent" glyph={BellRing} title={describeRearmed(alert)} />;
  }
  return (
    <>
      <Button
        kind="secondary"
        glyph={BellRing}
        label={tellAgainLabel(alert)}
        caption={describeOtherwise(alert)}
        isBusy={rearm.isPending}
        onPress={() => rearm.mutate()}
      />
      <FailureNotice error={rearm.error} />
    </>
  );
}
