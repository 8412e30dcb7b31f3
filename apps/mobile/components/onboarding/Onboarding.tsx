import { useRouter } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import { Fragment } from 'react';
import { AirportField } from '@/components/trip/AirportField';
import { CurrencyField } from '@/components/trip/CurrencyField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useNotificationReach } from '@/hooks/useNotificationReach';
import { useOnboarding } from '@/hooks/useOnboarding';
import { reachIfAllowed } from '@/lib/notifications/reach';
import { NotificationFacts } from './NotificationFacts';
import { OnboardingStep } from './OnboardingStep';

export function Onboarding() {
  const { step, goOn, goBack, home, setHome, currency, setCurrency, finish } = useOnboarding();
  const router = useRouter();
  const reach = useNotificationReach(reachIfAllowed);
  const next = <Button key={step} label="Continue" disabled={home.length === 0} onPress={goOn} />;

  const steps = [
    {
      label: 'Flight Price Tracker',
      title: 'Where do you fly from?',
      text: 'Name a trip and a budget, and hear once when a fare falls under it. No sign-up.',
      controls: (
        <Card>
          <AirportField label="Home airport" glyph={House} codes={home} onChange={setHome} isSingleAirport />
        </Card>
      ),
      buttons: (
        <>
          {next}
          <Button kind="secondary" label="I already have alerts" onPress={() => router.push('/join')} />
        </>
      ),
    },
    {
      label: 'Prices',
      title: 'Which currency do you pay in?',
      text: 'Each alert can have its own, and you can change this in Settings.',
      controls: (
        <Card>
          <CurrencyField currency={currency} onChange={setCurrency} />
        </Card>
      ),
      buttons: next,
    },
    {
      label: 'Notifications',
      title: 'Hear when a fare drops',
      text: 'Good fares go quickly, so it pays to be told.',
      controls: <NotificationFacts reach={reach} />,
      buttons:
        reach?.level === 'off' ? (
          <Button key={step} label="Continue" onPress={() => finish({ withNotifications: false })} />
        ) : (
          <Fragment key={step}>
            <Button label="Turn on notifications" onPress={() => finish({ withNotifications: true })} />
            <Button kind="secondary" label="Not now" onPress={() => finish({ withNotifications: false })} />
          </Fragment>
        ),
    },
  ];
  const { controls, buttons, ...words } = steps[step]!;

  return (
    <Screen name="onboarding" kind="bare" footer={buttons}>
      <OnboardingStep step={step} steps={steps.length} onBack={goBack} {...words}>
        {controls}
      </OnboardingStep>
    </Screen>
  );
}
