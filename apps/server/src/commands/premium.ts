import { DAY_MS, toInstant } from '@fpt/core/dates';
import { endPremium, givePremium } from '../accounts/premium';
import { OperatorError } from '../errors';
import type { Services } from '../services';

const MAX_DAYS = 36_500;
const cleaned = (userId: string) => userId.trim().toLowerCase();
const noSuchUser = (userId: string) =>
  new OperatorError(`No user has the id ${userId}. The app shows it in Settings.`);

export async function grantPremium({ db, now }: Services, userId: string, daysText: string): Promise<void> {
  const days = Number(daysText);
  if (!(days > 0 && days <= MAX_DAYS))
    throw new OperatorError(`--days must be a number above 0, at most ${MAX_DAYS}.`);
  const until = now() + Math.round(days * DAY_MS);
  if (!(await givePremium(db, cleaned(userId), until, now()))) throw noSuchUser(userId);
  console.log(`${userId} is premium until ${toInstant(until)}.`);
}

export async function lapsePremium({ db, now }: Services, userId: string): Promise<void> {
  if (!(await endPremium(db, cleaned(userId), now()))) throw noSuchUser(userId);
  console.log(`${userId} is on the free plan.`);
}
