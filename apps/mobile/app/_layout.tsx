import { Stack } from 'expo-router';
import { AppFrame } from '@/components/shell/AppFrame';
import { useFavicon } from '@/hooks/useAppIcon';
import { useAppStart } from '@/hooks/useAppStart';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';

function Screens() {
  useNotificationTaps();
  useFavicon();
  return <Stack screenOptions={{ headerShown: false }} />;
}

export default function RootLayout() {
  return <AppFrame>{useAppStart() && <Screens />}</AppFrame>;
}
