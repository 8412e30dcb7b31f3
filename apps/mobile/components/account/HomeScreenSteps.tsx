import { AppText } from '@/components/ui/AppText';
import { Card, Section } from '@/components/ui/Card';
import { KeyLink } from './KeyLink';

/** For an iPhone's or iPad's browser. The app on the Home Screen has its own storage, so it starts empty. */
export function HomeScreenSteps() {
  return (
    <>
      <AppText tone="muted">
        An iPhone or iPad notifies only from an app on its Home Screen, with iOS 16.4 or later.
      </AppText>
      <Section title="1. Copy your link">
        <Card>
          <AppText>The new app starts empty. This link brings your alerts and settings along.</AppText>
          <KeyLink />
        </Card>
      </Section>
      <Section title="2. Add the app">
        <Card>
          <AppText>Open your browser’s Share menu, and choose “Add to Home Screen”.</AppText>
        </Card>
      </Section>
      <Section title="3. Open it from there">
        <Card>
          <AppText>Choose “I already have alerts”, paste the link, and then turn on notifications.</AppText>
        </Card>
      </Section>
    </>
  );
}
