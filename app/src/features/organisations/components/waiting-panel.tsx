import type { ReactElement } from 'react';
import { Callout } from '@/components/feedback/callout';
import { Card } from '@/components/content/card';
import { EmptyState } from '@/components/feedback/empty-state';
import { useWrite } from '@/hooks/use-write';
import { withdrawJoin } from '../api/organisations.api';

export function WaitingPanel({ organisationName }: { organisationName: string }): ReactElement {
  const withdraw = useWrite(withdrawJoin);
  return (
    <Card>
      <EmptyState
        icon="hourglass-outline"
        title={`Waiting for a manager of ${organisationName}`}
        hint="They confirm you on their Organisation tab. This screen then moves on by itself."
        action={{
          label: 'Withdraw',
          look: 'quiet',
          writes: true,
          busy: withdraw.isPending,
          onPress: withdraw.run,
        }}
      />
      <Callout text={withdraw.error?.message} />
    </Card>
  );
}
