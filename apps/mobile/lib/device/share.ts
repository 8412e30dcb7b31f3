import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';

export const copyText = (text: string): Promise<boolean> => setStringAsync(text).catch(() => false);

/** Shares text, or copies it where the platform cannot share. */
export async function shareText(message: string): Promise<'shared' | 'copied' | 'failed'> {
  try {
    await Share.share({ message });
    return 'shared';
  } catch (error) {
    // This is how a browser says that the user closed its share sheet.
    if (error instanceof Error && error.name === 'AbortError') return 'shared';
    return (await copyText(message)) ? 'copied' : 'failed';
  }
}
