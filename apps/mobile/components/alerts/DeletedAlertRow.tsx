import type { Alert } from '@fpt/core/api';
import { routeName } from '@fpt/core/trips';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { space } from '@/constants/spacing';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { undoDelete } from '@/lib/alerts/actions';

/** Stands where the card stood, so that Undo is under the thumb however far the list is scrolled. */
export function DeletedAlertRow({ alert }: { alert: Alert }) {
  useAnnouncement(`Alert deleted: ${routeName(alert)}`);
  return (
    <Card role="status" aria-live="polite" style={styles.row}>
      <Column fill gap="xs">
        <AppText variant="row">Alert deleted</AppText>
        <AppText variant="secondary">{routeName(alert)}</AppText>
      </Column>
      <Button kind="quiet" label="Undo" onPress={() => undoDelete(alert.id)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.md,
    paddingLeft: space.lg,
    paddingRight: 0,
  },
});
