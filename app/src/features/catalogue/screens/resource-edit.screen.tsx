import { catalogueEndpoints, type Resource } from '@resource-booking/domain/contract/catalogue.contract';
import type { ReactElement, ReactNode } from 'react';
import { FieldPanel } from '@/components/content/card';
import { RowGroup, TileRow } from '@/components/content/row-group';
import { Edited } from '@/components/feedback/loaded';
import { EditorBody } from '@/components/forms/editor';
import { FormText } from '@/components/forms/text-field';
import { SubPage } from '@/components/pages/page';
import type { ManagerRoutes } from '@/core/route-types';
import { useEditForm } from '@/hooks/use-edit-form';
import { useLeave, useStack } from '@/hooks/use-stack';
import { readResource, saveResource, useResources } from '../api/catalogue.api';
import { NamesakeWarning } from '../components/namesake-warning';
import { ResourcePage } from '../components/resource-page';

interface ResourceEditProps {
  id: string | undefined;
  deleteRow: (resource: Resource) => ReactNode;
}

interface ResourceFormProps extends Pick<ResourceEditProps, 'deleteRow'> {
  resource: Resource | undefined;
  all: readonly Resource[] | undefined;
}

function ResourceForm({ resource, all, deleteRow }: ResourceFormProps): ReactElement {
  const stack = useStack<ManagerRoutes>();
  const leave = useLeave();
  const form = useEditForm({
    name: 'resource',
    schema: catalogueEndpoints.createResource.body,
    wording: ({ name }) => ({ doing: `Saving ${name}`, done: 'Resource saved' }),
    saved: resource,
    valuesOf: (saved) => ({ name: saved?.name ?? '' }),
    send: saveResource,
    read: readResource,
    describe: ({ name }) => ({ Name: name }),
    onDone({ id }) {
      // A new resource cannot be booked until it has availability, so that comes next.
      if (!resource && id && stack.isFocused()) stack.replace('Availability', { resourceId: id });
      else leave();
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
        <NamesakeWarning kind="resource" all={all} ownId={resource?.id} form={form} />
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
  const resources = useResources();
  const form = (
    <Edited list={resources} id={id}>
      {(resource) => <ResourceForm resource={resource} all={resources.data} deleteRow={deleteRow} />}
    </Edited>
  );
  if (!id) return <SubPage title="New resource">{form}</SubPage>;
  return (
    <ResourcePage resourceId={id} title="Edit resource">
      {form}
    </ResourcePage>
  );
}
