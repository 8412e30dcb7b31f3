/** What the user has put into Copilot. It outlasts the sheet and the Paywall, and is never stored or sent. */
import { create } from 'zustand';
import { newId } from '@/lib/device/newId';
import { useAlerts } from '@/lib/stores/alerts';
import type { AlertForm } from '@/lib/trips/form';

export interface CopilotEntry {
  sentence: string;
  edits: Partial<AlertForm>;
  /** The sentence as it was at the last edit. */
  editedOver: string;
}

/** A Confirm that is not yet known to have saved its alert. */
export interface Attempt {
  /** The same for every try at one route, so that a lost answer makes no second alert. */
  alertId: string;
  route: string;
  entry: CopilotEntry;
  /** For the form to repeat: the phrases that were not read, and the chips that they left open. */
  unread: string[];
  toCheck: string[];
}

const BLANK: CopilotEntry = { sentence: '', edits: {}, editedOver: '' };

export const useCopilotEntry = create<{ entry: CopilotEntry; attempt?: Attempt }>(() => ({ entry: BLANK }));

const wordsOf = (sentence: string) =>
  sentence
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter((word) => word.length > 2);

/** Erasing a sentence, or typing another over it, starts a new trip. Adding to it or mending it does not. */
function isSameSentence(before: string, now: string): boolean {
  const words = wordsOf(before);
  const kept = words.filter((word) => now.toLowerCase().includes(word));
  return now.trim() !== '' && kept.length * 2 >= words.length;
}

export const typeSentence = (sentence: string): void =>
  useCopilotEntry.setState(({ entry }) => ({
    entry: { ...(isSameSentence(entry.editedOver, sentence) ? entry : BLANK), sentence },
  }));

export const setEdits = (edits: Partial<AlertForm>): void =>
  useCopilotEntry.setState(({ entry: { sentence } }) => ({
    entry: { sentence, edits, editedOver: sentence },
  }));

export const discardEntry = (): void => useCopilotEntry.setState({ entry: BLANK });

const hasArrived = ({ alertId }: Attempt) => useAlerts.getState().alerts.some(({ id }) => id === alertId);

export function beginAttempt(form: AlertForm, notes: Pick<Attempt, 'unread' | 'toCheck'>): Attempt {
  const { entry, attempt: last } = useCopilotEntry.getState();
  const route = `${form.origin_codes} ${form.dest_codes}`;
  const attempt = { alertId: last?.route === route ? last.alertId : newId(), route, entry, ...notes };
  useCopilotEntry.setState({ attempt });
  return attempt;
}

// The alert's arrival ends the attempt, whether it came as the answer, from the form or with a later sync.
// What has been typed since is kept.
useAlerts.subscribe(() => {
  const { entry, attempt } = useCopilotEntry.getState();
  if (!attempt || !hasArrived(attempt)) return;
  useCopilotEntry.setState({ entry: attempt.entry === entry ? BLANK : entry, attempt: undefined });
});
