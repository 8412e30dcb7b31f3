import type { Alert } from '@fpt/core/api';
import { useMutation } from '@tanstack/react-query';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { changeAlert } from '@/lib/alerts/actions';
import { feelSuccess } from '@/lib/device/haptics';
import { describeRearmed, describeSilence, isSilenced, tellAgainLabel } from '@/lib/handoff/silence';

/** `price` is the fare on screen, per person, or null when it is gone. */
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
      <Notice
        tone="text"
        glyph={BellOff}
        title={describeSilence(alert)}
        actions={[{ label: tellAgainLabel(alert), onPress: () => !rearm.isPending && rearm.mutate() }]}
        isStatic
      />
      <FailureNotice error={rearm.error} />
    </>
  );
}
