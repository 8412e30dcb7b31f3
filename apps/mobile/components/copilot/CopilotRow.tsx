import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { BLANK_ENTRY } from '@/hooks/useCopilot';
import { sentenceParser } from '@/lib/copilot/sentenceParser';
import { CopilotSheet } from './CopilotSheet';

function Launcher() {
  const [isOpen, setIsOpen] = useState(false);
  // Kept here, so that closing the sheet or meeting the Paywall loses no typing.
  const [entry, setEntry] = useState(BLANK_ENTRY);
  return (
    <>
      <RowsCard>
        <ListRow
          glyph={Sparkles}
          title="Copilot"
          detail="Describe a trip in one sentence"
          onPress={() => setIsOpen(true)}
        />
      </RowsCard>
      {isOpen && <CopilotSheet entry={entry} onChange={setEntry} onClose={() => setIsOpen(false)} />}
    </>
  );
}

export function CopilotRow() {
  return sentenceParser.isSupported ? <Launcher /> : null;
}
