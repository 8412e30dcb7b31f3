import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Button } from '@/components/ui/Button';
import { RowsCard, Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useNotificationStatus } from '@/hooks/useNotificationStatus';

export function NotificationsSection() {
  const { isOff, label, text, action } = useNotificationStatus();
  return (
    <Section title="Notifications">
      <RowsCard>
        <ListRow glyph={isOff ? BellOff : Bell} title="Price drops" detail={text} value={label} />
        {action && <Button kind="quiet" {...action} />}
      </RowsCard>
    </Section>
  );
}
