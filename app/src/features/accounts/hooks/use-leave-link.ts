import type { RootRoutes } from '@/core/route-types';
import { useStack } from '@/hooks/use-stack';
import { stageOf, useAccount } from '@/store/account.store';

/** Leaves a screen that a mailed link opened, for the user's home or for Sign in. */
export function useLeaveLink(): () => void {
  const stack = useStack<RootRoutes>();
  return () => {
    const stage = stageOf(useAccount.getState());
    stack.reset({ routes: [{ name: stage, params: stage === 'Guest' ? { screen: 'SignIn' } : undefined }] });
  };
}
