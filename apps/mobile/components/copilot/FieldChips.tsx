import { useState } from 'react';
import { Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import type { FieldChip } from '@/lib/copilot/chips';
import type { ChipName } from '@/lib/copilot/form';
import type { AlertForm } from '@/lib/trips/form';
import { ChipEditor } from './ChipEditor';

interface Props {
  chips: FieldChip[];
  form: AlertForm;
  today: string;
  onChange: (change: Partial<AlertForm>) => void;
}

export function FieldChips({ chips, ...editing }: Props) {
  const [openName, setOpenName] = useState<ChipName | null>(null);
  const open = chips.find(({ name }) => name === openName);
  return (
    <Section title="Your alert: tap to change">
      <Row wrap role="group" aria-label="Your alert">
        {chips.map(({ name, value, error }) => (
          <Chip
            key={name}
            label={`${name}: ${value || 'missing'}`}
            tone={error ? 'danger' : value ? undefined : 'warning'}
            onPress={() => setOpenName(name)}
          />
        ))}
        {editing.form.return_from !== null && (
          <Chip
            label="Remove the return"
            onPress={() => editing.onChange({ return_from: null, return_to: null })}
          />
        )}
      </Row>
      {chips.map(({ name, error }) => (
        <FieldError key={name} message={error} />
      ))}
      {open && <ChipEditor chip={open} {...editing} onClose={() => setOpenName(null)} />}
    </Section>
  );
}
