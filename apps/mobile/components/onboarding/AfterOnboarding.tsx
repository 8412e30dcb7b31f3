import type { ReactNode } from 'react';
import { useAccount } from '@/lib/stores/account';
import { Onboarding } from './Onboarding';

/** A newcomer who came by a link is onboarded in place, and then gets what the link was for. */
export function AfterOnboarding({ children }: { children: ReactNode }) {
  return useAccount((state) => state.isOnboarded) ? children : <Onboarding />;
}
