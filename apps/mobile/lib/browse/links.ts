/** The addresses of Search, its results and the Calendar. Each holds all that its screen needs. */
import { passengersSchema, pickTrip, type SearchRequest } from '@fpt/core/trips';
import { draftHref, readDraft, type Draft } from '@/lib/links';
import type { Preferences } from '@/lib/stores/account';
import { tripFormOf } from '@/lib/trips/form';

export type SearchParams = { draft?: string; passengers?: string };

const searchHrefAt = (path: string) => (search: SearchRequest) =>
  draftHref(path, pickTrip(search), { passengers: String(search.passengers) });

export const searchFormHref = searchHrefAt('/search');
export const resultsHref = searchHrefAt('/results');

export const readSearch = ({ draft, passengers }: SearchParams, preferences: Preferences): SearchRequest => ({
  ...tripFormOf(readDraft(draft), preferences),
  passengers: passengersSchema.safeParse(Number(passengers)).data ?? 1,
});

/** The Calendar opens on the month of `day`, or on this one when `day` is empty. */
export const calendarHref = (
  { origin_codes, dest_codes }: Pick<Draft, 'origin_codes' | 'dest_codes'>,
  day: string,
  passengers?: number,
): string =>
  draftHref(
    '/calendar',
    { origin_codes, dest_codes },
    { month: day.slice(0, 7), passengers: passengers?.toString() },
  );
