import { useMutation } from '@tanstack/react-query';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { makeKeyLink } from '@/lib/account/actions';
import { useAccount } from '@/lib/stores/account';
import { CopyButton } from './CopyButton';
import { QrCode } from './QrCode';

/** Makes the account's link when asked, since a new one ends the one before, and shows it. */
export function KeyLink({ hasQrCode }: { hasQrCode?: boolean }) {
  const hasKey = useAccount((state) => state.user?.has_key);
  const { data: link, error, isPending, mutate } = useMutation({ mutationFn: makeKeyLink, gcTime: 0 });
  if (!link) {
    return (
      <Column gap="md">
        {hasKey && (
          <AppText variant="secondary">
            A new link ends the one that you made before. Devices that used it stay signed in.
          </AppText>
        )}
        <FailureNotice error={error} />
        <Button
          label={hasKey ? 'Make a new link' : 'Make a link'}
          isBusy={isPending}
          onPress={() => mutate()}
        />
      </Column>
    );
  }
  return (
    <Column gap="md">
      {hasQrCode && <QrCode text={link} label="QR code of your link" />}
      <AppText variant="secondary" tone="text" centered selectable>
        {link}
      </AppText>
      <CopyButton label="Copy link" text={link} />
      <AppText variant="secondary">
        It is shown only now. Anyone who has it can see, change and delete your alerts.
      </AppText>
    </Column>
  );
}
