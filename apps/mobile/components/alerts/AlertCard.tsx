import type { Alert } from '@fpt/core/api';
import { formatMoney } from '@fpt/core/money';
import { describeTripOptions, routeName } from '@fpt/core/trips';
import { useRouter } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Facts } from '@/components/ui/Facts';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { LargePrice } from '@/components/ui/LargePrice';
import { Tag } from '@/components/ui/Tag';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useAlertWarning } from '@/hooks/useAlertWarning';
import { deleteAlert } from '@/lib/alerts/actions';
import {
  dropHeading,
  gapToBudget,
  lastChecked,
  priceTone,
  statusTag,
  whereAndWhen,
  whyNoPrice,
} from '@/lib/alerts/wording';
import { describeSilence, isSilenced } from '@/lib/handoff/silence';
import { alertHref } from '@/lib/links';
import { useAccount } from '@/lib/stores/account';
import { useUnseenDrop } from '@/lib/stores/drops';
import type { Tone } from '@/lib/tone';
import { isFarUnderFares } from '@/lib/trips/guide';
import { SwipeableCard } from './SwipeableCard';
import { TrendLine } from './TrendLine';

interface Props {
  alert: Alert;
  now: number;
}

function LastPrice({ alert, now }: Props) {
  const hasQuota = useAccount(({ server }) => server?.has_quota ?? false);
  const { last_price, last_price_approx, max_price, currency } = alert;
  const budget = `Budget ${formatMoney(max_price, currency)} per person`;
  if (last_price === null) {
    return (
      <Column gap="xs">
        <AppText variant="section" tone="muted">
          {whyNoPrice(alert, hasQuota, now)}
        </AppText>
        <AppText variant="secondary">{budget}</AppText>
      </Column>
    );
  }
  const tone = priceTone(alert, last_price);
  return (
    <View>
      <Row wrap spread>
        <LargePrice
          variant="detailPrice"
          amount={last_price}
          currency={currency}
          approx={last_price_approx}
          tone={tone}
          inset={space.lg}
        />
        <View style={styles.trend}>
          <TrendLine prices={alert.trend} budget={max_price} tone={tone === 'accent' ? tone : 'muted'} />
          <AppText variant="secondary">{lastChecked(alert, now)}</AppText>
        </View>
      </Row>
      <AppText variant="secondary">
        <AppText variant="row" tone={tone}>
          {last_price === max_price ? 'Exactly met' : gapToBudget(last_price, max_price, currency)}
        </AppText>
        {` · ${budget}`}
      </AppText>
    </View>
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
        <Row wrap style={styles.top}>
          <AppText variant="cardTitle" style={styles.words}>
            {routeName(alert)}
          </AppText>
          <Tag {...statusTag(alert)} />
        </Row>
        <Facts facts={[...whereAndWhen(alert, now), ...describeTripOptions(alert)]} />
      </Column>
      <LastPrice alert={alert} now={now} />
      {drop && <Footnote glyph={TrendingDown} tone="accent" text={dropHeading(alert, drop, now)} />}
      {isSilenced(alert) && <Footnote glyph={BellOff} tone="warning" text={describeSilence(alert)} />}
      {isFarUnderFares(alert) && (
        <Footnote glyph={TriangleAlert} tone="warning" text="This budget is far under the fares we see" />
      )}
      {warning && <Footnote glyph={Clock} tone="warning" text={warning} />}
    </SwipeableCard>
  );
});

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  trend: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
  footnote: { paddingTop: space.md, borderTopWidth: size.hairline, borderColor: colors.outline },
});
