import { readBareBudget, readPrice } from './budget';
import type { CopilotDraft } from './draft';
import { readCabin, readStops, skipOtherCounts } from './options';
import { readRoute } from './route';
import { Sentence } from './sentence';
import { readTravelDates } from './travelDates';

export const MAX_SENTENCE_LENGTH = 500;

/** Reads an alert from one typed English sentence, by rules alone. `today` is `YYYY-MM-DD`. */
export function parseSentence(text: string, context: { today: string }): CopilotDraft {
  if (text.length > MAX_SENTENCE_LENGTH) return { raw_text: text, too_long: true };

  // Each reader takes its words away from the later ones, so the surest go first: the 20 of
  // "July 20 euros" is money, and the "to" of "3 to 9 March" leads to no place.
  const sentence = new Sentence(text);
  const stops = readStops(sentence);
  skipOtherCounts(sentence);
  const price = readPrice(sentence);
  const dates = readTravelDates(sentence, context.today);
  const budget = price.budget ?? readBareBudget(sentence);
  const cabin = readCabin(sentence);
  const route = readRoute(sentence);

  const fields: Partial<CopilotDraft> = { ...route, ...dates, ...price, budget, cabin, stops };
  const said = Object.entries(fields).filter(([, value]) => value !== undefined);
  return { raw_text: text, ...Object.fromEntries(said) };
}
