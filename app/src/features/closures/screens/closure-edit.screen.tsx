import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Edited, NotLoaded } from '@/components/feedback/loaded';
import { SubPage } from '@/components/pages/page';
import type { ManagerRoutes } from '@/core/route-types';
import { useResources } from '@/features/catalogue/api/catalogue.api';
import { useClosure } from '../api/closures.api';
import { ClosureForm } from '../components/closure-form';

export function ClosureEditScreen({
  route,
}: NativeStackScreenProps<ManagerRoutes, 'ClosureEdit'>): ReactElement {
  const { id, resourceId } = route.params ?? {};
  const closure = useClosure(id);
  const resources = useResources();
  const { data } = resources;
  return (
    <SubPage title={id ? 'Edit closure' : 'New closure'}>
      {data ? (
        <Edited list={closure} id={id}>
          {(saved) => <ClosureForm saved={saved} resources={data} resourceId={resourceId} />}
        </Edited>
      ) : (
        <NotLoaded query={resources} />
      )}
    </SubPage>
  );
}
