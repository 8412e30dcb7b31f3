import { Screen } from '@/components/ui/Screen';
import { AppText } from '@/components/ui/AppText';

export default function AlertsScreen() {
  return (
    <Screen name="alerts" kind="tab" title="Alerts">
      <AppText>No alerts yet</AppText>
    </Screen>
  );
}
