import { zodResolver } from '@hookform/resolvers/zod';
import type { RefusalBody } from '@resource-booking/domain/refusal';
import { useEffect, useState } from 'react';
import {
  useForm,
  useWatch,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';
import type { z } from 'zod';
import { differs } from '@/core/drafts';
import { useWriter, type Writer, type WriterOptions, type WriteState } from './use-writer';

export interface SubmitFormOptions<Typed extends FieldValues, Parsed, Reply> extends WriterOptions<
  Parsed,
  Reply
> {
  schema: z.ZodType<Parsed, Typed>;
  /** What the fields start with. The form follows it only while it has no unsaved changes. */
  values: NoInfer<Typed>;
  /** The field at which to show a refusal, by its code. */
  refusalFields?: Record<string, Path<NoInfer<Typed>>>;
}

/** What a form's frame needs to know. */
export interface Submitting extends WriteState {
  submit: () => void;
  isDirty: boolean;
}

export interface SubmitForm<Typed extends FieldValues, Parsed>
  extends UseFormReturn<Typed, unknown, Parsed>, Submitting, Pick<Writer<Parsed>, 'isDone' | 'refusal'> {
  submitThen: (next: () => void) => void;
  /** What the fields hold now. */
  draft: Typed;
  /** What they started from. */
  base: Typed;
  /** Starts again from other values, with a draft on top if one is given. */
  rebase: (base: Typed, draft?: Typed) => void;
}

/** A form that checks its input with the server's own schema, and shows the server's objections in place. */
export function useSubmitForm<Typed extends FieldValues, Parsed extends FieldValues, Reply>({
  schema,
  values,
  refusalFields,
  ...write
}: SubmitFormOptions<Typed, Parsed, Reply>): SubmitForm<Typed, Parsed> {
  const [base, setBase] = useState<Typed>(values);
  const form = useForm<Typed, unknown, Parsed>({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<Typed>,
  });
  const draft = useWatch({ control: form.control }) as Typed;
  const isDirty = differs(base, draft);
  const rebase = (next: Typed, nextDraft = next): void => {
    setBase(next);
    form.reset(nextDraft);
  };

  const fieldProblems = (refusal: RefusalBody | undefined): [Path<Typed>, string][] => {
    const field = refusal && refusalFields?.[refusal.code];
    if (field) return [[field, refusal.message]];
    return Object.entries(refusal?.fields ?? {}).filter(
      (entry): entry is [Path<Typed>, string] => entry[0] in values,
    );
  };

  const writer = useWriter<Parsed, Reply>({
    ...write,
    onRefused(refusal, input) {
      fieldProblems(refusal).forEach(([name, message]) => form.setError(name, { message }));
      write.onRefused?.(refusal, input);
    },
  });

  // A draft that equals the new values has nothing left to save.
  const follows = differs(base, values) && !writer.isBusy && (!isDirty || !differs(values, draft));
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the fields live in the form library
    if (follows) rebase(values);
  });

  // Checking takes a moment, in which the form may be drawn again.
  const run = useLatestCallback(writer.run);
  const submitThen = (next?: () => void): void => void form.handleSubmit((input) => run(input, next))();
  const { isBusy, isDone, doubt, refusal } = writer;
  const problem = fieldProblems(refusal).length > 0 ? undefined : writer.problem;
  return {
    ...form,
    ...{ draft, base, rebase, isDirty, isBusy, isDone, doubt, refusal, problem, submitThen },
    submit: () => submitThen(),
  };
}
