import { findAirport } from '../../airports';
import { cityOf } from '../../airports/cities';
import type { Currency } from '../../money';
import { CABINS, STOP_LIMITS } from '../../trips';
import type { CopilotDraft, Topic } from '../draft';

type Fields = Partial<CopilotDraft>;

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

const LABELS: [RegExp, (...parts: string[]) => Fields][] = [
  [/^\?(.*)/, (names) => ({ unknown_places: names.split(' ?'), unread: names.split(' ?') })],
  [/^~(.*)/, (phrases) => ({ unread: phrases.split(' ~') })],
  [/^!(.*)/, (topics) => ({ unsettled: topics.split(' !') as Topic[] })],
  [/^(.*)>(.*)$/, (from, to) => ({ origin_codes: codesOf(from), dest_codes: codesOf(to) })],
  [/^back (.*)/, (days) => ({ return_from: spanOf(days)[0], return_to: spanOf(days)[1] })],
  [/^(\d+)(?:-(\d+))?n$/, (min, max = min) => ({ nights_min: Number(min), nights_max: Number(max) })],
  [/^on ([1-7]+)$/, (weekdays) => ({ depart_weekdays: [...weekdays].map(Number) })],
  [/^x(\d+)$/, (count) => ({ passengers: Number(count) })],
  [/^(\d+)h$/, (hours) => ({ max_hours: Number(hours) })],
  [/^times (.+)?\.\.(.+)?$/, (from, to) => ({ earliest_departure: from, latest_departure: to })],
  [/^bag$/, () => ({ checked_bag: true })],
  [/^one ticket$/, () => ({ no_self_transfer: true })],
  [/^(\d+-.*)$/, (days) => ({ date_from: spanOf(days)[0], date_to: spanOf(days)[1] })],
  [
    /^ask ([\d.]+)(?: ([A-Z]{3}))?$/,
    (amount, code) => ({ party_amount: Number(amount), currency: code as Currency }),
  ],
  [
    /^([\d.]+)? ?([A-Z]{3})?$/,
    (amount, code) => ({ budget: amount ? Number(amount) : undefined, currency: code as Currency }),
  ],
];

function fieldsOfLabel(label: string): Fields {
  const cabin = CABINS.find((name) => name === label);
  const stops = STOP_LIMITS.find((name) => name === label);
  if (cabin) return { cabin };
  if (stops) return { stops };
  const [pattern, read] = LABELS.find(([pattern]) => pattern.test(label))!;
  return read(...pattern.exec(label)!.slice(1));
}

/**
 * Reads lines of a sentence and its labels, with " | " between them. A field with no label must be absent.
 *
 *   LHR+ > BCN | 07-01..07-31 | back 08-02 | 80 EUR | first | direct     days are in 2027 unless they say
 *   7-10n | on 56 | x4 | 20h | times 08:00.. | bag | one ticket          nights, weekdays, party, deal-breakers
 *   ?Narnia | ~half term | !departure | ask 500 GBP                      unknown, unread, unsettled, each or in all
 */
export function labelled(table: string): { text: string; fields: Fields }[] {
  return table
    .trim()
    .split('\n')
    .map((line) => {
      const [text = '', ...labels] = line.trim().split(' | ');
      return { text, fields: Object.assign({ unread: [], unsettled: [] }, ...labels.map(fieldsOfLabel)) };
    });
}

/** The draft without its wording and its suggestions. */
export const fieldsOf = (draft: CopilotDraft): Fields => ({
  ...draft,
  raw_text: undefined,
  origin: undefined,
  destination: undefined,
  is_return: undefined,
  origin_suggestions: undefined,
  dest_suggestions: undefined,
});
