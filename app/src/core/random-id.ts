import { getRandomValues } from 'expo-crypto';

// Not randomUUID: browsers withhold it from pages served over plain HTTP, as on a local network.
export const randomId = (): string =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) => byte.toString(16).padStart(2, '0')).join('');
