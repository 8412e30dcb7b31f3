/** What a drop will really do on this device, in words, and what would improve it. */
import type { Sync } from '@fpt/core/api';
import type { NotificationPermission } from '../device/notifier.types';
import type { Host } from '../device/pushes.types';

export interface DeviceFacts {
  host: Host;
  permission: NotificationPermission;
  /** Null until the server has been reached. */
  server: Pick<Sync['server'], 'push' | 'web_push_key'> | null;
  /** The server has an address to push to. */
  hasAddress: boolean;
  canRunInBackground: boolean;
}

export type Remedy = 'allow' | 'open_settings' | 'add_to_home_screen' | 'try_again';

export interface Reach {
  level: keyof typeof LEVELS;
  /** What would improve it. */
  advice?: string;
  remedy?: Remedy;
}

export const LEVELS = {
  at_once: { label: 'At once', text: 'Drops arrive at once, also with the app closed.' },
  background: {
    label: 'Now and then',
    text: 'With the app closed, drops arrive late: your phone looks now and then if its settings allow, maybe only overnight.',
  },
  while_open: { label: 'While open', text: 'Drops arrive only while the app is open.' },
  off: { label: 'Off', text: 'Drops show only inside the app.' },
};

const serverCanPush = ({ host, server }: DeviceFacts) =>
  host === 'phone' ? server?.push === 'webhook' : Boolean(server?.web_push_key);

function whyOff(facts: DeviceFacts): Reach {
  const { host, permission } = facts;
  const level = 'off';
  if (host === 'insecure_page') return { level, advice: 'Browsers notify only from an https address.' };
  if (host === 'iphone_browser') {
    const gain = serverCanPush(facts) ? 'also with the app closed' : 'while the app is open';
    return {
      level,
      advice: `Add it to your Home Screen to be notified ${gain}.`,
      remedy: 'add_to_home_screen',
    };
  }
  if (permission === 'unsupported')
    return { level, advice: 'This browser has no notifications. Try another.' };
  if (permission === 'undetermined') return { level, remedy: 'allow' };
  return host === 'phone' || host === 'expo_go'
    ? { level, remedy: 'open_settings' }
    : { level, advice: "Allow notifications in your browser's site settings." };
}

function whyNoPush(facts: DeviceFacts): Omit<Reach, 'level'> {
  const { host, server } = facts;
  if (host === 'expo_go')
    return { advice: 'Expo Go does not run when closed. An installed build of the app does.' };
  if (host === 'browser_without_push') return { advice: 'This browser takes no pushes. Most others do.' };
  if (server === null) return { advice: 'The server has yet to say whether it can do more.' };
  if (serverCanPush(facts))
    return { advice: "This device's push service has not answered.", remedy: 'try_again' };
  if (host === 'browser') return { advice: 'For more, whoever runs this server can turn on Web Push.' };
  if (server.web_push_key)
    return { advice: "This server's web app gets them at once. Add it under Devices in Settings." };
  return { advice: 'For more, whoever runs this server can set up a push relay.' };
}

export function reachOf(facts: DeviceFacts): Reach {
  const { host, permission, hasAddress, canRunInBackground } = facts;
  if (permission !== 'granted' || host === 'iphone_browser') return whyOff(facts);
  if (hasAddress && serverCanPush(facts) && (host === 'phone' || host === 'browser')) {
    return {
      level: 'at_once',
      advice: host === 'browser' ? 'On a computer, the browser has to be running.' : undefined,
    };
  }
  return { level: canRunInBackground ? 'background' : 'while_open', ...whyNoPush(facts) };
}

/** What the device will get once the user has said yes. */
export const reachIfAllowed = (facts: DeviceFacts): Reach =>
  reachOf({
    ...facts,
    hasAddress: true,
    permission: facts.permission === 'undetermined' ? 'granted' : facts.permission,
  });
