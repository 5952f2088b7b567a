import { closureExtentSchema, type Closure } from '@resource-booking/domain/contract/closures.contract';
import type { Named } from '@resource-booking/domain/contract/schedule.contract';
import { useState, type ReactElement } from 'react';
import { FieldPanel } from '@/components/content/card';
import { DeleteRow } from '@/components/content/delete-row';
import { RowGroup } from '@/components/content/row-group';
import { EditorBody } from '@/components/forms/editor';
import { FormText } from '@/components/forms/text-field';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useToday } from '@/hooks/use-now';
import { useLeave } from '@/hooks/use-stack';
import { deleteClosure } from '../api/closures.api';
import { useClosureForm } from '../hooks/use-closure-form';
import type { ClosureDraft } from '../lib/closure-draft';
import { ClosureDates, ClosureResources, ClosureTimes } from './closure-fields';
import { InsideRow } from './inside-row';
import { InsideSheet } from './inside-sheet';

interface ClosureFormProps {
  saved: Closure | undefined;
  resources: readonly Named[];
  /** The resource that a new closure starts with. */
  resourceId: string | undefined;
}

function DeleteClosureRow({ id }: { id: string }): ReactElement {
  const leave = useLeave();
  return (
    <RowGroup>
      <DeleteRow
        title="Delete closure"
        sheet={(close) => (
          <ConfirmSheet
            title="Delete this closure?"
            text="Its times can be booked again. Bookings that it cancelled stay cancelled."
            no="Keep it"
            yes="Delete"
            write={{
              name: 'closure deletion',
              wording: { doing: 'Deleting the closure', done: 'Closure deleted' },
              send: (call) => deleteClosure(id, call),
              onDone: leave,
            }}
            onClose={close}
          />
        )}
      />
    </RowGroup>
  );
}

export function ClosureForm({ saved, resources, resourceId }: ClosureFormProps): ReactElement {
  const today = useToday();
  const [blank] = useState<ClosureDraft>({
    reason: '',
    resourceIds: resourceId ? [resourceId] : [],
    validFrom: today,
    validTo: today,
    weekdays: null,
    dayStart: null,
    dayEnd: null,
  });
  const { form, draft, question, ask, answer, dismiss } = useClosureForm({ saved, resources, blank });
  const { errors, isSubmitted } = form.formState;
  const change = (changes: Partial<ClosureDraft>): void => {
    form.setValues(changes, { shouldDirty: true });
    // One field's error is often cured at another.
    if (isSubmitted) void form.trigger();
  };
  const part = { draft, errors, change };
  const extent = closureExtentSchema.safeParse(draft).data;
  const isWrong = Object.keys(errors).length > 0;

  return (
    <>
      <EditorBody
        form={{
          ...form,
          problem: form.problem ?? (isWrong ? 'Not saved. Correct the marked field.' : undefined),
        }}
      >
        <FieldPanel>
          <ClosureResources {...part} resources={resources} />
          <FormText
            control={form.control}
            name="reason"
            label="Reason"
            placeholder="A holiday, a repair…"
            hint="Members read it in place of the times."
          />
        </FieldPanel>
        <FieldPanel>
          <ClosureDates {...part} />
          <ClosureTimes {...part} />
        </FieldPanel>
        {extent && <InsideRow extent={extent} onPress={() => ask(extent)} />}
        {saved && <DeleteClosureRow id={saved.id} />}
      </EditorBody>
      {question && (
        <InsideSheet {...question} editing={saved?.id} write={form} onAnswer={answer} onClose={dismiss} />
      )}
    </>
  );
}
