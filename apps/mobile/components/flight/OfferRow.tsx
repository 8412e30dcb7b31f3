import { formatDay, formatDuration } from '@fpt/core/dates';
import { airlinesOf, describeStops, describeTimes, directionsOf, type Offer } from '@fpt/core/itineraries';
import { formatMoney } from '@fpt/core/money';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { useCachedFlight, withLaterNews } from '@/lib/stores/flights';
import type { Tone } from '@/lib/tone';

interface Props {
  offer: Offer;
  priceTone?: Tone;
  /** Under the price. */
  note?: string;
  onPress: () => void;
}

/** A narrow row breaks between phrases, never inside one. */
const phrases = (...parts: string[]) => parts.map((part) => part.replaceAll(' ', '\u00a0')).join(' · ');

/** A flight in any list, with what a confirmation has since found. It leads to Flight detail. */
export function OfferRow({ offer: listed, priceTone, note, onPress }: Props) {
  const { latest: offer = listed, goneAt } = withLaterNews(listed, useCachedFlight(listed.id));
  const isAsListed = !goneAt && offer.price === listed.price;
  const remark = goneAt ? 'gone' : isAsListed ? note : `was ${formatMoney(listed.price, listed.currency)}`;
  return (
    <TouchableCard onPress={onPress}>
      <Row wrap spread style={styles.top}>
        <Column style={styles.flights}>
          {directionsOf(offer).map(({ name, departure, arrival, minutes, stops }) => (
            <View key={name}>
              <AppText variant="row">
                {phrases(formatDay(departure.day), describeTimes({ departure, arrival }))}
              </AppText>
              <AppText variant="secondary">
                {phrases(
                  `${departure.code} → ${arrival.code}`,
                  formatDuration(minutes),
                  describeStops(stops),
                )}
              </AppText>
            </View>
          ))}
          <AppText variant="secondary">{airlinesOf(offer)}</AppText>
        </Column>
        <View style={styles.price}>
          {offer.approx && <AppText variant="secondary">approx. </AppText>}
          <AppText
            variant="cardPrice"
            tone={isAsListed ? priceTone : 'text'}
            style={goneAt !== undefined && styles.struck}
          >
            {formatMoney(offer.price, offer.currency)}
          </AppText>
          {offer.passengers > 1 && <AppText variant="secondary">for {offer.passengers}</AppText>}
          {remark ? <AppText variant="secondary">{remark}</AppText> : null}
        </View>
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  flights: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  price: { alignItems: 'flex-end', maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
});
