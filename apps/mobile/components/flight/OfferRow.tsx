import { formatDay, formatDuration } from '@fpt/core/dates';
import {
  airlinesOf,
  describeBaggage,
  describeStops,
  describeTimeAway,
  describeTimes,
  directionsOf,
  unexpectedAirports,
  worstWarning,
  type Offer,
  type PickedAirports,
} from '@fpt/core/itineraries';
import { formatMoney } from '@fpt/core/money';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { useCachedFlight, withLaterNews } from '@/lib/stores/flights';
import type { Tone } from '@/lib/tone';

interface Props {
  offer: Offer;
  /** The airports that were asked for. Any other is named. */
  picked: PickedAirports | undefined;
  priceTone?: Tone;
  /** Under the price. */
  note?: string;
  onPress: () => void;
}

/** A narrow row breaks between phrases, never inside one. */
const phrases = (...parts: string[]) => parts.map((part) => part.replaceAll(' ', '\u00a0')).join(' · ');

function Remark({ glyph, tone, text }: { glyph: Glyph; tone: Tone; text: string }) {
  return (
    <Row>
      <Icon glyph={glyph} tone={tone} small />
      <AppText variant="secondary" tone={tone} style={styles.shrinks}>
        {text}
      </AppText>
    </Row>
  );
}

/** A flight in any list, with what a confirmation has since found. It leads to Flight detail. */
export function OfferRow({ offer: listed, picked, priceTone, note, onPress }: Props) {
  const { latest: offer = listed, goneAt } = withLaterNews(listed, useCachedFlight(listed.id));
  const isAsListed = !goneAt && offer.price === listed.price;
  const remark = goneAt ? 'gone' : isAsListed ? note : `was ${formatMoney(listed.price, listed.currency)}`;
  const airlines = airlinesOf(offer);
  const seller = offer.seller && offer.seller !== airlines ? offer.seller : null;
  const airports = unexpectedAirports(offer, picked).join(' · ');
  const warning = worstWarning(offer);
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
      <Column gap="xs">
        <AppText variant="secondary">
          <AppText variant="secondary" tone="text">
            {[describeTimeAway(offer), describeBaggage(offer)].filter(Boolean).join(' · ')}
          </AppText>
          {` · ${airlines}${seller ? ` via ${seller}` : ''}`}
        </AppText>
        {airports !== '' && <Remark glyph={MapPin} tone="text" text={airports} />}
        {warning && <Remark glyph={TriangleAlert} tone="warning" text={warning} />}
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  flights: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  price: { alignItems: 'flex-end', maxWidth: '100%' },
  struck: { textDecorationLine: 'line-through' },
  shrinks: { flexShrink: 1 },
});
