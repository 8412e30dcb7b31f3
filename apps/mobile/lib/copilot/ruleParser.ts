import { parseSentence } from '@fpt/core/copilot';
import type { LoadedParser } from './sentenceParser';

/** Reaches every table of names that the parser builds on first use. */
const THROWAWAY =
  'Direct business flights from London Gatwick or Portland Maine or Sidney to Wakanda, 1-15 July, back next month, under €80';

export const ruleParser: LoadedParser = {
  parse: parseSentence,
  warmUp: () => void parseSentence(THROWAWAY, { today: '2027-01-01' }),
};
