import { create } from 'zustand';
import { useAccount } from './account.store';

export interface ToastMessage {
  text: string;
  kind: 'done' | 'problem';
  /** The booking that it describes, as it then was. */
  booking?: { id: string; version: number };
}

export const useToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export function toast(text: string, kind: ToastMessage['kind'] = 'done'): void {
  useToast.setState({ message: { text, kind } });
}

export function clearToast(): void {
  useToast.setState({ message: null });
}

// A toast may name a booking, and the next user must not read it.
useAccount.subscribe((state, before) => {
  if (state.token !== before.token) clearToast();
});
