import { findAirport } from '../../airports';
import { cityOf } from '../../airports/cities';
import { CABINS, STOP_LIMITS } from '../../trips';
import type { CopilotDraft } from '../draft';

type Fields = Omit<CopilotDraft, 'raw_text' | 'origin' | 'destination'>;

/** "LHR+" is every airport of that airport's city. */
function codesOf(label = ''): string[] | undefined {
  const codes = label.split(' ').filter(Boolean);
  if (codes.length === 0) return undefined;
  return codes.flatMap((code) => (code.endsWith('+') ? cityOf(findAirport(code.slice(0, 3))!).codes : code));
}

function spanOf(label: string): (string | undefined)[] {
  const [from = '', to = from] = label.split('..');
  return [from, to].map((day) => (day.length === 5 ? `2027-${day}` : day || undefined));
}

function fieldsOfLabel(label: string): Fields {
  const cabin = CABINS.find((name) => name === label);
  const stops = STOP_LIMITS.find((name) => name === label);
  if (cabin) return { cabin };
  if (stops) return { stops };
  if (label.startsWith('?')) return { unknown_places: label.slice(1).split(' ?') };
  if (label.includes('>')) {
    const [origin_codes, dest_codes] = label.split('>').map(codesOf);
    return { origin_codes, dest_codes };
  }
  if (label.includes('-')) {
    const [from, to] = spanOf(label.replace('back ', ''));
    return label.startsWith('back') ? { return_from: from, return_to: to } : { date_from: from, date_to: to };
  }
  const [, amount, currency] = /^([\d.]*) ?([A-Z]{3})?$/.exec(label)!;
  return { budget: amount ? Number(amount) : undefined, currency: currency as Fields['currency'] };
}

/**
 * Reads lines of `sentence | LHR+ > BCN | 07-01..07-31 | back 08-02 | 80 EUR | first | direct | ?Narnia`.
 * Days are in 2027 unless they say otherwise, and a field with no label must be absent.
 */
export function labelled(table: string): { text: string; fields: Fields }[] {
  return table
    .trim()
    .split('\n')
    .map((line) => {
      const [text = '', ...labels] = line.trim().split(' | ');
      return { text, fields: Object.assign({}, ...labels.map(fieldsOfLabel)) };
    });
}

/** The draft without its wording. */
export const fieldsOf = (draft: CopilotDraft): Partial<CopilotDraft> => ({
  ...draft,
  raw_text: undefined,
  origin: undefined,
  destination: undefined,
});
