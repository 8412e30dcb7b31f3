import { isAppleTouchDevice, isOnHomeScreen } from './browser';

/** In this order, since each also claims to be those after it. */
const BROWSERS = { Edge: /Edg/, Firefox: /Firefox|FxiOS/, Chrome: /Chrome|CriOS/, Safari: /Safari/ };
const SYSTEMS = {
  iPhone: /iPhone/,
  Android: /Android/,
  ChromeOS: /CrOS/,
  Windows: /Windows/,
  Mac: /Mac/,
  Linux: /Linux/,
};

const firstOf = (names: Record<string, RegExp>) =>
  Object.entries(names).find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];

export function deviceName(): string {
  const browser = isOnHomeScreen() ? 'Web app' : (firstOf(BROWSERS) ?? 'Browser');
  const system = isAppleTouchDevice() && firstOf(SYSTEMS) !== 'iPhone' ? 'iPad' : firstOf(SYSTEMS);
  return system ? `${browser} on ${system}` : browser;
}
