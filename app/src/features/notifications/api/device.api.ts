import AsyncStorage from '@react-native-async-storage/async-storage';
import { notificationEndpoints as api } from '@resource-booking/domain/contract/notifications.contract';
import { useQuery } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { callApi } from '@/core/http-client';
import { randomId } from '@/core/random-id';

const RETRY_MS = 15_000;

/** Pushes come over the live connection, so the token is an id of this installation and not a vendor's. */
async function registerDevice(): Promise<true> {
  const token = (await AsyncStorage.getItem('installation')) ?? randomId();
  await AsyncStorage.setItem('installation', token);
  await callApi(api.registerDevice, { body: { token, platform: Platform.OS } });
  return true;
}

/** Registers this device for the user's pushes, and keeps trying until the server has it. */
export function useDeviceRegistration(isWanted: boolean): { isFailing: boolean } {
  const { data, errorUpdateCount } = useQuery({
    queryKey: ['device'],
    queryFn: registerDevice,
    enabled: isWanted,
    staleTime: 'static',
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
    meta: { transient: true },
  });
  return { isFailing: !data && errorUpdateCount > 0 };
}
