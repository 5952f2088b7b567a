// A write is noted on the device, sent with a fresh key, and ends as done, refused or lost.
import type { RefusalBody } from '@resource-booking/domain/refusal';
import { writeEndpoints } from '@resource-booking/domain/contract/writes.contract';
import { forgetAccount, useAccount } from '@/store/account.store';
import type { ToastMessage } from '@/store/toast.store';
import {
  closeWrite,
  dismissSuccessesOf,
  noteWrite,
  openWrite,
  useWrites,
  type OpenWrite,
  type WriteWording,
} from '@/store/writes.store';
import { CallFailure, refusalOf } from './call-failure';
import { callApi, type Call } from './http-client';
import { fetchAgain } from './query-cache';
import { refreshMe } from './refresh-me';
import { beforeRetry, whenOnline } from './waiting';

export type Ending<Reply> =
  | { as: 'done'; reply: Reply }
  /** Its reply never came, and `message` says what is known instead. `id` is the record that it created. */
  | { as: 'found'; id: string | null; message: ToastMessage }
  | { as: 'refused'; refusal: RefusalBody }
  | { as: 'lost'; cause?: string }
  /** Its user is gone from this device. */
  | { as: 'abandoned' };

type Describe = (id: string, wording: WriteWording) => Promise<ToastMessage>;
const describers = new Map<string, Describe>();

/** The writes that this run of the app has sent or taken over. */
const ownKeys = new Set<string>();

// A deleted account's token is refused like any other that was revoked.
const UNCONFIRMED_DELETION: ToastMessage = {
  kind: 'problem',
  text: 'You were signed out before the server confirmed the deletion. If you can still sign in, your account was not deleted.',
};

/** Words a form's settled writes from the record as it is now. Call it as the feature's module loads. */
export function wordSettled(name: string, describe: Describe): void {
  describers.set(name, describe);
}

export const unknownText = ({ doing, cause }: Pick<OpenWrite, 'doing' | 'cause'>): string =>
  `${doing} may have gone through. ${cause ?? 'You will be told as soon as the server answers.'}`;

export const failedText = ({ doing }: WriteWording, why = 'Nothing was changed.'): string =>
  `${doing} did not go through. ${why}`;

/** What to say in place of success, once the user has lost the organisation that the write was made in. */
export function outlivedMessage({ doing, organisation }: OpenWrite): ToastMessage | undefined {
  if (!organisation || organisation.id === useAccount.getState().me?.organisation?.id) return undefined;
  return {
    kind: 'problem',
    text: `${doing} went through, but your membership of ${organisation.name} then ended.`,
  };
}

/** How a write ended, for a user who no longer has its form in front. */
export function resultOf(write: WriteWording, ending: Ending<unknown>): ToastMessage | undefined {
  if (ending.as === 'abandoned') return undefined;
  if (ending.as === 'found') return ending.message;
  if (ending.as === 'done') return { kind: 'done', text: write.done };
  return {
    kind: 'problem',
    text: failedText(write, ending.as === 'refused' ? ending.refusal.message : ending.cause),
  };
}

/** Gives up only when the user who asks is gone. */
async function untilAnswered<Answer>(
  token: string | null,
  ask: () => Promise<Answer>,
): Promise<Answer | undefined> {
  const isSameUser = (): boolean => !!token && useAccount.getState().token === token;
  if (isSameUser()) await whenOnline();
  while (isSameUser()) {
    const answer = await ask().catch(() => undefined);
    if (answer) return answer;
    if (isSameUser()) await beforeRetry();
  }
  return undefined;
}

async function describeLanded(write: OpenWrite, id: string | undefined): Promise<ToastMessage> {
  const describe = describers.get(write.name);
  if (!id || !describe) return { kind: 'done', text: write.done };
  return describe(id, write).catch((error: unknown) => {
    if (!refusalOf(error)) throw error;
    return { kind: 'problem', text: `${write.doing} went through, but no longer stands.` };
  });
}

async function settle(write: OpenWrite, token: string | null): Promise<Ending<never>> {
  if (useAccount.getState().token === token) void noteWrite({ ...write, isUnknown: true });
  const settled = await untilAnswered(token, () =>
    callApi(writeEndpoints.settleWrite, { body: { key: write.key } }),
  );
  if (!settled) {
    const { token: nextToken, departure } = useAccount.getState();
    if (!write.endsAccount || nextToken || departure === 'left') return { as: 'abandoned' };
    forgetAccount('left');
    return { as: 'found', id: null, message: UNCONFIRMED_DELETION };
  }
  if (!settled.landed) return { as: 'lost', cause: write.cause };
  void fetchAgain();
  const [described] = await Promise.all([
    untilAnswered(token, () => describeLanded(write, settled.id ?? write.id)),
    refreshMe(),
  ]);
  if (!described || useAccount.getState().token !== token) return { as: 'abandoned' };
  return { as: 'found', id: settled.id, message: outlivedMessage(write) ?? described };
}

/** Runs a write to its end. The caller then closes it. */
export async function sendWrite<Reply>(
  write: OpenWrite,
  send: (call: Call) => Promise<Reply>,
): Promise<Ending<Reply>> {
  const { token } = useAccount.getState();
  ownKeys.add(write.key);
  dismissSuccessesOf(write.name);
  // A device whose storage is full can still write, and settle until it restarts.
  await noteWrite(write).catch(() => undefined);
  const call: Call = (endpoint, request) =>
    callApi(endpoint, { ...request, headers: { 'idempotency-key': write.key } });
  try {
    return { as: 'done', reply: await send(call) };
  } catch (error) {
    const refusal = refusalOf(error);
    // A browser may resend a request by itself, and is then told of the first.
    if (refusal && refusal.code !== 'already_done' && refusal.code !== 'signed_out')
      return { as: 'refused', refusal };
    const isDiskFull = error instanceof CallFailure && error.kind === 'diskFull';
    return settle({ ...write, cause: isDiskFull ? error.message : undefined }, token);
  }
}

async function takeOver(key: string): Promise<void> {
  const write = openWrite(key);
  if (!write || ownKeys.has(key)) return;
  ownKeys.add(key);
  const ending = await settle(write, useAccount.getState().token);
  if (openWrite(key)) closeWrite(key, resultOf(write, ending));
}

/** Settles what another run of the app left open. Settling withdraws a request, so one that may be in flight gets its time first. */
export function takeOverWrites(inFlightMs: number): void {
  for (const { key, isUnknown } of useWrites.getState().open) {
    if (isUnknown || !inFlightMs) void takeOver(key);
    else setTimeout(() => void takeOver(key), inFlightMs);
  }
}

/** This run is ending, and will hear no reply. */
export function handOverWrites(): void {
  for (const write of useWrites.getState().open)
    if (ownKeys.has(write.key)) void noteWrite({ ...write, isUnknown: true });
}

/** Writes leave the device with their user, and results with their organisation. */
export function keepWritesWithOwner(): void {
  useAccount.subscribe((account, before) => {
    // The change was read from storage, and the tab that made it has seen to its writes.
    if (!useAccount.persist.hasHydrated()) return;
    const mayBeDeleted = account.departure === 'expired';
    if (account.token !== before.token)
      useWrites.setState(({ open }) => ({
        open: open.filter(({ endsAccount }) => endsAccount && mayBeDeleted),
        results: [],
      }));
    else if (before.me?.organisation && before.me.organisation.id !== account.me?.organisation?.id)
      useWrites.setState({ results: [] });
  });
}
