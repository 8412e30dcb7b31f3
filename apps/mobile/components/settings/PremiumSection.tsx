import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TimerOff from 'lucide-react-native/icons/timer-off';
import { View } from 'react-native';
import { RowsCard, Section } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListRow } from '@/components/ui/ListRow';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { toFailure } from '@/lib/api/failure';
import { endPremium, restorePremium } from '@/lib/billing/premium';
import { describeRestored, LAPSE_EFFECTS, premiumUntil } from '@/lib/billing/wording';
import { paywallHref } from '@/lib/links';
import { useAccount, useIsDemo, useIsPremium } from '@/lib/stores/account';
import { SheetRow } from './SheetRow';

export function PremiumSection() {
  const router = useRouter();
  const isPremium = useIsPremium();
  const isDemo = useIsDemo();
  const expiresAt = useAccount((state) => state.user?.premium_expires_at ?? null);
  const restoration = useMutation({ mutationFn: restorePremium });
  const lapse = useMutation({ mutationFn: endPremium });
  // An answer stops being true once premium has been bought or has ended.
  const restored = restoration.data?.is_premium === isPremium ? restoration.data : undefined;
  // It is shown in the row that was tapped, which is sure to be in sight.
  const answer = restoration.error
    ? toFailure(restoration.error).message
    : restored && describeRestored(restored);
  useAnnouncement(answer);

  return (
    <Section title="Plan">
      <RowsCard>
        <ListRow
          glyph={Crown}
          title={isPremium ? premiumUntil(expiresAt) : 'Free plan'}
          value={isPremium ? undefined : 'See premium'}
          onPress={() => router.push(paywallHref('settings'))}
        />
        <View aria-live="polite">
          <ListRow
            glyph={RotateCcw}
            title="Restore purchases"
            detail={answer}
            value={restoration.isPending ? 'Checking…' : undefined}
            trailing={null}
            onPress={() => restoration.mutate()}
          />
        </View>
        {isPremium && isDemo && (
          <SheetRow
            glyph={TimerOff}
            title="End premium now"
            detail="Demo: see what a lapse does"
            sheet={(close) => (
              <ConfirmSheet
                title="End premium now?"
                text={LAPSE_EFFECTS}
                confirmLabel="End premium"
                cancelLabel="Keep premium"
                onCancel={close}
                onConfirm={() => {
                  close();
                  lapse.mutate();
                }}
              />
            )}
          />
        )}
      </RowsCard>
      <FailureNotice error={isPremium && lapse.error} />
    </Section>
  );
}
