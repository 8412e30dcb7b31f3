import { findAirport } from '@fpt/core/airports';
import { currencyOfCountry, isCurrency, type Currency } from '@fpt/core/money';
import { getLocales } from 'expo-localization';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { askForNotifications } from '@/lib/notifications/actions';
import { changePreferences } from '@/lib/preferences';
import { useAccount } from '@/lib/stores/account';

function localCurrency(): Currency {
  const code = getLocales()[0].currencyCode ?? '';
  return isCurrency(code) ? code : 'EUR';
}

export function useOnboarding() {
  const [step, setStep] = useState(0);
  const [home, setHome] = useState<string[]>([]);
  const [chosenCurrency, setCurrency] = useState<Currency>();
  const homeCountry = findAirport(home[0] ?? '')?.country_code ?? '';
  const currency = chosenCurrency ?? currencyOfCountry(homeCountry) ?? localCurrency();

  // Android's back button turns back a step before it leaves the app.
  useEffect(() => {
    if (Platform.OS !== 'android' || step === 0) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(step - 1);
      return true;
    });
    return () => subscription.remove();
  }, [step]);

  function finish({ withNotifications }: { withNotifications: boolean }) {
    // Not awaited: a browser's prompt can stay unanswered for ever.
    if (withNotifications) void askForNotifications();
    changePreferences({ home_airport_code: home[0] ?? null, currency });
    useAccount.setState({ isOnboarded: true });
  }

  return {
    step,
    goOn: () => setStep(step + 1),
    goBack: () => setStep(step - 1),
    home,
    setHome,
    currency,
    setCurrency,
    finish,
  };
}
