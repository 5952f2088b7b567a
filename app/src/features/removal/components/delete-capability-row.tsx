import type { Capability } from '@resource-booking/domain/catalogue.contract';
import type { ReactElement } from 'react';
import { DeleteRow } from '@/components/content/delete-row';
import { WriteSheet } from '@/components/sheets/write-sheet';
import { useFinish } from '@/hooks/use-stack';
import { deleteCapability } from '../api/removal.api';

export function DeleteCapabilityRow({ capability: { id, name } }: { capability: Capability }): ReactElement {
  const finish = useFinish('Capability deleted');
  const text =
    'It is taken off every rule, and a rule with no other capability goes too. Past bookings keep its name.';
  return (
    <DeleteRow
      title="Delete capability"
      sheet={(close) => (
        <WriteSheet
          title={`Delete ${name}?`}
          text={text}
          no="Keep it"
          yes="Delete"
          send={() => deleteCapability(id).then(finish)}
          onClose={close}
        />
      )}
    />
  );
}
