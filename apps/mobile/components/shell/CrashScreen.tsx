import { router, type ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView, StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Flex';
import { colors } from '@/constants/colors';
import { size, space } from '@/constants/spacing';

/** In place of a screen, or of the whole app, that could not be drawn. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  function leave() {
    router.dismissTo('/');
    void retry();
  }
  return (
    <ScrollView role="main" style={styles.window} contentContainerStyle={styles.column}>
      <EmptyState
        glyph={TriangleAlert}
        title="Something went wrong"
        text="This screen could not be shown. Your alerts are safe, and are still being checked."
      >
        <Column>
          <Button label="Try again" onPress={() => void retry()} />
          <Button kind="secondary" label="Go to Alerts" onPress={leave} />
        </Column>
        <AppText variant="secondary" centered selectable numberOfLines={4}>
          {error.message}
        </AppText>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  window: { backgroundColor: colors.canvas },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    justifyContent: 'center',
    padding: space.lg,
  },
});
