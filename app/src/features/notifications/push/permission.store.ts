import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { reportCrash } from '@/core/crash-reports';
import { useAccount } from '@/store/account.store';
import { systemNotices } from './system-notices';
import type { Permission } from './system-notices.types';

/** Holds the id of the user who was asked last, so that the next one is asked too. */
const ASKED = 'push-asked';

/** `permission` is null until it has been read. */
export const usePushPermission = create<{ permission: Permission | null; wasAsked: boolean }>(() => ({
  permission: null,
  wasAsked: true,
}));

const userId = (): string => useAccount.getState().me?.id ?? '';

export async function stopAsking(): Promise<void> {
  usePushPermission.setState({ wasAsked: true });
  await AsyncStorage.setItem(ASKED, userId());
}

/** A question that the system failed to put does not count. */
export async function askForPush(): Promise<void> {
  usePushPermission.setState({ permission: await systemNotices.askPermission() });
  await stopAsking();
}

async function readAndAsk(): Promise<void> {
  const [permission, asked] = await Promise.all([
    systemNotices.readPermission(),
    AsyncStorage.getItem(ASKED),
  ]);
  const wasAsked = asked === userId();
  usePushPermission.setState({ permission, wasAsked });
  if (permission !== 'granted' && !wasAsked && !systemNotices.asksOnTap) await askForPush();
}

let checking: Promise<void> | undefined;

/** Reads the permission. On a phone, a user who has never been asked is asked now. */
export function checkPushPermission(): void {
  // Answering the system's question returns the app to the foreground, which checks again.
  checking ??= readAndAsk()
    .catch(reportCrash)
    .finally(() => (checking = undefined));
}
