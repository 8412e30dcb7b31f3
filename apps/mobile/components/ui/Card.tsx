import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { AppText } from './AppText';
import { Column } from './Flex';
import { Touchable, type TouchableProps } from './Touchable';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.surface, styles.roomy, style]} />;
}

export function TouchableCard({ style, ...props }: TouchableProps) {
  return <Touchable {...props} style={[styles.surface, styles.compact, style]} />;
}

/** Rows in one card, with a line between them. */
export function RowsCard({ children }: { children: ReactNode }) {
  return (
    <View style={styles.surface}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column>
      <AppText variant="label" role="heading" aria-level={2}>
        {title}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: size.hairline,
    borderColor: colors.outline,
  },
  roomy: { padding: space.card, gap: space.md },
  compact: { paddingVertical: space.md, paddingHorizontal: space.lg, gap: space.sm },
  divider: { height: size.hairline, backgroundColor: colors.outline },
});
