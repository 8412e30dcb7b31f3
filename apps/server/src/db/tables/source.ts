export interface SourceTables {
  /** The fare calls of each UTC day under a quota, and how many of them were checks. `day` counts from 1970. */
  fare_calls: { day: number; calls: number; checks: number };
}
