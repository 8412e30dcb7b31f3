import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { TapGuard } from '@/components/ui/TapGuard';
import { colors } from '@/constants/colors';
import { size } from '@/constants/spacing';
import { queryClient } from '@/lib/api/queryClient';

const NAVIGATION_THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.canvas } };

/** What every screen sits in. In a wide window it is a phone-width column. */
export function AppFrame({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView style={styles.window}>
      <StatusBar style="light" />
      <QueryClientProvider client={queryClient}>
        <ThemeProvider value={NAVIGATION_THEME}>
          <View style={styles.column}>{children}</View>
        </ThemeProvider>
      </QueryClientProvider>
      <TapGuard />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', alignItems: 'center', backgroundColor: colors.canvas },
  column: { flex: 1, width: '100%', maxWidth: size.column },
});
