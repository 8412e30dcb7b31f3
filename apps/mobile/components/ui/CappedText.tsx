import type { ComponentProps } from 'react';
import { Platform, type TextStyle } from 'react-native';
import { typography } from '@/constants/typography';
import { AppText } from './AppText';

const POINTS_PER_REM = 16;

interface Props extends ComponentProps<typeof AppText> {
  /** How many times its usual size the text may become. */
  mostGrowth: number;
}

/** Text in a box that cannot grow, such as a day's cell. It follows the reader's text size only so far. */
export function CappedText({ mostGrowth, variant = 'body', style, ...props }: Props) {
  // The web build ignores maxFontSizeMultiplier, and its sizes are in rem.
  const capped = (rem: unknown) => `min(${rem}, ${parseFloat(String(rem)) * POINTS_PER_REM * mostGrowth}px)`;
  const { fontSize, lineHeight } = typography[variant];
  const cap = Platform.OS === 'web' && { fontSize: capped(fontSize), lineHeight: capped(lineHeight) };
  return (
    <AppText
      {...props}
      variant={variant}
      maxFontSizeMultiplier={mostGrowth}
      style={[cap as unknown as TextStyle, style]}
    />
  );
}
