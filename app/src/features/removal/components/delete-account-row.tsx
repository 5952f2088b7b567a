import { useState, type ReactElement } from 'react';
import { DeleteRow } from '@/components/content/delete-row';
import { QuestionSheet } from '@/components/sheets/sheet';
import { SwitchRow } from '@/components/controls/switch-row';
import { useWriter } from '@/hooks/use-writer';
import { useMe } from '@/store/account.store';
import { deleteAccount } from '../api/removal.api';

const FOR_EVERYONE = 'Your email, name, password and notifications are erased. This cannot be undone.';
const FOR_A_CONSUMER = `Your future bookings are cancelled, and past ones stay as "Deleted user" without their notes. ${FOR_EVERYONE}`;

function Confirmation({ onClose }: { onClose: () => void }): ReactElement {
  const { role, organisation } = useMe();
  const [isLastManager, setLastManager] = useState(false);
  const [isUnderstood, setUnderstood] = useState(false);
  const deletion = useWriter({
    name: 'account',
    ends: 'account',
    send: deleteAccount,
    wording: { doing: 'Deleting your account', done: 'Your account was deleted' },
    onRefused({ code }) {
      if (code === 'last_manager') setLastManager(true);
    },
  });
  // That refusal is what the second question says.
  const write = deletion.refusal?.code === 'last_manager' ? { ...deletion, problem: undefined } : deletion;
  const question = isLastManager
    ? {
        title: `Delete ${organisation?.name} too?`,
        text: 'You are its last manager, so it goes with your account: every resource, capability, rule and booking. Its consumers keep their accounts.',
      }
    : { title: 'Delete your account?', text: role === 'consumer' ? FOR_A_CONSUMER : FOR_EVERYONE };

  return (
    <QuestionSheet
      {...question}
      write={write}
      no="Keep it"
      yes={{
        label: isLastManager ? 'Delete both' : 'Delete',
        look: 'danger',
        // The second button appears under the first, where a double tap would land.
        disabled: isLastManager && !isUnderstood,
        onPress: () => deletion.run(isLastManager),
      }}
      onClose={onClose}
    >
      {isLastManager && (
        <SwitchRow
          label="I understand that all bookings are lost"
          value={isUnderstood}
          onChange={setUnderstood}
          disabled={deletion.isBusy}
        />
      )}
    </QuestionSheet>
  );
}

export function DeleteAccountRow(): ReactElement {
  return <DeleteRow title="Delete account" sheet={(close) => <Confirmation onClose={close} />} />;
}
