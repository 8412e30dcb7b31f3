import { todayAt } from '@fpt/core/trips';
import { useEffect, useMemo, useState } from 'react';
import { chipsOf } from '@/lib/copilot/chips';
import { editsThatHold, formOfSentence } from '@/lib/copilot/form';
import type { LoadedParser } from '@/lib/copilot/sentenceParser';
import { usePreferences } from '@/lib/stores/account';
import { readAlertForm, type AlertForm } from '@/lib/trips/form';
import { useNow } from './useNow';

/** All that the user has put into the Copilot sheet. */
export interface CopilotEntry {
  sentence: string;
  edits: Partial<AlertForm>;
}

export const BLANK_ENTRY: CopilotEntry = { sentence: '', edits: {} };
const TYPING_PAUSE_MS = 600;

function useIsTyping(sentence: string): boolean {
  const [settled, setSettled] = useState(sentence);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(sentence), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [sentence]);
  return settled !== sentence;
}

/** Turns the entry into an alert's form. It makes no request. */
export function useCopilot(
  parser: LoadedParser | undefined,
  { sentence, edits }: CopilotEntry,
  onChange: (entry: CopilotEntry) => void,
) {
  const { home_airport_code, currency } = usePreferences();
  const now = useNow();
  const homeToday = todayAt(home_airport_code ?? undefined, now);
  const read = useMemo(
    () => (text: string) => {
      const first = parser?.parse(text, { today: homeToday });
      // "Tomorrow" is by the date at the origin, which only a first reading can tell.
      const today = first?.origin_codes ? todayAt(first.origin_codes[0], now) : homeToday;
      return today === homeToday ? first : parser?.parse(text, { today });
    },
    [parser, homeToday, now],
  );
  const said = useMemo(() => read(sentence), [read, sentence]);
  const isTyping = useIsTyping(sentence);
  useEffect(() => parser?.warmUp(), [parser]);

  const saidForm = formOfSentence(said, currency);
  const form = { ...saidForm, ...edits };
  const { fields, errors } = readAlertForm(form, now);
  const today = todayAt(form.origin_codes[0], now);
  const lacksPlace = form.origin_codes.length === 0 || form.dest_codes.length === 0;
  const isPlacePicked = !lacksPlace && Boolean(edits.origin_codes ?? edits.dest_codes);

  return {
    form,
    fields,
    today,
    chips: chipsOf(form, errors, today),
    isTooLong: said?.too_long === true,
    // Create would put the home airport in place of an origin that was named but not found.
    needsOrigin: form.origin_codes.length === 0 && said?.unknown_places !== undefined,
    // Half a word is not yet an unknown place.
    unknownPlaces: isTyping || isPlacePicked ? [] : (said?.unknown_places ?? []),
    type(text: string) {
      const hasEdits = Object.keys(edits).length > 0;
      onChange({
        sentence: text,
        edits: hasEdits ? editsThatHold(edits, saidForm, formOfSentence(read(text), currency)) : edits,
      });
    },
    edit: (change: Partial<AlertForm>) => onChange({ sentence, edits: { ...edits, ...change } }),
  };
}
