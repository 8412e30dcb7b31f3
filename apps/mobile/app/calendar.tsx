import { formatDay } from '@fpt/core/dates';
import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { RouteCalendar } from '@/components/calendar/RouteCalendar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePriceCalendar, type CalendarParams } from '@/hooks/usePriceCalendar';
import { useIsOnline } from '@/lib/stores/device';

export default function CalendarScreen() {
  const calendar = usePriceCalendar(useLocalSearchParams<CalendarParams>());
  const { hasRoute, ownDay, openDay } = calendar;
  const isOnline = useIsOnline();
  const footer = hasRoute && ownDay && (
    <Button
      label={`See flights on ${formatDay(ownDay)}`}
      disabled={!isOnline}
      onPress={() => openDay(ownDay)}
    />
  );
  return (
    <Screen name="calendar" kind="page" title="Price calendar" footer={footer}>
      {hasRoute ? (
        <RouteCalendar {...calendar} />
      ) : (
        <EmptyState
          glyph={CalendarDays}
          title="No route yet"
          text="Pick two airports to see a price for each day."
        >
          <Button label="Pick a route" onPress={calendar.pickRoute} />
        </EmptyState>
      )}
    </Screen>
  );
}
