import { AboutSection } from '@/components/settings/AboutSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { DataSection } from '@/components/settings/DataSection';
import { DevicesSection } from '@/components/settings/DevicesSection';
import { NotificationsSection } from '@/components/settings/NotificationsSection';
import { PremiumSection } from '@/components/settings/PremiumSection';
import { TravelSection } from '@/components/settings/TravelSection';
import { OfflineNotice } from '@/components/ui/ProblemNotices';
import { Screen } from '@/components/ui/Screen';

export default function SettingsScreen() {
  return (
    <Screen name="settings" kind="tab" title="Settings">
      <OfflineNotice text="Your choices are kept on this device. Premium needs a connection." />
      <TravelSection />
      <NotificationsSection />
      <AppearanceSection />
      <PremiumSection />
      <DevicesSection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}
