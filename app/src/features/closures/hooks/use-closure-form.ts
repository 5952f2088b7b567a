import {
  closureInputSchema,
  type BookingsChoice,
  type Closure,
  type ClosureExtent,
  type ClosureInput,
} from '@resource-booking/domain/contract/closures.contract';
import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { wordSettled } from '@/core/writes';
import { periodText } from '@/features/availability/lib/rule-text';
import { useEditForm, type EditForm } from '@/hooks/use-edit-form';
import { useLeave } from '@/hooks/use-stack';
import { readClosure, saveClosure } from '../api/closures.api';
import { draftOf, type ClosureDraft } from '../lib/closure-draft';
import { resourcesText, savedText, timesText } from '../lib/closure-text';

const CHOICE_NEEDED = 'closure_has_bookings';
const SAVE = 'closure';

wordSettled(SAVE, async (id) => ({ kind: 'done', text: savedText(await readClosure(id)) }));

interface ClosureFormOptions {
  saved: Closure | undefined;
  resources: readonly Named[];
  /** What a new closure starts with. */
  blank: ClosureDraft;
}

/** What becomes of the bookings inside. Each asking has its own `round`, and reads them afresh. */
export interface InsideQuestion {
  extent: ClosureExtent;
  round: number;
  /** The last answer, if the question has had one. */
  sent?: BookingsChoice['bookings'];
}

interface ClosureFormState {
  form: EditForm<ClosureDraft, ClosureInput>;
  /** The fields, without resources that were deleted meanwhile. */
  draft: ClosureDraft;
  question: InsideQuestion | undefined;
  ask: (extent: ClosureExtent) => void;
  answer: (choice: BookingsChoice) => void;
  dismiss: () => void;
}

/** Save carries no choice, so the server says when one is needed. An answer counts for one request only. */
export function useClosureForm({ saved, resources, blank }: ClosureFormOptions): ClosureFormState {
  const leave = useLeave();
  const [question, setQuestion] = useState<InsideQuestion>();
  const rounds = useRef(0);
  const choice = useRef<BookingsChoice>({});
  const ask = (extent: ClosureExtent): void =>
    setQuestion((last) => ({ extent, round: ++rounds.current, sent: last?.sent }));
  const dismiss = (): void => {
    choice.current = {};
    setQuestion(undefined);
  };

  // A deleted resource has no chip to untick.
  const liveIds = (ids: string[] | null): string[] | null =>
    ids && ids.filter((id) => saved?.resourceIds?.includes(id) || resources.some((known) => known.id === id));

  const form = useEditForm({
    name: SAVE,
    schema: closureInputSchema as z.ZodType<ClosureInput, ClosureDraft>,
    saved,
    valuesOf: (closure) => (closure ? draftOf(closure) : blank),
    read: readClosure,
    describe: (values) => ({
      Reason: values.reason,
      Resources: resourcesText(values.resourceIds, resources),
      Dates: periodText(values) ?? '',
      Times: timesText(values),
    }),
    send(input, call, basedOn) {
      const body = { ...input, resourceIds: liveIds(input.resourceIds), ...choice.current };
      choice.current = {};
      return saveClosure(body, call, basedOn);
    },
    wording: { doing: 'Saving the closure', done: 'Closure saved', id: saved?.id },
    doneText: savedText,
    onRefused: ({ code }, input) =>
      code === CHOICE_NEEDED ? ask({ ...input, resourceIds: liveIds(input.resourceIds) }) : dismiss(),
    onDone() {
      dismiss();
      leave();
    },
  });

  function answer(given: BookingsChoice): void {
    choice.current = given;
    setQuestion((last) => last && { ...last, sent: given.bookings });
    void form.handleSubmit(form.submit, dismiss)();
  }

  // The question itself says that a choice is needed. Only a refused answer needs explaining.
  const isExplained = form.refusal?.code === CHOICE_NEEDED && !question?.sent;
  const draft = { ...form.draft, resourceIds: liveIds(form.draft.resourceIds) };
  return {
    form: isExplained ? { ...form, problem: undefined } : form,
    draft,
    question,
    ask,
    answer,
    dismiss,
  };
}
