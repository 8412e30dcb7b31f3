import { useState } from 'react';
import { useTheme } from './useTheme';

/** Marks the text field being typed in with the accent. `handlers` go on the input, `ring` on its frame. */
export function useFocusRing() {
  const { accent } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return {
    ring: isFocused && { borderColor: accent },
    handlers: { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
  };
}
