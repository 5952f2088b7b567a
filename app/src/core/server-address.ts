import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** A browser got the app from the server. A phone in development got it from the same machine. */
function servingHost(): string {
  if (Platform.OS === 'web') return window.location.origin;
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:3000`;
}

export const SERVER_ADDRESS: string = process.env.EXPO_PUBLIC_API_URL || servingHost();
