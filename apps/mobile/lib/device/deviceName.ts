import { Platform } from 'react-native';

/** The kind of device, and not the name that its owner gave it, which is often their own. */
export function deviceName(): string {
  if (Platform.OS === 'android') return `${Platform.constants.Model ?? 'Android'} app`;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad app' : 'iPhone app';
}
