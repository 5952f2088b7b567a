import type { ReactElement } from 'react';
import { IconTile } from '@/components/base/icon';
import { Column, Row } from '@/components/base/layout';
import { Txt } from '@/components/base/txt';
import { FieldPanel } from '@/components/content/card';
import { Button } from '@/components/controls/button';
import { WriteStatus } from '@/components/feedback/write-status';
import { useWriter } from '@/hooks/use-writer';
import { useAccount } from '@/store/account.store';
import { withdrawJoin } from '../api/organisations.api';

export function WaitingPanel({ organisationName }: { organisationName: string }): ReactElement {
  const withdraw = useWriter({
    name: 'withdrawal',
    send: (_: void, call) => withdrawJoin(call),
    wording: { doing: 'Withdrawing', done: 'You are no longer waiting' },
    doneText: () =>
      useAccount.getState().me?.role ? 'A manager had already confirmed you' : 'Request withdrawn',
  });
  return (
    <FieldPanel>
      <Row top gap="m">
        <IconTile name="hourglass-outline" tone="amber" />
        <Column fill gap="xxs">
          <Txt as="cardTitle" level={2}>
            Waiting for a manager of {organisationName}
          </Txt>
          <Txt colour="muted">
            They confirm you on their Organisation tab. This screen then moves on by itself.
          </Txt>
        </Column>
      </Row>
      <WriteStatus write={withdraw} />
      <Button writes look="quiet" label="Withdraw" busy={withdraw.isBusy} onPress={() => withdraw.run()} />
    </FieldPanel>
  );
}
