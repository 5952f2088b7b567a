import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { refusalOf } from '@/core/call-failure';
import { useWrite } from './use-write';

interface WriteFormOptions<Typed extends FieldValues, Parsed, Reply> {
  schema: z.ZodType<Parsed, Typed>;
  /** What the fields start with. Untouched fields follow it when it changes. */
  values: NoInfer<Typed>;
  send: (input: Parsed) => Promise<Reply>;
  onSaved?: (reply: Reply) => void;
  /** The field at which to show a refusal, by its code. */
  refusalFields?: Record<string, Path<NoInfer<Typed>>>;
}

/** What a form's frame needs to know. */
export interface Submission {
  submit: () => void;
  isDirty: boolean;
  isSaving: boolean;
  /** A failure that belongs to no field. */
  problem: string | undefined;
}

export type WriteForm<Typed extends FieldValues, Parsed, Reply> = UseFormReturn<Typed, unknown, Parsed> &
  Submission & { submitThen: (next: () => void) => void; isSaved: boolean; reply: Reply | undefined };

/** A form that checks its input with the server's own schema, and shows the server's objections in place. */
export function useWriteForm<Typed extends FieldValues, Parsed extends FieldValues, Reply>({
  schema,
  values,
  send,
  onSaved,
  refusalFields,
}: WriteFormOptions<Typed, Parsed, Reply>): WriteForm<Typed, Parsed, Reply> {
  const form = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });

  const fieldProblems = (error: unknown): [Path<Typed>, string][] => {
    const refusal = refusalOf(error);
    const field = refusal && refusalFields?.[refusal.code];
    if (field) return [[field, refusal.message]];
    return Object.entries(refusal?.fields ?? {}).filter(
      (entry): entry is [Path<Typed>, string] => entry[0] in values,
    );
  };

  const write = useWrite(send, {
    onSuccess: (reply) => onSaved?.(reply),
    onError: (error) => fieldProblems(error).forEach(([name, message]) => form.setError(name, { message })),
  });

  const submitThen = (next?: () => void): void => void form.handleSubmit((input) => write.run(input, next))();

  return {
    ...form,
    submit: () => submitThen(),
    submitThen,
    isDirty: form.formState.isDirty,
    isSaving: write.isPending,
    isSaved: write.isSuccess,
    reply: write.data,
    problem: fieldProblems(write.error).length > 0 ? undefined : write.error?.message,
  };
}
