import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormText } from '@/components/forms/text-field';
import type { Call } from '@/core/http-client';
import { useSubmitForm } from '@/hooks/use-submit-form';
import { QuestionSheet } from './sheet';

interface NameSheetProps {
  title: string;
  name: string;
  rule: z.ZodString;
  send: (name: string, call: Call) => Promise<unknown>;
  onClose: () => void;
}

export function NameSheet({ title, name, rule, send, onClose }: NameSheetProps): ReactElement {
  const form = useSubmitForm({
    name: title,
    schema: z.object({ name: rule }),
    values: { name },
    send: (input, call) => send(input.name, call),
    wording: { doing: 'Saving the name', done: 'Name saved' },
    onDone: onClose,
  });
  return (
    <QuestionSheet
      title={title}
      write={form}
      no="Cancel"
      yes={{ label: 'Save', onPress: form.submit }}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label="Name" autoFocus onSubmitEditing={form.submit} />
    </QuestionSheet>
  );
}
