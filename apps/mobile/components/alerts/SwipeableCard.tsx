import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { colors, tintOf } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';

interface Props {
  onPress: () => void;
  onDelete: () => void;
  children: ReactNode;
}

const SCREEN_READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

function Underside({ shift }: { shift: SharedValue<number> }) {
  // Clear until the card moves, or it would show round a card that is only pressed.
  const reveal = useAnimatedStyle(() => ({ opacity: Math.min(-shift.get() / size.drag, 1) }));
  return (
    <Animated.View aria-hidden style={[styles.underside, reveal]}>
      <Icon glyph={Trash} tone="danger" />
    </Animated.View>
  );
}

/** A card that a swipe to the left deletes. */
export function SwipeableCard({ onPress, onDelete, children }: Props) {
  const lastTouchDragged = useRef(false);
  return (
    <Swipeable
      renderRightActions={(_, shift) => <Underside shift={shift} />}
      rightThreshold={size.drag}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => {
        lastTouchDragged.current = true;
      }}
      onSwipeableWillOpen={onDelete}
    >
      <TouchableCard
        accessibilityActions={SCREEN_READER_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
        onPointerDown={() => {
          lastTouchDragged.current = false;
        }}
        wasDragged={() => lastTouchDragged.current}
        onPress={onPress}
        style={styles.card}
      >
        {children}
      </TouchableCard>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.lg, gap: space.md },
  underside: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    borderRadius: radius.card,
    backgroundColor: tintOf(colors.danger),
  },
});
