import type { DestinationCard } from '@fpt/core/api';
import { LinearGradient } from 'expo-linear-gradient';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import { LazyRouteMap } from '@/components/map/LazyAirportMap';
import { AppText } from '@/components/ui/AppText';
import { CappedText } from '@/components/ui/CappedText';
import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { colors, GLOW_OPACITY, withOpacity } from '@/constants/colors';
import { timing } from '@/constants/motion';
import { space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { describeCardDates, type CardFace } from '@/lib/browse/explore';

const PERSPECTIVE = 1200;
/** Above it, below it, and for the route between its two parts. */
const AROUND_THE_TEXT = 2 * space.card + space.xl;
/** Any more, and a name or a price breaks in the middle. */
const HEADLINE_GROWTH = 1.3;
const LONGEST_HEADLINE_PRICE = 8;

interface Props {
  origin: string;
  card: DestinationCard;
  front: CardFace;
  /** Set while the card is flipped. */
  back?: CardFace;
  isCurrent: boolean;
  disabled: boolean;
  onPress: () => void;
  /** Tells the height that its text needs. */
  onMeasure: (height: number) => void;
}

function Fare({ label, price, note, noteTone }: CardFace) {
  return (
    <View aria-live="polite">
      <AppText variant="label">{label}</AppText>
      {price && (
        <CappedText
          variant={price.length > LONGEST_HEADLINE_PRICE ? 'detailPrice' : 'headlinePrice'}
          mostGrowth={HEADLINE_GROWTH}
        >
          {price}
        </CappedText>
      )}
      {note && (
        <AppText variant="cardTitle" tone={noteTone}>
          {note}
        </AppText>
      )}
    </View>
  );
}

export function DestinationTile({
  origin,
  card,
  front,
  back,
  isCurrent,
  disabled,
  onPress,
  onMeasure,
}: Props) {
  const { accent, glow } = useTheme();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [head, setHead] = useState(0);
  const [foot, setFoot] = useState(0);
  useEffect(() => onMeasure(head + foot + AROUND_THE_TEXT), [head, foot, onMeasure]);
  const isFlipped = back !== undefined;
  const [top, bottom] = isFlipped ? [glow, accent] : [accent, glow];
  const turn = useDerivedValue(() => withTiming(isFlipped ? 1 : 0, timing.settle));
  // The card comes back from the far side once it is edge on, so its text is never mirrored.
  const flip = useAnimatedStyle(() => {
    const degrees = interpolate(turn.get(), [0, 1], [0, 180]);
    return {
      transform: [{ perspective: PERSPECTIVE }, { rotateY: `${degrees > 90 ? degrees - 180 : degrees}deg` }],
    };
  });

  return (
    <Animated.View style={[styles.slot, flip]}>
      <TouchableCard tabIndex={isCurrent ? 0 : -1} disabled={disabled} onPress={onPress} style={styles.card}>
        <LinearGradient
          colors={[withOpacity(top, 2 * GLOW_OPACITY), withOpacity(bottom, GLOW_OPACITY / 2)]}
          locations={[0, 0.7]}
          style={styles.layer}
          onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
        />
        {frame.width > 0 && (
          <LazyRouteMap
            origin={origin}
            dest={card.dest_code}
            width={frame.width}
            height={frame.height}
            above={head + space.card}
            below={foot + space.card}
          />
        )}
        {/* Fades the land away behind the price. */}
        <LinearGradient
          colors={[withOpacity(colors.card, 0), colors.card]}
          locations={[0, 0.7]}
          style={[styles.fade, { height: foot + space.card }]}
        />
        <Column gap="xs" onLayout={({ nativeEvent }) => setHead(nativeEvent.layout.height)}>
          <AppText variant="label" tone="text">
            {card.country}
          </AppText>
          <CappedText variant="tabTitle" mostGrowth={HEADLINE_GROWTH}>
            {card.city}
          </CappedText>
          <AppText variant="rowPrice">
            {origin} → {card.dest_code}
          </AppText>
        </Column>
        <Column onLayout={({ nativeEvent }) => setFoot(nativeEvent.layout.height)}>
          <Fare {...(back ?? front)} />
          <AppText tone="muted">{describeCardDates(card)}</AppText>
          <Row gap="xs">
            <AppText variant="row" tone="accent" style={styles.link}>
              See the price calendar
            </AppText>
            <Icon glyph={ChevronRight} tone="accent" small />
          </Row>
        </Column>
      </TouchableCard>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, marginHorizontal: space.lg },
  card: {
    flex: 1,
    overflow: 'hidden',
    justifyContent: 'space-between',
    paddingVertical: space.card,
    paddingHorizontal: space.card,
  },
  link: { flexShrink: 1 },
  layer: { position: 'absolute', inset: 0 },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
