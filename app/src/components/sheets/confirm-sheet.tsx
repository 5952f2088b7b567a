import type { ReactElement, ReactNode } from 'react';
import type { Call } from '@/core/http-client';
import { useWriter, type WriterOptions } from '@/hooks/use-writer';
import { QuestionSheet } from './sheet';

interface ConfirmSheetProps<Reply> {
  title: string;
  text: string | undefined;
  children?: ReactNode;
  no: string;
  yes: string;
  look?: 'strong' | 'danger';
  disabled?: boolean;
  write: Omit<WriterOptions<void, Reply>, 'send'> & { send: (call: Call) => Promise<Reply> };
  onClose: () => void;
}

/** Asks before one write, stays open while it runs, and shows why if it fails. */
export function ConfirmSheet<Reply>({
  yes,
  look = 'danger',
  disabled,
  write,
  ...question
}: ConfirmSheetProps<Reply>): ReactElement {
  const writer = useWriter<void, Reply>({
    ...write,
    send: (_, call) => write.send(call),
    onDone(done) {
      question.onClose();
      write.onDone?.(done);
    },
  });
  return (
    <QuestionSheet {...question} write={writer} yes={{ label: yes, look, disabled, onPress: writer.run }} />
  );
}
