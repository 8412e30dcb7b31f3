import type { Alert } from '@fpt/core/api';
import { MINUTE_MS } from '@fpt/core/dates';
import { airlinesOf, describeBaggage, describeDates } from '@fpt/core/itineraries';
import Ban from 'lucide-react-native/icons/ban';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Luggage from 'lucide-react-native/icons/luggage';
import PlaneTakeoff from 'lucide-react-native/icons/plane-takeoff';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Flex';
import { Icon, type Glyph } from '@/components/ui/Icon';
import { LargePrice } from '@/components/ui/LargePrice';
import { SampleFaresTag } from '@/components/ui/Tag';
import { tintOf } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToneColor } from '@/hooks/useTheme';
import { fareStateOf, isNoLongerSold, type FareState, type HandOff } from '@/lib/handoff/state';
import {
  describeBudget,
  describeConversion,
  describeHistory,
  describePrice,
  describeState,
} from '@/lib/handoff/wording';
import { useAlerts } from '@/lib/stores/alerts';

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
  handOff: HandOff;
  alert?: Alert;
  now: number;
}

function Fact({ glyph, text }: { glyph: Glyph; text: string }) {
  return (
    <Row gap="xs" style={styles.shrinks}>
      <Icon glyph={glyph} small />
      <AppText variant="row" style={styles.shrinks}>
        {text}
      </AppText>
    </Row>
  );
}

export function PriceHeader({ handOff, alert, now }: Props) {
  const { offer, seenAt } = handOff;
  const state = fareStateOf(handOff, now);
  const { text, tone } = describeState(handOff, now);
  const isOver = isNoLongerSold(state);
  const budget = alert && describeBudget(handOff, alert, now);
  const history = useAlerts(({ details }) => details.find(({ id }) => id === alert?.id)?.history);
  const againstHistory = alert && history && describeHistory(handOff, alert, history, now);
  const conversion = describeConversion(offer);
  // A confirmation that is only growing older is not read out every minute.
  const isNews = state !== 'same' || now - seenAt < MINUTE_MS;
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
          {describePrice(handOff, now)}
        </AppText>
        {conversion && (
          <AppText variant="secondary" centered>
            {conversion}
          </AppText>
        )}
        <Row wrap gap="md" style={styles.facts}>
          <Fact glyph={CalendarDays} text={describeDates(offer)} />
          <Fact glyph={Luggage} text={describeBaggage(offer)} />
        </Row>
      </Column>
      <Column role="status" aria-live={isNews ? 'polite' : 'off'} style={styles.centered}>
        <Row style={[styles.line, { backgroundColor: tint }]}>
          <Icon glyph={GLYPHS[state]} tone={tone} small />
          <AppText variant="row" tone={tone} style={styles.shrinks}>
            {text}
          </AppText>
        </Row>
        {budget && (
          <View>
            <AppText variant="secondary" tone={budget.tone} centered>
              {budget.text}
            </AppText>
            {/* The line is kept free until the history comes, so that the stepper does not move. */}
            <AppText variant="secondary" centered>
              {againstHistory ?? '\u00a0'}
            </AppText>
          </View>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  airlines: { justifyContent: 'center', maxWidth: '100%' },
  facts: { justifyContent: 'center', maxWidth: '100%', rowGap: 0 },
  shrinks: { flexShrink: 1 },
  line: {
    maxWidth: '100%',
    borderRadius: radius.sheet,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
