import { colors, THEMES, type Theme } from '@/constants/colors';
import { useAccount } from '@/lib/stores/account';
import type { Tone } from '@/lib/tone';

export function useTheme(): Theme {
  const id = useAccount((state) => state.preferences.theme_id);
  return THEMES.find((theme) => theme.id === id) ?? THEMES[0];
}

export function useToneColor(tone: Tone): string {
  const { accent } = useTheme();
  return tone === 'accent' ? accent : colors[tone];
}
