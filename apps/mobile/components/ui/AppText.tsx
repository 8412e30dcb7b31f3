import { StyleSheet, Text, type TextProps } from 'react-native';
import { typography, type TextVariant } from '@/constants/typography';
import { useToneColor } from '@/hooks/useTheme';
import type { Tone } from '@/lib/tone';

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

const MUTED_BY_DEFAULT: TextVariant[] = ['secondary', 'label'];

export function AppText({ variant = 'body', tone, centered, style, ...props }: Props) {
  const color = useToneColor(tone ?? (MUTED_BY_DEFAULT.includes(variant) ? 'muted' : 'text'));
  return <Text {...props} style={[typography[variant], { color }, centered && styles.centered, style]} />;
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
