import { StyleSheet, View } from 'react-native';
import { tintOf } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import { useToneColor } from '@/hooks/useTheme';
import { useIsDemo } from '@/lib/stores/account';
import type { Tone } from '@/lib/tone';
import { AppText } from './AppText';

export function Tag({ label, tone }: { label: string; tone: Tone }) {
  const color = useToneColor(tone);
  return (
    <View style={[styles.tag, { backgroundColor: tintOf(color) }]}>
      <AppText variant="tag" tone={tone} centered>
        {label}
      </AppText>
    </View>
  );
}

/** Goes wherever prices are shown. It is there only in demo mode. */
export function SampleFaresTag() {
  return useIsDemo() ? <Tag label="Sample fares" tone="warning" /> : null;
}

const styles = StyleSheet.create({
  tag: { borderRadius: radius.field, paddingHorizontal: space.sm, paddingVertical: space.xs, flexShrink: 1 },
});
