import { lastDayFor, todayAt } from '@fpt/core/trips';
import { Sheet } from '@/components/ui/Sheet';
import { useNow } from '@/hooks/useNow';
import { DayRangePicker } from './DayRangePicker';
import type { TripSheetProps } from './props';

export function DepartureSheet({ trip, onChange, onClose }: TripSheetProps) {
  const today = todayAt(trip.origin_codes[0], useNow());
  return (
    <Sheet title="Departure dates" onClose={onClose}>
      <DayRangePicker
        range={{ from: trip.depart_from, to: trip.depart_to }}
        allowed={{ from: today, to: lastDayFor('departure', today) }}
        onChange={({ from, to }) => onChange({ depart_from: from, depart_to: to })}
        onDone={onClose}
      />
    </Sheet>
  );
}
