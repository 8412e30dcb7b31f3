import { budgetSchema, decimalsProblems } from '@fpt/core/alerts';
import {
  amountAtPosition,
  formatAmount,
  parseAmount,
  partyBudget,
  perPerson,
  type Currency,
} from '@fpt/core/money';
import type { Trip } from '@fpt/core/trips';

/** 150 in euros. */
const PRESET_SLIDER_POSITION = 100;

export interface TypedBudget {
  /** As typed. Neither the currency nor the party ever rewrites it. */
  budget: string;
  /** Whom the typed amount is for. The other amount follows from it. */
  budget_for: 'each' | 'all';
}

export type BudgetForm = TypedBudget & Pick<Trip, 'currency' | 'passengers'>;

/** Where the slider stands while no fare is known. */
export const presetBudget = (currency: Currency): number =>
  amountAtPosition(PRESET_SLIDER_POSITION, currency);

export const budgetOfEach = (amount: number, currency: Currency): TypedBudget => ({
  budget: formatAmount(amount, currency),
  budget_for: 'each',
});

export function readBudget({
  budget,
  budget_for,
  currency,
  passengers,
}: BudgetForm): { each: number; all: number } | { problem: string } {
  const typed = parseAmount(budget, currency);
  if ('problem' in typed) return typed;
  const { amount } = typed;
  const [problem] =
    budgetSchema.safeParse(amount).error?.issues ?? decimalsProblems('budget', amount, currency);
  if (problem) return { problem: problem.message };
  return budget_for === 'all'
    ? { each: perPerson(amount, passengers, currency), all: amount }
    : { each: amount, all: partyBudget(amount, passengers, currency) };
}
