import { useState, type ReactElement } from 'react';
import { DeleteRow } from '@/components/content/delete-row';
import { QuestionSheet } from '@/components/sheets/sheet';
import { SwitchRow } from '@/components/controls/switch-row';
import { refusalOf } from '@/core/call-failure';
import { useWrite } from '@/hooks/use-write';
import { useMe } from '@/store/account.store';
import { toast } from '@/store/toast.store';
import { deleteAccount } from '../api/removal.api';

const FOR_EVERYONE = 'Your email, name, password and notifications are erased. This cannot be undone.';
const FOR_A_CONSUMER = `Your future bookings are cancelled, and past ones stay as "Deleted user" without their notes. ${FOR_EVERYONE}`;

function Confirmation({ onClose }: { onClose: () => void }): ReactElement {
  const { role, organisation } = useMe();
  const [isLastManager, setLastManager] = useState(false);
  const [isUnderstood, setUnderstood] = useState(false);
  const deletion = useWrite(deleteAccount, {
    onSuccess: () => toast('Your account was deleted'),
    onError: (error) => refusalOf(error)?.code === 'last_manager' && setLastManager(true),
  });
  const problem = refusalOf(deletion.error)?.code === 'last_manager' ? undefined : deletion.error?.message;
  const question = isLastManager
    ? {
        title: `Delete ${organisation?.name} too?`,
        text: 'You are its last manager, so it goes with your account: every resource, capability, rule and booking. Its consumers keep their accounts.',
      }
    : { title: 'Delete your account?', text: role === 'consumer' ? FOR_A_CONSUMER : FOR_EVERYONE };

  return (
    <QuestionSheet
      {...question}
      problem={problem}
      no="Keep it"
      yes={{
        label: isLastManager ? 'Delete both' : 'Delete',
        look: 'danger',
        writes: true,
        busy: deletion.isPending,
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
        />
      )}
    </QuestionSheet>
  );
}

export function DeleteAccountRow(): ReactElement {
  return <DeleteRow title="Delete account" sheet={(close) => <Confirmation onClose={close} />} />;
}
