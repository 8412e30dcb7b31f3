import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { CappedText } from '@/components/ui/CappedText';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useDropList } from '@/hooks/useDropList';
import { useTheme } from '@/hooks/useTheme';

const MOST_COUNTED = 9;

export function DropsBell() {
  const router = useRouter();
  const { accent } = useTheme();
  const { unread } = useDropList();
  return (
    <View>
      <IconButton
        glyph={Bell}
        label={unread > 0 ? `Drops, ${unread} unread` : 'Drops'}
        onPress={() => router.push('/drops')}
      />
      {unread > 0 && (
        <View aria-hidden style={[styles.badge, { backgroundColor: accent }]}>
          <CappedText mostGrowth={1.3} variant="tag" centered style={styles.count}>
            {unread > MOST_COUNTED ? `${MOST_COUNTED}+` : unread}
          </CappedText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: size.icon,
    minHeight: size.icon,
    paddingHorizontal: space.xs,
    justifyContent: 'center',
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
  count: { color: colors.canvas },
});
