import { allAirports, findAirport, type Airport } from './catalog';
import { foldText } from './fold';
import { searchLines } from './search-index';

export function searchAirports(query: string): Airport[] {
  const words = foldText(query.slice(0, 200)).split(' ').filter(Boolean);
  if (words.length === 0) return [];
  const lines = searchLines();
  const exact = findAirport(words.join(' ').toUpperCase());
  const found = allAirports().filter((_, row) => words.every((word) => lines[row]!.includes(` ${word}`)));
  return [...new Set(exact ? [exact, ...found] : found)].slice(0, 30);
}
