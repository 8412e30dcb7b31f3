import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/spacing';
import { AppText } from './AppText';
import { Column } from './Flex';
import { IconWell, type Glyph } from './Icon';

export function EmptyState({
  glyph,
  title,
  text,
  children,
}: {
  glyph: Glyph;
  title: string;
  text: string;
  children?: ReactNode;
}) {
  return (
    <Column gap="xl" style={styles.block}>
      <Column style={styles.centered}>
        <IconWell glyph={glyph} tone="accent" />
        <AppText variant="section" role="heading" aria-level={2} centered>
          {title}
        </AppText>
        <AppText tone="muted" centered>
          {text}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <Column role="status" style={[styles.block, styles.centered]}>
      <ActivityIndicator color={colors.muted} aria-hidden />
      <AppText variant="secondary">{label}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  block: { paddingVertical: space.xxl },
  centered: { alignItems: 'center', paddingHorizontal: space.lg },
});
