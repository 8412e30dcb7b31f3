import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

export type Rail = 'air' | 'ground';

interface Props {
  above?: Rail;
  below?: Rail;
  hasDot?: boolean;
  children: ReactNode;
}

/** One row of a timeline, with its piece of the rail. The rail stretches to any size of text. */
export function TimelineStep({ above, below, hasDot, children }: Props) {
  const { accent } = useTheme();
  const line = (rail?: Rail) => [
    styles.line,
    rail && { backgroundColor: rail === 'air' ? accent : colors.faint },
  ];
  return (
    <View style={styles.step}>
      <View aria-hidden style={styles.rail}>
        <View style={line(above)} />
        {hasDot && <View style={[styles.dot, { borderColor: accent }]} />}
        <View style={line(below)} />
      </View>
      <View style={[styles.content, !hasDot && styles.spaced]}>{children}</View>
    </View>
  );
}

const LINE_WIDTH = 2;

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { width: space.md, alignItems: 'center' },
  line: { flex: 1, width: LINE_WIDTH },
  dot: { width: space.md, height: space.md, borderRadius: radius.pill, borderWidth: LINE_WIDTH },
  content: { flex: 1 },
  spaced: { paddingVertical: space.md },
});
