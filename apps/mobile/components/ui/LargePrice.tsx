import { formatMoney } from '@fpt/core/money';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { size, space } from '@/constants/spacing';
import { typography } from '@/constants/typography';
import type { Tone } from '@/lib/tone';
import { AppText } from './AppText';
import { Row } from './Flex';

/** The width of a character of a price, as a share of its height, with a little to spare. */
const FIGURE_WIDTH = 0.66;

interface Props {
  amount: number;
  currency: string;
  approx: boolean;
  variant: 'headlinePrice' | 'detailPrice';
  tone?: Tone;
  centered?: boolean;
  isStruck?: boolean;
  /** The padding on each side of a card that it is in. */
  inset?: number;
}

/** A screen's main price. It shrinks to the screen's width, since a price cut short is a wrong price. */
export function LargePrice({
  amount,
  currency,
  approx,
  variant,
  tone,
  centered,
  isStruck,
  inset = 0,
}: Props) {
  const price = formatMoney(amount, currency);
  const room = `(min(100vw, ${size.column}px) - ${2 * (space.lg + inset)}px)`;
  // Browsers have no adjustsFontSizeToFit.
  const fitted = {
    fontSize: `min(${typography[variant].fontSize}, ${room} / ${price.length * FIGURE_WIDTH})`,
  };
  return (
    <Row wrap style={[styles.line, centered && styles.centered]}>
      {approx && <AppText tone="muted">approx.</AppText>}
      <AppText
        variant={variant}
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[Platform.OS === 'web' && (fitted as unknown as TextStyle), isStruck && styles.struck]}
      >
        {price}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'baseline', rowGap: 0, maxWidth: '100%' },
  centered: { justifyContent: 'center' },
  struck: { textDecorationLine: 'line-through' },
});
