import type { Alert } from '@fpt/core/api';
import { MINUTE_MS } from '@fpt/core/dates';
import { airlinesOf } from '@fpt/core/itineraries';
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
import { LargePrice } from '@/components/ui/LargePrice';
import { SampleFaresTag } from '@/components/ui/Tag';
import { tintOf } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToneColor } from '@/hooks/useTheme';
import { isNoLongerSold, type FareState, type Standing } from '@/lib/handoff/standing';
import { describeBudget, describeConversion, describePrice, describeStanding } from '@/lib/handoff/wording';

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
  const isOver = isNoLongerSold(standing);
  const budget = alert && describeBudget(standing, alert.max_price);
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
        <LargePrice
          variant="detailPrice"
          amount={offer.price}
          currency={offer.currency}
          approx={offer.approx}
          tone={isOver ? 'muted' : 'text'}
          isStruck={isOver}
          centered
        />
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
  line: {
    maxWidth: '100%',
    borderRadius: radius.sheet,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
