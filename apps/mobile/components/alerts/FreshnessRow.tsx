import { isRunning } from '@fpt/core/alerts';
import type { Alert } from '@fpt/core/api';
import Clock from 'lucide-react-native/icons/clock';
import { ListRow } from '@/components/ui/ListRow';
import { describePass } from '@/lib/alerts/freshness';
import { lastChecked } from '@/lib/alerts/wording';
import { useAlerts } from '@/lib/stores/alerts';

/** How old an alert's price is, and how long the server takes to look at all its dates. */
export function FreshnessRow({ alert, now }: { alert: Alert; now: number }) {
  const freshness = useAlerts((state) => state.details.find(({ id }) => id === alert.id)?.freshness);
  const pass = freshness && isRunning(alert.status) ? describePass(freshness) : undefined;
  return <ListRow glyph={Clock} title={lastChecked(alert, now)} detail={pass} />;
}
