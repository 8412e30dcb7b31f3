import { FREE_ALERT_LIMIT, hasRoomToHold, hasRoomToRun, isHeld, type AlertStatus } from './status';

/** A free account may hold, and may run, `FREE_ALERT_LIMIT` alerts. Only a lapse leaves it holding more. */
export type Room = 'toHold' | 'toRun';

/** What would let a free account create one more alert, or resume one. Null when there is room. */
export function whatMakesRoom(room: Room, statuses: readonly AlertStatus[]): string | null {
  if (room === 'toRun') {
    return hasRoomToRun(statuses)
      ? null
      : `The free plan runs ${FREE_ALERT_LIMIT} alerts at a time. Pause one to make room.`;
  }
  if (hasRoomToHold(statuses)) return null;
  const count = statuses.filter(isHeld).length;
  const surplus = count - FREE_ALERT_LIMIT + 1;
  return surplus === 1
    ? `You have used your ${FREE_ALERT_LIMIT} free alerts. Delete one to make room.`
    : `The free plan holds ${FREE_ALERT_LIMIT} alerts, paused ones included, and you have ${count}. ` +
        `Delete ${surplus} to make room, or edit one into this trip.`;
}
