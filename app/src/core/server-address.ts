import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The built web app comes from the server. In development, the server runs on the same machine as Expo. */
function servingHost(): string {
  const port = process.env.EXPO_PUBLIC_API_PORT;
  if (Platform.OS === 'web') return port ? `http://${location.hostname}:${port}` : location.origin;
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:${port || 3000}`;
}

export const SERVER_ADDRESS: string = process.env.EXPO_PUBLIC_API_URL || servingHost();
