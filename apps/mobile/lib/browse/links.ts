/** The addresses of Search, its results and the Calendar. Each holds all that its screen needs. */
import { pickTrip, type Trip } from '@fpt/core/trips';
import { draftHref, readDraft } from '@/lib/links';
import type { Preferences } from '@/lib/stores/account';
import { tripFormOf } from '@/lib/trips/form';

export type SearchParams = { draft?: string };

const tripHrefAt = (path: string) => (trip: Trip) => draftHref(path, pickTrip(trip));

export const searchFormHref = tripHrefAt('/search');
export const resultsHref = tripHrefAt('/results');
export const calendarHref = tripHrefAt('/calendar');

export const readSearch = ({ draft }: SearchParams, preferences: Preferences): Trip =>
  tripFormOf(readDraft(draft), preferences);
