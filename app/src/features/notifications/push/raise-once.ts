// A notification can arrive as a live push and again in a background check. The device notes which it has raised.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { PushMessage } from '@resource-booking/domain/contract/live.contract';
import { millisecondsInWeek } from 'date-fns/constants';
import { useAccount } from '@/store/account.store';
import { serverNow } from '@/store/clock.store';
import { systemNotices } from './system-notices';

const KEY = 'raised';

interface Raised {
  /** When the user began to get pushes here. What came before is only in the list. */
  since: number;
  /** When each was raised, by its id. */
  times: Record<string, number>;
}

const read = async (): Promise<Raised | null> => JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null');
const write = (raised: Raised): Promise<void> => AsyncStorage.setItem(KEY, JSON.stringify(raised));

let lastTurn: Promise<unknown> = Promise.resolve();

function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

export function startRaising(): void {
  void inTurn(async () => (await read()) ?? write({ since: serverNow(), times: {} }));
}

/** The time from which notifications are news to this device, or null if it raises none. */
export async function raisingSince(): Promise<number | null> {
  const raised = await inTurn(read);
  return raised && Math.max(raised.since, serverNow() - millisecondsInWeek);
}

const doOnce = (id: string, raise: () => Promise<void>): Promise<void> =>
  inTurn(async () => {
    const raised = await read();
    if (!raised) throw new Error('Nobody gets pushes on this device.');
    if (id in raised.times) return;
    await raise();
    const recent = Object.entries(raised.times).filter(
      ([, time]) => time > serverNow() - 2 * millisecondsInWeek,
    );
    await write({ ...raised, times: { ...Object.fromEntries(recent), [id]: serverNow() } });
  });

export const raiseOnce = (message: PushMessage): Promise<void> =>
  doOnce(message.notificationId, () => systemNotices.raise(message));

/** For one that the user has opened, whose read mark may still wait for the network. */
export const neverRaise = (id: string): void => void doOnce(id, async () => undefined).catch(() => undefined);

// The notifications name a member's bookings, which the next user of the device must not read.
useAccount.subscribe(({ me }, { me: before }) => {
  if (!before?.organisation || (me?.id === before.id && me.organisation?.id === before.organisation.id))
    return;
  void inTurn(() => Promise.all([AsyncStorage.removeItem(KEY), systemNotices.dismissAll()]));
});
