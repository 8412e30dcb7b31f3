import { AppText } from './AppText';
import { Button } from './Button';
import { Column } from './Flex';
import { Sheet } from './Sheet';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before something is lost. */
export function ConfirmSheet({ title, text, confirmLabel, cancelLabel, onConfirm, onCancel }: Props) {
  return (
    <Sheet title={title} onClose={onCancel}>
      <AppText tone="muted">{text}</AppText>
      <Column>
        <Button label={cancelLabel} onPress={onCancel} />
        <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
      </Column>
    </Sheet>
  );
}
