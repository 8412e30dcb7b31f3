import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { radius, size, space } from '@/constants/spacing';
import { useSheetDrag } from '@/hooks/useSheetDrag';
import { useGuardOnAppearing, useTapGuard } from '@/hooks/useTapGuard';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Flex';
import { TapGuard } from './TapGuard';

interface Props {
  title: string;
  onClose: () => void;
  /** As high as the screen, with no scrolling of its own: for a list or a map that fills it. */
  isTall?: boolean;
  /** Stays in sight under content that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

function OpenSheet({ title, onClose, isTall, footer, children }: Props) {
  useGuardOnAppearing(true);
  const counts = useTapGuard();
  const insets = useSafeAreaInsets();
  const { gesture, position } = useSheetDrag(onClose);
  const content = [styles.content, { paddingBottom: insets.bottom + space.lg }];

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.fill}>
        <Pressable
          aria-hidden
          focusable={false}
          tabIndex={-1}
          onPress={(event) => counts(event) && onClose()}
          style={styles.scrim}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + space.xl }]}
        >
          <Animated.View style={[styles.sheet, isTall && styles.fill, position]}>
            <GestureDetector gesture={gesture}>
              <View collapsable={false}>
                <View style={styles.handle} />
                <Row style={styles.header}>
                  <AppText variant="sheetTitle" role="heading" style={styles.fill}>
                    {title}
                  </AppText>
                  <IconButton glyph={X} label="Close" onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            {isTall ? (
              <View style={[content, styles.fill]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={footer ? styles.content : content}
              >
                {children}
              </ScrollView>
            )}
            {footer && <View style={[content, styles.footer]}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
        <TapGuard />
      </GestureHandlerRootView>
    </Modal>
  );
}

/** Open for as long as it is rendered. It waits out of sight while another screen is in front of its own. */
export function Sheet(props: Props) {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: size.hairline,
    borderBottomWidth: 0,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: size.iconWell,
    height: space.xs,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.thumb,
  },
  footer: { paddingTop: space.md },
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.lg },
});
