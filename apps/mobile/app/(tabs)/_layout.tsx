import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useState } from 'react';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { TabScene, type BlurTarget } from '@/components/shell/TabScene';
import { useAccount } from '@/lib/stores/account';

export default function TabsLayout() {
  const isOnboarded = useAccount((state) => state.isOnboarded);
  const [blurTarget, setBlurTarget] = useState<BlurTarget>();
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene onFocus={setBlurTarget}>{children}</TabScene>}
      tabBar={(props) => <TabBar {...props} blurTarget={blurTarget} />}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
