import { parseSentence } from '@fpt/core/copilot';
import { describe, expect, it } from 'vitest';
import { draftOfForm, editsThatHold, emptyForm, fieldsOfSentence } from './form';

const parse = (text: string) => parseSentence(text, { today: '2027-01-06', currency: 'EUR' });
const formOf = (text: string) => ({ ...emptyForm('EUR'), ...fieldsOfSentence(parse(text), 'EUR') });

describe('an edited chip', () => {
  it.each([
    [{ cabin: 'first' }, 'to Rome', 'to Rome in May', true],
    [{ cabin: 'first' }, 'to Rome', 'to Rome in economy', false],
    [{ depart_from: '2027-05-03' }, 'to Rome in May', 'to Rome in May und', true],
    [{ dest_codes: ['MAD'] }, 'to Spain', 'to Spain in May', true],
    [{ dest_codes: ['MAD'] }, 'to Spain', 'to Italy', false],
    [{ dest_codes: ['NBO'] }, 'to Wakanda', 'to Narnia', false],
    [{ budget: '900', budget_for: 'all' }, 'for 4, €900', 'for 4, €1200', false],
  ] as const)('%j made over %j, under %j: %s', (edits, before, now, holds) => {
    expect(editsThatHold(edits, parse(before), parse(now), 'EUR')).toEqual(holds ? edits : {});
  });
});

describe('the draft that opens the form', () => {
  it('leaves an origin that was not said to the home airport, and one that was not found blank', () => {
    expect(draftOfForm(formOf('to Rome'), false)).not.toHaveProperty('origin_codes');
    expect(draftOfForm(formOf('Narnia to Rome'), true).origin_codes).toEqual([]);
  });

  it('keeps a return that has no dates from becoming one way', () => {
    expect(draftOfForm(formOf('round trip in June'), false)).toMatchObject({
      return_from: '',
      return_to: '',
    });
    expect(draftOfForm(formOf('in June for a week'), false)).toMatchObject({
      return_from: null,
      nights_min: 7,
    });
  });
});
