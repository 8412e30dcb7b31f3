import { Redirect } from 'expo-router';
import { AfterOnboarding } from '@/components/onboarding/AfterOnboarding';

export default function OnboardingScreen() {
  return (
    <AfterOnboarding>
      <Redirect href="/" />
    </AfterOnboarding>
  );
}
