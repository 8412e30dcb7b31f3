import { Stack } from 'expo-router';
import { AppFrame } from '@/components/shell/AppFrame';
import { useAppStart } from '@/hooks/useAppStart';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useAccount } from '@/lib/stores/account';

function Screens() {
  const isOnboarded = useAccount((state) => state.isOnboarded);
  useNotificationTaps();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={isOnboarded}>
        <Stack.Screen name="(tabs)" />
      </Stack.Protected>
      <Stack.Protected guard={!isOnboarded}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout() {
  return <AppFrame>{useAppStart() && <Screens />}</AppFrame>;
}
