import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_SERVER_PORT = '8080';

function findServer(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');
  if (Platform.OS === 'web' && !__DEV__) return window.location.origin;
  const metroHost =
    Platform.OS === 'web' ? window.location.hostname : Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  return `http://${metroHost ?? '127.0.0.1'}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_SERVER_PORT}`;
}

export const API_URL = findServer();
