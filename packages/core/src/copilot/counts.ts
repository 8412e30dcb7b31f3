const COUNT_WORDS =
  `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty`.split(/\s+/);
const ORDINAL_WORDS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);

/** Pattern source for a small number: "3", "three". */
export const NUMERAL = `\\d{1,3}|${COUNT_WORDS.join('|')}`;
/** Pattern source for a small count: also "a" and "a couple of". */
export const COUNT = `${NUMERAL}|(?:a )?couple(?: of)?|an?`;
/** Pattern source for a day of the month in words: "fifth", "twenty first". */
export const SPELLED_ORDINAL = `(?:(?:twenty|thirty) (?:- )?)?(?:${ORDINAL_WORDS.join('|')})|thirtieth`;

export function numberOf(words: string): number {
  if (/^\d/.test(words)) return Number(words);
  if (words.includes('couple')) return 2;
  return words.startsWith('a') ? 1 : COUNT_WORDS.indexOf(words);
}

/** Of "21", "21st" or "twenty first". */
export function ordinalOf(words = ''): number {
  if (/^\d/.test(words)) return parseInt(words, 10);
  const tens =
    words.startsWith('thirty ') || words === 'thirtieth' ? 30 : words.startsWith('twenty ') ? 20 : 0;
  return tens + ORDINAL_WORDS.indexOf(words.slice(words.lastIndexOf(' ') + 1)) + 1;
}
