import { isRunning } from '@fpt/core/alerts';
import { describeDates, itineraryName, offerPrice, type Offer } from '@fpt/core/itineraries';
import { describeParty } from '@fpt/core/trips';
import { useMutation } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { useCallback } from 'react';
import { Notice, type NoticeAction } from '@/components/ui/Notice';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { useSourceAlert } from '@/hooks/useSourceAlert';
import { changeAlert } from '@/lib/alerts/actions';
import { countEvent } from '@/lib/analytics';
import { feelSuccess } from '@/lib/device/haptics';
import { forgetVisit, type SellerVisit } from '@/lib/stores/flights';

interface Props {
  /** Missing when there is nothing to ask. */
  visit: SellerVisit | undefined;
  onNotYet?: () => void;
  extraAction?: NoticeAction;
}

function describeVisit(offer: Offer): string {
  const party = offer.passengers > 1 ? ` for ${describeParty(offer.passengers)}` : '';
  return `${itineraryName(offer)}, ${describeDates(offer)}, ${offerPrice(offer)}${party}.`;
}

export function DidYouBook({ visit, onNotYet, extraAction }: Props) {
  const alert = useSourceAlert(visit?.offer, visit?.alertId);
  const running = alert && isRunning(alert.status) ? alert : undefined;
  const booked = useMutation({
    mutationFn: async (_answered: SellerVisit) => running && changeAlert(running.id, { status: 'paused' }),
    onSuccess(_alert, answered) {
      forgetVisit(answered);
      feelSuccess();
      countEvent('booked');
    },
  });
  const { reset } = booked;
  useFocusEffect(useCallback(() => reset, [reset]));

  if (!visit) {
    const text = booked.data && 'Your alert is paused.';
    return (
      booked.isSuccess && <Notice tone="accent" glyph={CircleCheck} title="Have a good trip" text={text} />
    );
  }

  const keepWatching = () => {
    reset();
    forgetVisit(visit);
    onNotYet?.();
  };
  return (
    <>
      <FailureNotice error={booked.error} />
      <Notice
        tone="accent"
        glyph={Ticket}
        title="Did you book?"
        text={describeVisit(visit.offer) + (running ? ' Yes pauses its alert.' : '')}
        actions={[
          { label: 'Yes', onPress: () => !booked.isPending && booked.mutate(visit) },
          { label: 'Not yet', onPress: keepWatching },
          ...(extraAction ? [extraAction] : []),
        ]}
      />
    </>
  );
}
