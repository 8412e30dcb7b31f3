import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { CappedText } from './CappedText';
import { Icon, type Glyph } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends TouchableProps {
  label: string;
  /** One smaller line under the label. Its end is kept when it is too long. */
  caption?: string;
  kind?: 'primary' | 'secondary' | 'quiet' | 'danger';
  glyph?: Glyph;
  isBusy?: boolean;
}

export function Button({
  label,
  caption,
  kind = 'primary',
  glyph: Drawing,
  isBusy,
  disabled,
  style,
  ...props
}: Props) {
  const { accent } = useTheme();
  const color = { primary: colors.canvas, secondary: colors.text, quiet: accent, danger: colors.danger }[
    kind
  ];
  const mark = isBusy ? (
    <ActivityIndicator color={color} />
  ) : (
    Drawing && <Drawing size={size.smallIcon} color={color} />
  );
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        kind === 'primary' && { backgroundColor: accent },
        kind === 'secondary' && styles.outlined,
        style,
      ]}
    >
      {mark && <View aria-hidden>{mark}</View>}
      <View style={styles.words}>
        <AppText variant={kind === 'primary' ? 'button' : 'row'} centered style={{ color }}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="tag" centered numberOfLines={1} ellipsizeMode="head" style={{ color }}>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export function IconButton({
  glyph,
  label,
  style,
  ...props
}: TouchableProps & { glyph: Glyph; label: string }) {
  return (
    <Touchable {...props} aria-label={label} style={[styles.round, style]}>
      <Icon glyph={glyph} tone="text" />
    </Touchable>
  );
}

/** A small button for a header, where an icon alone would be a guess. */
export function PillButton({ glyph, label, ...props }: TouchableProps & { glyph: Glyph; label: string }) {
  return (
    <Touchable {...props} style={styles.pill}>
      {props['aria-busy'] ? (
        <ActivityIndicator aria-hidden size={size.smallIcon} color={colors.text} />
      ) : (
        <Icon glyph={glyph} tone="text" small />
      )}
      <CappedText variant="row" mostGrowth={1.15}>
        {label}
      </CappedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.card,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  outlined: { borderWidth: size.hairline, borderColor: colors.thumb },
  words: { flexShrink: 1 },
  pill: {
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  round: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
