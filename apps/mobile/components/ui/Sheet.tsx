import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { timing } from '@/constants/motion';
import { radius, size, space } from '@/constants/spacing';
import { AppText } from './AppText';
import { IconButton } from './Button';
import { Row } from './Flex';

interface Props {
  title: string;
  onClose: () => void;
  /** As high as the screen, with no scrolling of its own: for a list or a map that fills it. */
  isTall?: boolean;
  children: ReactNode;
}

/** Open for as long as it is rendered. */
export function Sheet({ title, onClose, isTall, children }: Props) {
  const insets = useSafeAreaInsets();
  const drop = useSharedValue<number>(size.row);
  useEffect(() => drop.set(withTiming(0, timing.settle)), [drop]);
  const rise = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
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
        <Pressable aria-hidden focusable={false} tabIndex={-1} onPress={onClose} style={styles.scrim} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + space.xl }]}
        >
          <Animated.View style={[styles.sheet, isTall && styles.fill, rise]}>
            <View style={styles.handle} />
            <Row style={styles.header}>
              <AppText variant="sheetTitle" role="heading" style={styles.fill}>
                {title}
              </AppText>
              <IconButton glyph={X} label="Close" onPress={onClose} />
            </Row>
            {isTall ? (
              <View style={[content, styles.fill]}>{children}</View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={content}>
                {children}
              </ScrollView>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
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
  header: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.lg },
});
