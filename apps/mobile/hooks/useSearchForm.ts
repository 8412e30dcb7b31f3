import type { Trip } from '@fpt/core/trips';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { calendarHref, readSearch, resultsHref, type SearchParams } from '@/lib/browse/links';
import { usePreferences } from '@/lib/stores/account';
import { errorsToShow, tripErrors, type FormErrors } from '@/lib/trips/form';
import { useNow } from './useNow';

export function useSearchForm(params: SearchParams, onRefused: () => void) {
  const router = useRouter();
  // Only the edits are kept, so the rest follows the home airport and the currency in Settings.
  const [edits, setEdits] = useState<Partial<Trip>>({});
  const [refused, setRefused] = useState<'flights' | 'calendar'>();
  const preferences = usePreferences();
  const search = { ...readSearch(params, preferences), currency: preferences.currency, ...edits };
  const errors = tripErrors(search, useNow());
  const routeErrors = { origin_codes: errors.origin_codes, dest_codes: errors.dest_codes };

  function open(goal: typeof refused, obstacles: FormErrors, href: string) {
    const isBlocked = Object.values(obstacles).some(Boolean);
    setRefused(isBlocked ? goal : undefined);
    if (isBlocked) onRefused();
    else router.push(href);
  }

  return {
    search,
    errors: {
      ...errorsToShow(errors, search, refused === 'flights'),
      ...(refused === 'calendar' && routeErrors),
    },
    change: (change: Partial<Trip>) => setEdits((earlier) => ({ ...earlier, ...change })),
    openResults: () => open('flights', errors, resultsHref(search)),
    openCalendar: () => open('calendar', routeErrors, calendarHref(search)),
  };
}
