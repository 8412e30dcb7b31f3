import { relayPushOf, type PushSender } from './sender';

const MAX_RECORDED = 1000;

/** Reaches no phone: it keeps the latest sends, and the app raises them from its list of drops. */
export function createLocalSender(): PushSender & { sent: object[] } {
  const sent: object[] = [];
  return {
    kind: 'local',
    sent,
    addressOf: (device) => device.push_token,
    async send(device, message) {
      if (sent.push(relayPushOf(device, message)) > MAX_RECORDED) sent.shift();
      return { status: 'delivered' };
    },
  };
}
