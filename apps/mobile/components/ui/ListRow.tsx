import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/spacing';
import { AppText } from './AppText';
import { Icon, IconWell, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  detail?: string;
  value?: string;
  glyph?: Glyph;
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ title, detail, value, glyph, leading, trailing, onPress }: Props) {
  const content = (
    <>
      {glyph ? <IconWell glyph={glyph} /> : leading}
      <View style={styles.words}>
        <AppText variant="cardTitle">{title}</AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
      {value ? (
        <AppText variant="secondary" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing === undefined && onPress ? <Icon glyph={ChevronRight} small /> : trailing}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
