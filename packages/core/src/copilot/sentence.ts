import { tokenise, type Token } from './tokens';

/** Stands for a word that a reader has taken. */
const TAKEN = '#';

/** Tokens from `start` up to, and not including, `end`. */
export interface Stretch {
  start: number;
  end: number;
}

export interface Match extends Stretch {
  groups: (string | undefined)[];
}

/** A pattern over whole folded words, which are written with one space between them. */
export const phrase = (source: string): RegExp => new RegExp(`(?:${source})(?: |$)`, 'y');

/** A pattern for the words that lead up to a position. */
export const leadIn = (source: string): RegExp => new RegExp(` (?:${source}) $`);

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** No lead-in is longer, and the cut keeps a long sentence from costing quadratic time. */
const LEAD_IN_CHARACTERS = 60;

/** A sentence's words, from which each reader takes those that it has understood. */
export class Sentence {
  readonly tokens: readonly Token[];
  private readonly hasLowerCase: boolean;
  private readonly words: string[];
  private line = '';
  private offsets: number[] = [];

  constructor(text: string) {
    this.tokens = tokenise(text);
    this.hasLowerCase = /[a-z]/.test(text);
    this.words = this.tokens.map(({ word }) => word);
    this.layOut();
  }

  get length(): number {
    return this.words.length;
  }

  get hasTakenWords(): boolean {
    return this.words.includes(TAKEN);
  }

  /** Empty beyond either end. */
  word(at: number): string {
    return this.words[at] ?? '';
  }

  /** Whether the word looks like a code: short and in capitals, where the rest of the sentence is not. */
  standsOut(at: number): boolean {
    return this.hasLowerCase && /^[A-Z]{2,3}$/.test(this.tokens[at]?.typed ?? '');
  }

  /** Whether the word is where a route's end would be: "to MYR", "JAN to". */
  isBesideRouteWord(at: number): boolean {
    return this.word(at + 1) === 'to' || this.word(at - 1) === 'to' || this.word(at - 1) === 'from';
  }

  wordsOf({ start, end }: Stretch): string[] {
    return this.words.slice(start, end);
  }

  typed({ start, end }: Stretch): string {
    const spaced = this.tokens
      .slice(start, end)
      .map(({ typed, attached }) => (attached ? typed : ` ${typed}`));
    return spaced.join('').trim();
  }

  match(start: number, pattern: RegExp): Match | undefined {
    pattern.lastIndex = this.offsets[start] ?? this.line.length;
    const found = pattern.exec(this.line);
    if (!found) return undefined;
    return { start, end: start + found[0].split(' ').length - 1, groups: found.slice(1) };
  }

  follows(at: number, pattern: RegExp): boolean {
    const end = this.offsets[at] ?? this.line.length;
    return pattern.test(this.line.slice(Math.max(end - LEAD_IN_CHARACTERS, 0), end));
  }

  /** Matches from left to right, none overlapping another. */
  findAll(pattern: RegExp): Match[] {
    const matches: Match[] = [];
    for (let at = 0; at < this.length;) {
      const match = this.match(at, pattern);
      if (match) matches.push(match);
      at = match?.end ?? at + 1;
    }
    return matches;
  }

  takeAll(pattern: RegExp): Match[] {
    const matches = this.findAll(pattern);
    this.take(...matches);
    return matches;
  }

  take(...stretches: Stretch[]): void {
    for (const { start, end } of stretches) this.words.fill(TAKEN, start, end);
    if (stretches.length > 0) this.layOut();
  }

  private layOut(): void {
    this.line = ` ${this.words.join(' ')} `;
    let offset = 1;
    this.offsets = this.words.map((word) => (offset += word.length + 1) - word.length - 1);
  }
}
