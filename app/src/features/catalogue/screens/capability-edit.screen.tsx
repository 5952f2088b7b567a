import { catalogueEndpoints, type Capability } from '@resource-booking/domain/catalogue.contract';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { FieldPanel } from '@/components/content/card';
import { EditorBody } from '@/components/forms/editor';
import { Edited } from '@/components/feedback/loaded';
import { SubPage } from '@/components/pages/page';
import { RowGroup } from '@/components/content/row-group';
import { FormText } from '@/components/forms/text-field';
import { useFinish } from '@/hooks/use-stack';
import { useWriteForm } from '@/hooks/use-write-form';
import { saveCapability, useCapabilities } from '../api/catalogue.api';
import { typedNumber } from '../lib/typed-number';

const rules = catalogueEndpoints.createCapability.body.shape;
const schema = z.object({
  name: rules.name,
  durationMin: typedNumber.transform((minutes) => minutes ?? NaN).pipe(rules.durationMin),
  startMinute: typedNumber.pipe(rules.startMinute.unwrap()),
});

function CapabilityForm({
  capability,
  children,
}: {
  capability?: Capability;
  children: ReactNode;
}): ReactElement {
  const finish = useFinish('Capability saved');
  const form = useWriteForm({
    schema,
    values: {
      name: capability?.name ?? '',
      durationMin: String(capability?.durationMin ?? 60),
      startMinute: String(capability?.startMinute ?? ''),
    },
    send: (body) => saveCapability(capability?.id, body),
    onSaved: finish,
  });
  return (
    <EditorBody form={form}>
      <FieldPanel>
        <FormText
          control={form.control}
          name="name"
          label="Name"
          placeholder="Match"
          autoFocus={!capability}
        />
        <FormText
          control={form.control}
          name="durationMin"
          label="Duration in minutes"
          hint={capability ? 'From 5 to 1440. Existing bookings keep their times.' : 'From 5 to 1440.'}
          inputMode="numeric"
        />
        <FormText
          control={form.control}
          name="startMinute"
          label="Starts at minute (optional)"
          hint="With 0, slots start every hour on the hour; with 30, at half past. Left empty, they run back to back."
          inputMode="numeric"
          onSubmitEditing={form.submit}
        />
      </FieldPanel>
      {children}
    </EditorBody>
  );
}

interface CapabilityEditProps {
  id: string | undefined;
  deleteRow: (capability: Capability) => ReactNode;
}

export function CapabilityEditScreen({ id, deleteRow }: CapabilityEditProps): ReactElement {
  return (
    <SubPage title={id ? 'Edit capability' : 'New capability'}>
      <Edited list={useCapabilities()} id={id}>
        {(capability) => (
          <CapabilityForm capability={capability}>
            {capability && <RowGroup>{deleteRow(capability)}</RowGroup>}
          </CapabilityForm>
        )}
      </Edited>
    </SubPage>
  );
}
