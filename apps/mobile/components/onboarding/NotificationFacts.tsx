import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import type { useNotificationReach } from '@/hooks/useNotificationReach';

export function NotificationFacts({ reach }: { reach: ReturnType<typeof useNotificationReach> }) {
  return (
    <RowsCard>
      {reach && (
        <ListRow
          glyph={reach.level === 'off' ? BellOff : BellRing}
          title={`On this device: ${reach.label.toLowerCase()}`}
          detail={[reach.text, reach.advice].filter(Boolean).join(' ')}
        />
      )}
      <ListRow
        glyph={Ticket}
        title="Straight to the flight"
        detail="A tap on a drop opens it, ready to book."
      />
      <ListRow
        glyph={ShieldCheck}
        title="Once for each drop"
        detail="Again only if it falls further. No ads."
      />
    </RowsCard>
  );
}
