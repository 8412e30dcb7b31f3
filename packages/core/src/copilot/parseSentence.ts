import { readBareBudget, readPrice } from './budget';
import { budgetFields, readBasis } from './budgetBasis';
import { readDealBreakers, withoutTimesOfOneLeg } from './dealBreakers';
import { TOPIC_FIELDS, type CopilotDraft, type DraftFields, type Topic } from './draft';
import { readCabin, readLoneCabin, readStops, readTicketKind } from './options';
import { countParty, speaksForSeveral } from './party';
import { readPartyMembers } from './partyMembers';
import { readRoute } from './route';
import { Sentence } from './sentence';
import { readTravelDates } from './travelDates';
import { mendTypos } from './typos';
import { doubtLeftovers } from './unread';
import type { Currency } from '../money';

export const MAX_SENTENCE_LENGTH = 500;

/** These count from the departure, as in "back Sunday". */
const RETURN_DAYS: (keyof DraftFields)[] = ['return_from', 'return_to'];

export interface SentenceContext {
  /** `YYYY-MM-DD` */
  today: string;
  /** The account's, which settles a sign that several currencies share. */
  currency?: Currency;
}

/** Reads an alert from one typed English sentence, by rules alone. Every word is either read or reported. */
export function parseSentence(text: string, context: SentenceContext): CopilotDraft {
  if (text.length > MAX_SENTENCE_LENGTH) return { raw_text: text, too_long: true, unread: [], unsettled: [] };

  // Each reader takes its words away from the later ones, so the surest go first: the 20 of
  // "July 20 euros" is money, and the "to" of "3 to 9 March" leads to no place.
  const sentence = new Sentence(text);
  mendTypos(sentence);
  const dealBreakers = readDealBreakers(sentence);
  const stops = readStops(sentence);
  const namedCabin = readCabin(sentence);
  const isReturn = readTicketKind(sentence);
  const members = readPartyMembers(sentence);
  const marked = readPrice(sentence);
  const dates = readTravelDates(sentence, context.today, isReturn);
  const price = marked?.value === undefined ? { ...marked, ...readBareBudget(sentence) } : marked;
  const passengers = countParty(sentence, members);
  const basis = readBasis(sentence);
  const cabin = readLoneCabin(sentence, namedCabin);
  const { suggestions, ...route } = readRoute(sentence);
  doubtLeftovers(sentence);

  const isBothWays = dates.is_return ?? (basis.isEachWay || undefined);
  const draft: Omit<CopilotDraft, 'unread' | 'unsettled'> = {
    raw_text: text,
    ...route,
    ...dates,
    is_return: isBothWays,
    ...(isBothWays ? withoutTimesOfOneLeg(sentence, dealBreakers) : dealBreakers),
    passengers,
    ...budgetFields(sentence, price, basis, {
      ...context,
      passengers,
      isBothWays,
      origin: route.origin_codes,
    }),
    cabin,
    stops,
    origin_suggestions: suggestions.origin(sentence.unsettled.has('origin')),
    dest_suggestions: suggestions.destination(sentence.unsettled.has('destination')),
  };
  // "We" is not the default of one traveller. This comes last, so that the budget stands as it was typed.
  if (passengers === undefined && speaksForSeveral(sentence)) sentence.unsettled.add('party');
  return settle(draft, sentence);
}

/** Empties every topic that is in doubt, and what was worked out from it. */
function settle(draft: Omit<CopilotDraft, 'unread' | 'unsettled'>, sentence: Sentence): CopilotDraft {
  const unsettled = new Set(sentence.unsettled);
  const hasReturnDays = draft.return_from !== undefined;
  if (unsettled.has('departure') && hasReturnDays) unsettled.add('return');
  if (draft.is_return && !(hasReturnDays && draft.return_to) && draft.nights_min === undefined)
    unsettled.add('return');
  if (draft.party_amount !== undefined) unsettled.add('budget');

  const emptied = new Set<string>([...sentence.unsettled].flatMap((topic) => TOPIC_FIELDS[topic]));
  if (unsettled.has('departure')) for (const field of RETURN_DAYS) emptied.add(field);
  const said = Object.entries(draft).filter(([field, value]) => value !== undefined && !emptied.has(field));
  return {
    ...(Object.fromEntries(said) as typeof draft),
    unread: sentence.unreadPhrases(),
    unsettled: (Object.keys(TOPIC_FIELDS) as Topic[]).filter((topic) => unsettled.has(topic)),
  };
}
