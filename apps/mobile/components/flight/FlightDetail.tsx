import { areSameFlights, itineraryName, priceEach, tripNotices } from '@fpt/core/itineraries';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useEffect, useRef, type ComponentRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { DetailRows } from '@/components/ui/DetailRows';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { TravellersStepper } from '@/components/ui/TravellersStepper';
import { space } from '@/constants/spacing';
import { useHandOff } from '@/hooks/useHandOff';
import { useSourceAlert } from '@/hooks/useSourceAlert';
import { shareText } from '@/lib/device/share';
import { bookingLinkOf } from '@/lib/handoff/link';
import { fareStateOf, isNoLongerSold } from '@/lib/handoff/state';
import { fareDetails, textToShare } from '@/lib/handoff/wording';
import type { FlightOrigin } from '@/lib/links';
import { useIsDemo } from '@/lib/stores/account';
import { useFlights, type CachedFlight } from '@/lib/stores/flights';
import { Alternatives } from './Alternatives';
import { BookFooter } from './BookFooter';
import { DidYouBook } from './DidYouBook';
import { FareNotices } from './FareNotices';
import { OtherFares } from './OtherFares';
import { PriceHeader } from './PriceHeader';
import { TellMeAgain } from './TellMeAgain';
import { Timeline } from './Timeline';

export function FlightDetail({ flight, origin }: { flight: CachedFlight; origin: FlightOrigin }) {
  const control = useHandOff(flight, origin);
  const { handOff, send, now } = control;
  const { offer, chosen, opened, passengers, surprise, isOnline } = handOff;
  const state = fareStateOf(handOff, now);
  const isGone = state === 'gone';
  const alert = useSourceAlert(opened, origin.alertId);
  const picked = alert ?? origin.search;
  const visit = useFlights(({ visits }) => visits.find((each) => areSameFlights(each.offer, opened)));
  const isDemo = useIsDemo();
  const share = useMutation({ mutationFn: shareText });
  // What this screen finds speaks for the alert only while it shows the fare that the alert told of.
  const isFareTold =
    chosen === opened && alert?.passengers === passengers && alert.last_notified_price === priceEach(opened);
  const priceNow = isGone ? null : priceEach(offer);

  // Bad news, a newly picked fare and the outcome of Share show at the top, which may have been scrolled away.
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const shareNews = share.data === 'shared' ? undefined : share.data;
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [surprise?.at, isGone, chosen, shareNews]);

  return (
    <Screen
      name="flight_detail"
      kind="page"
      title={itineraryName(offer)}
      scrollRef={scroller}
      accessory={
        <IconButton
          glyph={Share}
          label="Share"
          onPress={() => share.mutate(textToShare(handOff, bookingLinkOf(offer)?.url, isDemo, Date.now()))}
        />
      }
      footer={
        <>
          <DidYouBook visit={visit} onNotYet={() => send({ type: 'retried' })} />
          <BookFooter {...control} />
        </>
      }
    >
      <PriceHeader handOff={handOff} alert={alert} now={now} />
      <Column>
        {isOnline && state !== 'departed' && (
          <Card style={styles.party}>
            <TravellersStepper
              count={passengers}
              onChange={(count) => send({ type: 'party changed', passengers: count })}
            />
          </Card>
        )}
        {shareNews === 'copied' && <Notice tone="text" title="Copied, to paste where you like" />}
        {shareNews === 'failed' && <Notice title="Couldn't share or copy this flight" />}
        <FareNotices {...control} alertId={alert?.id} />
        {!isGone &&
          tripNotices(offer, picked).map(({ title, text }) => (
            <Notice key={title + text} title={title} text={text} isStatic />
          ))}
        {alert && <TellMeAgain alert={alert} price={isFareTold ? priceNow : alert.last_price} />}
      </Column>
      {isGone && <Alternatives {...control} origin={origin} picked={picked} />}
      <Timeline itinerary={offer} />
      {!isNoLongerSold(state) && <OtherFares {...control} />}
      <Section title="Fare">
        <DetailRows details={fareDetails(offer)} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  party: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
});
