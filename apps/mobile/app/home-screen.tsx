import { HomeScreenSteps } from '@/components/account/HomeScreenSteps';
import { Screen } from '@/components/ui/Screen';

export default function HomeScreenGuide() {
  return (
    <Screen name="home_screen" kind="page" title="Add to Home Screen">
      <HomeScreenSteps />
    </Screen>
  );
}
