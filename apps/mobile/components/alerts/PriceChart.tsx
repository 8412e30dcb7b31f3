import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { colors, GLOW_OPACITY, tintOf } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { plotPrices, type Reading } from '@/lib/alerts/chart';

interface Props {
  readings: Reading[];
  budget: number;
  budgetLabel: string;
}

/** Room above and below the line, for the budget's label. */
const FRAME = { top: space.lg, bottom: size.chart - space.xl, ramp: space.md };

export function PriceChart({ readings, budget, budgetLabel }: Props) {
  const { accent } = useTheme();
  const fadeId = `fade${useId().replace(/\W/g, '')}`;
  const [width, setWidth] = useState(0);
  const right = Math.max(width - space.lg - space.xs, 0);
  const {
    line,
    end: [endX, endY],
    budgetY,
  } = plotPrices(readings, budget, { ...FRAME, right });
  const path = `M${line.join('L')}`;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)} style={styles.edgeToEdge}>
      <Svg width={width} height={size.chart}>
        <Defs>
          <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={accent} stopOpacity={2 * GLOW_OPACITY} />
            <Stop offset={1} stopColor={accent} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${path}V${size.chart}H0Z`} fill={`url(#${fadeId})`} />
        <Line
          x1={0}
          x2={width}
          y1={budgetY}
          y2={budgetY}
          stroke={colors.muted}
          strokeDasharray={[space.xs, space.xs]}
        />
        <Path d={path} stroke={accent} strokeWidth={size.chartLine} strokeLinejoin="round" fill="none" />
        <Circle cx={endX} cy={endY} r={size.dot} fill={tintOf(accent)} />
        <Circle cx={endX} cy={endY} r={size.dot / 2} fill={accent} />
      </Svg>
      <View style={[styles.budgetLabel, { top: budgetY }]}>
        <AppText variant="tag" tone="muted">
          {budgetLabel}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.lg },
  budgetLabel: {
    position: 'absolute',
    left: space.lg,
    transform: [{ translateY: '-50%' }],
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
});
