import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { systemNotices } from './system-notices';
import type { Permission } from './system-notices.types';

const ASKED = 'push-asked';

/** `permission` is null until it has been read. */
export const usePushPermission = create<{ permission: Permission | null; wasAsked: boolean }>(() => ({
  permission: null,
  wasAsked: true,
}));

export async function stopAsking(): Promise<void> {
  usePushPermission.setState({ wasAsked: true });
  await AsyncStorage.setItem(ASKED, 'yes');
}

export async function askForPush(): Promise<void> {
  const [permission] = await Promise.all([systemNotices.askPermission(), stopAsking()]);
  usePushPermission.setState({ permission });
}

/** Reads the permission. A phone that has never been asked is asked now. */
export async function checkPushPermission(): Promise<void> {
  const [permission, asked] = await Promise.all([
    systemNotices.readPermission(),
    AsyncStorage.getItem(ASKED),
  ]);
  usePushPermission.setState({ permission, wasAsked: asked !== null });
  if (permission !== 'granted' && asked === null && !systemNotices.asksOnTap) await askForPush();
}
