import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { colors, tintOf } from '@/constants/colors';
import { radius, size } from '@/constants/spacing';
import { useToneColor } from '@/hooks/useTheme';
import type { Tone } from '@/lib/tone';

/** Import each from its own file, `lucide-react-native/icons/bell`: the index adds megabytes. */
export type Glyph = LucideIcon;

export function Icon({
  glyph: Drawing,
  tone = 'muted',
  small,
}: {
  glyph: Glyph;
  tone?: Tone;
  small?: boolean;
}) {
  const color = useToneColor(tone);
  return (
    <View aria-hidden>
      <Drawing size={small ? size.smallIcon : size.icon} color={color} />
    </View>
  );
}

export function IconWell({ glyph, tone }: { glyph: Glyph; tone?: Tone }) {
  const color = useToneColor(tone ?? 'text');
  return (
    <View style={[styles.well, tone && { backgroundColor: tintOf(color) }]}>
      <Icon glyph={glyph} tone={tone ?? 'text'} small />
    </View>
  );
}

const styles = StyleSheet.create({
  well: {
    width: size.iconWell,
    height: size.iconWell,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
