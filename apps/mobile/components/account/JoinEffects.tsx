import Bell from 'lucide-react-native/icons/bell';
import Crown from 'lucide-react-native/icons/crown';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useIsPremium } from '@/lib/stores/account';
import { useAlerts, withoutDeleted } from '@/lib/stores/alerts';

/** What joining another account does to this device, to be read before saying yes. */
export function JoinEffects() {
  const own = useAlerts((state) => withoutDeleted(state).length + state.stranded.length);
  const isPremium = useIsPremium();
  return (
    <RowsCard>
      <ListRow
        glyph={MonitorSmartphone}
        title="The same alerts on each device"
        detail="Every device on the account sees and can change its alerts and settings."
      />
      {own > 0 && (
        <ListRow
          glyph={Bell}
          title={
            own === 1 ? 'The alert on this device comes along' : `The ${own} alerts on this device come along`
          }
          detail="Their price history starts again. Any that the plan has no room for wait here until it has."
        />
      )}
      {isPremium && (
        <ListRow
          glyph={Crown}
          title="This device’s premium does not come along"
          detail="To keep it, make the link on this device and use it on the other."
        />
      )}
    </RowsCard>
  );
}
