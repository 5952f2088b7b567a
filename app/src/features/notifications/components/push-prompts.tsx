import type { ReactElement, ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { useDeviceRegistration } from '../api/device.api';
import { askForPush, stopAsking, usePushPermission } from '../push/permission.store';
import { systemNotices } from '../push/system-notices';

const LIST_WORKS = 'The list behind the bell still works.';

const TURN_ON = {
  look: 'link',
  label: 'Turn on',
  spoken: 'Turn on notifications',
  onPress: () => void askForPush(),
} as const;

/** A browser's one invitation, since it may not ask unprompted. `children` show when it has nothing to ask. */
export function PushInvitation({ children }: { children?: ReactNode }): ReactNode {
  const { permission, wasAsked } = usePushPermission();
  if (permission === null) return null;
  if (!systemNotices.asksOnTap || permission !== 'undetermined' || wasAsked) return children;
  return (
    <Callout tone="accent" text="Get a notification when a booking changes?">
      <Button look="link" label="Not now" onPress={() => void stopAsking()} />
      <Button {...TURN_ON} />
    </Callout>
  );
}

export function PushHint(): ReactElement | null {
  const { permission } = usePushPermission();
  const { isFailing } = useDeviceRegistration(permission === 'granted');
  if (permission === 'granted' && isFailing)
    return <Callout text={`Push notifications are not set up yet. The app keeps trying. ${LIST_WORKS}`} />;
  if (permission === null || permission === 'granted') return null;
  const off = `Push notifications are off. ${LIST_WORKS}`;
  if (permission === 'undetermined') {
    return (
      <Callout tone="accent" text={off}>
        <Button {...TURN_ON} />
      </Callout>
    );
  }
  if (systemNotices.asksOnTap)
    return (
      <Callout
        tone="accent"
        text={`${off} On HTTPS, a browser can allow them in its site settings. An iPhone needs this app on its Home Screen first.`}
      />
    );
  return (
    <Callout tone="accent" text={off}>
      <Button look="link" label="Open system settings" onPress={() => void Linking.openSettings()} />
    </Callout>
  );
}
