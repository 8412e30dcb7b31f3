import { Destinations } from '@/components/explore/Destinations';
import { Screen } from '@/components/ui/Screen';
import { useDestinations } from '@/hooks/useExplore';

export default function ExploreScreen() {
  const destinations = useDestinations();
  return (
    <Screen name="explore" kind="tab" title="Explore">
      <Destinations {...destinations} />
    </Screen>
  );
}
