import { useEffect, useState } from 'react';
import type { RootRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { stageOf, useAccount } from '@/store/account.store';

/** Leaves a screen that a mailed link opened, for the user's home, or for Sign in with this address. */
export function useLeaveLink(email?: string): () => void {
  const stack = useStack<RootRoutes>();
  const stage = useAccount(stageOf);
  const [isLeaving, setLeaving] = useState(false);
  // After a sign-out, the guest's screens exist only from the next render.
  useEffect(() => {
    const params = stage === 'Guest' ? { screen: 'SignIn', params: { email } } : undefined;
    if (isLeaving) stack.reset({ routes: [{ name: stage, params }] });
  }, [isLeaving, stack, stage, email]);
  return () => setLeaving(true);
}
