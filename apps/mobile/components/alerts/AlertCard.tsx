import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Flex';
import { Tag } from '@/components/ui/Tag';
import type { Alert } from '@fpt/core/api';
import { formatMoney } from '@fpt/core/money';
import { routeName } from '@fpt/core/trips';
import { useRouter } from 'expo-router';
import { useRef } from 'react';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { space } from '@/constants/spacing';
import { deleteAlert } from '@/lib/alerts/actions';
import { alertWarning, lastPrice, routeTags, STATUS_TAGS, tripDates, whyNoPrice } from '@/lib/alerts/wording';
import { alertHref } from '@/lib/links';
import { useAccount } from '@/lib/stores/account';
import { useUnseenDrop } from '@/lib/stores/drops';

const deleteHint = () => (
  <Row aria-hidden style={{ paddingHorizontal: space.xl }}>
    <AppText variant="row" tone="danger">
      Delete
    </AppText>
  </Row>
);

export function AlertCard({ alert, now, updatedAt }: { alert: Alert; now: number; updatedAt: number }) {
  const router = useRouter();
  const drop = useUnseenDrop(alert.id);
  const interval = useAccount((state) => state.server?.check_interval_minutes);
  // A mouse drag ends in a press too.
  const wasDragged = useRef(false);
  const price = lastPrice(alert);
  const warning = alertWarning(alert, interval, updatedAt, now);
  return (
    <Swipeable
      renderRightActions={deleteHint}
      onSwipeableOpenStartDrag={() => {
        wasDragged.current = true;
      }}
      onSwipeableOpen={() => deleteAlert(alert.id)}
    >
      <TouchableCard
        onPressIn={() => {
          wasDragged.current = false;
        }}
        onPress={() => {
          if (!wasDragged.current) router.push(alertHref(alert.id));
        }}
      >
        <Row wrap spread>
          <AppText variant="cardTitle">{routeName(alert)}</AppText>
          <AppText
            variant={price ? 'cardPrice' : 'secondary'}
            tone={(alert.last_price ?? Infinity) <= alert.max_price ? 'accent' : undefined}
          >
            {price ?? whyNoPrice(alert, now)}
          </AppText>
        </Row>
        <Row>
          <Column fill gap="xs">
            <AppText variant="secondary">
              {routeTags(alert)} · {tripDates(alert, now)}
            </AppText>
            <AppText variant="secondary">
              Budget {formatMoney(alert.max_price, alert.currency)} per person
            </AppText>
          </Column>
          <Tag {...STATUS_TAGS[alert.status]} />
        </Row>
        {drop && (
          <AppText variant="row" tone="accent">
            New drop · {drop.title}
          </AppText>
        )}
        {warning && (
          <AppText variant="secondary" tone="warning">
            {warning}
          </AppText>
        )}
      </TouchableCard>
    </Swipeable>
  );
}
