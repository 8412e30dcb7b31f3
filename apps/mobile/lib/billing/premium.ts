import type { PlanId } from '@fpt/core/accounts';
import type { User } from '@fpt/core/api';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { newId } from '@/lib/device/newId';
import { receiveUser, useAccount } from '@/lib/stores/account';
import { sync } from '@/lib/sync/sync';
import type { Billing } from './billing.types';
import { localBilling } from './localBilling';

const billing: Billing = localBilling;

function adopt(user: User): User {
  receiveUser(user);
  // A lapse pauses alerts and a purchase resumes them, so the list is fetched again.
  void sync();
  return user;
}

export const getPlans = () => billing.getPlans();

const expiryNow = () => useAccount.getState().user?.premium_expires_at;

/** A purchase that got no answer, and so may have been made, with the end of premium before it. */
let unanswered: { id: string; expiryBefore: string | null | undefined } | undefined;

/** Until the account shows that it went through, another try is the same purchase. */
export async function buyPlan(planId: PlanId): Promise<void> {
  if (!unanswered || unanswered.expiryBefore !== expiryNow())
    unanswered = { id: newId(), expiryBefore: expiryNow() };
  try {
    adopt(await billing.purchase(planId, unanswered.id));
    unanswered = undefined;
    countEvent('purchase_made');
  } catch (error) {
    countEvent('purchase_failed');
    throw error;
  }
}

export function restorePremium(): Promise<User> {
  countEvent('restore_run');
  return billing.restore().then(adopt);
}

/** Demo mode only. */
export const endPremium = (): Promise<User> => api.simulateLapse().then(adopt);
