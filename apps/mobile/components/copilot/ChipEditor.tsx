import type { ReactNode } from 'react';
import { AirportPicker } from '@/components/trip/AirportPicker';
import { BudgetField } from '@/components/trip/BudgetField';
import { CabinAndStopsFields } from '@/components/trip/CabinAndStopsFields';
import { CurrencySheet } from '@/components/trip/CurrencyField';
import { DealBreakerFields } from '@/components/trip/DealBreakerFields';
import { DepartureSheet } from '@/components/trip/DepartureSheet';
import { ReturnSheet } from '@/components/trip/ReturnSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { TravellersStepper } from '@/components/ui/TravellersStepper';
import { CHIPS, type ChipName } from '@/lib/copilot/form';
import type { AlertForm } from '@/lib/trips/form';

interface Props {
  name: ChipName;
  error?: string;
  form: AlertForm;
  onChange: (change: Partial<AlertForm>) => void;
  onClose: () => void;
}

/** The sheet that a chip opens. */
export function ChipEditor({ name, error, form, onChange, onClose }: Props) {
  // Done accepts what the sheet shows, even untouched: "1 traveller" may be the answer to a missing party.
  function accept() {
    onChange(Object.fromEntries(CHIPS[name].fields.map((field) => [field, form[field]])));
    onClose();
  }
  const inSheet = (title: string, fields: ReactNode) => (
    <Sheet title={title} onClose={onClose}>
      {fields}
      <Button kind="secondary" label="Done" onPress={accept} />
    </Sheet>
  );

  switch (name) {
    case 'From':
    case 'To':
      return (
        <AirportPicker
          title={name}
          onPick={(codes) => onChange({ [CHIPS[name].fields[0]]: codes })}
          onClose={onClose}
        />
      );
    case 'Depart':
      return <DepartureSheet trip={form} onChange={onChange} onClose={onClose} />;
    case 'Return':
      return <ReturnSheet trip={form} onChange={onChange} onClose={onClose} />;
    case 'Currency':
      return (
        <CurrencySheet
          currency={form.currency}
          onChange={(currency) => onChange({ currency })}
          onClose={onClose}
        />
      );
    case 'Travellers':
      return inSheet(
        name,
        <TravellersStepper count={form.passengers} onChange={(passengers) => onChange({ passengers })} />,
      );
    case 'Budget':
      return inSheet(name, <BudgetField form={form} error={error} onChange={onChange} />);
    case 'Cabin':
    case 'Stops':
      return inSheet('Cabin and stops', <CabinAndStopsFields trip={form} onChange={onChange} />);
    case 'Deal-breakers':
      return inSheet(name, <DealBreakerFields trip={form} onChange={onChange} />);
  }
}
