import { catalogueEndpoints, type Capability } from '@resource-booking/domain/contract/catalogue.contract';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { FieldPanel } from '@/components/content/card';
import { EditorBody } from '@/components/forms/editor';
import { Edited } from '@/components/feedback/loaded';
import { SubPage } from '@/components/pages/page';
import { RowGroup } from '@/components/content/row-group';
import { FormText } from '@/components/forms/text-field';
import { useEditForm } from '@/hooks/use-edit-form';
import { useLeave } from '@/hooks/use-stack';
import { readCapability, saveCapability, useCapabilities } from '../api/catalogue.api';
import { NamesakeWarning } from '../components/namesake-warning';
import { typedNumber } from '../lib/typed-number';

const rules = catalogueEndpoints.createCapability.body.shape;
const schema = z.object({
  name: rules.name,
  durationMin: typedNumber.transform((minutes) => minutes ?? NaN).pipe(rules.durationMin),
  startMinute: typedNumber.pipe(rules.startMinute.unwrap()),
});

interface CapabilityFormProps {
  capability: Capability | undefined;
  all: readonly Capability[] | undefined;
  children: ReactNode;
}

function CapabilityForm({ capability, all, children }: CapabilityFormProps): ReactElement {
  const form = useEditForm({
    name: 'capability',
    schema,
    wording: ({ name }) => ({ doing: `Saving ${name}`, done: 'Capability saved' }),
    saved: capability,
    valuesOf: (saved) => ({
      name: saved?.name ?? '',
      durationMin: String(saved?.durationMin ?? 60),
      startMinute: String(saved?.startMinute ?? ''),
    }),
    send: saveCapability,
    read: readCapability,
    describe: ({ name, durationMin, startMinute }) => ({
      Name: name,
      Duration: `${durationMin} minutes`,
      'Starts at minute': startMinute || 'Not set',
    }),
    onDone: useLeave(),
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
        <NamesakeWarning kind="capability" all={all} ownId={capability?.id} form={form} />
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
  const capabilities = useCapabilities();
  return (
    <SubPage title={id ? 'Edit capability' : 'New capability'}>
      <Edited list={capabilities} id={id}>
        {(capability) => (
          <CapabilityForm capability={capability} all={capabilities.data}>
            {capability && <RowGroup>{deleteRow(capability)}</RowGroup>}
          </CapabilityForm>
        )}
      </Edited>
    </SubPage>
  );
}
