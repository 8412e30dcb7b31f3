import { formatAge } from '@fpt/core/dates';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { size, space } from '@/constants/spacing';

interface Props {
  at: number;
  now: number;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** A button too, since a mouse, a keyboard and a screen reader cannot pull the list. */
export function LastUpdated({ at, now, isRefreshing, onRefresh }: Props) {
  const text = `Last updated ${formatAge(at, now)}`;
  return (
    <Touchable
      aria-label={`${text}. Refresh`}
      aria-busy={isRefreshing}
      onPress={onRefresh}
      style={styles.row}
    >
      <Icon glyph={RefreshCw} tone={isRefreshing ? 'accent' : 'muted'} small />
      <AppText variant="secondary" style={styles.text}>
        {isRefreshing ? 'Updating…' : text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.touch,
    marginBottom: -space.sm,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  text: { flexShrink: 1 },
});
