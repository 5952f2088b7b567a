import type { ReactElement, ReactNode } from 'react';
import { useWrite } from '@/hooks/use-write';
import { QuestionSheet } from './sheet';

interface WriteSheetProps {
  title: string;
  text: string | undefined;
  children?: ReactNode;
  no: string;
  yes: string;
  look?: 'strong' | 'danger';
  disabled?: boolean;
  send: () => Promise<unknown>;
  onClose: () => void;
}

/** Asks before one write, stays open while it runs, and shows why if it fails. */
export function WriteSheet({
  yes,
  look = 'danger',
  disabled,
  send,
  ...question
}: WriteSheetProps): ReactElement {
  const write = useWrite(send, { onSuccess: question.onClose });
  return (
    <QuestionSheet
      {...question}
      problem={write.error?.message}
      yes={{ label: yes, look, disabled, writes: true, busy: write.isPending, onPress: write.run }}
    />
  );
}
