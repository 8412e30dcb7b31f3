import { todayAt } from '@fpt/core/trips';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PickerField } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Flex';
import { useNow } from '@/hooks/useNow';
import { describeDays, describeReturn, noteOnDates } from '@/lib/trips/returns';
import { DepartureSheet } from './DepartureSheet';
import type { TripFieldsProps } from './props';
import { ReturnSheet } from './ReturnSheet';

export function DateFields({ trip, errors, onChange }: TripFieldsProps) {
  const today = todayAt(trip.origin_codes[0], useNow());
  const [editing, setEditing] = useState<'departure' | 'return'>();
  const sheet = { trip, onChange, onClose: () => setEditing(undefined) };
  const departureError = errors.depart_from ?? errors.depart_to ?? errors.depart_weekdays;
  const returnError = errors.return_from ?? errors.return_to ?? errors.nights_min ?? errors.nights_max;
  const note = noteOnDates(trip);
  return (
    <Column>
      <Row wrap style={styles.pair}>
        <View style={styles.half}>
          <PickerField
            label="Depart"
            value={describeDays(trip.depart_from, trip.depart_to, today)}
            placeholder="Pick days"
            error={departureError}
            onPress={() => setEditing('departure')}
          />
        </View>
        <View style={styles.half}>
          <PickerField
            label="Return"
            value={describeReturn(trip, today)}
            placeholder="Pick days"
            error={returnError}
            onPress={() => setEditing('return')}
          />
        </View>
      </Row>
      {note !== '' && !departureError && !returnError && <AppText variant="secondary">{note}</AppText>}
      {editing === 'departure' && <DepartureSheet {...sheet} />}
      {editing === 'return' && <ReturnSheet {...sheet} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
