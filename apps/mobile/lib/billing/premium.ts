import type { PlanId } from '@fpt/core/accounts';
import type { User } from '@fpt/core/api';
import { countEvent } from '@/lib/analytics';
import { api } from '@/lib/api/endpoints';
import { receiveUser } from '@/lib/stores/account';
import { sync } from '@/lib/sync/sync';
import type { Billing } from './billing.types';
import { localBilling } from './localBilling';

const billing: Billing = localBilling;

function adopt(user: User): User {
  receiveUser(user);
  // A lapse pauses alerts, so the list is fetched again.
  void sync();
  return user;
}

export const getPlans = () => billing.getPlans();

export async function buyPlan(planId: PlanId): Promise<void> {
  try {
    adopt(await billing.purchase(planId));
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
