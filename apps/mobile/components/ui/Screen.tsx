import { useIsFocused } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/spacing';
import { useNavigate } from '@/hooks/useNavigate';
import { useScreenView } from '@/hooks/useScreenView';
import { useGuardOnAppearing } from '@/hooks/useTapGuard';
import type { ScreenName } from '@/lib/analytics';
import { Backdrop } from './Backdrop';
import { IconButton } from './Button';
import { CappedText } from './CappedText';
import { Row } from './Flex';

/** How far the top of the floating tab bar is from the bottom of the screen. */
export const useTabBarTop = () => useSafeAreaInsets().bottom + space.md + size.tabBar;

/** The padding of a screen's content, for a screen that brings its own list. */
export function useContentStyle(kind: Props['kind']) {
  const tabBarTop = useTabBarTop();
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: (kind === 'tab' ? tabBarTop : insets.bottom) + space.xl }];
}

interface Props {
  name: ScreenName;
  /** A tab has a large title, a page has a way back, and a bare screen has no header. */
  kind: 'tab' | 'page' | 'bare';
  /** Without one, the content brings its own heading. */
  title?: string;
  /** At the right of the title. */
  accessory?: ReactNode;
  /** Fixed under the content. */
  footer?: ReactNode;
  /** The children scroll by themselves. */
  hasOwnList?: boolean;
  scrollRef?: Ref<ComponentRef<typeof ScrollView>>;
  children: ReactNode;
}

export function Screen({ name, kind, title, accessory, footer, hasOwnList, scrollRef, children }: Props) {
  useScreenView(name);
  useGuardOnAppearing(useIsFocused());
  const insets = useSafeAreaInsets();
  const contentStyle = useContentStyle(kind);
  const { back } = useNavigate();
  return (
    <KeyboardAvoidingView behavior="padding" role="main" style={[styles.fill, { paddingTop: insets.top }]}>
      <Backdrop />
      {kind !== 'bare' && (
        <Row gap="md" wrap spread style={[styles.header, kind === 'tab' && styles.tabHeader]}>
          {kind === 'page' && <IconButton glyph={ArrowLeft} label="Back" onPress={back} />}
          {title && (
            <CappedText
              mostGrowth={1.3}
              variant={kind === 'tab' ? 'tabTitle' : 'sheetTitle'}
              role="heading"
              numberOfLines={2}
              style={styles.title}
            >
              {title}
            </CappedText>
          )}
          {accessory}
        </Row>
      )}
      {hasOwnList ? (
        children
      ) : (
        <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" contentContainerStyle={contentStyle}>
          {children}
        </ScrollView>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Room for one word at its largest. Large accessories go on a line of their own.
  title: { flex: 1, minWidth: 120 },
  header: { paddingHorizontal: space.lg, paddingVertical: space.md },
  tabHeader: { paddingTop: space.xl },
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.xl },
  footer: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.canvas,
  },
});
