import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomId } from '@/core/random-id';

const KEY = 'device';

async function keptSecret(): Promise<string> {
  const secret = (await AsyncStorage.getItem(KEY)) ?? randomId();
  await AsyncStorage.setItem(KEY, secret);
  return secret;
}

/** Lets the server tell this device from a stranger who guesses passwords. Signing in works without it. */
export const deviceSecret = (): Promise<string | undefined> => keptSecret().catch(() => undefined);
