import type { DestinationCard } from '@fpt/core/api';
import { useRouter } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useCallback, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { AppText } from '@/components/ui/AppText';
import { Button, IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Flex';
import { FLICK_SECONDS, timing } from '@/constants/motion';
import { size, space } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLivePrice } from '@/hooks/useExplore';
import { useNow } from '@/hooks/useNow';
import { ageOfPrice } from '@/lib/browse/age';
import { backOf, frontOf, tripOfCard } from '@/lib/browse/explore';
import { calendarHref } from '@/lib/browse/links';
import { LIST_AGE_MS, priceSeen, useSeenPrices } from '@/lib/browse/seenPrices';
import { useIsOnline } from '@/lib/stores/device';
import { DestinationTile } from './DestinationTile';

const CARD_HEIGHT = { least: 300, most: 560 };
const CARDS_RENDERED = 5;
/** Full-size cards, with an edge of each neighbour showing in the gutter. */
const PEEKING = { type: 'parallax', scale: 1, adjacentScale: 1, offset: space.xl } as const;
const SLIDE = { type: 'timing', ...timing.settle } as const;

function leaveVerticalDragsToThePage(gesture: CarouselPanGesture) {
  gesture.activeOffsetX([-space.md, space.md]);
  gesture.config.touchAction = 'pan-y';
}

export interface DestinationDeckProps {
  origin: string;
  cards: DestinationCard[];
  fetchedAt: number;
}

export function DestinationDeck({ origin, cards, fetchedAt }: DestinationDeckProps) {
  const router = useRouter();
  const isOnline = useIsOnline();
  const { width } = useWindowDimensions();
  const now = useNow();
  const seenPrices = useSeenPrices();
  const carousel = useRef<CarouselRef>(null);
  const [index, setIndex] = useState(0);
  const [isFlipped, setIsFlipped] = useState(false);
  const [isSliding, setIsSliding] = useState(false);
  // The carousel lays its cards over each other, so the stage cannot take its height from them by itself.
  const [leastHeight, setLeastHeight] = useState(CARD_HEIGHT.least);
  const growTo = useCallback((height: number) => setLeastHeight((least) => Math.max(least, height)), []);
  // Given no height in points, the carousel keeps its cards at the first one that it measured.
  const [stageHeight, setStageHeight] = useState<number>();
  const current = cards[index]!;
  const live = useLivePrice(origin, isFlipped ? current : undefined);
  const seenFor = (card: DestinationCard) =>
    priceSeen(seenPrices, tripOfCard(origin, card), fetchedAt - LIST_AGE_MS);
  const livePrice = live.isFetching ? undefined : priceSeen(seenPrices, tripOfCard(origin, current), 0);
  const back = isFlipped ? backOf(current, livePrice, live.isFetching ? null : live.error, now) : undefined;
  const position = `${current.city}, ${index + 1} of ${cards.length}`;
  useAnnouncement(back ? [back.label, back.price, back.note].filter(Boolean).join(', ') : position);

  // On the web the carousel decides only at mount which card screen readers get, so those that change remount.
  const keyOf = ({ dest_code }: DestinationCard, at: number) =>
    Platform.OS === 'web' && at === index ? `${dest_code} in front` : dest_code;

  function settleOn(next: number) {
    // Under reduced motion a drag settles before its click arrives.
    setTimeout(() => setIsSliding(false));
    setIndex(next);
    if (next !== index) setIsFlipped(false);
  }

  function openCalendar(card: DestinationCard) {
    // A mouse drag ends in a click.
    if (!isSliding) router.push(calendarHref(tripOfCard(origin, card)));
  }

  function mainAction() {
    const check = () => void live.refetch();
    if (!isFlipped) return { label: 'Flip for live price', onPress: () => setIsFlipped(true) };
    if (live.error) return { label: 'Retry', onPress: check };
    if (livePrice && ageOfPrice(livePrice.at, now)) return { label: 'Check again', onPress: check };
    return { label: 'Flip back', onPress: () => setIsFlipped(false) };
  }

  return (
    <Column gap="md" style={styles.deck}>
      <View
        style={[styles.stage, { minHeight: leastHeight, maxHeight: Math.max(leastHeight, CARD_HEIGHT.most) }]}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setStageHeight(layout.height)}
      >
        <Carousel
          ref={carousel}
          data={cards}
          keyExtractor={keyOf}
          loop={false}
          layout={PEEKING}
          animation={SLIDE}
          // Paging would send a card back unless it is still moving when let go, however far it was dragged.
          snapMode="nearest"
          snapMomentum={FLICK_SECONDS}
          overscrollEnabled={false}
          // Measuring would give 0 while another screen is in front.
          itemSize={Math.min(width, size.column)}
          renderWindowSize={CARDS_RENDERED}
          scrollEnabled={isOnline}
          onConfigurePanGesture={leaveVerticalDragsToThePage}
          onScrollStart={() => setIsSliding(true)}
          onSnapToItem={settleOn}
          style={[styles.carousel, { height: stageHeight }]}
          renderItem={({ item }) => (
            <View style={styles.fill}>
              <DestinationTile
                origin={origin}
                card={item}
                front={frontOf(item, seenFor(item), now)}
                back={item.dest_code === current.dest_code ? back : undefined}
                isCurrent={item.dest_code === current.dest_code}
                disabled={!isOnline}
                onPress={() => openCalendar(item)}
                onMeasure={growTo}
              />
            </View>
          )}
        />
      </View>
      <Row>
        <IconButton
          glyph={ChevronLeft}
          label="Previous destination"
          disabled={!isOnline || index === 0}
          onPress={() => carousel.current?.prev()}
        />
        <Button {...mainAction()} disabled={!isOnline} style={styles.fill} />
        <IconButton
          glyph={ChevronRight}
          label="Next destination"
          disabled={!isOnline || index === cards.length - 1}
          onPress={() => carousel.current?.next()}
        />
      </Row>
      <AppText variant="secondary" role="status" aria-live="polite" centered>
        {position}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  carousel: { position: 'absolute', inset: 0, width: '100%' },
  deck: { flexGrow: 1 },
  stage: { flexGrow: 1, marginHorizontal: -space.lg },
});
