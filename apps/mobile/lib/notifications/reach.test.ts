import { describe, expect, it } from 'vitest';
import { reachIfAllowed, reachOf, type DeviceFacts } from './reach';

const PLAIN = { push: 'local', web_push_key: null } as const;
const RELAY = { ...PLAIN, push: 'webhook' } as const;
const WEB_PUSH = { ...PLAIN, web_push_key: 'key' };
const BOTH = { ...RELAY, web_push_key: 'key' };

const factsWith = (facts: Partial<DeviceFacts>): DeviceFacts => ({
  host: 'browser',
  permission: 'granted',
  server: PLAIN,
  hasAddress: false,
  canRunInBackground: false,
  ...facts,
});

describe('what a device is told that it will get', () => {
  it.for<[Partial<DeviceFacts>, string, string?]>([
    [{}, 'while_open'],
    [{ server: null }, 'while_open'],
    [{ server: RELAY, hasAddress: true }, 'while_open'],
    [{ server: WEB_PUSH, hasAddress: true }, 'at_once'],
    [{ server: WEB_PUSH }, 'while_open', 'try_again'],
    [{ server: WEB_PUSH, host: 'browser_without_push' }, 'while_open'],
    [{ server: WEB_PUSH, hasAddress: true, permission: 'denied' }, 'off'],
    [{ permission: 'undetermined' }, 'off', 'allow'],
    [{ server: WEB_PUSH, host: 'iphone_browser', permission: 'unsupported' }, 'off', 'add_to_home_screen'],
    [{ server: WEB_PUSH, host: 'insecure_page', permission: 'unsupported' }, 'off'],
    [{ host: 'phone', server: RELAY, hasAddress: true }, 'at_once'],
    [{ host: 'phone', server: RELAY, canRunInBackground: true }, 'background', 'try_again'],
    [{ host: 'phone', hasAddress: true, canRunInBackground: true }, 'background'],
    [{ host: 'phone', server: WEB_PUSH, hasAddress: true, canRunInBackground: true }, 'background'],
    [{ host: 'phone', hasAddress: true }, 'while_open'],
    [{ host: 'phone', permission: 'denied' }, 'off', 'open_settings'],
    [{ host: 'expo_go', server: BOTH, hasAddress: true }, 'while_open'],
  ])('%j is %s', ([facts, level, remedy]) => {
    const reach = reachOf(factsWith(facts));
    expect([reach.level, reach.remedy]).toEqual([level, remedy]);
    if (level !== 'at_once') expect(reach.advice ?? reach.remedy).toBeTruthy();
  });

  it('before it is asked, is what a yes would bring', () => {
    const levelOf = (facts: Partial<DeviceFacts>) =>
      reachIfAllowed(factsWith({ permission: 'undetermined', ...facts })).level;
    expect([levelOf({}), levelOf({ server: WEB_PUSH }), levelOf({ permission: 'denied' })]).toEqual([
      'while_open',
      'at_once',
      'off',
    ]);
  });
});
