import { CABIN_NAMES, STOP_LIMIT_NAMES } from '@fpt/core/trips';
import { ChipChoice } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import type { TripEditorProps } from './props';

export function CabinAndStopsFields({ trip, onChange }: TripEditorProps) {
  return (
    <>
      <Field label="Cabin">
        <ChipChoice
          label="Cabin"
          options={CABIN_NAMES}
          value={trip.cabin}
          onChange={(cabin) => onChange({ cabin })}
        />
      </Field>
      <Field label="Stops">
        <Segments
          label="Stops"
          options={STOP_LIMIT_NAMES}
          value={trip.stops}
          onChange={(stops) => onChange({ stops })}
        />
      </Field>
    </>
  );
}
