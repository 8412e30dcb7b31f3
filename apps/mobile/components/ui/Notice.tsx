import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { tintOf, withOpacity } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToneColor } from '@/hooks/useTheme';
import type { Tone } from '@/lib/tone';
import { AppText } from './AppText';
import { Column, Row } from './Flex';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

export interface NoticeAction {
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  text?: string;
  tone?: Tone;
  glyph?: Glyph;
  actions?: NoticeAction[];
  /** Part of the page rather than news, so screen readers do not announce it. */
  isStatic?: boolean;
  children?: ReactNode;
}

export function Notice({ title, text, tone = 'warning', glyph, actions = [], isStatic, children }: Props) {
  const color = useToneColor(tone);
  useAnnouncement(isStatic ? undefined : `${title}. ${text ?? ''}`);
  const isProblem = tone === 'warning' || tone === 'danger';
  return (
    <View
      role={isStatic ? 'note' : isProblem ? 'alert' : 'status'}
      aria-live={isStatic ? undefined : 'polite'}
      style={[styles.notice, { backgroundColor: tintOf(color), borderColor: withOpacity(color, 0.4) }]}
    >
      <Icon glyph={glyph ?? (isProblem ? TriangleAlert : Info)} tone={tone} />
      <Column fill gap="xs">
        <AppText variant="row">{title}</AppText>
        {text ? <AppText variant="secondary">{text}</AppText> : null}
        {children}
        {actions.length > 0 && (
          <Row wrap style={styles.actions}>
            {actions.map(({ label, onPress }) => (
              <Touchable key={label} onPress={onPress} style={styles.action}>
                <AppText variant="row" tone={tone}>
                  {label}
                </AppText>
              </Touchable>
            ))}
          </Row>
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: size.hairline,
  },
  actions: { marginTop: -space.xs, marginBottom: -space.md, gap: 0 },
  action: {
    marginRight: space.xl,
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
    flexShrink: 1,
  },
});
