import type { Topic } from './draft';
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

/** What a stretch of words was read as. "Round trip" is a `ticket`, and "after 9am" is `times`. */
export type Subject = Topic | 'ticket' | 'times';

/** A pattern over whole folded words, which are written with one space between them. */
export const phrase = (source: string): RegExp => new RegExp(`(?:${source})(?: |$)`, 'y');

/** A pattern for the words that lead up to a position. */
export const leadIn = (source: string): RegExp => new RegExp(` (?:${source}) $`);

export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

/** No lead-in is longer, and the cut keeps a long sentence from costing quadratic time. */
const LEAD_IN_CHARACTERS = 60;

/** Unread words with no more than these between them are reported as one phrase. */
const WITHIN_A_PHRASE = /^(?:(?:of|the|a|an|and|or|in|on|to|for|my|our|with|-|\/|,)(?: |$)){0,2}$/;

/**
 * A sentence's words, and the account of them. Each reader takes the words that it has understood, and doubts
 * those that it knows to matter but cannot read.
 */
export class Sentence {
  readonly tokens: readonly Token[];
  /** The topics that a doubt has left empty. */
  readonly unsettled = new Set<Topic>();
  private readonly claims: (Stretch & { subject: Subject })[] = [];
  private readonly subjects: (Subject | undefined)[] = [];
  private readonly doubts: (Stretch & { isPlace?: boolean })[] = [];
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

  /** Whether a full stop or the like is at `at`. Nothing is listed or qualified across one. */
  isFullStop(at: number): boolean {
    return /^[.!?]$/.test(this.tokens[at]?.typed ?? '');
  }

  hasCapital(at: number): boolean {
    return /^[A-Z]/.test(this.tokens[at]?.typed ?? '');
  }

  /** Whether the word is written as a name is: "Tom", but not "TOM". */
  isTitled(at: number): boolean {
    return /^[A-Z][a-z]/.test(this.tokens[at]?.typed ?? '');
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
    return pattern.test(this.lineBefore(at));
  }

  /** The stretch together with its lead-in, if it has that one. */
  withLead({ start, end }: Stretch, pattern: RegExp): Stretch {
    const lead = pattern.exec(this.lineBefore(start))?.[0];
    return { start: lead ? start - lead.trim().split(' ').length : start, end };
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

  takeAll(subject: Subject | undefined, pattern: RegExp): Match[] {
    const matches = this.findAll(pattern);
    this.take(subject, ...matches);
    return matches;
  }

  /** With no subject, the words are understood and set nothing. */
  take(subject: Subject | undefined, ...stretches: Stretch[]): void {
    for (const { start, end } of stretches) {
      this.words.fill(TAKEN, start, end);
      for (let at = start; at < end; at++) this.subjects[at] = subject;
      if (subject) this.claims.push({ start, end, subject });
    }
    if (stretches.length > 0) this.layOut();
  }

  respell(at: number, word: string): void {
    this.words[at] = this.tokens[at]!.word = word;
    this.layOut();
  }

  subjectAt(at: number): Subject | undefined {
    return this.subjects[at];
  }

  claimsOf(subject: Subject): Stretch[] {
    return this.claims.filter((claim) => claim.subject === subject);
  }

  /** Reports the words as unread, and leaves `topics` empty. */
  doubt(stretch: Stretch, ...topics: Topic[]): void {
    this.take(undefined, stretch);
    this.doubts.push(stretch);
    for (const topic of topics) this.unsettled.add(topic);
  }

  /** An unknown place is reported by itself, since picking an airport deals with it. */
  doubtPlace({ start, end }: Stretch, side: Topic): void {
    const place = { start, end, isPlace: true };
    this.doubt(place, side);
  }

  /** For a topic whose parts were each understood, and do not agree. */
  doubtAll(topic: Topic): void {
    for (const claim of this.claimsOf(topic)) this.doubt(claim, topic);
    this.unsettled.add(topic);
  }

  /** As typed and in order. A field that a doubt emptied is quoted with the words that touch it. */
  unreadPhrases(): string[] {
    const emptied = this.claims.filter(({ subject }) => this.unsettled.has(subject as Topic));
    const parts: typeof this.doubts = [...this.doubts, ...emptied];
    const phrases: typeof parts = [];
    for (const { start, end, isPlace } of parts.sort((a, b) => a.start - b.start)) {
      const last = phrases[phrases.length - 1];
      const gap = this.tokens.slice(last?.end, start).map(({ word }) => word);
      if (last && !last.isPlace && !isPlace && WITHIN_A_PHRASE.test(gap.join(' ')))
        last.end = Math.max(last.end, end);
      else phrases.push({ start, end, isPlace });
    }
    return [...new Set(phrases.map((stretch) => this.typed(stretch)))];
  }

  private lineBefore(at: number): string {
    const end = this.offsets[at] ?? this.line.length;
    return this.line.slice(Math.max(end - LEAD_IN_CHARACTERS, 0), end);
  }

  private layOut(): void {
    this.line = ` ${this.words.join(' ')} `;
    let offset = 1;
    this.offsets = this.words.map((word) => (offset += word.length + 1) - word.length - 1);
  }
}
