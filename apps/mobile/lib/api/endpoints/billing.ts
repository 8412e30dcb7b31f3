import type { PlanId } from '@fpt/core/accounts';
import type * as Api from '@fpt/core/api';
import { post } from './requests';

export const billingCalls = {
  purchase: (plan_id: PlanId) => post<Api.User>('/billing/purchase', { plan_id }),
  restorePurchases: () => post<Api.User>('/billing/restore'),
  simulateLapse: () => post<Api.User>('/demo/lapse'),
};
