import { accountCalls } from './account';
import { alertCalls } from './alerts';
import { billingCalls } from './billing';
import { browseCalls } from './browse';
import { handoffCalls } from './handoff';

export const api = { ...accountCalls, ...alertCalls, ...billingCalls, ...browseCalls, ...handoffCalls };
