import type { PlanId } from '@fpt/core/accounts';
import type * as Api from '@fpt/core/api';
import { post } from './requests';

export const billingCalls = {
  purchase: (plan_id: PlanId, purchase_id: string) =>
    post<Api.User>('/billing/purchase', { plan_id, purchase_id }),
  restorePurchases: () => post<Api.User>('/billing/restore'),
  simulateLapse: () => post<Api.User>('/demo/lapse'),
};
