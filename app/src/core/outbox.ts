// Requests that wait for the network, also through a restart. Each must be harmless to repeat.
import type { Endpoint, RequestOf } from '@resource-booking/domain/contract/endpoint';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useAccount } from '@/store/account.store';
import { keptAs } from '@/store/kept';
import { sendAs, type RequestParts, type Route } from './http-client';
import { randomId } from './random-id';
import { beforeRetry, whenOnline } from './waiting';

export interface Waiting extends Route {
  id: string;
  token: string;
  request: RequestParts;
}

export const useOutbox = create<{ waiting: Waiting[] }>()(
  persist(() => ({ waiting: [] as Waiting[] }), keptAs('outbox')),
);

const nextWaiting = (): Waiting | undefined => useOutbox.getState().waiting[0];

async function sendInOrder(): Promise<void> {
  for (let next = nextWaiting(); next; next = nextWaiting()) {
    await whenOnline();
    const { status = 0, failure } = await sendAs(next.token, next, next.request);
    const isOver = !failure || (failure.refusal && status !== 429 && status < 500);
    if (isOver)
      useOutbox.setState(({ waiting }) => ({ waiting: waiting.filter(({ id }) => id !== next.id) }));
    else await beforeRetry();
  }
}

let sending = Promise.resolve();

export const emptyOutbox = (): Promise<void> => (sending = sending.then(sendInOrder));

/** Sends a request as the present user, even if they sign out meanwhile. It resolves once the server has answered. */
export async function sendWhenOnline<E extends Endpoint>(
  { method, path }: E,
  request: RequestOf<E> & RequestParts,
): Promise<void> {
  const { token } = useAccount.getState();
  if (!token) return;
  useOutbox.setState(({ waiting }) => ({
    waiting: [...waiting, { id: randomId(), method, path, token, request }],
  }));
  await emptyOutbox();
}
