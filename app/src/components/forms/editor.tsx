import type { ReactElement, ReactNode } from 'react';
import type { Conflict } from '@/hooks/use-edit-form';
import type { Submitting } from '@/hooks/use-submit-form';
import { Button } from '@/components/controls/button';
import { WriteStatus } from '@/components/feedback/write-status';
import { ConflictSheet } from './conflict-sheet';
import { DiscardGuard } from './discard-guard';
import { Dock, ScrollBody } from '@/components/pages/page';

/** A form's failure and its main button. */
export function SubmitBlock({ form, label }: { form: Submitting; label: string }): ReactElement {
  return (
    <>
      <WriteStatus write={form} />
      <Button writes label={label} busy={form.isBusy} onPress={form.submit} />
    </>
  );
}

/** The body of an edit screen: fields that scroll, Save in view, and a question before losing changes. */
export function EditorBody({
  form,
  children,
}: {
  form: Submitting & { conflict?: Conflict };
  children: ReactNode;
}): ReactElement {
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <Dock>
        <SubmitBlock form={form} label="Save" />
      </Dock>
      <DiscardGuard when={form.isDirty && !form.isBusy} />
      {form.conflict && <ConflictSheet conflict={form.conflict} />}
    </>
  );
}
