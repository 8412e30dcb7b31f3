import { describeParty, MAX_PASSENGERS } from '@fpt/core/trips';
import { Stepper } from './Stepper';

export function TravellersStepper({ count, onChange }: { count: number; onChange: (count: number) => void }) {
  return (
    <Stepper
      label="Travellers"
      text={describeParty(count)}
      fewerLabel="Fewer travellers"
      moreLabel="More travellers"
      count={count}
      min={1}
      max={MAX_PASSENGERS}
      onChange={onChange}
    />
  );
}
