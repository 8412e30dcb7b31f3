/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ə: 'e',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const ACCENT_APOSTROPHE_OR_INVISIBLE = /[\u0300-\u036f\u02b9-\u02bf'`‘’\u00ad\u200b-\u200f\ufeff]/g;
// Spelled as ranges, since older Hermes has no \p{L}: Latin, then other alphabets, kana, Han and Hangul.
const NOT_A_WORD = /[^a-z0-9\u00df-\u00f6\u00f8-\u02af\u0370-\u1fff\u3040-\ud7ff]+/g;
const ALREADY_PLAIN = /^[A-Za-z]+(?: [A-Za-z]+)*$/;

/** Lower case without accents or apostrophes, with one space between words and none around them. */
export function foldText(text: string): string {
  if (ALREADY_PLAIN.test(text)) return text.toLowerCase();
  return text
    .replace(/´/g, '') // Typed for an apostrophe; normalising would turn it into a space.
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_APOSTROPHE_OR_INVISIBLE, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]!)
    .replace(NOT_A_WORD, ' ')
    .trim();
}

/** Words that place names spell either way, long form first. */
export const ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

/** One key for the ways a folded name is written: "saint louis" and "st louis", "la paz" and "lapaz". */
export function nameKey(folded: string): string {
  if (!folded.includes(' ')) return folded;
  return folded
    .split(' ')
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join('');
}
