import dayjs from 'dayjs';
import { MINUTE_MS } from './days';

/** "Fri 9 Jul" */
export const formatDay = (day: string): string => dayjs(day).format('ddd D MMM');

/** "9 Jul", "1–15 Jul" or "28 Jun – 3 Jul", with the year when it is not that of `today`. */
export function formatDayRange(from: string, to: string, today = from): string {
  const end = dayjs(to).format(to.slice(0, 4) === today.slice(0, 4) ? 'D MMM' : 'D MMM YYYY');
  if (from === to) return end;
  if (from.slice(0, 7) === to.slice(0, 7)) return `${dayjs(from).format('D')}–${end}`;
  return `${dayjs(from).format('D MMM')} – ${end}`;
}

/** "2 h 20", "3 h" or "45 min" */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${String(minutes % 60).padStart(2, '0')}`;
}

/** "just now", "20 min ago", "3 h ago" or "2 days ago" */
export function formatAge(then: string | number, now: number): string {
  const minutes = Math.floor((now - new Date(then).getTime()) / MINUTE_MS);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  return minutes < 48 * 60 ? `${Math.floor(minutes / 60)} h ago` : `${Math.floor(minutes / 1440)} days ago`;
}
