import type { Alert } from '@fpt/core/api';
import { formatAge } from '@fpt/core/dates';
import { formatMoney } from '@fpt/core/money';
import { routeName } from '@fpt/core/trips';
import { useRouter } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useAlertWarning } from '@/hooks/useAlertWarning';
import { deleteAlert } from '@/lib/alerts/actions';
import { priceTone, STATUS_TAGS, whyNoPrice } from '@/lib/alerts/wording';
import { alertHref } from '@/lib/links';
import { useUnseenDrop } from '@/lib/stores/drops';
import type { Tone } from '@/lib/tone';
import { SwipeableCard } from './SwipeableCard';
import { TripLine } from './TripLine';

interface Props {
  alert: Alert;
  now: number;
}

function LastPrice({ alert, now }: Props) {
  if (alert.last_price === null) return <AppText variant="secondary">{whyNoPrice(alert, now)}</AppText>;
  return (
    <AppText variant="cardPrice" tone={priceTone(alert, alert.last_price)}>
      {alert.last_price_approx && <AppText variant="secondary">approx. </AppText>}
      {formatMoney(alert.last_price, alert.currency)}
    </AppText>
  );
}

function Footnote({ glyph, tone, text }: { glyph: Glyph; tone: Tone; text: string }) {
  return (
    <Row style={styles.footnote}>
      <Icon glyph={glyph} tone={tone} small />
      <AppText variant="secondary" tone={tone} style={styles.words}>
        {text}
      </AppText>
    </Row>
  );
}

export const AlertCard = memo(function AlertCard({ alert, now }: Props) {
  const router = useRouter();
  const drop = useUnseenDrop(alert.id);
  const warning = useAlertWarning(alert, now);
  return (
    <SwipeableCard onPress={() => router.push(alertHref(alert.id))} onDelete={() => deleteAlert(alert.id)}>
      <Column gap="xs">
        <Row wrap style={styles.line}>
          <AppText variant="cardTitle" style={styles.words}>
            {routeName(alert)}
          </AppText>
          <View style={styles.right}>
            <LastPrice alert={alert} now={now} />
          </View>
        </Row>
        <TripLine trip={alert} now={now} variant="secondary" />
        <Row wrap>
          <AppText variant="secondary" style={styles.words}>
            Budget{' '}
            <AppText variant="secondary" tone="text">
              {formatMoney(alert.max_price, alert.currency)}
            </AppText>{' '}
            per person
          </AppText>
          <View style={styles.right}>
            <Tag {...STATUS_TAGS[alert.status]} />
          </View>
        </Row>
      </Column>
      {drop && (
        <Footnote glyph={TrendingDown} tone="accent" text={`New drop, ${formatAge(drop.created_at, now)}`} />
      )}
      {warning && <Footnote glyph={Clock} tone="warning" text={warning} />}
    </SwipeableCard>
  );
});

const styles = StyleSheet.create({
  line: { alignItems: 'flex-start' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '60%' },
  right: { marginLeft: 'auto', maxWidth: '100%' },
  footnote: { paddingTop: space.md, borderTopWidth: size.hairline, borderColor: colors.outline },
});
