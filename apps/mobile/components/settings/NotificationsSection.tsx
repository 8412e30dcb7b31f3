import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Send from 'lucide-react-native/icons/send';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { FailureNotice } from '@/components/ui/ProblemNotices';
import { useNotificationReach } from '@/hooks/useNotificationReach';
import { useNotificationRemedy } from '@/hooks/useNotificationRemedy';
import { sendTestNotification } from '@/lib/notifications/actions';

const IF_UNSEEN = "If nothing appears, look at this device's notification and focus settings.";

const TEST_OUTCOMES = {
  pushed: { tone: 'accent', title: 'The server pushed a test', text: IF_UNSEEN },
  listed: { tone: 'accent', title: 'The app raised a test, as no push reaches it', text: IF_UNSEEN },
  failed: {
    tone: 'warning',
    title: 'The push service refused the test',
    text: 'Until it takes pushes again, drops arrive when the app runs.',
  },
} as const;

export function NotificationsSection() {
  const reach = useNotificationReach();
  const action = useNotificationRemedy(reach?.remedy);
  const test = useMutation({ mutationFn: sendTestNotification });
  if (!reach) return null;
  const isOff = reach.level === 'off';
  return (
    <Section title="Notifications">
      <RowsCard>
        <ListRow
          glyph={isOff ? BellOff : Bell}
          title={`Price drops: ${reach.label.toLowerCase()}`}
          detail={[reach.text, reach.advice].filter(Boolean).join(' ')}
        />
        {action && <Button kind="quiet" {...action} />}
        {!isOff && (
          <ListRow
            glyph={Send}
            title="Send a test notification"
            value={test.isPending ? 'Sending…' : undefined}
            trailing={null}
            onPress={() => !test.isPending && test.mutate()}
          />
        )}
      </RowsCard>
      {test.data && <Notice {...TEST_OUTCOMES[test.data]} />}
      <FailureNotice error={test.error} />
    </Section>
  );
}
