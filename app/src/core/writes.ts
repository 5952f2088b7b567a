// A write is noted on the device, sent with a fresh key, and ends as done, refused or lost.
import type { RefusalBody } from '@resource-booking/domain/refusal';
import { writeEndpoints, type Settled } from '@resource-booking/domain/writes.contract';
import { forgetAccount, useAccount } from '@/store/account.store';
import type { ToastMessage } from '@/store/toast.store';
import { closeWrite, noteWrite, useWrites, type OpenWrite, type WriteWording } from '@/store/writes.store';
import { CallFailure, refusalOf } from './call-failure';
import { callApi, type Call } from './http-client';
import { fetchAgain } from './query-cache';
import { refreshMe } from './refresh-me';
import { beforeRetry, whenOnline } from './waiting';

export type Ending<Reply> =
  | { as: 'done'; reply: Reply }
  /** It happened, but its reply never came. `id` is the record that it created. */
  | { as: 'found'; id: string | null; message: ToastMessage }
  | { as: 'refused'; refusal: RefusalBody }
  | { as: 'lost'; cause?: string }
  /** Its user is gone from this device. */
  | { as: 'abandoned' };

type Describe = (id: string, wording: WriteWording) => Promise<ToastMessage>;
const describers = new Map<string, Describe>();

/** Words a form's settled writes from the record as it is now. Call it as the feature's module loads. */
export function wordSettled(name: string, describe: Describe): void {
  describers.set(name, describe);
}

export const unknownText = ({ doing, cause }: Pick<OpenWrite, 'doing' | 'cause'>): string =>
  `${doing} may have gone through. ${cause ?? 'You will be told as soon as the server answers.'}`;

export const failedText = ({ doing }: WriteWording, why = 'Nothing was changed.'): string =>
  `${doing} did not go through. ${why}`;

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

async function askUntilAnswered(key: string, token: string | null): Promise<Settled | undefined> {
  const isSameUser = (): boolean => !!token && useAccount.getState().token === token;
  if (isSameUser()) await whenOnline();
  while (isSameUser()) {
    const settled = await callApi(writeEndpoints.settleWrite, { body: { key } }).catch(() => undefined);
    if (settled) return settled;
    if (isSameUser()) await beforeRetry();
  }
  return undefined;
}

async function settle(write: OpenWrite, token: string | null): Promise<Ending<never>> {
  if (useAccount.getState().token === token) void noteWrite({ ...write, isUnknown: true });
  const settled = await askUntilAnswered(write.key, token);
  const message: ToastMessage = { kind: 'done', text: write.done };
  if (!settled) {
    const { token: nextToken, departure } = useAccount.getState();
    if (!write.endsAccount || nextToken || departure === 'left') return { as: 'abandoned' };
    forgetAccount('left');
    return { as: 'found', id: null, message };
  }
  if (!settled.landed) return { as: 'lost', cause: write.cause };
  const id = settled.id ?? write.id;
  void fetchAgain();
  const [described] = await Promise.all([
    id
      ? describers
          .get(write.name)?.(id, write)
          .catch(() => undefined)
      : undefined,
    refreshMe(),
  ]);
  if (useAccount.getState().token !== token) return { as: 'abandoned' };
  return { as: 'found', id: settled.id, message: described ?? message };
}

/** Runs a write to its end. The caller then closes it. */
export async function sendWrite<Reply>(
  write: OpenWrite,
  send: (call: Call) => Promise<Reply>,
): Promise<Ending<Reply>> {
  const { token } = useAccount.getState();
  // A device whose storage is full can still write, and settle until it restarts.
  await noteWrite(write).catch(() => undefined);
  const call: Call = (endpoint, request) =>
    callApi(endpoint, { ...request, headers: { 'idempotency-key': write.key } });
  try {
    return { as: 'done', reply: await send(call) };
  } catch (error) {
    const refusal = refusalOf(error);
    if (refusal?.code === 'signed_out') return { as: 'abandoned' };
    // A browser may resend a request by itself, and is then told of the first.
    if (refusal && refusal.code !== 'already_done') return { as: 'refused', refusal };
    const isDiskFull = error instanceof CallFailure && error.kind === 'diskFull';
    return settle({ ...write, cause: isDiskFull ? error.message : undefined }, token);
  }
}

/** Settles what the last run of the app left open. Writes leave the device with their user, and results with their organisation. */
export function resumeWrites(): void {
  const { token } = useAccount.getState();
  for (const write of useWrites.getState().open)
    void settle(write, token).then((ending) => closeWrite(write.key, resultOf(write, ending)));
  useAccount.subscribe((account, before) => {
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
