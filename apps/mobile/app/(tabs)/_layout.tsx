import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { TabBar, TABS } from '@/components/shell/TabBar';
import { useAccount } from '@/lib/stores/account';

export default function TabsLayout() {
  const isOnboarded = useAccount((state) => state.isOnboarded);
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
