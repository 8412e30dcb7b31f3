import { Stack } from 'expo-router';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { WipedScreen } from '@/components/account/WipedScreen';
import { loadDestinationDeck } from '@/components/explore/LazyDestinationDeck';
import { loadAirportMap } from '@/components/map/LazyAirportMap';
import { AppFrame } from '@/components/shell/AppFrame';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { useFavicon } from '@/hooks/useAppIcon';
import { useAppStart } from '@/hooks/useAppStart';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useDownloadAhead } from '@/hooks/useOnDemand';
import { sentenceParser } from '@/lib/copilot/sentenceParser';
import { useAccount } from '@/lib/stores/account';

const loadTheRest = () =>
  Promise.all([loadAirportMap(), loadDestinationDeck(), sentenceParser.isSupported && sentenceParser.load()]);

function Screens() {
  useNotificationTaps();
  useFavicon();
  useDownloadAhead(loadTheRest);
  return <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={CrashScreen} />;
}

export const ErrorBoundary = CrashScreen;

export default function RootLayout() {
  const isReady = useAppStart();
  const wipedBy = useAccount((state) => state.wipedBy);
  return (
    // expo-router's own provider gives a browser no insets, and the page reaches under the notch.
    <SafeAreaProvider>
      <AppFrame>{isReady && (wipedBy ? <WipedScreen wipedBy={wipedBy} /> : <Screens />)}</AppFrame>
    </SafeAreaProvider>
  );
}
