import type { Alert } from '@fpt/core/api';
import { formatAge } from '@fpt/core/dates';
import { formatMoney } from '@fpt/core/money';
import History from 'lucide-react-native/icons/history';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { IconWell } from '@/components/ui/Icon';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { useAlert } from '@/lib/stores/alerts';
import type { Drop } from '@/lib/stores/drops';

/** What has become of its fare since. */
function outcomeOf({ state, price }: Drop, alert: Alert | undefined): string {
  if (state !== 'current') return state === 'over' ? 'This drop is over' : 'Replaced by a later drop';
  if (!alert?.last_price || price === null || alert.last_price === price) return '';
  return `Now ${formatMoney(alert.last_price, alert.currency, alert.last_price_approx)} per person`;
}

export function DropCard({ drop, now, onPress }: { drop: Drop; now: number; onPress: () => void }) {
  const { accent } = useTheme();
  const alert = useAlert(drop.alert_id);
  const isCurrent = drop.state === 'current';
  return (
    <TouchableCard onPress={onPress}>
      <Row gap="md" style={styles.top}>
        <IconWell glyph={isCurrent ? TrendingDown : History} tone={isCurrent ? 'accent' : undefined} />
        <Column fill gap="xs">
          <AppText variant="cardTitle" tone={isCurrent ? 'text' : 'muted'}>
            {drop.title}
          </AppText>
          <AppText variant="secondary">{drop.body}</AppText>
          <Row wrap spread>
            <AppText variant="tag" tone="muted">
              {outcomeOf(drop, alert)}
            </AppText>
            <AppText variant="tag" tone="muted">
              {formatAge(drop.created_at, now)}
            </AppText>
          </Row>
        </Column>
        {!drop.isSeen && (
          <View role="img" aria-label="Unread" style={[styles.dot, { backgroundColor: accent }]} />
        )}
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  dot: {
    position: 'absolute',
    top: space.sm,
    right: -space.xs,
    width: size.dot,
    height: size.dot,
    borderRadius: radius.pill,
  },
});
