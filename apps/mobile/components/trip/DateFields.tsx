import { describeNights, todayAt } from '@fpt/core/trips';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { PickerField } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { useNow } from '@/hooks/useNow';
import { describeDays, describeReturn, returnKindOf } from '@/lib/trips/returns';
import { DepartureSheet } from './DepartureSheet';
import type { TripFieldsProps } from './props';
import { ReturnSheet } from './ReturnSheet';

export function DateFields({ trip, errors, onChange }: TripFieldsProps) {
  const today = todayAt(trip.origin_codes[0], useNow());
  const [editing, setEditing] = useState<'departure' | 'return'>();
  const sheet = { trip, onChange, onClose: () => setEditing(undefined) };
  const departureError = errors.depart_from ?? errors.depart_to ?? errors.depart_weekdays;
  const returnError = errors.return_from ?? errors.return_to ?? errors.nights_min ?? errors.nights_max;
  const nights = returnKindOf(trip) === 'dates' && !departureError && !returnError && describeNights(trip);
  return (
    <Column gap="lg">
      <PickerField
        label="Depart"
        value={describeDays(trip.depart_from, trip.depart_to, today)}
        placeholder="Pick a day or a range"
        glyph={CalendarDays}
        error={departureError}
        onPress={() => setEditing('departure')}
      />
      <Column>
        <PickerField
          label="Return"
          value={describeReturn(trip, today)}
          placeholder="Pick a day or a range"
          glyph={Undo2}
          error={returnError}
          onPress={() => setEditing('return')}
        />
        {nights && <AppText variant="secondary">These dates allow {nights} away.</AppText>}
      </Column>
      {editing === 'departure' && <DepartureSheet {...sheet} />}
      {editing === 'return' && <ReturnSheet {...sheet} />}
    </Column>
  );
}
