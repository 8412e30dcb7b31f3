import { isRunning } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { changeAlert } from '@/lib/alerts/actions';
import { countEvent } from '@/lib/analytics';
import { feelSuccess } from '@/lib/device/haptics';
import { rememberAtSeller, type CachedFlight } from '@/lib/stores/flights';

interface Props {
  flight: CachedFlight;
  alert?: Alert;
  onNotYet: () => void;
}

export function DidYouBook({ flight, alert, onNotYet }: Props) {
  const running = alert && isRunning(alert.status) ? alert : undefined;
  const booked = useMutation({
    mutationFn: async () => running && changeAlert(running.id, { status: 'paused' }),
    onSuccess() {
      rememberAtSeller(flight.offer, false);
      feelSuccess();
      countEvent('booked');
    },
  });
  function keepWatching() {
    booked.reset();
    rememberAtSeller(flight.offer, false);
    onNotYet();
  }

  if (!flight.isAtSeller) {
    const text = booked.data && 'Your alert is paused.';
    return (
      booked.isSuccess && <Notice tone="accent" glyph={CircleCheck} title="Have a good trip" text={text} />
    );
  }
  return (
    <>
      <FailureNotice error={booked.error} />
      <Notice
        tone="accent"
        glyph={Ticket}
        title="Did you book?"
        text={running && 'Yes pauses this alert.'}
        actions={[
          { label: 'Yes', onPress: () => booked.mutate() },
          { label: 'Not yet', onPress: keepWatching },
        ]}
      />
    </>
  );
}
