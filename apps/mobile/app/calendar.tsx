import { useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { RouteCalendar } from '@/components/calendar/RouteCalendar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { usePriceCalendar, type CalendarParams } from '@/hooks/usePriceCalendar';

export default function CalendarScreen() {
  const calendar = usePriceCalendar(useLocalSearchParams<CalendarParams>());
  return (
    <Screen name="calendar" kind="page" title="Price calendar">
      {calendar.hasRoute ? (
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
