import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/spacing';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap = 'sm', fill, style, ...props }: Props) {
  return <View {...props} style={[gaps[gap], fill && styles.fill, style]} />;
}

export function Row({ wrap, spread, style, ...props }: Props & { wrap?: boolean; spread?: boolean }) {
  return <Column {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

const gaps = StyleSheet.create(
  Object.fromEntries(Object.entries(space).map(([name, gap]) => [name, { gap }])),
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
