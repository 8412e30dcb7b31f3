import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';

export const FONT_FILES = {
  Inter800: Inter_800ExtraBold,
  Jakarta500: PlusJakartaSans_500Medium,
  Jakarta600: PlusJakartaSans_600SemiBold,
  Jakarta700: PlusJakartaSans_700Bold,
  Jakarta800: PlusJakartaSans_800ExtraBold,
};
