import BellRing from 'lucide-react-native/icons/bell-ring';
import House from 'lucide-react-native/icons/house';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Ticket from 'lucide-react-native/icons/ticket';
import { AirportField } from '@/components/trip/AirportField';
import { CurrencyField } from '@/components/trip/CurrencyField';
import { Button } from '@/components/ui/Button';
import { Card, RowsCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { useOnboarding } from '@/hooks/useOnboarding';
import { OnboardingStep } from './OnboardingStep';

export function Onboarding() {
  const { step, goOn, goBack, home, setHome, currency, setCurrency, finish } = useOnboarding();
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
      buttons: next,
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
      controls: (
        <RowsCard>
          <ListRow
            glyph={BellRing}
            title="One notification a drop"
            detail="And another only if it falls further."
          />
          <ListRow glyph={Ticket} title="Straight to the flight" detail="A tap opens it, ready to book." />
          <ListRow glyph={ShieldCheck} title="Nothing else" detail="No ads and no reminders." />
        </RowsCard>
      ),
      buttons: (
        <>
          <Button label="Turn on notifications" onPress={() => finish({ withNotifications: true })} />
          <Button kind="secondary" label="Not now" onPress={() => finish({ withNotifications: false })} />
        </>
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
