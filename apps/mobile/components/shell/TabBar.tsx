import { BlurView, type BlurViewProps } from 'expo-blur';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { useTabBarTop } from '@/components/ui/Screen';
import { Touchable } from '@/components/ui/Touchable';
import { colors, tintOf } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

const BLUR_INTENSITY = 40;

export const TABS: Record<string, { label: string; glyph: Glyph }> = {
  index: { label: 'Alerts', glyph: Bell },
  explore: { label: 'Explore', glyph: Compass },
  search: { label: 'Search', glyph: Search },
  settings: { label: 'Settings', glyph: Settings },
};

export function TabBar({
  state,
  navigateToTab,
  blurTarget,
}: BottomTabBarProps & Pick<BlurViewProps, 'blurTarget'>) {
  const { accent } = useTheme();
  const bottom = useTabBarTop() - size.tabBar;
  return (
    <View role="navigation" style={[styles.pill, { bottom }]}>
      {blurTarget && (
        <BlurView
          tint="dark"
          intensity={BLUR_INTENSITY}
          // Before Android 12 a live blur drops frames, and the bar's tint stands alone.
          blurMethod="dimezisBlurViewSdk31Plus"
          blurTarget={blurTarget}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { label, glyph } = TABS[route.name]!;
          const isCurrent = index === state.index;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isCurrent}
              onPress={() => navigateToTab(route.key)}
              style={[styles.tab, isCurrent && { backgroundColor: tintOf(accent) }]}
            >
              <Icon glyph={glyph} tone={isCurrent ? 'accent' : 'muted'} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    height: size.tabBar,
    overflow: 'hidden',
    borderRadius: radius.pill,
    borderWidth: size.hairline,
    borderColor: colors.thumb,
  },
  tabs: { flex: 1, flexDirection: 'row', padding: space.sm, gap: space.xs, backgroundColor: colors.glass },
  tab: { flex: 1, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
});
