import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Flex';
import { pitchFor, premiumUntil } from '@/lib/billing/wording';
import { useAccount } from '@/lib/stores/account';

/** Why the Paywall opened, or what the user already has. */
export function Pitch({ reason }: { reason: string | undefined }) {
  const user = useAccount((state) => state.user);
  const { title, text } = user?.is_premium
    ? { title: premiumUntil(user.premium_expires_at), text: 'Everything below is yours.' }
    : pitchFor(reason);
  return (
    <Column gap="xs">
      <AppText variant="section" role="heading" aria-level={2}>
        {title}
      </AppText>
      <AppText tone="muted">{text}</AppText>
    </Column>
  );
}
