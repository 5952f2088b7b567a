import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { EntryPage } from '@/components/pages/entry-page';
import type { GuestRoutes } from '@/core/route-types';
import { ResetRequestForm } from '../components/reset-request-form';

export function ForgotPasswordScreen({
  navigation,
  route,
}: NativeStackScreenProps<GuestRoutes, 'ForgotPassword'>): ReactElement {
  return (
    <EntryPage
      eyebrow="Forgot password"
      headline={'Get a\nreset link.'}
      onBack={() => navigation.popTo('SignIn', undefined, { merge: true })}
    >
      <ResetRequestForm email={route.params?.email} />
    </EntryPage>
  );
}
