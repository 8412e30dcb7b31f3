import { formatDay, formatDuration } from '@fpt/core/dates';
import { airlinesOf, describeStops, describeTimes, directionsOf, type Offer } from '@fpt/core/itineraries';
import { formatMoney } from '@fpt/core/money';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import type { Tone } from '@/lib/tone';

interface Props {
  offer: Offer;
  priceTone?: Tone;
  /** Under the price. */
  note?: string;
  onPress: () => void;
}

/** A flight in any list. It leads to Flight detail. */
export function OfferRow({ offer, priceTone, note, onPress }: Props) {
  return (
    <TouchableCard onPress={onPress}>
      <Row wrap spread style={styles.top}>
        <Column style={styles.flights}>
          {directionsOf(offer).map((direction) => (
            <View key={direction.name}>
              <AppText variant="row">
                {formatDay(direction.departure.day)} · {describeTimes(direction)}
              </AppText>
              <AppText variant="secondary">
                {direction.departure.code} → {direction.arrival.code} · {formatDuration(direction.minutes)} ·{' '}
                {describeStops(direction.stops)}
              </AppText>
            </View>
          ))}
          <AppText variant="secondary">{airlinesOf(offer)}</AppText>
        </Column>
        <View style={styles.price}>
          {offer.approx && <AppText variant="secondary">approx. </AppText>}
          <AppText variant="cardPrice" tone={priceTone}>
            {formatMoney(offer.price, offer.currency)}
          </AppText>
          {offer.passengers > 1 && <AppText variant="secondary">for {offer.passengers}</AppText>}
          {note ? <AppText variant="secondary">{note}</AppText> : null}
        </View>
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  flights: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  price: { alignItems: 'flex-end', maxWidth: '100%' },
});
