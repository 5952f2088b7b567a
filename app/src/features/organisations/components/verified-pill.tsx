import type { ReactElement } from 'react';
import { Pill } from '@/components/content/pill';

export function VerifiedPill({ isVerified }: { isVerified: boolean }): ReactElement {
  return (
    <Pill text={isVerified ? 'Email verified' : 'Email not verified'} tone={isVerified ? 'green' : 'amber'} />
  );
}
