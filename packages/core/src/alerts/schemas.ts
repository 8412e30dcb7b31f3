import * as z from 'zod';
import { CURRENCIES, fitsDecimals, formatAmount, MAX_BUDGET, type Currency } from '../money';
import { tripProblems, tripRequestSchema, tripSchema, type Problem, type Trip } from '../trips';

export const budgetSchema = z
  .number('The budget must be a number.')
  .positive('The budget must be more than 0.')
  .max(MAX_BUDGET, `The budget is at most ${formatAmount(MAX_BUDGET, 'EUR')}.`);

export const alertFieldsSchema = tripSchema.extend({ max_price: budgetSchema });
export type AlertFields = z.output<typeof alertFieldsSchema>;

const createdViaSchema = z.enum(['form', 'copilot']);
export type CreatedVia = z.output<typeof createdViaSchema>;
const chosenStatusSchema = z.enum(['active', 'paused']);

export const newAlertSchema = tripRequestSchema.extend({
  max_price: budgetSchema,
  id: z.uuid('The id must be a UUID.').toLowerCase().optional(),
  created_via: createdViaSchema.default('form'),
  status: chosenStatusSchema.default('active'),
  /** True for an alert that existed under another account, whose dates may have begun or passed since. */
  restored: z.boolean().optional(),
  /** For an alert saved again under a new account, so that a drop it told of is not told twice. */
  already_notified_price: budgetSchema.nullish(),
});
export type NewAlert = z.input<typeof newAlertSchema>;

export const alertChangeSchema = alertFieldsSchema
  .extend({ created_via: createdViaSchema, status: chosenStatusSchema, last_notified_price: z.null() })
  .partial();
export type AlertChange = z.output<typeof alertChangeSchema>;

export const decimalsProblems = (field: string, amount: number, currency: Currency): Problem[] =>
  fitsDecimals(amount, currency)
    ? []
    : [{ field, message: `${currency} has ${CURRENCIES[currency].decimals || 'no'} decimals.` }];

export const alertProblems = (fields: AlertFields, now: number, saved?: Trip): Problem[] => [
  ...tripProblems(fields, now, saved),
  ...decimalsProblems('max_price', fields.max_price, fields.currency),
];
