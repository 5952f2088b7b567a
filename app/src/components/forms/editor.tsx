import type { ReactElement, ReactNode } from 'react';
import type { Submission } from '@/hooks/use-write-form';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { DiscardGuard } from './discard-guard';
import { Dock, ScrollBody } from '@/components/pages/page';

/** A form's failure and its main button. */
export function SubmitBlock({ form, label }: { form: Submission; label: string }): ReactElement {
  return (
    <>
      <Callout text={form.problem} />
      <Button writes label={label} busy={form.isSaving} onPress={form.submit} />
    </>
  );
}

/** The body of an edit screen: fields that scroll, Save in view, and a question before losing changes. */
export function EditorBody({ form, children }: { form: Submission; children: ReactNode }): ReactElement {
  return (
    <>
      <ScrollBody>{children}</ScrollBody>
      <Dock>
        <SubmitBlock form={form} label="Save" />
      </Dock>
      <DiscardGuard when={form.isDirty} />
    </>
  );
}
