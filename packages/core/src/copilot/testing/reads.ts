import { expect, it } from 'vitest';
import { parseSentence, type SentenceContext } from '../index';
import { fieldsOf, labelled } from './labels';

/** A Wednesday. */
export const TODAY = '2027-01-06';

/** One test for each line of a table of labelled sentences. */
export function reads(table: string, context: Partial<SentenceContext> = {}): void {
  it.each(labelled(table))('$text', ({ text, fields }) => {
    expect(fieldsOf(parseSentence(text, { today: TODAY, ...context }))).toEqual(fields);
  });
}
