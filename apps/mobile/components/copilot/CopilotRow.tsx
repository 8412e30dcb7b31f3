import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { useCopilotConfirm } from '@/hooks/useCopilotConfirm';
import { sentenceParser } from '@/lib/copilot/sentenceParser';
import { CopilotSheet } from './CopilotSheet';

function Launcher() {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  // Here and not in the sheet, since a save goes on after the Paywall, when the sheet is closed.
  const confirmation = useCopilotConfirm({ close, reopen: () => setIsOpen(true) });

  function open() {
    if (!confirmation.isBusy) confirmation.forgetError();
    setIsOpen(true);
  }

  return (
    <>
      <RowsCard>
        <ListRow glyph={Sparkles} title="Copilot" detail="Describe a trip in one sentence" onPress={open} />
      </RowsCard>
      {isOpen && <CopilotSheet confirmation={confirmation} onClose={close} />}
    </>
  );
}

export function CopilotRow() {
  return sentenceParser.isSupported ? <Launcher /> : null;
}
