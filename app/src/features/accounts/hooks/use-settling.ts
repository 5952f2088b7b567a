import { useState } from 'react';
import { refusalOf } from '@/core/call-failure';
import { randomId } from '@/core/random-id';
import { beforeRetry } from '@/core/waiting';
import { failedText, unknownText } from '@/core/writes';
import { useStack } from '@/hooks/use-stack';
import type { ToastMessage } from '@/store/toast.store';
import { closeWrite, type WriteWording } from '@/store/writes.store';

type Request = () => Promise<void>;

export interface Settling {
  /** While the write is unknown: that it may have happened. */
  doubt: string | undefined;
  /** Sends a write. If its reply is lost, `settle` is tried until the server answers; by default, the write again. */
  send: (write: Request, settle?: Request) => Promise<void>;
}

async function untilAnswered(request: Request): Promise<void> {
  for (;;) {
    await beforeRetry();
    try {
      return await request();
    } catch (error) {
      if (refusalOf(error)) throw error;
    }
  }
}

/** Brings a public write to a known end. It has no signed-in user, so the server keeps no key to settle it by. */
export function useSettling(wording: WriteWording): Settling {
  const stack = useStack();
  const [isUnknown, setUnknown] = useState(false);

  async function settleLost(settle: Request): Promise<void> {
    setUnknown(true);
    await untilAnswered(settle).finally(() => setUnknown(false));
  }

  function tellIfGone(result: ToastMessage): void {
    if (!stack.isFocused()) closeWrite(randomId(), result);
  }

  return {
    doubt: isUnknown ? unknownText(wording) : undefined,
    async send(write, settle = write) {
      try {
        await write().catch((error: unknown) =>
          refusalOf(error) ? Promise.reject(error) : settleLost(settle),
        );
        if (wording.done) tellIfGone({ kind: 'done', text: wording.done });
      } catch (error) {
        const { code, message } = refusalOf(error) ?? {};
        tellIfGone({
          kind: 'problem',
          text: code === 'lost' && message ? message : failedText(wording, message),
        });
        throw error;
      }
    },
  };
}
