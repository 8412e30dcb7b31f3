import { formatDay, laterDay } from '@fpt/core/dates';
import { describeNights, todayAt } from '@fpt/core/trips';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PickerField } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { Toggle } from '@/components/ui/Toggle';
import { useNow } from '@/hooks/useNow';
import { DayRangeSheet, type DayRange } from './DayRangeSheet';
import type { TripFieldsProps } from './RouteFields';

const WAYS = {
  depart: { title: 'Departure dates', from: 'Depart from', to: 'Depart until' },
  return: { title: 'Return dates', from: 'Return from', to: 'Return until' },
};

function RangeFields({
  way,
  firstDay,
  trip,
  errors,
  onChange,
}: TripFieldsProps & { way: keyof typeof WAYS; firstDay: string }) {
  const [editing, setEditing] = useState<keyof DayRange | null>(null);
  const range = { from: trip[`${way}_from`] ?? '', to: trip[`${way}_to`] ?? '' };
  return (
    <Row wrap style={styles.pair}>
      {(['from', 'to'] as const).map((end) => (
        <View key={end} style={styles.half}>
          <PickerField
            label={WAYS[way][end]}
            value={range[end] && formatDay(range[end])}
            placeholder="Pick a day"
            error={errors[`${way}_${end}`]}
            onPress={() => setEditing(end)}
          />
        </View>
      ))}
      {editing && (
        <DayRangeSheet
          title={WAYS[way].title}
          range={range}
          startWith={editing}
          firstDay={firstDay}
          onChange={({ from, to }) => onChange({ [`${way}_from`]: from, [`${way}_to`]: to })}
          onClose={() => setEditing(null)}
        />
      )}
    </Row>
  );
}

export function DateFields(props: TripFieldsProps) {
  const { trip, errors, onChange } = props;
  const today = todayAt(trip.origin_codes[0], useNow());
  const hasReturn = trip.return_from !== null || trip.return_to !== null;
  const datesHold = (['depart_from', 'depart_to', 'return_from', 'return_to'] as const).every(
    (field) => trip[field] && !errors[field],
  );
  return (
    <Column gap="xs">
      <RangeFields way="depart" firstDay={today} {...props} />
      <Toggle
        label="Add a return"
        isOn={hasReturn}
        onChange={(isOn) => onChange({ return_from: isOn ? '' : null, return_to: isOn ? '' : null })}
      />
      {hasReturn && <RangeFields way="return" firstDay={laterDay(trip.depart_from, today)} {...props} />}
      {datesHold && <AppText variant="secondary">These dates allow {describeNights(trip)} away.</AppText>}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
