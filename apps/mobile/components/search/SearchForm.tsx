import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { DealBreakersSection } from '@/components/trip/DealBreakersSection';
import { TripFields } from '@/components/trip/TripFields';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Flex';
import { useSearchForm } from '@/hooks/useSearchForm';
import type { SearchParams } from '@/lib/browse/links';
import { useIsOnline } from '@/lib/stores/device';

export function SearchForm({ params, onRefused }: { params: SearchParams; onRefused: () => void }) {
  const { search, errors, change, openResults, openCalendar } = useSearchForm(params, onRefused);
  const isOnline = useIsOnline();
  const fields = { trip: search, errors, onChange: change };
  return (
    <Column gap="lg">
      <TripFields {...fields} />
      <DealBreakersSection {...fields} />
      <Column>
        <Button label="Search flights" glyph={Search} disabled={!isOnline} onPress={openResults} />
        <Button
          kind="secondary"
          label="Price calendar"
          glyph={CalendarDays}
          disabled={!isOnline}
          onPress={openCalendar}
        />
      </Column>
    </Column>
  );
}
