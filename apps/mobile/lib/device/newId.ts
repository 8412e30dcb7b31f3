import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

// Browsers withhold randomUUID on plain HTTP, which is how a phone reaches a server on the local network.
export const newId = (): string => v4({ random: getRandomValues(new Uint8Array(16)) });
