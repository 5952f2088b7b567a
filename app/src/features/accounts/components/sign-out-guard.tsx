import { useState, type ReactElement } from 'react';
import { QuestionSheet } from '@/components/sheets/sheet';
import { useWrites } from '@/store/writes.store';

interface SignOutGuardProps {
  onSignOut: () => void;
  /** Draws the control that signs out. */
  children: (onPress: () => void) => ReactElement;
}

/** Asks first while a write has not ended, since only its own user's token can learn how it did. */
export function SignOutGuard({ onSignOut, children }: SignOutGuardProps): ReactElement {
  const open = useWrites((writes) => writes.open);
  const [askedKey, setAskedKey] = useState<string>();
  const asked = open.find(({ key }) => key === askedKey);
  return (
    <>
      {children(() => (open[0] ? setAskedKey(open[0].key) : onSignOut()))}
      {asked && (
        <QuestionSheet
          title="Sign out without the result?"
          text={`${asked.doing} has had no answer yet. If you sign out now, you will not be told whether it went through.`}
          no="Wait"
          yes={{ label: 'Sign out', look: 'danger', onPress: onSignOut }}
          onClose={() => setAskedKey(undefined)}
        />
      )}
    </>
  );
}
