import type { PricePoint } from '@fpt/core/api';
import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { colors, tintOf } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 130;

/** A step for each change of price, against the dashed budget. */
export function PriceChart({ history, budget }: { history: PricePoint[]; budget: number }) {
  const { accent } = useTheme();
  const [width, setWidth] = useState(0);
  const prices = history.map(({ price }) => price);
  const [low, high] = [Math.min(budget, ...prices), Math.max(budget, ...prices)];
  const y = (price: number) => space.md + ((high - price) / (high - low || 1)) * (HEIGHT - 3 * space.md);
  const end = Math.max(width - space.lg, 0);
  const line = prices
    .map((price, index) => `${index ? 'V' : 'M0 '}${y(price)}H${((index + 1) / prices.length) * end}`)
    .join('');
  return (
    <View
      role="img"
      aria-label={`Price history: ${prices.slice(-10).join(', ')}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ marginHorizontal: -space.lg }}
    >
      <Svg width={width} height={HEIGHT}>
        <Path d={`${line}V${HEIGHT}H0Z`} fill={tintOf(accent)} />
        <Line x1={0} x2={width} y1={y(budget)} y2={y(budget)} stroke={colors.muted} strokeDasharray="4 4" />
        <Path d={line} stroke={accent} strokeWidth={2} fill="none" />
        <Circle cx={end} cy={y(prices.at(-1) ?? budget)} r={space.xs} fill={accent} />
      </Svg>
    </View>
  );
}
