import { isCurrency, type Currency } from '@fpt/core/money';
import { getLocales } from 'expo-localization';
import { useState } from 'react';
import { askForNotifications, changePreferences } from '@/lib/preferences';
import { useAccount } from '@/lib/stores/account';

function localCurrency(): Currency {
  const code = getLocales()[0].currencyCode ?? '';
  return isCurrency(code) ? code : 'EUR';
}

export function useOnboarding() {
  const [step, setStep] = useState(0);
  const [home, setHome] = useState<string[]>([]);
  const [currency, setCurrency] = useState(localCurrency);

  function finish({ withNotifications }: { withNotifications: boolean }) {
    // Not awaited: a browser's prompt can stay unanswered for ever.
    if (withNotifications) void askForNotifications();
    changePreferences({ home_airport_code: home[0] ?? null, currency });
    useAccount.setState({ isOnboarded: true });
  }

  return { step, setStep, home, setHome, currency, setCurrency, finish };
}
