import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Callout } from '@/components/feedback/callout';
import { EntryPage } from '@/components/pages/entry-page';
import { Spinner } from '@/components/feedback/loaded';
import { refusalOf } from '@/core/call-failure';
import type { RootRoutes } from '@/core/route-types';
import { useWrite } from '@/hooks/use-write';
import { verifyEmail } from '../api/accounts.api';
import { useLeaveLink } from '../hooks/use-leave-link';

export function VerifyEmailScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'VerifyEmail'>): ReactElement {
  const token = route.params?.token ?? '';
  const leave = useLeaveLink();
  const { mutate, isSuccess, error } = useWrite(verifyEmail);
  useEffect(() => mutate(token), [mutate, token]);

  const unfinished = error ? 'That did\nnot work.' : 'Checking\nyour link.';
  return (
    <EntryPage eyebrow="Verify email" headline={isSuccess ? 'Your email\nis verified.' : unfinished}>
      <Callout text={error?.message} />
      {error && !refusalOf(error) && (
        <Button writes look="quiet" label="Retry" onPress={() => mutate(token)} />
      )}
      {isSuccess || error ? <Button label="Continue" onPress={leave} /> : <Spinner />}
    </EntryPage>
  );
}
