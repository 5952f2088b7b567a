import type { ReactElement } from 'react';
import { Card } from '@/components/content/card';
import { SwitchRow } from '@/components/controls/switch-row';
import { Callout } from '@/components/feedback/callout';
import { WriteStatus } from '@/components/feedback/write-status';
import { useWriter } from '@/hooks/use-writer';
import { useMe } from '@/store/account.store';
import { useIsOffline } from '@/store/reach.store';
import { editMe, useSendsMail } from '../api/accounts.api';
import { NO_MAIL } from '../lib/mail-wording';

const WHEN = 'When a manager makes, moves or cancels a booking of yours, or removes you.';

export function ActionEmailsSwitch(): ReactElement {
  // A profile that an earlier release stored on this device lacks the field.
  const { emailVerified, actionEmails = true } = useMe();
  const sendsMail = useSendsMail();
  const isOffline = useIsOffline();
  const write = useWriter({
    name: 'emails',
    send: (isOn: boolean, call) => editMe({ actionEmails: isOn }, call),
    wording: (isOn) => ({
      doing: `Turning emails ${isOn ? 'on' : 'off'}`,
      done: `Emails turned ${isOn ? 'on' : 'off'}`,
    }),
    doneText: () => null,
  });

  if (sendsMail === false)
    return <Callout tone="accent" text={`${NO_MAIL} What a manager changes shows only in the app.`} />;
  return (
    <>
      <Card>
        <SwitchRow
          label="Email me about changes"
          hint={emailVerified ? WHEN : `${WHEN} It starts once your email is verified.`}
          value={actionEmails}
          onChange={(isOn) => write.run(isOn)}
          disabled={isOffline || write.isBusy}
        />
      </Card>
      <WriteStatus write={write} />
    </>
  );
}
