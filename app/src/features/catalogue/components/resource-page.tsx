import type { ReactElement, ReactNode } from 'react';
import { itemOf, NotLoaded } from '@/components/feedback/loaded';
import { SubPage } from '@/components/pages/page';
import { useWrites } from '@/store/writes.store';
import { useResources } from '../api/catalogue.api';

interface ResourcePageProps {
  resourceId: string;
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

/** A screen about one resource. Once that is deleted, it offers nothing to edit. */
export function ResourcePage({ resourceId, title, action, children }: ResourcePageProps): ReactElement {
  const resource = itemOf(useResources(), resourceId);
  // The user's own deletion may reach the list before its reply, which the screen must stay to hear.
  const isWriting = useWrites(({ open }) => open.some(({ name }) => name === 'resource'));
  const exists = !!resource.data || isWriting;
  return (
    <SubPage title={title} subtitle={resource.data?.name} action={exists && action}>
      {exists ? children : <NotLoaded query={resource} />}
    </SubPage>
  );
}
