import { Stack } from 'expo-router';
import { loadDestinationDeck } from '@/components/explore/LazyDestinationDeck';
import { loadAirportMap } from '@/components/map/LazyAirportMap';
import { AppFrame } from '@/components/shell/AppFrame';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { useFavicon } from '@/hooks/useAppIcon';
import { useAppStart } from '@/hooks/useAppStart';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useDownloadAhead } from '@/hooks/useOnDemand';
import { sentenceParser } from '@/lib/copilot/sentenceParser';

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
  return <AppFrame>{useAppStart() && <Screens />}</AppFrame>;
}
