import {
  CABIN_NAMES,
  describeChoices,
  describeDealBreakers,
  isWeekend,
  STOP_LIMIT_NAMES,
  type Trip,
} from '@fpt/core/trips';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { TouchableCard } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/Field';
import { Column } from '@/components/ui/Flex';
import { Icon } from '@/components/ui/Icon';
import { CabinAndStopsFields } from './CabinAndStopsFields';
import { DealBreakerFields } from './DealBreakerFields';
import type { TripFieldsProps } from './props';

const summaryOf = (trip: Trip) =>
  [
    CABIN_NAMES[trip.cabin],
    STOP_LIMIT_NAMES[trip.stops],
    ...describeDealBreakers(trip),
    ...(isWeekend(trip) ? [] : describeChoices(trip, ['weekdays'])),
  ].join(' · ');

/** Closed, it is one row that sums up what is chosen inside. */
export function DealBreakersSection({ trip, errors, onChange }: TripFieldsProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column gap="lg">
      <TouchableCard aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.header}>
        <Column fill gap="xs">
          <AppText variant="cardTitle">Cabin and deal-breakers</AppText>
          <AppText variant="secondary">{summaryOf(trip)}</AppText>
        </Column>
        <Icon glyph={isOpen ? ChevronUp : ChevronDown} small />
      </TouchableCard>
      {isOpen && (
        <>
          <CabinAndStopsFields trip={trip} onChange={onChange} />
          <DealBreakerFields trip={trip} onChange={onChange} />
        </>
      )}
      <FieldError message={errors.latest_departure} />
    </Column>
  );
}

const styles = StyleSheet.create({ header: { flexDirection: 'row', alignItems: 'center' } });
