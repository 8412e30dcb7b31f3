import { foldText } from '../airports';
import { SHORTHAND } from './shorthand';

export interface Token {
  /** Folded, and never empty or with a space. Arrows read "to", dashes "-" and other punctuation ",". */
  word: string;
  typed: string;
  /** Whether it follows the token before with no space between. */
  attached: boolean;
}

// Spelled as ranges, since older Hermes has no \p{L}.
const LETTER = '[a-z\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\u3040-\\ud7ff]';
const ARROW = '<?[-=]+>|[→⇒➔➜➡⟶↔⇄>]';
const DASH = '[-\\u2010-\\u2015\\u2212]+';
const TOKEN = new RegExp(
  [
    '\\d{4}-\\d\\d?-\\d\\d?(?!\\d)',
    '\\d\\d?-\\d\\d?-20\\d\\d(?!\\d)',
    // "14.6." is a day, where "14.6" is an amount.
    '\\d\\d?\\.(?:0?[1-9]|1[0-2])\\.(?!\\d)',
    // Also "9 th", but not the "1 St" of "May 1 St Louis".
    `\\d\\d?(?:st| ?(?:nd|rd|th))(?!${LETTER})`,
    '2(?:nite|morr?ow?)\\b',
    // The year of "March '27"
    "['’][2-4]\\d(?!\\d)",
    "\\d+(?:(?:[./:'’]|,(?!\\d{4}))\\d+)*",
    `(?:r/t|t/r|o/w|e/w|w/c|b/w|b4(?!\\d))(?!${LETTER})`,
    // "w/" and "w/o"
    `w/(?:o(?:ut)?(?!${LETTER}))?`,
    // "L.A." and "D.C."
    `[a-z](?:\\.[a-z])+(?!${LETTER})\\.?`,
    `${LETTER}+(?:['’]${LETTER}+)*`,
    '\\+/?-',
    ARROW,
    DASH,
    '[€£$¥₹₩₺฿₽₪₱₫<≤±/&+%,:;!?]',
    // Any other currency's sign, so that its amount is not taken for the account's currency.
    '[¢\\u20a0-\\u20c0]',
    '\\.(?![\\d.]|$)',
  ].join('|'),
  'gi',
);
/** As pasted from a chat: ":smile:". */
const EMOJI_NAME = /\B:[a-z_]{3,}:(?![a-z\d])/g;
/** The dots of "12.-15. March" end nothing, where that of "for 2. March" does. */
const DOTTED_DAY =
  /(\b(?:for|of|under|below|max|x) )?\b\d\d?\.(?= ?(?:[-–] ?\d\d?\. ?)?(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)(?:[a-z]*(?:ary|ber)|ch|il|e|y|ust|t)?\b)/gi;
const IS_ARROW = new RegExp(`^(?:${ARROW})$`);
const IS_DASH = new RegExp(`^${DASH}$`);
const HAS_LETTER = new RegExp(LETTER, 'i');
/** The full stop of "St. Louis" or "Sept. 3" ends nothing. */
const ABBREVIATION =
  /^(?:ste?|ft|mt|rs|kr|max|approx|jan|feb|mar|apr|ju[nl]|aug|sept?|oct|nov|dec|mon|tues?|wed|thu|thurs?|fri|sat|incl|[a-z])$/;
/** Nor does the colon of "From: Paris". */
const LABEL =
  /^(?:from|to|origin|destination|out|dep|ret|depart|departing|leaving|return|returning|back|budget|max|price|under)$/;

function wordOf(typed: string): string {
  const meaning = SHORTHAND.get(typed.toLowerCase());
  if (meaning) return meaning;
  if (/^['’]/.test(typed)) return `20${typed.slice(1)}`;
  if (HAS_LETTER.test(typed)) return foldText(typed).replace(/ /g, '');
  if (IS_ARROW.test(typed)) return 'to';
  return IS_DASH.test(typed) ? '-' : typed;
}

export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  const plain = text
    .normalize('NFKC')
    .replace(EMOJI_NAME, ' ')
    .replace(DOTTED_DAY, (day, counted) => (counted ? day : day.slice(0, -1)));
  let lastEnd = -1;
  for (const { 0: typed, index } of plain.matchAll(TOKEN)) {
    const word = wordOf(typed);
    const before = tokens[tokens.length - 1]?.word ?? '';
    // "Leeds to... Faro"
    const isPause = before === 'to' && index > lastEnd;
    if (
      !word ||
      (typed === '.' && (isPause || ABBREVIATION.test(before))) ||
      (typed === ':' && LABEL.test(before))
    )
      continue;
    tokens.push({ word, typed, attached: index === lastEnd });
    lastEnd = index + typed.length;
  }
  return tokens;
}
