import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Section } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FieldError } from '@/components/ui/Field';
import { Row } from '@/components/ui/Flex';
import type { CopilotView } from '@/hooks/useCopilot';
import type { FieldChip } from '@/lib/copilot/chips';
import type { ChipName } from '@/lib/copilot/form';
import type { Tone } from '@/lib/tone';
import { ChipEditor } from './ChipEditor';

const TONES: Record<FieldChip['state'], Tone> = { given: 'accent', default: 'muted', missing: 'warning' };

function labelOf({ name, value, state }: FieldChip): string {
  if (state === 'missing') return `${name}: missing`;
  return state === 'default' ? `${name}: ${value} (default)` : `${name}: ${value}`;
}

export function FieldChips({ view: { chips, suggestions, form, edit } }: { view: CopilotView }) {
  const [openName, setOpenName] = useState<ChipName | null>(null);
  return (
    <>
      {suggestions.map(({ title, options }) => (
        <Section key={title} title={title}>
          <Row wrap role="group" aria-label={title}>
            {options.map(({ label, change }) => (
              <Chip key={label} label={label} onPress={() => edit(change)} />
            ))}
          </Row>
        </Section>
      ))}
      <Section title="Your alert: tap to change">
        <Row wrap role="group" aria-label="Your alert">
          {chips.map((chip) => (
            <Chip
              key={chip.name}
              label={labelOf(chip)}
              tone={chip.error ? 'danger' : TONES[chip.state]}
              style={chip.state === 'default' && styles.assumed}
              onPress={() => setOpenName(chip.name)}
            />
          ))}
        </Row>
        {chips.map(({ name, error }) => (
          <FieldError key={name} message={error} />
        ))}
      </Section>
      {openName && (
        <ChipEditor
          name={openName}
          error={chips.find(({ name }) => name === openName)?.error}
          form={form}
          onChange={edit}
          onClose={() => setOpenName(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  assumed: { borderStyle: 'dashed', backgroundColor: 'transparent' },
});
