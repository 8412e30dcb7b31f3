const COUNT_WORDS = 'one two three four five six seven eight nine ten eleven twelve thirteen fourteen'.split(
  ' ',
);

/** Pattern source for a small count: "3", "three", "a", "a couple of". */
export const COUNT = `\\d{1,3}|(?:a )?couple(?: of)?|an?|${COUNT_WORDS.join('|')}`;

export function numberOf(words: string): number {
  if (words.includes('couple')) return 2;
  return /^\d/.test(words) ? Number(words) : Math.max(COUNT_WORDS.indexOf(words) + 1, 1);
}
