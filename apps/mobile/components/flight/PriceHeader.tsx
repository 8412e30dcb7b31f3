import type { Alert } from '@fpt/core/api';
import { MINUTE_MS } from '@fpt/core/dates';
import { airlinesOf, priceEach } from '@fpt/core/itineraries';
import { formatMoney } from '@fpt/core/money';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { SampleFaresTag } from '@/components/ui/Tag';
import { tintOf } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToneColor } from '@/hooks/useTheme';
import { againstBudget } from '@/lib/alerts/wording';
import type { FareState, Standing } from '@/lib/handoff/standing';
import { describeConversion, describePrice, describeStanding } from '@/lib/handoff/wording';

const GLYPHS: Record<FareState, Glyph> = {
  checking: RefreshCw,
  same: CircleCheck,
  cheaper: TrendingDown,
  dearer: TrendingUp,
  gone: Ban,
  unconfirmed: TriangleAlert,
  offline: WifiOff,
  departed: PlaneTakeoff,
};

interface Props {
  standing: Standing;
  alert?: Alert;
  now: number;
}

export function PriceHeader({ standing, alert, now }: Props) {
  const { offer, state } = standing;
  const { text, tone } = describeStanding(standing, now);
  const isOver = state === 'gone' || state === 'departed';
  const budget =
    alert && !isOver ? againstBudget(priceEach(offer), alert.max_price, offer.currency) : undefined;
  const conversion = describeConversion(offer);
  // A confirmation that is only growing older is not read out every minute.
  const isNews = state !== 'same' || now - standing.seenAt < MINUTE_MS;
  useAnnouncement(isNews ? `${text}. ${budget?.text ?? ''}` : undefined);
  const tint = tintOf(useToneColor(tone));
  return (
    <Column gap="md">
      <Column gap="xs" style={styles.centered}>
        <Row wrap style={styles.airlines}>
          <AppText variant="cardTitle" centered style={styles.shrinks}>
            {airlinesOf(offer)}
          </AppText>
          <SampleFaresTag />
        </Row>
        <AppText
          variant="detailPrice"
          tone={isOver ? 'muted' : 'text'}
          centered
          style={isOver && styles.struck}
        >
          {offer.approx && <AppText tone="muted">approx. </AppText>}
          {formatMoney(offer.price, offer.currency)}
        </AppText>
        <AppText variant="secondary" centered>
          {describePrice(standing, now)}
        </AppText>
        {conversion && (
          <AppText variant="secondary" centered>
            {conversion}
          </AppText>
        )}
      </Column>
      <Column role="status" aria-live={isNews ? 'polite' : 'off'} style={styles.centered}>
        <Row style={[styles.line, { backgroundColor: tint }]}>
          <Icon glyph={GLYPHS[state]} tone={tone} small />
          <AppText variant="row" tone={tone} style={styles.shrinks}>
            {text}
          </AppText>
        </Row>
        {budget && (
          <AppText variant="secondary" tone={budget.tone} centered>
            {budget.text}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  airlines: { justifyContent: 'center', maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
  struck: { textDecorationLine: 'line-through' },
  line: {
    maxWidth: '100%',
    borderRadius: radius.sheet,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
