import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { keptAs } from './kept';
import type { ToastMessage } from './toast.store';

export interface WriteWording {
  /** Starts a sentence such as "… did not go through": "Saving the rule". */
  doing: string;
  /** "Rule saved" */
  done: string;
  /** The record that the write changes, for `wordSettled`. */
  id?: string;
}

/** A write that has been sent, and has not ended yet. */
export interface OpenWrite extends WriteWording {
  key: string;
  /** The form that sent it. */
  name: string;
  /** Its request failed without a refusal, so it may or may not have happened. */
  isUnknown: boolean;
  /** What went wrong, where no banner says it. */
  cause?: string;
  /** It deletes the account, so the token that could settle it may stop working. */
  endsAccount?: boolean;
  /** Where it was made, unless it takes the user out of there. */
  organisation?: { id: string; name: string };
}

/** The result of a write that the user did not see end. It stays until they dismiss it, or it is overtaken. */
interface WriteResult extends ToastMessage {
  key: string;
  name: string | undefined;
}

interface Writes {
  open: OpenWrite[];
  results: WriteResult[];
}

export const useWrites = create<Writes>()(
  persist((): Writes => ({ open: [], results: [] }), keptAs('writes')),
);

/** The forms that are in front, and show the state of their own write. */
export const useFormsInFront = create<{ names: string[] }>(() => ({ names: [] }));

const without = <Item extends { key: string }>(items: Item[], key: string): Item[] =>
  items.filter((item) => item.key !== key);

export const openWrite = (key: string): OpenWrite | undefined =>
  useWrites.getState().open.find((write) => write.key === key);

/** Resolves once the note is on the device. */
export async function noteWrite(write: OpenWrite): Promise<void> {
  await useWrites.setState(({ open }) => ({ open: [...without(open, write.key), write] }));
}

export function closeWrite(key: string, unseen?: ToastMessage): void {
  const name = openWrite(key)?.name;
  useWrites.setState(({ open, results }) => ({
    open: without(open, key),
    results: unseen ? [...without(results, key), { ...unseen, key, name }] : results,
  }));
}

export function dismissResult(key: string): void {
  useWrites.setState(({ results }) => ({ results: without(results, key) }));
}

/** A form's next write may undo its last. News of a booking follows that booking instead. */
export function dismissSuccessesOf(form: string): void {
  for (const { key, name, kind, booking } of useWrites.getState().results)
    if (name === form && kind === 'done' && !booking) dismissResult(key);
}
