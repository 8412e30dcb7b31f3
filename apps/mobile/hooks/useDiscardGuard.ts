import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

/** Holds a screen with unsaved changes, by whatever way it is left, until the user has answered. */
export function useDiscardGuard(isChanged: boolean) {
  const [isReleased, setIsReleased] = useState(false);
  const [held, setHeld] = useState<{ repeat: () => void }>();
  const disable = usePreventRemove(isChanged && !isReleased, setHeld);

  /** Makes a move with no question, as after a save. */
  function leave(move: () => void) {
    setIsReleased(true);
    setHeld(undefined);
    disable();
    move();
  }

  return {
    leave,
    question: held && { onConfirm: () => leave(held.repeat), onCancel: () => setHeld(undefined) },
  };
}
