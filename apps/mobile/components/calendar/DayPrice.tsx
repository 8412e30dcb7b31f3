import { BlurTargetView, BlurView } from 'expo-blur';
import Star from 'lucide-react-native/icons/star';
import { useRef, type ComponentRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { CappedText } from '@/components/ui/CappedText';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

const BLUR_INTENSITY = 18;
/** Any more, and a price is cut short on a small phone. */
const CELL_GROWTH = 1.15;

export function CheapestMark({ width }: { width: number }) {
  const { accent } = useTheme();
  return (
    <View aria-hidden testID="cheapest-mark">
      <Star size={width} color={accent} fill={accent} />
    </View>
  );
}

export function DayPrice({ price, isCheapest }: { price: string; isCheapest?: boolean }) {
  return (
    <>
      <CappedText
        mostGrowth={CELL_GROWTH}
        variant="cellPrice"
        tone={isCheapest ? 'accent' : 'muted'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {price}
      </CappedText>
      {isCheapest && (
        <View style={styles.corner}>
          <CheapestMark width={size.dot} />
        </View>
      )}
    </>
  );
}

export function DayAge({ age }: { age: string }) {
  return (
    <CappedText mostGrowth={CELL_GROWTH} variant="cellNote" tone="muted">
      {age}
    </CappedText>
  );
}

/** Blurs a shape that is no price: the real one never leaves the server. */
export function LockedPrice() {
  const target = useRef<ComponentRef<typeof View>>(null);
  return (
    <View aria-hidden testID="locked-price" style={styles.locked}>
      <BlurTargetView ref={target} style={styles.shape}>
        <DayPrice price="###" />
      </BlurTargetView>
      <BlurView
        tint="dark"
        intensity={BLUR_INTENSITY}
        blurMethod="dimezisBlurView"
        blurTarget={target}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: space.xs, right: space.xs },
  locked: { borderRadius: radius.pill, overflow: 'hidden' },
  shape: { paddingHorizontal: space.xs },
});
