import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { space } from '@/constants/spacing';
import { startAgain } from '@/lib/account/actions';
import type { WipedBy } from '@/lib/stores/account';

const WORDS: Record<WipedBy, { title: string; text: string }> = {
  this_device: {
    title: 'Your data is deleted',
    text: 'It is gone from the server and from this device. Your other devices erase it when they next connect.',
  },
  another_device: {
    title: 'This device was signed out',
    text: 'It was removed from its account, or the account was deleted. Its copy of the alerts has been erased.',
  },
};

/** In place of every screen, so that nothing of the account stays open. */
export function WipedScreen({ wipedBy }: { wipedBy: WipedBy }) {
  return (
    <ScrollView role="main" contentContainerStyle={styles.column}>
      <EmptyState glyph={ShieldCheck} {...WORDS[wipedBy]}>
        <Button label="Start again" onPress={startAgain} />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ column: { flexGrow: 1, justifyContent: 'center', padding: space.lg } });
