import { useMutation } from '@tanstack/react-query';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { Sheet } from '@/components/ui/Sheet';
import { deleteMyData } from '@/lib/account/actions';
import { useIsPremium } from '@/lib/stores/account';

export function DeleteDataSheet({ onClose }: { onClose: () => void }) {
  const isPremium = useIsPremium();
  const { mutate, isPending, error } = useMutation({ mutationFn: deleteMyData });
  return (
    <Sheet title="Delete your data?" onClose={onClose}>
      <AppText tone="muted">
        Your alerts, their history{isPremium ? ', your premium' : ''} and your settings are deleted from the
        server and from all of your devices. This cannot be undone.
      </AppText>
      <FailureNotice error={error} />
      <Column>
        <Button label="Keep my data" disabled={isPending} onPress={onClose} />
        <Button kind="danger" label="Delete everything" isBusy={isPending} onPress={() => mutate()} />
      </Column>
    </Sheet>
  );
}
