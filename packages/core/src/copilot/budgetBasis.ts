import { perPerson, type Currency } from '../money';
import type { Budget } from './budget';
import { currencyOf } from './currencyNames';
import type { CopilotDraft } from './draft';
import { speaksForSeveral } from './party';
import { leadIn, phrase, type Sentence } from './sentence';

/** What an amount pays for. */
export interface Basis {
  isEachWay: boolean;
  isEach: boolean;
  isInAll: boolean;
  /** "For both" tells of a party, even where none is counted. */
  isShared: boolean;
}

interface Context {
  /** The account's. */
  currency?: Currency;
  origin?: string[];
  passengers?: number;
  isBothWays?: boolean;
}

const EACH_WAY = phrase('(?:each|per) (?:way|leg|direction)|ew');
const EACH = phrase(
  'pp|p / p|p / person|(?:per|/) (?:person|head|ticket|seat|passenger|travell?er|adult|pax)|a (?:head|pop)|a ?piece|(?:for )?each of us',
);
const IN_ALL = phrase(
  '(?:in )?total|in all|altogether|overall|split (?:[2-9]|two|three|four) ways|(?:all )?together|combined|(?:for )?the lot',
);
const FOR_SEVERAL = phrase(
  'between us|(?:for )?the pair|for (?:all(?: of us| [2-9]| three| four| five| six)?|both|everyone|everybody)',
);
/** These speak of the amount only straight after it. */
const EACH_AFTER = phrase('(?:(?:max|tops|or less) )?(?:each|a (?:ticket|person|seat))');
const ALL_IN = phrase('all in');
const FOR_THE_PARTY = /^(?:(?:max|tops|budget) )?for(?: the| all| me and| myself and)?$/;
const SHARED_BY = leadIn('between(?: the| all| me and| myself and)?');

export function readBasis(sentence: Sentence): Basis {
  const amount = sentence.claimsOf('budget').pop();
  if (!amount) return { isEachWay: false, isEach: false, isInAll: false, isShared: false };
  const says = (pattern: RegExp) => sentence.takeAll('budget', pattern).length > 0;
  const isEachWay = says(EACH_WAY);
  const eachAfter = sentence.match(amount.end, EACH_AFTER);
  if (eachAfter) sentence.take('budget', eachAfter);
  const isEach = says(EACH) || eachAfter !== undefined;
  // "£300 for 2 people"
  const isForParty = sentence.claimsOf('party').some(({ start }) => {
    const ownFor = sentence.tokens[start]?.word === 'for' ? ['for'] : [];
    if (sentence.follows(start, SHARED_BY)) return true;
    return (
      start >= amount.end &&
      FOR_THE_PARTY.test([...sentence.wordsOf({ start: amount.end, end: start }), ...ownFor].join(' '))
    );
  });
  const isShared = says(FOR_SEVERAL);
  const isInAll = says(IN_ALL) || isShared || isForParty || !!sentence.match(amount.end, ALL_IN);
  return { isEachWay, isEach, isInAll: isInAll && !isEach, isShared };
}

/** The budget as an alert holds it: per person, for the whole trip, in a currency that the app has. */
export function budgetFields(
  sentence: Sentence,
  { value, mark }: Budget,
  { isEachWay, isEach, isInAll, isShared }: Basis,
  { currency: own, origin, passengers, isBothWays }: Context,
): Pick<CopilotDraft, 'budget' | 'currency' | 'party_amount'> {
  const currency = mark && currencyOf(mark, own, origin?.[0]);
  const isSharedByUnknown = passengers === undefined && (isShared || (isInAll && speaksForSeveral(sentence)));
  if (isSharedByUnknown) sentence.unsettled.add('party');
  const needsParty = value !== undefined && !isEach && sentence.unsettled.has('party');
  if ((mark && !currency) || needsParty) sentence.doubtAll('budget');
  if (value === undefined || sentence.unsettled.has('budget')) return { currency };

  const amount = isEachWay && isBothWays ? value * 2 : value;
  if (passengers === undefined || passengers === 1 || isEach) return { currency, budget: amount };
  if (!isInAll) return { currency, party_amount: amount };
  return { currency, budget: perPerson(amount, passengers, currency ?? own ?? 'EUR') };
}
