import { allAirports, type Airport } from './catalog';
import { RANK } from './packed';
import type { Query } from './query';
import type { Entry } from './search-index';

/**
 * Points for how the text matches, added to the airport's fame. The gaps let a hub that starts with the
 * query beat an airstrip that equals it, but seldom a town with flights.
 */
const POINTS = {
  code: 1000,
  wholeCity: 85,
  wholeName: 70,
  wholeArea: 60,
  startOfCity: 40,
  startOfName: 30,
  wordInCity: 15,
  wordInName: 12,
  wordInArea: 6,
  wholeWord: 8,
};
const FAME = { unscheduled: -70, perSize: 5, leastBusy: 20, busiest: 55 };
/** Below any busy airport whose city starts the same way: "tok" is on its way to Tokyo, not Torokina. */
const UNSCHEDULED_CODE_SCORE = POINTS.startOfCity + FAME.leastBusy - 1;

function fameOf({ rank, scheduled }: Airport): number {
  if (!scheduled) return FAME.unscheduled;
  if (rank < RANK.busy) return rank * FAME.perSize;
  const share = (rank - RANK.busy) / (allAirports()[0]!.rank - RANK.busy);
  return FAME.leastBusy + share * (FAME.busiest - FAME.leastBusy);
}

function wordPoints(entry: Entry, wordStart: string): number {
  const points = (words: string, forStart: number) => {
    if (!words.includes(wordStart)) return 0;
    return words.includes(`${wordStart} `) ? forStart + POINTS.wholeWord : forStart;
  };
  return Math.max(
    points(entry.cityWords, POINTS.wordInCity),
    points(entry.nameWords, POINTS.wordInName),
    points(entry.areaWords, POINTS.wordInArea),
  );
}

function textPoints(entry: Entry, { key, wordStarts }: Query): number {
  if (entry.cityKeys.includes(key)) return POINTS.wholeCity;
  if (entry.nameKey === key) return POINTS.wholeName;
  if (key.length > 2 && entry.areaKeys.includes(key)) return POINTS.wholeArea;
  if (entry.cityKeys[0]!.startsWith(key)) return POINTS.startOfCity;
  if (entry.nameKey.startsWith(key) || entry.cityKeys.some((city) => city.startsWith(key))) {
    return POINTS.startOfName;
  }
  return wordStarts.reduce((sum, word) => sum + wordPoints(entry, word), 0) / wordStarts.length;
}

/** Higher is more likely the airport that is meant. */
export function scoreOf(entry: Entry, query: Query): number {
  const { airport } = entry;
  const score = textPoints(entry, query) + fameOf(airport);
  if (airport.code !== query.code) return score;
  return airport.scheduled || query.inCapitals ? POINTS.code : Math.max(score, UNSCHEDULED_CODE_SCORE);
}

/** Whether the query names the entry's city, perhaps with its country, and nothing else about it. */
export function namesCity({ cityKeys, cityWords, areaKeys, areaWords }: Entry, query: Query): boolean {
  if (cityKeys.some((city) => city.startsWith(query.key))) return true;
  return (
    !areaKeys.includes(query.key) &&
    query.wordStarts.some((word) => cityWords.includes(word)) &&
    query.wordStarts.every((word) => cityWords.includes(word) || areaWords.includes(word))
  );
}
