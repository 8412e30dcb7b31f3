import { Column } from '@/components/ui/Flex';
import { TravellersStepper } from '@/components/ui/TravellersStepper';
import { DateFields } from './DateFields';
import type { TripFieldsProps } from './props';
import { RouteFields } from './RouteFields';

/** Where, when and for how many: what an alert and a search both begin with. */
export function TripFields(props: TripFieldsProps) {
  return (
    <Column>
      <RouteFields {...props} />
      <Column gap="lg">
        <DateFields {...props} />
        <TravellersStepper
          count={props.trip.passengers}
          onChange={(passengers) => props.onChange({ passengers })}
        />
      </Column>
    </Column>
  );
}
