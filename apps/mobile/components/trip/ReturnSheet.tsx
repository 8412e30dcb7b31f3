import { laterDay } from '@fpt/core/dates';
import { countOf, lastDayFor, MAX_NIGHTS, todayAt } from '@fpt/core/trips';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Chip, ChipChoice } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Flex';
import { Sheet } from '@/components/ui/Sheet';
import { Stepper } from '@/components/ui/Stepper';
import { useNow } from '@/hooks/useNow';
import { describeDays, RETURN_KINDS, returnKindOf, switchReturn, type ReturnKind } from '@/lib/trips/returns';
import { DayRangePicker } from './DayRangePicker';
import type { TripEditorProps, TripSheetProps } from './props';

const USUAL_STAYS = { '3 nights': 3, '1 week': 7, '2 weeks': 14 };

function StayFields({ trip, onChange }: TripEditorProps) {
  const fewest = trip.nights_min ?? 0;
  const most = trip.nights_max ?? fewest;
  return (
    <Column>
      <Stepper
        label="Shortest stay"
        text={`At least ${countOf(fewest, 'night')}`}
        fewerLabel="Fewer nights at least"
        moreLabel="More nights at least"
        count={fewest}
        min={0}
        max={MAX_NIGHTS}
        onChange={(nights) => onChange({ nights_min: nights, nights_max: Math.max(nights, most) })}
      />
      <Stepper
        label="Longest stay"
        text={`At most ${countOf(most, 'night')}`}
        fewerLabel="Fewer nights at most"
        moreLabel="More nights at most"
        count={most}
        min={0}
        max={MAX_NIGHTS}
        onChange={(nights) => onChange({ nights_min: Math.min(nights, fewest), nights_max: nights })}
      />
      <Row wrap>
        {Object.entries(USUAL_STAYS).map(([label, nights]) => (
          <Chip
            key={label}
            label={label}
            tone={fewest === nights && most === nights ? 'accent' : undefined}
            onPress={() => onChange({ nights_min: nights, nights_max: nights })}
            style={styles.stay}
          />
        ))}
      </Row>
    </Column>
  );
}

export function ReturnSheet({ trip, onChange, onClose }: TripSheetProps) {
  const today = todayAt(trip.origin_codes[0], useNow());
  // Kept here, since a stay that is stepped through two nights from a Friday would read as the preset.
  const [kind, setKind] = useState(returnKindOf(trip));
  const returnDays = describeDays(trip.return_from, trip.return_to, today);

  function choose(chosen: ReturnKind) {
    if (chosen !== kind) onChange(switchReturn(trip, chosen));
    setKind(chosen);
    if (chosen === 'oneWay' || chosen === 'weekend') onClose();
  }

  return (
    <Sheet title="Return" onClose={onClose}>
      <ChipChoice label="Kind of return" options={RETURN_KINDS} value={kind} onChange={choose} />
      {kind === 'dates' && (
        <DayRangePicker
          range={{ from: trip.return_from ?? '', to: trip.return_to ?? '' }}
          allowed={{ from: laterDay(trip.depart_from, today), to: lastDayFor('return', today) }}
          onChange={({ from, to }) => onChange({ return_from: from, return_to: to })}
          onDone={onClose}
        />
      )}
      {kind === 'stay' && <StayFields trip={trip} onChange={onChange} />}
      {kind !== 'dates' && returnDays !== '' && (
        <Button
          kind="quiet"
          label={`Don't limit the return to ${returnDays}`}
          onPress={() => onChange({ return_from: null, return_to: null })}
        />
      )}
      {kind === 'stay' && <Button kind="secondary" label="Done" onPress={onClose} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ stay: { flexGrow: 1 } });
