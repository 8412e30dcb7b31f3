import { todayAt } from '@fpt/core/trips';
import { useEffect, useMemo } from 'react';
import {
  chipsOf,
  isInDoubt,
  suggestionsOf,
  unknownPlacesOf,
  unreadOf,
  type Reading,
} from '@/lib/copilot/chips';
import { setEdits, useCopilotEntry } from '@/lib/copilot/entry';
import { draftOfForm, editsThatHold, emptyForm, fieldsOfSentence } from '@/lib/copilot/form';
import type { LoadedParser } from '@/lib/copilot/sentenceParser';
import { usePreferences } from '@/lib/stores/account';
import { readAlertForm, type AlertForm } from '@/lib/trips/form';
import { useNow } from './useNow';
import { useSettled } from './useSettled';

const TYPING_PAUSE_MS = 600;

/** Turns the entry into an alert's form. It makes no request. */
export function useCopilot(parser: LoadedParser | undefined) {
  const { sentence, edits, editedOver } = useCopilotEntry((state) => state.entry);
  const { home_airport_code, currency } = usePreferences();
  const now = useNow();
  const isTyping = useSettled(sentence, TYPING_PAUSE_MS) !== sentence;
  useEffect(() => parser?.warmUp(), [parser]);

  const readings = useMemo(() => {
    if (!parser || sentence.trim() === '') return undefined;
    function parse(text: string) {
      const homeToday = todayAt(home_airport_code ?? undefined, now);
      const first = parser!.parse(text, { today: homeToday, currency });
      // "Tomorrow" is by the date at the origin, which only a first reading can tell.
      const today = first.origin_codes ? todayAt(first.origin_codes[0], now) : homeToday;
      return today === homeToday ? first : parser!.parse(text, { today, currency });
    }
    const saidBefore = parse(editedOver);
    function readingOf(text: string): Reading {
      const said = parse(text);
      const read = fieldsOfSentence(said, currency);
      const held = editsThatHold(edits, saidBefore, said, currency);
      return { said, read, edits: held, form: { ...emptyForm(currency), ...read, ...held } };
    }
    const whole = readingOf(sentence);
    const endsUnread = whole.said.unread.some((phrase) => sentence.endsWith(phrase));
    return { whole, butLastWord: endsUnread ? readingOf(sentence.replace(/\S+$/, '')) : whole };
  }, [parser, sentence, edits, editedOver, home_airport_code, currency, now]);

  if (!readings || readings.whole.said.too_long) return { sentence, isTooLong: readings !== undefined };

  const { whole } = readings;
  // Half a word must not empty the chip beside it. Confirm still goes by the whole sentence.
  const shown = isTyping ? readings.butLastWord : whole;
  const today = todayAt(shown.form.origin_codes[0], now);
  const { fields, errors } = readAlertForm(whole.form, now);
  const toCheck = chipsOf(whole, errors, today).filter(({ name, error }) => error ?? isInDoubt(whole, name));
  const unread = unreadOf(whole);
  const unknownPlaces = unknownPlacesOf(shown);

  return {
    sentence,
    isTooLong: false,
    view: {
      form: shown.form,
      chips: chipsOf(shown, shown === whole ? errors : readAlertForm(shown.form, now).errors, today),
      suggestions: suggestionsOf(shown),
      unknownPlaces,
      unread: unreadOf(shown).filter((phrase) => !unknownPlaces.includes(phrase)),
      edit: (change: Partial<AlertForm>) => setEdits({ ...whole.edits, ...change }),
    },
    outcome: {
      form: whole.form,
      /** Set when the alert can be saved as it stands. */
      fields: unread.length === 0 && toCheck.length === 0 ? fields : undefined,
      draft: draftOfForm(whole.form, isInDoubt(whole, 'From')),
      unread,
      toCheck: toCheck.map(({ name }) => name),
    },
  };
}

export type CopilotView = NonNullable<ReturnType<typeof useCopilot>['view']>;
export type CopilotOutcome = NonNullable<ReturnType<typeof useCopilot>['outcome']>;
