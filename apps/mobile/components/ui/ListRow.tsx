import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/spacing';
import { useScaledWidth } from '@/hooks/useScaledWidth';
import { AppText } from './AppText';
import { Icon, IconWell, type Glyph } from './Icon';
import { Touchable } from './Touchable';

/** With less room than this for the title, the value goes under it. */
const LEAST_WORDS_WIDTH = 88;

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
  const flexBasis = useScaledWidth(LEAST_WORDS_WIDTH);
  const content = (
    <>
      {glyph ? <IconWell glyph={glyph} /> : leading}
      <View style={styles.text}>
        <View style={[styles.words, { flexBasis }]}>
          <AppText variant="cardTitle">{title}</AppText>
          {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        </View>
        {value ? (
          <AppText variant="secondary" style={styles.value}>
            {value}
          </AppText>
        ) : null}
      </View>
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
  text: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
