import type { ReactElement } from 'react';
import { z } from 'zod';
import { useWriteForm } from '@/hooks/use-write-form';
import { toast } from '@/store/toast.store';
import { QuestionSheet } from './sheet';
import { FormText } from '@/components/forms/text-field';

interface RenameSheetProps {
  title: string;
  name: string;
  rule: z.ZodString;
  send: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function RenameSheet({ title, name, rule, send, onClose }: RenameSheetProps): ReactElement {
  const form = useWriteForm({
    schema: z.object({ name: rule }),
    values: { name },
    send: (input) => send(input.name),
    onSaved: () => {
      toast('Name saved');
      onClose();
    },
  });
  return (
    <QuestionSheet
      title={title}
      problem={form.problem}
      no="Cancel"
      yes={{ label: 'Save', writes: true, busy: form.isSaving, onPress: form.submit }}
      onClose={onClose}
    >
      <FormText control={form.control} name="name" label="Name" autoFocus onSubmitEditing={form.submit} />
    </QuestionSheet>
  );
}
