import { CabinAndStopsSheet } from '@/components/search/CabinAndStopsSheet';
import { AirportPicker } from '@/components/trip/AirportPicker';
import { BudgetField } from '@/components/trip/BudgetField';
import { CurrencySheet } from '@/components/trip/CurrencyField';
import { DepartureSheet } from '@/components/trip/DepartureSheet';
import { ReturnSheet } from '@/components/trip/ReturnSheet';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import type { FieldChip } from '@/lib/copilot/chips';
import { CHIP_FIELDS } from '@/lib/copilot/form';
import type { AlertForm } from '@/lib/trips/form';

interface Props {
  chip: FieldChip;
  form: AlertForm;
  today: string;
  onChange: (change: Partial<AlertForm>) => void;
  onClose: () => void;
}

/** The sheet that a chip opens. */
export function ChipEditor({ chip: { name, error }, form, onChange, onClose }: Props) {
  switch (name) {
    case 'From':
    case 'To':
      return (
        <AirportPicker
          title={name}
          onPick={(codes) => onChange({ [CHIP_FIELDS[name][0]]: codes })}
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
    case 'Budget':
      return (
        <Sheet title="Budget" onClose={onClose}>
          <BudgetField form={form} error={error} onChange={onChange} />
          <Button kind="secondary" label="Done" onPress={onClose} />
        </Sheet>
      );
    case 'Cabin':
    case 'Stops':
      return <CabinAndStopsSheet trip={form} onChange={onChange} onClose={onClose} />;
  }
}
