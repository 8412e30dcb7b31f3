import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { DetailRows } from '@/components/ui/DetailRows';
import { Column } from '@/components/ui/Flex';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';
import { SampleFaresTag } from '@/components/ui/Tag';
import { TravellersStepper } from '@/components/ui/TravellersStepper';
import { isRunning } from '@fpt/core/alerts';
import {
  airlinesOf,
  describeBags,
  describeFlights,
  describePartyPrice,
  directionsOf,
  itineraryName,
  offerPrice,
  originalPrice,
  priceEach,
  tripNotices,
  type Offer,
} from '@fpt/core/itineraries';
import { formatMoney, subtractAmounts } from '@fpt/core/money';
import { CABIN_NAMES } from '@fpt/core/trips';
import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { useHandoff } from '@/hooks/useHandoff';
import { useNavigate } from '@/hooks/useNavigate';
import { changeAlert } from '@/lib/alerts/actions';
import { againstBudget } from '@/lib/alerts/wording';
import { copyText, shareText } from '@/lib/device/share';
import { describeCheck } from '@/lib/handoff/wording';
import type { FlightOrigin } from '@/lib/links';
import { useIsDemo } from '@/lib/stores/account';
import { useAlert } from '@/lib/stores/alerts';
import type { CachedFlight } from '@/lib/stores/flights';
import { OfferRow } from './OfferRow';
import { Timeline } from './Timeline';

function priceGap(other: Offer, offer: Offer): string {
  const gap = subtractAmounts(priceEach(other), priceEach(offer), offer.currency);
  return `${formatMoney(Math.abs(gap), offer.currency)} ${gap < 0 ? 'less' : 'more'} each`;
}

export function FlightDetail({ flight, origin }: { flight: CachedFlight; origin: FlightOrigin }) {
  const handoff = useHandoff(flight, origin.alertId);
  const { offer, answer, link, visit, setVisit, recheck } = handoff;
  const [alert, isDemo] = [useAlert(origin.alertId), useIsDemo()];
  const { toFlight } = useNavigate();
  const flights = describeFlights(offer);
  const share = useMutation({
    mutationFn: () =>
      shareText(
        [...flights, `${isDemo ? 'Sample fare: ' : ''}${describePartyPrice(offer)}`, link?.url ?? ''].join(
          '\n',
        ),
      ),
  });
  const booked = useMutation({
    mutationFn: async () => alert && isRunning(alert.status) && changeAlert(alert.id, { status: 'paused' }),
    onSuccess: () => setVisit(null),
  });
  const standing =
    alert?.currency === offer.currency && againstBudget(priceEach(offer), alert.max_price, offer.currency);
  const canCheck = handoff.isOnline && !handoff.hasLeft;
  const original = originalPrice(offer);

  const footer = (
    <>
      {visit === 'failed' && link && (
        <Notice
          title="No browser opened"
          actions={[{ label: 'Copy link', onPress: () => void copyText(link.url) }]}
        />
      )}
      {visit === 'opened' && (
        <Notice
          tone="accent"
          title="Did you book?"
          actions={[
            { label: 'Yes', onPress: () => booked.mutate() },
            {
              label: 'Not yet',
              onPress: () => {
                setVisit(null);
                recheck();
              },
            },
          ]}
        />
      )}
      {booked.data && <Notice tone="accent" title="Your alert is paused. Have a good trip." />}
      <FailureNotice error={booked.error} />
      {!handoff.isGone && (
        <Button
          label={`Book for ${offerPrice(offer)}`}
          caption={link ? `${answer ? '' : 'unconfirmed, '}on ${link.site}` : 'no link'}
          disabled={!link || !canCheck}
          isBusy={handoff.mustWait}
          onPressIn={handoff.noteTouch}
          onPress={handoff.book}
        />
      )}
      <AppText variant="secondary" centered>
        Prices may change at the seller.
      </AppText>
    </>
  );
  return (
    <Screen
      name="flight_detail"
      kind="page"
      title={itineraryName(offer)}
      footer={footer}
      accessory={<IconButton glyph={Share} label="Share" onPress={() => share.mutate()} />}
    >
      <Column style={{ alignItems: 'center' }}>
        <SampleFaresTag />
        <AppText variant="secondary" centered>
          {airlinesOf(offer)}
        </AppText>
        <AppText variant="detailPrice" centered>
          {offerPrice(offer)}
        </AppText>
        <AppText variant="secondary" centered>
          {describePartyPrice(offer)}
          {original && `, converted from ${original}`}
        </AppText>
        {standing && !handoff.isGone && (
          <AppText variant="row" tone={standing.tone} centered>
            {standing.text}
          </AppText>
        )}
      </Column>
      <Column>
        <Notice
          {...describeCheck(handoff, flight.offer)}
          actions={canCheck && !answer && !handoff.isChecking ? [{ label: 'Retry', onPress: recheck }] : []}
        />
        {share.data === 'copied' && <Notice tone="text" title="Copied to the clipboard" />}
        {answer?.alternatives.map((other) => (
          <OfferRow
            key={other.id}
            offer={other}
            note={priceGap(other, offer)}
            onPress={() => toFlight(other, origin)}
          />
        ))}
        {!link && (
          <Notice
            title="The seller gave no link that is safe to open"
            text={flights.join('\n')}
            actions={[{ label: 'Copy flight numbers', onPress: () => void copyText(flights.join('\n')) }]}
          />
        )}
        {tripNotices(offer, alert ?? origin.picked).map(({ title, text }) => (
          <Notice key={title + text} title={title} text={text} isStatic />
        ))}
      </Column>
      {directionsOf(offer).map((direction) => (
        <Timeline key={direction.name} direction={direction} />
      ))}
      {canCheck && <TravellersStepper count={handoff.passengers} onChange={handoff.setPassengers} />}
      <DetailRows
        details={[
          ['Seller', offer.seller ?? null],
          ['Cabin', offer.cabin_stated ? CABIN_NAMES[offer.cabin] : null],
          ['Cabin bags', describeBags(offer.bags?.cabin)],
          ['Checked bags', describeBags(offer.bags?.checked)],
        ]}
      />
    </Screen>
  );
}
