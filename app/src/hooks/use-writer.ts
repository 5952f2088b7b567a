import { useFocusEffect } from '@react-navigation/native';
import type { RefusalBody } from '@resource-booking/domain/refusal';
import { useCallback, useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { refusalOf } from '@/core/call-failure';
import { callApi, type Call } from '@/core/http-client';
import { randomId } from '@/core/random-id';
import { failedText, outlivedMessage, resultOf, sendWrite, unknownText, type Ending } from '@/core/writes';
import { useAccount } from '@/store/account.store';
import { isOffline, useReach } from '@/store/reach.store';
import { shieldLastTap } from '@/store/tap-guard.store';
import { toast, type ToastMessage } from '@/store/toast.store';
import { closeWrite, useFormsInFront, useWrites, type WriteWording } from '@/store/writes.store';

// A result that comes this soon is expected, even if the screen has changed.
const PROMPT_MS = 2000;

export interface Done<Reply> {
  /** Missing when the reply was lost and the write was settled. */
  reply: Reply | undefined;
  /** The record that was created. */
  id: string | undefined;
}

export interface WriterOptions<Input, Reply> {
  /** Forms of one name send one write at a time. */
  name: string;
  /** Makes one request, through `call`. */
  send: (input: Input, call: Call) => Promise<Reply>;
  /** Null for a public route, such as signing in, which has no user to settle it for. */
  wording: WriteWording | ((input: Input) => WriteWording) | null;
  /** Words the result from the reply. Null says nothing, where the screen itself shows the change. */
  doneText?: (reply: Reply, input: Input) => string | ToastMessage | null;
  /** What the write takes from its own user. */
  ends?: 'membership' | 'account';
  /** These two run only while the form is mounted. */
  onDone?: (done: Done<Reply>, input: Input) => void;
  onRefused?: (refusal: RefusalBody, input: Input) => void;
}

/** What a form shows of its write. */
export interface WriteState {
  /** A write of this name is out or unknown. */
  isBusy: boolean;
  /** While it is unknown: that it may have happened. */
  doubt: string | undefined;
  /** Why the last one was refused, or that it did not go through. */
  problem: string | undefined;
}

export interface Writer<Input> extends WriteState {
  /** Does nothing while busy. `next` runs after `onDone`. */
  run: (input: Input, next?: () => void) => void;
  isDone: boolean;
  refusal: RefusalBody | undefined;
  /** Forgets a refusal. That a write did not go through stays until the next is sent. */
  reset: () => void;
}

type Progress = { isSending?: true; isDone?: true; refusal?: RefusalBody; problem?: string };

function useIsInFront(name: string): () => boolean {
  const isInFront = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isInFront.current = true;
      useFormsInFront.setState(({ names }) => ({ names: [...names, name] }));
      return () => {
        isInFront.current = false;
        useFormsInFront.setState(({ names }) => ({
          names: names.filter((_, at) => at !== names.indexOf(name)),
        }));
      };
    }, [name]),
  );
  return () => isInFront.current;
}

const idOf = (reply: unknown): string | undefined => (reply as { id?: string } | undefined)?.id;

/** One form's writes. Show them with `WriteStatus`; once the form is out of view, the app's frame does. */
export function useWriter<Input = void, Reply = unknown>(
  options: WriterOptions<Input, Reply>,
): Writer<Input> {
  const { name, send, doneText, ends } = options;
  const [progress, setProgress] = useState<Progress>({});
  const open = useWrites((writes) => writes.open.find((write) => write.name === name));
  const isInFront = useIsInFront(name);
  const isSending = useRef(false);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => void (isMounted.current = false);
  }, []);

  const conclude = useLatestCallback(
    (ending: Ending<Reply>, input: Input, failed?: string, next?: () => void) => {
      isSending.current = false;
      shieldLastTap();
      if (!isMounted.current) return;
      if (ending.as === 'refused') {
        setProgress({ refusal: ending.refusal, problem: ending.refusal.message });
        return options.onRefused?.(ending.refusal, input);
      }
      if (ending.as !== 'done' && ending.as !== 'found') return setProgress({ problem: failed });
      setProgress({ isDone: true });
      const reply = ending.as === 'done' ? ending.reply : undefined;
      options.onDone?.({ reply, id: (ending.as === 'found' && ending.id) || idOf(reply) }, input);
      next?.();
    },
  );

  async function runPublic(input: Input, next?: () => void): Promise<void> {
    const sent = send(input, callApi);
    await sent.then(
      (reply) => conclude({ as: 'done', reply }, input, undefined, next),
      (error: Error) => {
        const refusal = refusalOf(error);
        conclude(refusal ? { as: 'refused', refusal } : { as: 'lost' }, input, error.message);
      },
    );
  }

  async function runNoted(input: Input, wording: WriteWording, next?: () => void): Promise<void> {
    if (isOffline(useReach.getState())) return conclude({ as: 'lost' }, input, failedText(wording));
    const organisation = (!ends && useAccount.getState().me?.organisation) || undefined;
    const write = {
      ...wording,
      name,
      organisation,
      endsAccount: ends === 'account',
      key: randomId(),
      isUnknown: false,
    };
    const sentAt = performance.now();
    const ending = await sendWrite(write, (call) => send(input, call));
    if (ending.as === 'done') {
      const said = outlivedMessage(write) ?? (doneText ? doneText(ending.reply, input) : wording.done);
      const message = typeof said === 'string' ? { kind: 'done' as const, text: said } : said;
      const isSeen = message?.kind !== 'problem' && (isInFront() || performance.now() - sentAt < PROMPT_MS);
      if (isSeen && message) toast(message.text);
      closeWrite(write.key, isSeen ? undefined : (message ?? resultOf(write, ending)));
    } else closeWrite(write.key, isInFront() && ending.as !== 'found' ? undefined : resultOf(write, ending));
    conclude(ending, input, resultOf(write, ending)?.text, next);
  }

  return {
    run(input, next) {
      if (isSending.current || useWrites.getState().open.some((write) => write.name === name)) return;
      isSending.current = true;
      shieldLastTap();
      setProgress({ isSending: true });
      const wording = typeof options.wording === 'function' ? options.wording(input) : options.wording;
      void (wording ? runNoted(input, wording, next) : runPublic(input, next));
    },
    isBusy: !!open || !!progress.isSending,
    isDone: !!progress.isDone,
    doubt: open?.isUnknown ? unknownText(open) : undefined,
    refusal: progress.refusal,
    problem: progress.problem,
    reset: () => setProgress((last) => (last.refusal || last.isDone ? {} : last)),
  };
}
