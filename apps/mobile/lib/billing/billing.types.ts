import type { PlanId } from '@fpt/core/accounts';
import type { User } from '@fpt/core/api';

export interface Plan {
  id: PlanId;
  name: string;
  days: number;
  /** As the seller words it. */
  price: string;
}

/** Where premium is bought. A purchase and a restore give the account, with its entitlement and expiry. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Rejects when the purchase is refused, and the account is then unchanged. One `purchaseId` buys once. */
  purchase(planId: PlanId, purchaseId: string): Promise<User>;
  restore(): Promise<User>;
}
