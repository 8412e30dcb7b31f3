import { itineraryName, tripNotices } from '@fpt/core/itineraries';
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
import { useConfirmation } from '@/hooks/useConfirmation';
import { useSourceAlert } from '@/hooks/useSourceAlert';
import { shareText } from '@/lib/device/share';
import { bookingLinkOf } from '@/lib/handoff/link';
import { describeMoves, fareDetails, textToShare } from '@/lib/handoff/wording';
import type { FlightOrigin } from '@/lib/links';
import { useIsDemo } from '@/lib/stores/account';
import type { CachedFlight } from '@/lib/stores/flights';
import { Alternatives } from './Alternatives';
import { BookFooter } from './BookFooter';
import { DidYouBook } from './DidYouBook';
import { FareNotices } from './FareNotices';
import { PriceHeader } from './PriceHeader';
import { Timeline } from './Timeline';

export function FlightDetail({ flight, origin }: { flight: CachedFlight; origin: FlightOrigin }) {
  const check = useConfirmation(flight, origin.alertId);
  const { standing } = check;
  const { offer, state } = standing;
  const [alert, isDemo] = [useSourceAlert(flight.offer, origin.alertId), useIsDemo()];
  const share = useMutation({ mutationFn: shareText });

  // Bad news and the outcome of Share show at the top, which may have been scrolled away.
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasBadNews = state === 'dearer' || state === 'gone' || describeMoves(standing) !== '';
  useEffect(() => {
    if (hasBadNews || (share.data && share.data !== 'shared'))
      scroller.current?.scrollTo({ y: 0, animated: false });
  }, [hasBadNews, share.data]);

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
          onPress={() => share.mutate(textToShare(standing, bookingLinkOf(offer)?.url, isDemo))}
        />
      }
      footer={
        <>
          <DidYouBook flight={flight} alert={alert} onNotYet={() => check.canCheck && void check.confirm()} />
          <BookFooter check={check} />
        </>
      }
    >
      <PriceHeader standing={standing} alert={alert} now={check.now} />
      <Column>
        {check.canCheck && (
          <Card style={styles.party}>
            <TravellersStepper count={standing.passengers} onChange={check.setPassengers} />
          </Card>
        )}
        {share.data === 'copied' && <Notice tone="text" title="Copied, to paste where you like" />}
        {share.data === 'failed' && <Notice title="Couldn't share or copy this flight" />}
        <FareNotices check={check} />
        {state !== 'gone' &&
          tripNotices(offer, alert ?? origin.picked).map(({ title, text }) => (
            <Notice key={title + text} title={title} text={text} isStatic />
          ))}
      </Column>
      {state === 'gone' && <Alternatives check={check} origin={origin} />}
      <Timeline itinerary={offer} />
      <Section title="Fare">
        <DetailRows details={fareDetails(offer)} />
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  party: { paddingVertical: space.sm, paddingLeft: space.lg, paddingRight: space.sm },
});
