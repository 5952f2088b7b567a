import { catalogueEndpoints, type Resource } from '@resource-booking/domain/catalogue.contract';
import type { ReactElement, ReactNode } from 'react';
import { FieldPanel } from '@/components/content/card';
import { EditorBody } from '@/components/forms/editor';
import { Edited } from '@/components/feedback/loaded';
import { SubPage } from '@/components/pages/page';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { FormText } from '@/components/forms/text-field';
import type { ManagerRoutes } from '@/core/route-types';
import { useFinish, useStack } from '@/hooks/use-stack';
import { useWriteForm } from '@/hooks/use-write-form';
import { saveResource, useResources } from '../api/catalogue.api';

interface ResourceEditProps {
  id: string | undefined;
  deleteRow: (resource: Resource) => ReactNode;
}

function ResourceForm({
  resource,
  deleteRow,
}: { resource?: Resource } & Omit<ResourceEditProps, 'id'>): ReactElement {
  const stack = useStack<ManagerRoutes>();
  const finish = useFinish('Resource saved');
  const form = useWriteForm({
    schema: catalogueEndpoints.createResource.body,
    values: { name: resource?.name ?? '' },
    send: (body) => saveResource(resource?.id, body),
    onSaved: ({ id }) => {
      // A new resource cannot be booked until it has availability, so that comes next.
      if (!resource && stack.isFocused()) stack.replace('Availability', { resourceId: id });
      else finish();
    },
  });
  return (
    <EditorBody form={form}>
      <FieldPanel>
        <FormText
          control={form.control}
          name="name"
          label="Name"
          placeholder="Court 1"
          autoFocus={!resource}
          onSubmitEditing={form.submit}
        />
      </FieldPanel>
      {resource && (
        <RowGroup>
          <TileRow
            icon="time-outline"
            title="Availability"
            detail="When it can be booked, and for what"
            onPress={() => stack.navigate('Availability', { resourceId: resource.id })}
          />
          {deleteRow(resource)}
        </RowGroup>
      )}
    </EditorBody>
  );
}

export function ResourceEditScreen({ id, deleteRow }: ResourceEditProps): ReactElement {
  return (
    <SubPage title={id ? 'Edit resource' : 'New resource'}>
      <Edited list={useResources()} id={id}>
        {(resource) => <ResourceForm resource={resource} deleteRow={deleteRow} />}
      </Edited>
    </SubPage>
  );
}
