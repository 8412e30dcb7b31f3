import { countOf, WEEKDAY_NAMES } from '@fpt/core/trips';
import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { Slider } from '@/components/ui/Slider';
import { Toggle } from '@/components/ui/Toggle';
import type { TripEditorProps } from './props';

// The open end of each slider stands for no limit.
const START_OF_DAY = 0;
const END_OF_DAY = 24;
const ANY_LENGTH = 37;

const clockAt = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
const hourOf = (clock: string | null, otherwise: number) =>
  clock === null ? otherwise : Number(clock.slice(0, 2));

function Limit(props: ComponentProps<typeof Slider>) {
  return (
    <Column style={styles.limit}>
      <Row spread wrap aria-hidden>
        <AppText variant="row" tone="muted">
          {props.label}
        </AppText>
        <AppText variant="row">{props.valueText}</AppText>
      </Row>
      <Slider {...props} />
    </Column>
  );
}

function WeekdayField({ trip, onChange }: TripEditorProps) {
  const chosen = trip.depart_weekdays ?? [];

  function toggle(weekday: number) {
    const next = chosen.includes(weekday)
      ? chosen.filter((other) => other !== weekday)
      : [...chosen, weekday].sort();
    onChange({ depart_weekdays: next.length > 0 ? next : null });
  }

  return (
    <Field label="Leave only on">
      <Row wrap role="group" aria-label="Leave only on">
        {WEEKDAY_NAMES.map((name, index) => (
          <Chip
            key={name}
            role="checkbox"
            aria-label={name}
            aria-checked={chosen.includes(index + 1)}
            label={name.slice(0, 3)}
            tone={chosen.includes(index + 1) ? 'accent' : undefined}
            onPress={() => toggle(index + 1)}
            style={styles.weekday}
          />
        ))}
      </Row>
    </Field>
  );
}

export function DealBreakerFields({ trip, onChange }: TripEditorProps) {
  return (
    <>
      <Column gap="xs">
        <Toggle
          label="Checked bag included"
          isOn={trip.checked_bag}
          onChange={(checked_bag) => onChange({ checked_bag })}
        />
        <Toggle
          label="No separate tickets"
          isOn={trip.no_self_transfer}
          onChange={(no_self_transfer) => onChange({ no_self_transfer })}
        />
      </Column>
      <Field label="In each direction">
        <Limit
          label="Earliest departure"
          valueText={trip.earliest_departure ?? 'Any time'}
          value={hourOf(trip.earliest_departure, START_OF_DAY)}
          min={START_OF_DAY}
          max={END_OF_DAY - 1}
          isLowerBound
          onChange={(hour) => onChange({ earliest_departure: hour === START_OF_DAY ? null : clockAt(hour) })}
        />
        <Limit
          label="Latest departure"
          valueText={trip.latest_departure ?? 'Any time'}
          value={hourOf(trip.latest_departure, END_OF_DAY)}
          min={START_OF_DAY}
          max={END_OF_DAY}
          onChange={(hour) => onChange({ latest_departure: hour === END_OF_DAY ? null : clockAt(hour) })}
        />
        <Limit
          label="Longest journey"
          valueText={trip.max_hours === null ? 'Any length' : countOf(trip.max_hours, 'hour')}
          value={trip.max_hours === null ? ANY_LENGTH : Math.min(trip.max_hours, ANY_LENGTH - 1)}
          min={1}
          max={ANY_LENGTH}
          onChange={(hours) => onChange({ max_hours: hours === ANY_LENGTH ? null : hours })}
        />
      </Field>
      <WeekdayField trip={trip} onChange={onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  limit: { gap: 0 },
  weekday: { flexGrow: 1, minWidth: '22%' },
});
