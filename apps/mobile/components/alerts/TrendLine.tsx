import { View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useToneColor } from '@/hooks/useTheme';
import { plotTrend } from '@/lib/alerts/chart';
import type { Tone } from '@/lib/tone';

const FRAME = { width: 76, height: 28, inset: space.xs };

/** An alert's last few prices, with the budget dashed where they come near it. Nothing before there are two. */
export function TrendLine({ prices, budget, tone }: { prices: number[]; budget: number; tone: Tone }) {
  const color = useToneColor(tone);
  if (prices.length < 2) return null;
  const { line, budgetY } = plotTrend(prices, budget, FRAME);
  const [endX, endY] = line.at(-1)!;
  return (
    <View aria-hidden testID="trend-line">
      <Svg width={FRAME.width} height={FRAME.height}>
        {budgetY !== null && (
          <Line
            x1={0}
            x2={FRAME.width}
            y1={budgetY}
            y2={budgetY}
            stroke={colors.faint}
            strokeDasharray={[2, 3]}
          />
        )}
        <Polyline
          points={line.join(' ')}
          stroke={color}
          strokeWidth={size.chipOutline}
          strokeLinejoin="round"
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={endX} cy={endY} r={FRAME.inset - 1} fill={color} />
      </Svg>
    </View>
  );
}
