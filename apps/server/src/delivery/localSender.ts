import type { Push, PushSender } from './sender';

const MAX_RECORDED = 1000;

/** Reaches no phone: it keeps the latest sends, and the running app raises them from its notification list. */
export function createLocalSender(): PushSender & { sent: Push[] } {
  const sent: Push[] = [];
  return {
    kind: 'local',
    sent,
    async send(push) {
      if (sent.push(push) > MAX_RECORDED) sent.shift();
      return { status: 'delivered' };
    },
  };
}
