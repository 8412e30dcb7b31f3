import { whatMakesRoom } from '@fpt/core/alerts';
import { routeName } from '@fpt/core/trips';
import { Notice } from '@/components/ui/Notice';
import { useOpenPaywall } from '@/hooks/useOpenPaywall';
import { useIsPremium } from '@/lib/stores/account';
import { useAlerts, withoutDeleted } from '@/lib/stores/alerts';

const ROUTES_NAMED = 3;

/** Names the alerts that a lapse paused, and says what would get them running. */
export function LapseNotice() {
  const alerts = withoutDeleted(useAlerts());
  const isPremium = useIsPremium();
  const openPaywall = useOpenPaywall();
  const routes = alerts.filter(({ paused_reason }) => paused_reason === 'premium_lapsed').map(routeName);
  if (isPremium || routes.length === 0) return null;

  const more = routes.length > ROUTES_NAMED ? ` and ${routes.length - ROUTES_NAMED} more` : '';
  const remedy =
    whatMakesRoom(
      'toRun',
      alerts.map(({ status }) => status),
    ) ?? 'There is room to resume one.';
  return (
    <Notice
      title="Premium has ended"
      text={`No longer checked: ${routes.slice(0, ROUTES_NAMED).join(', ')}${more}. ${remedy}`}
      actions={[{ label: 'See premium', onPress: () => openPaywall('resume') }]}
    />
  );
}
