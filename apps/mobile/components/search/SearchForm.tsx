import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Search from 'lucide-react-native/icons/search';
import { SheetRow } from '@/components/settings/SheetRow';
import { DateFields } from '@/components/trip/DateFields';
import { RouteFields } from '@/components/trip/RouteFields';
import { Button } from '@/components/ui/Button';
import { RowsCard } from '@/components/ui/Card';
import { Column } from '@/components/ui/Flex';
import { TravellersStepper } from '@/components/ui/TravellersStepper';
import { useSearchForm } from '@/hooks/useSearchForm';
import { tripOptions } from '@/lib/alerts/wording';
import type { SearchParams } from '@/lib/browse/links';
import { useIsOnline } from '@/lib/stores/device';
import { CabinAndStopsSheet } from './CabinAndStopsSheet';

export function SearchForm({ params, onRefused }: { params: SearchParams; onRefused: () => void }) {
  const { search, errors, change, openResults, openCalendar } = useSearchForm(params, onRefused);
  const isOnline = useIsOnline();
  const fields = { trip: search, errors, onChange: change };
  return (
    <Column gap="lg">
      <Column>
        <RouteFields {...fields} />
        <DateFields {...fields} />
        <TravellersStepper count={search.passengers} onChange={(passengers) => change({ passengers })} />
        <RowsCard>
          <SheetRow
            title="Cabin and stops"
            detail={tripOptions(search)}
            sheet={(close) => <CabinAndStopsSheet trip={search} onChange={change} onClose={close} />}
          />
        </RowsCard>
      </Column>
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
